import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet } from 'react-native';

import { parseDateCell } from '@/core/import/dateCell';
import type { RequiredOption } from '@/core/import/importTypes';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Column } from '@/design/layout';
import { ListCard, ListRow } from '@/design/List';
import { metricStyles } from '@/design/recordStyles';
import { radius, spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useFormatter } from '@/features/runtime/useAppContext';
import type { Formatter } from '@/i18n/formatter';
import { importText } from '@/i18n/import';

import type { ImportAnswers } from './useImportFlow';

interface Choice {
  answer: ImportAnswers;
  title: string;
  subtitle: string;
}

const text = importText.questions;

const QUESTION_STYLES = {
  weightUnit: metricStyles.weight,
  waterUnit: metricStyles.water,
  dateOrder: { icon: CalendarDays, accent: 'blue' },
} as const;

/** Each choice shows how it reads the example. */
function listChoices({ name, example }: RequiredOption, { formatDate }: Formatter): Choice[] {
  if (name === 'weightUnit') {
    return (['lb', 'kg'] as const).map((weightUnit) => ({
      answer: { weightUnit },
      title: text.weightUnit[weightUnit],
      subtitle: `${example.text} ${weightUnit}`,
    }));
  }
  if (name === 'waterUnit') {
    return (['oz', 'ml', 'l'] as const).map((waterUnit) => ({
      answer: { waterUnit },
      title: text.waterUnit[waterUnit],
      subtitle: `${example.text} ${waterUnit}`,
    }));
  }
  const readings = parseDateCell(example.text);
  return (['day_first', 'month_first'] as const).map((dateOrder) => {
    const date = readings[dateOrder]?.date;
    return {
      answer: { dateOrder },
      title: date ? formatDate(date, 'monthDayYear') : example.text,
      subtitle: text.dateOrder[dateOrder],
    };
  });
}

interface ImportQuestionProps {
  option: RequiredOption;
  onAnswer: (answer: ImportAnswers) => void;
}

export function ImportQuestion({ option, onAnswer }: ImportQuestionProps) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { name, example } = option;
  return (
    <>
      <Card style={styles.card}>
        <IconBadge {...QUESTION_STYLES[name]} size={56} />
        <AppText variant="title" role="heading" align="center">
          {text[name].title}
        </AppText>
        <Column accessible style={[styles.example, { backgroundColor: colors.background }]}>
          <AppText variant="display" align="center">
            {example.text}
          </AppText>
          <Caption align="center">{importText.location(example)}</Caption>
        </Column>
        <Caption align="center">{text.message}</Caption>
      </Card>
      <ListCard>
        {listChoices(option, formatter).map(({ answer, title, subtitle }) => (
          <ListRow key={title} title={title} subtitle={subtitle} onPress={() => onAnswer(answer)} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.lg },
  example: { alignSelf: 'stretch', padding: spacing.md, borderRadius: radius.md },
});
