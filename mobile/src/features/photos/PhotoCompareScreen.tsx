import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { countDaysBetween, DAYS_PER_WEEK } from '@/core/dates';
import type { Photo } from '@/core/records/photo';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { Column, Divider, Row } from '@/design/layout';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { SegmentedControl } from '@/design/SegmentedControl';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { photosText } from '@/i18n/photos';

import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';
import { PhotosEmptyState } from './PhotosEmptyState';
import { PhotoStrip } from './PhotoStrip';
import { usePhotoLabels, usePhotosQuery } from './usePhotos';

const text = photosText.compare;

type Side = 'before' | 'after';
type PhotoPair = Record<Side, Photo>;

const SIDE_OPTIONS = [
  { value: 'before', label: text.before },
  { value: 'after', label: text.after },
] as const;

const MIN_DAYS_SHOWN_AS_WEEKS = 4 * DAYS_PER_WEEK;

function describeGap({ before, after }: PhotoPair): string {
  const dayCount = Math.abs(countDaysBetween(before.takenOn, after.takenOn));
  if (dayCount === 0) return text.sameDay;
  return dayCount < MIN_DAYS_SHOWN_AS_WEEKS
    ? text.daysApart(dayCount)
    : text.weeksApart(Math.round(dayCount / DAYS_PER_WEEK));
}

function ComparedPhoto({ side, photo }: { side: Side; photo: Photo }) {
  const { date, weight, description } = usePhotoLabels(photo);
  return (
    <Column fill>
      <PhotoImage fileName={photo.fileName} accessibilityLabel={description} style={styles.image} />
      <Caption align="center">{text[side]}</Caption>
      <AppText variant="heading" align="center" tone={weight ? 'text' : 'mutedText'}>
        {weight ?? text.noWeight}
      </AppText>
      <Caption align="center">{date}</Caption>
    </Column>
  );
}

function ComparisonCard({ before, after }: PhotoPair) {
  const { formatWeightChange } = useFormatter();
  const { weightUnit } = useProfile();
  return (
    <Card style={styles.comparison}>
      <Row align="flex-start">
        <ComparedPhoto side="before" photo={before} />
        <ComparedPhoto side="after" photo={after} />
      </Row>
      <Divider />
      <Column accessible align="center">
        {before.weightKg !== null && after.weightKg !== null && (
          <AppText variant="display">
            {formatWeightChange(after.weightKg - before.weightKg, weightUnit)}
          </AppText>
        )}
        <AppText tone="mutedText">{describeGap({ before, after })}</AppText>
      </Column>
    </Card>
  );
}

/** `photos` are newest first. The oldest and the newest are compared until the user chooses. */
function PhotoComparison({ photos }: { photos: readonly Photo[] }) {
  const [side, setSide] = useState<Side>('before');
  const [selectedIds, setSelectedIds] = useState<Partial<Record<Side, string>>>({});
  const before = photos.find(({ id }) => id === selectedIds.before) ?? photos.at(-1);
  const after = photos.find(({ id }) => id === selectedIds.after) ?? photos[0];
  if (!before || !after || photos.length < 2) return <PhotosEmptyState {...text.tooFew} />;

  return (
    <>
      <ComparisonCard before={before} after={after} />
      <Card>
        <SegmentedControl
          label={text.side}
          options={SIDE_OPTIONS}
          value={side}
          onChange={setSide}
        />
        <PhotoStrip
          key={side}
          label={text.choose(text[side])}
          photos={side === 'before' ? [...photos].reverse() : photos}
          selectedId={{ before, after }[side].id}
          onSelect={(id) => setSelectedIds({ ...selectedIds, [side]: id })}
        />
      </Card>
    </>
  );
}

export function PhotoCompareScreen() {
  return (
    <Screen title={text.title}>
      <QueryView query={usePhotosQuery()} loadingHeight={400}>
        {(photos) => <PhotoComparison photos={photos} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  comparison: { paddingHorizontal: spacing.gap, paddingTop: spacing.gap },
  image: { aspectRatio: PHOTO_ASPECT_RATIO, marginBottom: spacing.sm },
});
