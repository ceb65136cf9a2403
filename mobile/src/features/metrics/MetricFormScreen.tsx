import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { IsoDate } from '@/core/dates';
import { parseOptionalDate } from '@/core/records/fields';
import { METRIC_TYPES, type MetricEntry, type MetricType } from '@/core/records/metric';
import { findMetricEntryById } from '@/db/metricRepository';
import { FormLoader, FormScreen } from '@/features/forms/FormScreen';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { metricsText } from '@/i18n/metrics';

import { AmountFields } from './AmountFields';
import { deleteMetricEntry } from './metricOperations';
import { MetricTypePicker } from './MetricTypePicker';
import { showMetricToast } from './showMetricToast';
import { useMetricForm } from './useMetricForm';
import { WeightFields } from './WeightFields';

interface MetricEditorProps {
  initialType: MetricType;
  initialDate: IsoDate;
  editedEntry: MetricEntry | null;
}

function MetricEditor({ initialType, initialDate, editedEntry }: MetricEditorProps) {
  const context = useAppContext();
  const [type, setType] = useState(initialType);
  const form = useMetricForm(type, initialDate, editedEntry);

  async function deleteEntry(entry: MetricEntry): Promise<void> {
    showMetricToast(context, metricsText.deleted(type), await deleteMetricEntry(context, entry));
  }

  return (
    <FormScreen
      title={editedEntry ? metricsText.editTitle(type) : metricsText.logTitle(type)}
      form={form}
      saveLabel={metricsText.save(type)}
      onDelete={editedEntry ? () => deleteEntry(editedEntry) : undefined}
    >
      {!editedEntry && <MetricTypePicker value={type} onChange={setType} />}
      {type === 'weight' ? (
        <WeightFields form={form} editedEntry={editedEntry} />
      ) : (
        <AmountFields type={type} form={form} editedEntry={editedEntry} />
      )}
    </FormScreen>
  );
}

function StoredEntryEditor({ id }: { id: string }) {
  const query = useRecordQuery({
    key: ['metricEntry', id],
    recordKinds: [],
    load: (db) => findMetricEntryById(db, id),
  });
  return (
    <FormLoader title={metricsText.loadingTitle} query={query}>
      {(entry) => (
        <MetricEditor initialType={entry.type} initialDate={entry.date} editedEntry={entry} />
      )}
    </FormLoader>
  );
}

/** Edits the entry `id`, or logs a new one of `type` on `date`. */
export function MetricFormScreen() {
  const { id, type, date } = useLocalSearchParams<{ id?: string; type?: string; date?: string }>();
  const today = useToday();
  if (id) return <StoredEntryEditor id={id} />;
  return (
    <MetricEditor
      initialType={METRIC_TYPES.find((metricType) => metricType === type) ?? 'weight'}
      initialDate={parseOptionalDate(date) ?? today}
      editedEntry={null}
    />
  );
}
