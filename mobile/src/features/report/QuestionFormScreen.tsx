import { useLocalSearchParams } from 'expo-router';

import {
  MAX_QUESTION_LENGTH,
  visitQuestionSchema,
  type VisitQuestion,
} from '@/core/records/visitQuestion';
import { getFieldErrors } from '@/core/validation';
import { listVisitQuestions } from '@/db/visitQuestionRepository';
import { Card } from '@/design/Card';
import { TextField } from '@/design/TextField';
import { FormLoader, FormScreen } from '@/features/forms/FormScreen';
import { useForm } from '@/features/forms/useForm';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { reportText } from '@/i18n/report';

import { deleteQuestion, saveQuestion } from './questionOperations';

const text = reportText.questions;

function QuestionForm(props: { title: string; question: VisitQuestion; isNew: boolean }) {
  const { title, question, isNew } = props;
  const context = useAppContext();
  const form = useForm({
    initialValues: question,
    validate: (values) => getFieldErrors(visitQuestionSchema, values),
    save: (values) => saveQuestion(context, values).then(() => true),
  });
  const { length } = form.values.text.trim();
  const lengthError = length === 0 ? text.required : text.tooLong(length - MAX_QUESTION_LENGTH);
  return (
    <FormScreen
      title={title}
      form={form}
      onDelete={isNew ? undefined : () => deleteQuestion(context, question)}
    >
      <Card>
        <TextField
          label={text.label}
          placeholder={text.placeholder}
          multiline
          autoFocus
          value={form.values.text}
          onChangeText={(value) => form.updateValues({ text: value })}
          hint={text.length(length, MAX_QUESTION_LENGTH)}
          error={form.getError('text') && lengthError}
        />
      </Card>
    </FormScreen>
  );
}

export function QuestionFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { clock, idGenerator } = useAppContext();
  const isNew = id === undefined;
  const query = useRecordQuery({
    key: ['questionForm', id],
    recordKinds: [],
    load: async (db) =>
      isNew
        ? { id: idGenerator.createId(), text: '', createdAt: clock.now().getTime() }
        : ((await listVisitQuestions(db)).find((question) => question.id === id) ?? null),
  });
  const title = isNew ? text.add : text.edit;
  return (
    <FormLoader title={title} query={query}>
      {(question) => <QuestionForm title={title} question={question} isNew={isNew} />}
    </FormLoader>
  );
}
