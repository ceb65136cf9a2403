export { MoveDoseScreen as default } from '@/features/schedule/MoveDoseScreen';
