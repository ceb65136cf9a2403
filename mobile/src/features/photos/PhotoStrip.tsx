import Check from 'lucide-react-native/icons/check';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Photo } from '@/core/records/photo';
import { Caption } from '@/design/AppText';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';

import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';
import { usePhotoLabels } from './usePhotos';

interface ThumbnailProps {
  photo: Photo;
  isSelected: boolean;
  onPress: () => void;
}

function Thumbnail({ photo, isSelected, onPress }: ThumbnailProps) {
  const { colors } = useTheme();
  const { formatShortDate } = useFormatter();
  const today = useToday();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={usePhotoLabels(photo).description}
      onPress={onPress}
      style={styles.thumbnail}
    >
      <PhotoImage fileName={photo.fileName} style={styles.image} />
      {isSelected && (
        <View style={[styles.selection, { borderColor: colors.primary }]}>
          <View style={[styles.check, { backgroundColor: colors.primary }]}>
            <Check color={colors.onPrimary} size={14} strokeWidth={3} />
          </View>
        </View>
      )}
      <Caption align="center" maxFontSizeMultiplier={1.3} style={styles.date}>
        {formatShortDate(photo.takenOn, today)}
      </Caption>
    </Touchable>
  );
}

interface PhotoStripProps {
  /** Spoken by screen readers. */
  label: string;
  photos: readonly Photo[];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** A horizontal list from which the user chooses one photo. */
export function PhotoStrip({ label, photos, selectedId, onSelect }: PhotoStripProps) {
  return (
    <FlatList
      role="radiogroup"
      aria-label={label}
      horizontal
      data={photos}
      extraData={selectedId}
      renderItem={({ item }) => (
        <Thumbnail
          photo={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
      initialNumToRender={6}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    />
  );
}

const THUMBNAIL_WIDTH = 78;
const THUMBNAIL_HEIGHT = THUMBNAIL_WIDTH / PHOTO_ASPECT_RATIO;

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_WIDTH, gap: spacing.xs },
  image: { height: THUMBNAIL_HEIGHT },
  date: { fontSize: 12 },
  selection: {
    position: 'absolute',
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.md,
  },
  check: { padding: 3, borderRadius: radius.pill },
});
