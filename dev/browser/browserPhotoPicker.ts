import { createPhotoPicker, type PhotoPicker } from '@/services/photoPicker';

/** The real picker, with the browser's camera permission in place of the phone's. */
export function createBrowserPhotoPicker(): PhotoPicker {
  const picker = createPhotoPicker();
  return {
    async pickPhoto(source) {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      const isDenied = source === 'camera' && state === 'denied';
      return isDenied ? { status: 'denied' } : picker.pickPhoto(source);
    },
  };
}
