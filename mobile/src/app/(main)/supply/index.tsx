export { SupplyScreen as default } from '@/features/supply/SupplyScreen';
