export { InsightHistoryScreen as default } from '@/features/insights/InsightHistoryScreen';
