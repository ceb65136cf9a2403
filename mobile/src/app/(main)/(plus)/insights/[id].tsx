export { PastInsightScreen as default } from '@/features/insights/PastInsightScreen';
