import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { addDays, type IsoDate } from '@/core/dates';
import { findPauseDays } from '@/core/dosePause';
import { parseOptionalDate } from '@/core/records/fields';
import { createShotEntrySchema } from '@/core/records/shot';
import { getFieldErrors } from '@/core/validation';
import { Banner } from '@/design/Banner';
import { ListCard } from '@/design/List';
import { TimestampField } from '@/features/forms/DateTimeFields';
import { FormLoader, FormScreen } from '@/features/forms/FormScreen';
import { NoteField } from '@/features/forms/NoteField';
import { useForm } from '@/features/forms/useForm';
import { MedicationCard } from '@/features/medication/MedicationCard';
import type { MedicationInput } from '@/features/medication/medicationInput';
import { useDoseForm } from '@/features/profile/useDoseForm';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { shotsText } from '@/i18n/shots';

import { confirmShot } from './confirmShot';
import { loadShotForm, type ShotFormData } from './loadShotForm';
import { PainField } from './PainField';
import { createShotFormValues, toShot } from './shotFormValues';
import { deleteShot, saveShot } from './shotOperations';
import { SiteCard } from './SiteCard';

function ShotForm({ data, date }: { data: ShotFormData; date?: IsoDate }) {
  const context = useAppContext();
  const profile = useProfile();
  const today = useToday();
  const { editedShot } = data;
  const [initialValues] = useState(() => createShotFormValues(context, data, profile, date));

  const form = useForm({
    initialValues,
    validate: (values) =>
      getFieldErrors(createShotEntrySchema(context.clock.now()), toShot(values)),
    async save(values) {
      const shot = toShot(values);
      const isConfirmed = await confirmShot(context, shot);
      if (isConfirmed) await saveShot(context, shot);
      return isConfirmed;
    },
  });
  const { values, updateValues, getError } = form;
  const changeMedication = useCallback(
    (medication: MedicationInput) => updateValues({ medication }),
    [updateValues],
  );

  const doseForm = values.medication.form;
  const pauseDays = findPauseDays(data, profile, values.timestamp.localDate);

  return (
    <FormScreen
      title={editedShot ? shotsText.editTitle(doseForm) : shotsText.logTitle(doseForm)}
      form={form}
      saveLabel={shotsText.save(doseForm)}
      onDelete={editedShot ? () => deleteShot(context, editedShot) : undefined}
    >
      {pauseDays !== null && (
        <Banner
          tone="warning"
          title={shotsText.pause.title}
          message={shotsText.pause.message(pauseDays)}
        />
      )}
      <MedicationCard
        value={values.medication}
        onChange={changeMedication}
        medicationError={getError('medicationId')}
        nameError={getError('customName')}
        doseError={getError('doseMg')}
      />
      {doseForm === 'injection' && (
        <SiteCard
          site={values.site}
          suggestedSite={initialValues.site}
          data={data}
          onChange={updateValues}
        />
      )}
      <ListCard>
        {doseForm === 'injection' && <PainField pain={values.pain} onChange={updateValues} />}
        <TimestampField
          value={values.timestamp}
          // The hour of allowance can reach into tomorrow.
          maxDate={addDays(today, 1)}
          error={getError('takenAt')}
          onChange={(timestamp) => updateValues({ timestamp })}
        />
        <NoteField
          value={values.note}
          error={getError('note')}
          onChange={(note) => updateValues({ note })}
        />
      </ListCard>
    </FormScreen>
  );
}

/** Edits the shot `id`, or logs a new one on `date`. */
export function ShotFormScreen() {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const doseForm = useDoseForm();
  const query = useRecordQuery({
    key: ['shotForm', id],
    recordKinds: [],
    load: (db) => loadShotForm(db, id),
  });
  return (
    <FormLoader
      title={id ? shotsText.editTitle(doseForm) : shotsText.logTitle(doseForm)}
      query={query}
    >
      {(data) => <ShotForm data={data} date={parseOptionalDate(date)} />}
    </FormLoader>
  );
}
