import type { View } from 'react-native';

import type { ViewCapture } from '@/services/viewCapture';

export interface FakeViewCapture extends ViewCapture {
  capturedViews: (View | null)[];
  /** While set, every capture rejects with it. */
  error: Error | null;
}

export const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export function createFakeViewCapture(): FakeViewCapture {
  const viewCapture: FakeViewCapture = {
    capturedViews: [],
    error: null,
    async capturePng(viewRef) {
      if (viewCapture.error) throw viewCapture.error;
      viewCapture.capturedViews.push(viewRef.current);
      return PNG_SIGNATURE;
    },
  };
  return viewCapture;
}
