export { SitesScreen as default } from '@/features/settings/SitesScreen';
