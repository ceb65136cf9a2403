export { SupplyFormScreen as default } from '@/features/supply/SupplyFormScreen';
