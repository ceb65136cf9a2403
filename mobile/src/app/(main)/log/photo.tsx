export { PhotoFormScreen as default } from '@/features/photos/PhotoFormScreen';
