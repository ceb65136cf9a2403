import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  QUIZ_OPTIONS,
  quizAnswersSchema,
  type QuizOption,
  type QuizQuestion,
} from '@/core/records/quizResult';
import { getFieldErrors } from '@/core/validation';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Button } from '@/design/Button';
import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { Screen, ScreenScrollView } from '@/design/Screen';
import { spacing } from '@/design/tokens';
import { useForm } from '@/features/forms/useForm';
import { OptionCard } from '@/features/plus/OptionCard';
import { useAppContext } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { quizText } from '@/i18n/quiz';

import { saveQuizResult } from './saveQuizResult';

type Condition = QuizOption<'conditions'>;
type SingleChoiceQuestion = Exclude<QuizQuestion, 'conditions'>;
type DraftAnswers = Partial<Record<SingleChoiceQuestion, string>> & { conditions?: Condition[] };

const QUESTIONS = Object.keys(QUIZ_OPTIONS) as QuizQuestion[];
const EMPTY_ANSWERS: DraftAnswers = {};

interface OptionsProps {
  answers: DraftAnswers;
  onChange: (changes: Partial<DraftAnswers>) => void;
}

function SingleChoiceOptions({
  question,
  answers,
  onChange,
}: OptionsProps & { question: SingleChoiceQuestion }) {
  const text = quizText.questions[question];
  const labels: Record<string, string> = text.options;
  return (
    <Column role="radiogroup" aria-label={text.title} gap="sm">
      {QUIZ_OPTIONS[question].map((option) => (
        <OptionCard
          key={option}
          isSelected={answers[question] === option}
          onPress={() => onChange({ [question]: option })}
        >
          <AppText variant="bodyStrong">{labels[option]}</AppText>
        </OptionCard>
      ))}
    </Column>
  );
}

function ConditionOptions({ answers, onChange }: OptionsProps) {
  const conditions = answers.conditions ?? [];

  function toggleCondition(condition: Condition): void {
    const others = conditions.filter((other) => other !== condition);
    onChange({ conditions: conditions.includes(condition) ? others : [...others, condition] });
  }

  return (
    <Column gap="sm">
      {QUIZ_OPTIONS.conditions.map((condition) => (
        <OptionCard
          key={condition}
          role="checkbox"
          isSelected={conditions.includes(condition)}
          onPress={() => toggleCondition(condition)}
        >
          <AppText variant="bodyStrong">{quizText.questions.conditions.options[condition]}</AppText>
        </OptionCard>
      ))}
      <OptionCard
        role="checkbox"
        isSelected={answers.conditions?.length === 0}
        onPress={() => onChange({ conditions: [] })}
      >
        <AppText variant="bodyStrong">{quizText.noneOfThese}</AppText>
      </OptionCard>
    </Column>
  );
}

/** Each attempt starts blank, so that an earlier "No" to a safety question is never carried over. */
export function QuestionsScreen() {
  const context = useAppContext();
  const [questionIndex, setQuestionIndex] = useState(0);
  const form = useForm({
    initialValues: EMPTY_ANSWERS,
    validate: (answers) => getFieldErrors(quizAnswersSchema, answers),
    save: (answers) => saveQuizResult(context, answers).then(() => true),
  });

  const question = QUESTIONS[questionIndex] ?? 'aim';
  const { title, hint } = quizText.questions[question];
  const isLastQuestion = questionIndex === QUESTIONS.length - 1;
  const progressText = quizText.progress(questionIndex + 1, QUESTIONS.length);
  const optionsProps = { answers: form.values, onChange: form.updateValues };

  const footer = (
    <>
      {form.hasSaveFailed && <Banner tone="danger" message={commonText.saveFailed} />}
      <Row wrap>
        {questionIndex > 0 && (
          <Button
            variant="secondary"
            label={commonText.back}
            onPress={() => setQuestionIndex(questionIndex - 1)}
            style={styles.back}
          />
        )}
        <Button
          label={isLastQuestion ? quizText.finish : quizText.next}
          isDisabled={form.values[question] === undefined}
          isBusy={form.isSubmitting}
          onPress={isLastQuestion ? form.submit : () => setQuestionIndex(questionIndex + 1)}
          style={styles.next}
        />
      </Row>
    </>
  );

  return (
    <Screen kind="form" title={quizText.title} footer={footer} isScrollable={false}>
      <Column gap="sm" style={styles.progress}>
        <ProgressBar fraction={(questionIndex + 1) / QUESTIONS.length} />
        <Caption aria-live="polite">{progressText}</Caption>
      </Column>
      <ScreenScrollView key={question}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText tone="mutedText">{hint}</AppText>
        {question === 'conditions' ? (
          <ConditionOptions {...optionsProps} />
        ) : (
          <SingleChoiceOptions question={question} {...optionsProps} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  back: { flexGrow: 1 },
  next: { flexGrow: 6 },
});
