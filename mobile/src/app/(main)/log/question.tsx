export { QuestionFormScreen as default } from '@/features/report/QuestionFormScreen';
