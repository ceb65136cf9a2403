export { CompareScreen as default } from '@/features/library/CompareScreen';
