export { ShotFormScreen as default } from '@/features/shots/ShotFormScreen';
