import { router } from 'expo-router';

import { EmptyState } from '@/design/EmptyState';
import { photoStyle } from '@/design/recordStyles';
import { photosText } from '@/i18n/photos';

export function openNewPhotoForm(): void {
  router.push('/log/photo');
}

export function PhotosEmptyState(props: { title: string; message: string }) {
  const action = { label: photosText.add, onPress: openNewPhotoForm };
  return <EmptyState {...photoStyle} {...props} action={action} />;
}
