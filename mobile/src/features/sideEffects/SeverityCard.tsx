import { MAX_SEVERITY } from '@/core/records/sideEffect';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chip';
import { Row } from '@/design/layout';
import { sideEffectsText } from '@/i18n/sideEffects';

const SEVERITY_OPTIONS = Array.from({ length: MAX_SEVERITY }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
  accessibilityLabel: sideEffectsText.severityLabel(index + 1),
}));

interface SeverityCardProps {
  severity: number;
  onChange: (severity: number) => void;
}

export function SeverityCard({ severity, onChange }: SeverityCardProps) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Caption>{sideEffectsText.severity}</Caption>
        <AppText variant="heading">{sideEffectsText.severityValue(severity)}</AppText>
      </Row>
      <ChipGroup
        label={sideEffectsText.severity}
        options={SEVERITY_OPTIONS}
        value={severity}
        chipStyle={{ flexGrow: 1, flexBasis: 0, paddingHorizontal: 0 }}
        onChange={onChange}
      />
      <Caption>{sideEffectsText.severityDescription(severity)}</Caption>
    </Card>
  );
}
