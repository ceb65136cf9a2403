export { StartWeightScreen as default } from '@/features/settings/StartWeightScreen';
