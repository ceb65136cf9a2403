export { MetricFormScreen as default } from '@/features/metrics/MetricFormScreen';
