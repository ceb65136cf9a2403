import { getMedicationName, type MedicationChoice } from '@/core/records/medication';
import { AppText } from '@/design/AppText';
import { Row } from '@/design/layout';
import { DoseBadge } from '@/features/shots/DoseBadge';

interface MedicationLineProps {
  medication: MedicationChoice;
  doseMg: number | null;
}

export function MedicationLine({ medication, doseMg }: MedicationLineProps) {
  return (
    <Row wrap style={{ rowGap: 2 }}>
      <AppText>{getMedicationName(medication)}</AppText>
      {doseMg !== null && <DoseBadge medicationId={medication.medicationId} doseMg={doseMg} />}
    </Row>
  );
}
