import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { Photo } from '@/core/records/photo';
import { AppText, Caption } from '@/design/AppText';
import { Button } from '@/design/Button';
import { IconButton } from '@/design/IconButton';
import { Column, Row } from '@/design/layout';
import { navigateBack } from '@/design/navigateBack';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { useAppContext } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { photosText } from '@/i18n/photos';

import { deletePhoto } from './photoOperations';
import { PhotoPager } from './PhotoPager';
import { PhotosEmptyState } from './PhotosEmptyState';
import { usePhotoLabels, usePhotosQuery } from './usePhotos';

interface PhotoViewerProps {
  /** Oldest first. */
  photos: readonly Photo[];
  photo: Photo;
  onSelect: (id: string) => void;
}

function PhotoViewer({ photos, photo, onSelect }: PhotoViewerProps) {
  const context = useAppContext();
  const { date, weight } = usePhotoLabels(photo);
  const index = photos.indexOf(photo);
  const selectIndex = (nextIndex: number) => onSelect((photos[nextIndex] ?? photo).id);
  const deletion = useMutation({
    mutationFn: () => deletePhoto(context, photo).then(navigateBack),
    onError: () => context.showToast({ message: commonText.deleteFailed, tone: 'error' }),
  });
  const deleteButton = (
    <IconButton
      icon={Trash}
      label={photosText.delete}
      isDisabled={deletion.isPending || deletion.isSuccess}
      onPress={() => deletion.mutate()}
    />
  );
  const footer = (
    <>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={photosText.viewer.older}
          isDisabled={index === 0}
          onPress={() => selectIndex(index - 1)}
        />
        <Column fill accessible aria-live="polite">
          <AppText variant="heading" align="center">
            {date}
          </AppText>
          <Caption align="center">
            {[weight, photosText.viewer.position(index + 1, photos.length)]
              .filter(Boolean)
              .join(' · ')}
          </Caption>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={photosText.viewer.newer}
          isDisabled={index === photos.length - 1}
          onPress={() => selectIndex(index + 1)}
        />
      </Row>
      <Button
        label={photosText.edit}
        icon={Pencil}
        variant="secondary"
        isCompact
        onPress={() => router.push({ pathname: '/log/photo', params: { id: photo.id } })}
      />
    </>
  );
  return (
    <Screen
      title={photosText.viewer.title}
      actions={deleteButton}
      footer={footer}
      isScrollable={false}
    >
      <PhotoPager photos={photos} index={index} onIndexChange={selectIndex} />
    </Screen>
  );
}

export function PhotoViewerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [selectedId, setSelectedId] = useState(id);
  const query = usePhotosQuery();
  const photos = [...(query.data ?? [])].reverse();
  // Once the selected photo is deleted, the newest one is shown.
  const photo = photos.find((candidate) => candidate.id === selectedId) ?? photos.at(-1);
  if (photo) return <PhotoViewer photos={photos} photo={photo} onSelect={setSelectedId} />;
  return (
    <Screen title={photosText.viewer.title}>
      <QueryView query={query} loadingHeight={420}>
        {() => <PhotosEmptyState {...photosText.empty} />}
      </QueryView>
    </Screen>
  );
}
