import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import PrinterIcon from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { MAX_QUESTION_COUNT, type VisitQuestion } from '@/core/records/visitQuestion';
import { Caption } from '@/design/AppText';
import { Button } from '@/design/Button';
import { IconButton } from '@/design/IconButton';
import { ListCard, ListRow } from '@/design/List';
import { QueryView } from '@/design/QueryView';
import { doseStyles, metricStyles, sideEffectStyle } from '@/design/recordStyles';
import { Screen } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { SegmentedControl } from '@/design/SegmentedControl';
import { useDoseForm } from '@/features/profile/useDoseForm';
import { useAppContext, useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { reportDocumentText, reportText as text } from '@/i18n/report';

import { formatOnTimePercent } from './document/summarySection';
import { printReport, shareReport } from './exportReport';
import { loadReport, type Report, type ReportPeriod } from './loadReport';

const PERIOD_OPTIONS = (['1m', '3m', '6m', '1y', 'all'] as const).map((value) => ({
  value,
  ...text.periods[value],
}));

function ReportContents({ report }: { report: Report }) {
  const { formatDate, formatWeightChange } = useFormatter();
  const { weightUnit } = useProfile();
  const doseForm = useDoseForm();
  const { range, shots, onTimeRate, weights, weightChange, sideEffectCount } = report;
  const { contents } = text;
  const doseSummary = contents.doseSummary(
    shots.length,
    onTimeRate && formatOnTimePercent(onTimeRate),
  );
  const weightSummary = contents.weightSummary(
    weights.length,
    weightChange && formatWeightChange(weightChange.changeKg, weightUnit),
  );
  return (
    <>
      <SectionHeader
        title={reportDocumentText.range(
          formatDate(range.from, 'monthDayYear'),
          formatDate(range.to, 'monthDayYear'),
        )}
      />
      <ListCard>
        <ListRow
          {...doseStyles[doseForm]}
          title={contents.doses}
          subtitle={shots.length > 0 ? doseSummary : contents.none}
        />
        <ListRow
          {...metricStyles.weight}
          title={contents.weights}
          subtitle={weights.length > 0 ? weightSummary : contents.none}
        />
        <ListRow
          {...sideEffectStyle}
          title={contents.sideEffects}
          subtitle={
            sideEffectCount > 0 ? contents.sideEffectSummary(sideEffectCount) : contents.none
          }
        />
      </ListCard>
    </>
  );
}

function QuestionList({ questions }: { questions: readonly VisitQuestion[] }) {
  const isFull = questions.length >= MAX_QUESTION_COUNT;
  return (
    <>
      <SectionHeader title={text.questions.title} />
      {questions.length > 0 && (
        <ListCard>
          {questions.map((question) => (
            <ListRow
              key={question.id}
              title={question.text}
              onPress={() =>
                router.push({ pathname: '/log/question', params: { id: question.id } })
              }
            />
          ))}
        </ListCard>
      )}
      <Caption>{isFull ? text.questions.limit(MAX_QUESTION_COUNT) : text.questions.hint}</Caption>
      {!isFull && (
        <Button
          label={text.questions.add}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => router.push('/log/question')}
        />
      )}
    </>
  );
}

export function ReportScreen() {
  const context = useAppContext();
  const profile = useProfile();
  const today = useToday();
  const [period, setPeriod] = useState<ReportPeriod>('3m');
  const query = useRecordQuery({
    key: ['report', period, today],
    recordKinds: [
      'profile',
      'goal',
      'shots',
      'skippedDoses',
      'weights',
      'sideEffects',
      'visitQuestions',
    ],
    load: (db) => loadReport(db, period, today),
    keepsPreviousData: true,
  });
  const share = useMutation({
    mutationFn: (report: Report) => shareReport(context, report, profile),
    onError: () => context.showToast({ message: text.shareFailed, tone: 'error' }),
  });
  const print = useMutation({
    mutationFn: (report: Report) => printReport(context, report, profile),
    onError: () => context.showToast({ message: text.printFailed, tone: 'error' }),
  });
  const currentReport = query.isSuccess && !query.isPlaceholderData ? query.data : null;

  const printButton = (
    <IconButton
      icon={PrinterIcon}
      label={text.print}
      isDisabled={!query.isSuccess || print.isPending}
      onPress={() => currentReport && print.mutate(currentReport)}
    />
  );
  const footer = (
    <Button
      label={text.share}
      icon={Share}
      isBusy={share.isPending}
      isDisabled={!query.isSuccess}
      onPress={() => currentReport && share.mutate(currentReport)}
    />
  );
  return (
    <Screen title={text.title} actions={printButton} footer={footer}>
      <SegmentedControl
        label={text.period}
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <QueryView query={query} loadingHeight={240}>
        {(report) => (
          <>
            <ReportContents report={report} />
            <Caption>{text.privacyNote}</Caption>
            <QuestionList questions={report.questions} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
