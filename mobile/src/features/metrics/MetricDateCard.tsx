import { ListCard } from '@/design/List';
import { DateField } from '@/features/forms/DateTimeFields';
import { useToday } from '@/features/runtime/useAppContext';

import type { MetricForm } from './useMetricForm';

export function MetricDateCard({ form }: { form: MetricForm }) {
  const today = useToday();
  return (
    <ListCard>
      <DateField
        value={form.values.date}
        maxDate={today}
        error={form.getError('date')}
        onChange={(date) => form.updateValues({ date })}
      />
    </ListCard>
  );
}
