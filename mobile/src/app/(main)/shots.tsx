export { ShotHistoryScreen as default } from '@/features/shots/ShotHistoryScreen';
