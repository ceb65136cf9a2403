import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { IsoDate } from '@/core/dates';
import { parseOptionalDate } from '@/core/records/fields';
import { createSideEffectEntrySchema, type SideEffect } from '@/core/records/sideEffect';
import { isUrgentSeverity } from '@/core/urgency';
import { getFieldErrors } from '@/core/validation';
import { Banner } from '@/design/Banner';
import { ListCard } from '@/design/List';
import { TimestampField } from '@/features/forms/DateTimeFields';
import { FormLoader, FormScreen } from '@/features/forms/FormScreen';
import { NoteField } from '@/features/forms/NoteField';
import { useForm } from '@/features/forms/useForm';
import { showUndoToast } from '@/features/runtime/actions';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { sideEffectsText as text } from '@/i18n/sideEffects';

import { KindCard } from './KindCard';
import { loadSideEffectForm, type SideEffectFormData } from './loadSideEffectForm';
import { RedFlagsRow } from './RedFlagsRow';
import { SeverityCard } from './SeverityCard';
import { createSideEffectFormValues, toSideEffect } from './sideEffectFormValues';
import { deleteSideEffect, saveSideEffect, writeSideEffect } from './sideEffectOperations';

interface SideEffectFormProps extends SideEffectFormData {
  title: string;
  date?: IsoDate;
}

function SideEffectForm({ editedSideEffect, customKinds, title, date }: SideEffectFormProps) {
  const context = useAppContext();
  const today = useToday();
  const [initialValues] = useState(() =>
    createSideEffectFormValues(context, editedSideEffect, date),
  );
  const form = useForm({
    initialValues,
    validate: (values) =>
      getFieldErrors(
        createSideEffectEntrySchema(context.clock.now()),
        toSideEffect(values, customKinds),
      ),
    async save(values) {
      const sideEffect = toSideEffect(values, customKinds);
      await saveSideEffect(context, sideEffect);
      const describeSave = editedSideEffect ? text.updated : text.saved;
      context.showToast({ message: describeSave(sideEffect.kind) });
      return true;
    },
  });
  const { values, updateValues, getError } = form;

  async function deleteEntry(sideEffect: SideEffect): Promise<void> {
    await deleteSideEffect(context, sideEffect.id);
    showUndoToast(context, text.deleted(sideEffect.kind), () =>
      writeSideEffect(context, sideEffect),
    );
  }

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel={text.save}
      onDelete={editedSideEffect ? () => deleteEntry(editedSideEffect) : undefined}
    >
      <KindCard
        kindChoice={values.kindChoice}
        newKindName={values.newKindName}
        customKinds={customKinds}
        error={getError('kind')}
        onChange={updateValues}
      />
      <SeverityCard
        severity={values.severity}
        onChange={(severity) => updateValues({ severity })}
      />
      {isUrgentSeverity(toSideEffect(values, customKinds)) && (
        <Banner tone="danger" title={text.urgent.formTitle} message={text.urgent.advice} />
      )}
      <ListCard>
        <TimestampField
          value={values.timestamp}
          maxDate={today}
          error={getError('occurredAt')}
          onChange={(timestamp) => updateValues({ timestamp })}
        />
        <NoteField
          value={values.note}
          error={getError('note')}
          onChange={(note) => updateValues({ note })}
        />
      </ListCard>
      <ListCard>
        <RedFlagsRow />
      </ListCard>
    </FormScreen>
  );
}

/** Edits the side effect `id`, or logs a new one on `date`. */
export function SideEffectFormScreen() {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const title = id ? text.editTitle : text.logTitle;
  const query = useRecordQuery({
    key: ['sideEffectForm', id],
    recordKinds: [],
    load: (db) => loadSideEffectForm(db, id),
  });
  return (
    <FormLoader title={title} query={query}>
      {(data) => <SideEffectForm {...data} title={title} date={parseOptionalDate(date)} />}
    </FormLoader>
  );
}
