export { RedFlagsScreen as default } from '@/features/sideEffects/RedFlagsScreen';
