import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';

import type { IsoDate } from '@/core/dates';
import { createPhotoEntrySchema } from '@/core/records/photo';
import { getFieldErrors } from '@/core/validation';
import { Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { ListCard } from '@/design/List';
import { DateField } from '@/features/forms/DateTimeFields';
import { FormLoader, FormScreen } from '@/features/forms/FormScreen';
import { useForm } from '@/features/forms/useForm';
import { WeightField } from '@/features/forms/WeightField';
import { createWeightInput, type WeightInput } from '@/features/forms/weightInput';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { photosText } from '@/i18n/photos';

import { findRecentWeightKg, loadPhotoForm, type PhotoFormData } from './loadPhotoForm';
import { deletePhoto, savePhoto } from './photoOperations';
import { PictureField } from './PictureField';
import type { ImportedFile } from './usePhotoImport';

const text = photosText.form;

interface PhotoValues {
  fileName: string | null;
  takenOn: IsoDate;
  weight: WeightInput;
}

function PhotoForm({ title, data }: { title: string; data: PhotoFormData }) {
  const context = useAppContext();
  const { weightUnit } = useProfile();
  const today = useToday();
  const { photo } = data;
  const [identity] = useState(() => ({
    id: photo?.id ?? context.idGenerator.createId(),
    createdAt: photo?.createdAt ?? context.clock.now().getTime(),
  }));
  // A saved or entered value is never replaced by a derived one.
  const isDateEnteredRef = useRef(photo !== null);
  const isWeightEnteredRef = useRef(data.weightKg !== null && photo !== null);

  function buildPhoto({ fileName, takenOn, weight }: PhotoValues) {
    return { ...identity, fileName, takenOn, weightKg: weight.weightKg };
  }

  const form = useForm<PhotoValues>({
    initialValues: {
      fileName: photo?.fileName ?? null,
      takenOn: data.takenOn,
      weight: createWeightInput(context.formatter, data.weightKg, weightUnit),
    },
    validate: (values) => getFieldErrors(createPhotoEntrySchema(today), buildPhoto(values)),
    save: (values) => savePhoto(context, buildPhoto(values)).then(() => true),
  });

  /** Applies `changes` with the weight logged by their date, or with none if that read fails. */
  async function updateDatedValues(changes: Partial<PhotoValues> & { takenOn: IsoDate }) {
    const weightKg = await context.database
      .read((db) => findRecentWeightKg(db, changes.takenOn))
      .catch(() => null);
    const weight = createWeightInput(context.formatter, weightKg, weightUnit);
    form.updateValues(isWeightEnteredRef.current ? changes : { ...changes, weight });
  }

  function handleImport({ fileName, takenOn }: ImportedFile): void {
    if (isDateEnteredRef.current) return form.updateValues({ fileName });
    void updateDatedValues({ fileName, takenOn: takenOn && takenOn < today ? takenOn : today });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel={text.save}
      onDelete={photo ? () => deletePhoto(context, photo) : undefined}
    >
      <PictureField
        fileName={form.values.fileName}
        onImport={handleImport}
        error={form.getError('fileName') && text.pictureRequired}
      />
      <ListCard>
        <DateField
          value={form.values.takenOn}
          maxDate={today}
          error={form.getError('takenOn')}
          onChange={(takenOn) => {
            isDateEnteredRef.current = true;
            void updateDatedValues({ takenOn });
          }}
        />
      </ListCard>
      <Card>
        <WeightField
          label={text.weight}
          unit={weightUnit}
          value={form.values.weight}
          error={form.getError('weightKg')}
          onChange={(weight) => {
            isWeightEnteredRef.current = true;
            form.updateValues({ weight });
          }}
        />
      </Card>
      <Caption align="center">{text.privacyNote}</Caption>
    </FormScreen>
  );
}

export function PhotoFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const today = useToday();
  // The date is not in the key: a new key at midnight would discard the open form.
  const query = useRecordQuery({
    key: ['photoForm', id],
    recordKinds: [],
    load: (db) => loadPhotoForm(db, id, today),
  });
  const title = id === undefined ? photosText.add : photosText.edit;
  return (
    <FormLoader title={title} query={query}>
      {(data) => <PhotoForm title={title} data={data} />}
    </FormLoader>
  );
}
