export { SafetyScreen as default } from '@/features/library/SafetyScreen';
