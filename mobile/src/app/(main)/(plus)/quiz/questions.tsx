export { QuestionsScreen as default } from '@/features/quiz/QuestionsScreen';
