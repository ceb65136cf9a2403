export { PhotoCompareScreen as default } from '@/features/photos/PhotoCompareScreen';
