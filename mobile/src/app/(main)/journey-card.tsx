export { JourneyCardScreen as default } from '@/features/journeyCard/JourneyCardScreen';
