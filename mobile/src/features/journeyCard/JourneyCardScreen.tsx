import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Row } from '@/design/layout';
import { ListCard, ListRow } from '@/design/List';
import { QueryView } from '@/design/QueryView';
import { photoStyle } from '@/design/recordStyles';
import { Screen } from '@/design/Screen';
import { spacing } from '@/design/tokens';
import { openNewPhotoForm } from '@/features/photos/PhotosEmptyState';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { usePhotosQuery } from '@/features/photos/usePhotos';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { commonText } from '@/i18n/common';
import { journeyCardText as text } from '@/i18n/journeyCard';

import { JourneyCard } from './JourneyCard';
import { loadJourneyCard } from './loadJourneyCard';
import { shareJourneyCard } from './shareJourneyCard';

export function JourneyCardScreen() {
  const context = useAppContext();
  const cardRef = useRef<View>(null);
  const query = useRecordQuery({
    key: ['journeyCard'],
    recordKinds: ['profile', 'goal', 'shots', 'weights', 'sideEffects'],
    load: loadJourneyCard,
  });
  const share = useMutation({
    mutationFn: () => shareJourneyCard(context, cardRef),
    onError: () => context.showToast({ message: text.shareFailed, tone: 'error' }),
  });
  const { data: photos = [], isPending: arePhotosPending } = usePhotosQuery();
  // Each visit starts without a photo, so that none is shared by accident. A null `id` selects the
  // newest photo.
  const [selection, setSelection] = useState<{ id: string | null } | null>(null);
  const photo = selection ? (photos.find(({ id }) => id === selection.id) ?? photos[0]) : undefined;

  function addNewPhoto(): void {
    setSelection({ id: null });
    openNewPhotoForm();
  }

  const shareButton = (
    <Button
      label={text.share}
      icon={Share}
      isBusy={share.isPending}
      isDisabled={!query.isSuccess}
      onPress={() => share.mutate()}
    />
  );
  return (
    <Screen title={text.title} footer={shareButton}>
      <QueryView query={query} loadingHeight={430}>
        {(journey) => <JourneyCard journey={journey} photo={photo} captureRef={cardRef} />}
      </QueryView>
      {photo && (
        <Card style={{ paddingBottom: spacing.xs, gap: 0 }}>
          <PhotoStrip
            label={text.photo.choose}
            photos={photos}
            selectedId={photo.id}
            onSelect={(id) => setSelection({ id })}
          />
          <Row wrap justify="space-between">
            <TextButton label={text.photo.remove} onPress={() => setSelection(null)} />
            <TextButton label={text.photo.addNew} onPress={addNewPhoto} />
          </Row>
        </Card>
      )}
      <ListCard>
        {!photo && (
          <ListRow
            icon={ImageIcon}
            accent={photoStyle.accent}
            title={text.photo.add}
            subtitle={commonText.optional}
            onPress={
              arePhotosPending || photos.length > 0 ? () => setSelection({ id: null }) : addNewPhoto
            }
          />
        )}
        <ListRow
          icon={FileText}
          title={text.report}
          subtitle={text.reportHint}
          onPress={() => router.push('/report')}
        />
      </ListCard>
    </Screen>
  );
}
