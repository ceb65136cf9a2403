import { useState } from 'react';

import { MIN_PATTERN_SHOTS } from '@/core/patterns';
import { Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { BarChart } from '@/design/charts/BarChart';
import { ChipGroup } from '@/design/Chip';
import { sideEffectStyle } from '@/design/recordStyles';
import { CardHeader } from '@/features/progress/CardHeader';
import { useFormatter } from '@/features/runtime/useAppContext';
import { getSideEffectName } from '@/i18n/names';
import { resultsText } from '@/i18n/results';

import type { Patterns } from './loadResults';

const text = resultsText.patterns;

export function SideEffectPatternCard({ patterns }: { patterns: Patterns }) {
  const { formatNumber } = useFormatter();
  const [selectedKind, setSelectedKind] = useState<string | null>(null);
  const { shotCount, sideEffects } = patterns;
  const pattern = sideEffects.find(({ kind }) => kind === selectedKind) ?? sideEffects[0];

  if (!pattern) {
    const describeShortage = shotCount < MIN_PATTERN_SHOTS ? text.tooFewShots : text.tooFewEntries;
    return (
      <Card>
        <CardHeader title={text.title} />
        <Caption>{describeShortage(shotCount)}</Caption>
      </Card>
    );
  }

  const title = text.kindTitle(getSideEffectName(pattern.kind));
  return (
    <Card>
      <CardHeader title={title} detail={text.period(shotCount)} />
      <BarChart
        key={pattern.kind}
        title={title}
        accent={sideEffectStyle.accent}
        bars={pattern.entryCountsByDay.map((count, day) => ({
          value: count,
          label: text.dayLabel(day),
          description: text.describeDay(day, count),
          isMuted: !pattern.peakDays.includes(day),
        }))}
        formatValue={formatNumber}
        caption={text.describePeak(pattern.peakDays, pattern.entryCount)}
      />
      {sideEffects.length > 1 && (
        <ChipGroup
          label={text.kindLabel}
          options={sideEffects.map(({ kind }) => ({ value: kind, label: getSideEffectName(kind) }))}
          value={pattern.kind}
          onChange={setSelectedKind}
        />
      )}
    </Card>
  );
}
