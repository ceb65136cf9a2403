export { PaywallScreen as default } from '@/features/plus/PaywallScreen';
