export { MedicationSettingsScreen as default } from '@/features/settings/MedicationSettingsScreen';
