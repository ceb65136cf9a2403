export { SchedulePatternScreen as default } from '@/features/schedule/SchedulePatternScreen';
