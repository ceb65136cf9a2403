import { rankMedications } from '@/core/quiz';
import { quizAnswersSchema } from '@/core/records/quizResult';
import { validateRecord } from '@/core/validation';
import { replaceQuizResult } from '@/db/quizResultRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';

/** Ranks the medications for `draftAnswers`, and stores the result in place of the last one. */
export async function saveQuizResult(context: AppContext, draftAnswers: unknown): Promise<void> {
  const answers = validateRecord(quizAnswersSchema, draftAnswers);
  const result = {
    id: context.idGenerator.createId(),
    answers,
    ranking: rankMedications(answers).map(({ profile }) => profile.id),
    createdAt: context.clock.now().getTime(),
  };
  await context.database.write((db) => replaceQuizResult(db, result));
  await refreshRecords(context, 'quizResults');
}
