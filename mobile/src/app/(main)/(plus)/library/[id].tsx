export { ProfileScreen as default } from '@/features/library/ProfileScreen';
