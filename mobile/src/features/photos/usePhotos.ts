import type { Photo } from '@/core/records/photo';
import { listPhotos } from '@/db/photoRepository';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { photosText } from '@/i18n/photos';

/** Reads every photo's row, newest first. */
export function usePhotosQuery() {
  return useRecordQuery({ key: ['photos'], recordKinds: ['photos'], load: listPhotos });
}

export function usePhotoLabels({ takenOn, weightKg }: Photo) {
  const { formatDate, formatWeight } = useFormatter();
  const { weightUnit } = useProfile();
  const date = formatDate(takenOn, 'monthDayYear');
  const weight = weightKg === null ? null : formatWeight(weightKg, weightUnit);
  return { date, weight, description: photosText.describe(date, weight) };
}
