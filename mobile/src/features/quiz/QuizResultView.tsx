import Calculator from 'lucide-react-native/icons/calculator';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { toLocalDate } from '@/core/dates';
import { CRITERION_POINTS, listSafetyConcerns, rankMedications, type Criterion } from '@/core/quiz';
import type { QuizResult } from '@/core/records/quizResult';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Column, Row } from '@/design/layout';
import { SectionCard } from '@/features/library/SectionCard';
import { useFormatter } from '@/features/runtime/useAppContext';
import { quizText } from '@/i18n/quiz';

import { MatchCard } from './MatchCard';

const CRITERIA = Object.keys(CRITERION_POINTS) as Criterion[];

function ScoringTable() {
  return (
    <SectionCard icon={Calculator} accent="slate" title={quizText.scoring.title}>
      <Column gap="sm">
        {CRITERIA.map((criterion) => (
          <Row key={criterion} accessible justify="space-between">
            <AppText>{quizText.criterionNames[criterion]}</AppText>
            <AppText variant="label" style={{ flexShrink: 0 }}>
              {quizText.scoring.points(CRITERION_POINTS[criterion])}
            </AppText>
          </Row>
        ))}
      </Column>
      <Caption>{quizText.scoring.note}</Caption>
    </SectionCard>
  );
}

/** Ranks the saved answers again, so that the order and the reasons always agree. */
export function QuizResultView({ result: { answers, createdAt } }: { result: QuizResult }) {
  const { formatDate } = useFormatter();
  const concerns = listSafetyConcerns(answers);
  return (
    <>
      {concerns.length > 0 && (
        <Banner
          tone="danger"
          title={quizText.providerFirst}
          message={concerns.map((concern) => quizText.concerns[concern]).join('\n\n')}
        />
      )}
      <Column>
        <AppText variant="title" role="heading">
          {quizText.resultTitle}
        </AppText>
        <Caption>
          {quizText.takenOn(formatDate(toLocalDate(new Date(createdAt)), 'monthDayYear'))}
        </Caption>
      </Column>
      {answers.form === 'oral' && answers.aim !== 'diabetes' && (
        <Banner message={quizText.weightPill} />
      )}
      {rankMedications(answers).map((match) => (
        <MatchCard key={match.profile.id} match={match} aim={answers.aim} />
      ))}
      <ScoringTable />
      <Banner icon={Stethoscope} message={quizText.providerNote} />
    </>
  );
}
