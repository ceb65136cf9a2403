import {
  MAX_QUESTION_COUNT,
  visitQuestionSchema,
  type VisitQuestion,
} from '@/core/records/visitQuestion';
import { validateRecord } from '@/core/validation';
import {
  deleteVisitQuestionById,
  listVisitQuestions,
  upsertVisitQuestion,
} from '@/db/visitQuestionRepository';
import { showUndoToast } from '@/features/runtime/actions';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { reportText } from '@/i18n/report';

async function writeQuestion(context: AppContext, question: VisitQuestion): Promise<void> {
  await context.database.write(async (db) => {
    await upsertVisitQuestion(db, question);
    const questionCount = (await listVisitQuestions(db)).length;
    if (questionCount > MAX_QUESTION_COUNT) {
      throw new Error(`questionCount ${questionCount} exceeds ${MAX_QUESTION_COUNT}`);
    }
  });
  await refreshRecords(context, 'visitQuestions');
}

export async function saveQuestion(context: AppContext, question: VisitQuestion): Promise<void> {
  await writeQuestion(context, validateRecord(visitQuestionSchema, question));
  context.showToast({ message: reportText.questions.saved });
}

export async function deleteQuestion(context: AppContext, question: VisitQuestion): Promise<void> {
  await context.database.write((db) => deleteVisitQuestionById(db, question.id));
  await refreshRecords(context, 'visitQuestions');
  showUndoToast(context, reportText.questions.deleted, () => writeQuestion(context, question));
}
