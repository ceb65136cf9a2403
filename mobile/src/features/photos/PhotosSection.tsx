import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Photo } from '@/core/records/photo';
import { AppText, Caption } from '@/design/AppText';
import { Button } from '@/design/Button';
import { Row } from '@/design/layout';
import { QueryView } from '@/design/QueryView';
import { screenContentStyle } from '@/design/ScreenFrame';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useAppContext } from '@/features/runtime/useAppContext';
import { photosText } from '@/i18n/photos';

import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';
import { releasePhotoFiles } from './photoOperations';
import { openNewPhotoForm, PhotosEmptyState } from './PhotosEmptyState';
import { usePhotoLabels, usePhotosQuery } from './usePhotos';

const COLUMN_COUNT = 3;
const MAX_CELL_FONT_SCALE = 1.3;

function PhotoCell({ photo }: { photo: Photo }) {
  const { date, weight, description } = usePhotoLabels(photo);
  return (
    <Touchable
      aria-label={description}
      onPress={() => router.push({ pathname: '/photos/[id]', params: { id: photo.id } })}
      style={styles.cell}
    >
      <PhotoImage fileName={photo.fileName} style={styles.image} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {date}
      </AppText>
      {weight && <Caption maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>{weight}</Caption>}
    </Touchable>
  );
}

function PhotoActions({ photoCount }: { photoCount: number }) {
  return (
    <Row wrap>
      <Button
        label={photosText.add}
        icon={Plus}
        isCompact
        onPress={openNewPhotoForm}
        style={styles.action}
      />
      {photoCount > 1 && (
        <Button
          label={photosText.compare.action}
          icon={Columns2}
          variant="secondary"
          isCompact
          onPress={() => router.push('/photos/compare')}
          style={styles.action}
        />
      )}
    </Row>
  );
}

export function PhotosSection() {
  const context = useAppContext();
  const query = usePhotosQuery();
  const photos = query.isError ? [] : (query.data ?? []);

  // Removes the files that the app left behind by exiting during an edit or an Undo offer.
  useEffect(() => void releasePhotoFiles(context, []), [context]);

  return (
    <FlatList
      data={photos}
      numColumns={COLUMN_COUNT}
      renderItem={({ item }) => <PhotoCell photo={item} />}
      ListHeaderComponent={photos.length > 0 ? <PhotoActions photoCount={photos.length} /> : null}
      ListEmptyComponent={
        <QueryView query={query} loadingHeight={300}>
          {() => <PhotosEmptyState {...photosText.empty} />}
        </QueryView>
      }
      initialNumToRender={4}
      windowSize={5}
      columnWrapperStyle={styles.row}
      contentContainerStyle={screenContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  row: { marginHorizontal: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: spacing.xs },
  image: { aspectRatio: PHOTO_ASPECT_RATIO, marginBottom: spacing.xs },
});
