import { Badge } from '@/design/Badge';
import { getDoseAccentName } from '@/design/recordStyles';
import { useFormatter } from '@/features/runtime/useAppContext';

export function DoseBadge({ medicationId, doseMg }: { medicationId: string; doseMg: number }) {
  const { formatDose } = useFormatter();
  return (
    <Badge isSolid label={formatDose(doseMg)} accent={getDoseAccentName(medicationId, doseMg)} />
  );
}
