export { DeleteAllScreen as default } from '@/features/deletion/DeleteAllScreen';
