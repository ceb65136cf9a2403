import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { Row } from '@/design/layout';
import { sideEffectStyle } from '@/design/recordStyles';
import { CardHeader } from '@/features/progress/CardHeader';
import { getSeverityName, getSideEffectName } from '@/i18n/names';
import { weekText } from '@/i18n/week';

import { countEntries, type Week } from './loadWeek';

const text = weekText.sideEffects;

export function WeekSideEffectsCard({ week }: { week: Week }) {
  const { sideEffects, previousSideEffectCount, hasEarlierEntries, isCurrent } = week;
  const totalCount = countEntries(sideEffects);
  const isComparable = hasEarlierEntries && totalCount + previousSideEffectCount > 0;
  return (
    <Card>
      <CardHeader
        {...sideEffectStyle}
        title={text.title}
        detail={totalCount > 0 ? weekText.loggedCount(totalCount) : weekText.noneLogged}
      />
      {sideEffects.map(({ kind, entryCount, averageSeverity }) => (
        <Row key={kind} accessible wrap justify="space-between" style={{ rowGap: 0 }}>
          <AppText variant="bodyStrong">{getSideEffectName(kind)}</AppText>
          <Caption>{text.describeKind(entryCount, getSeverityName(averageSeverity))}</Caption>
        </Row>
      ))}
      {isComparable && (
        <Caption>{text.describeChange(totalCount - previousSideEffectCount, isCurrent)}</Caption>
      )}
    </Card>
  );
}
