import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { decodeBase64 } from './base64';

export interface ViewCapture {
  /** Renders the view at the screen's pixel density. It must set `collapsable={false}`. */
  capturePng(viewRef: RefObject<View | null>): Promise<Uint8Array>;
}

export function createViewCapture(): ViewCapture {
  return {
    // A base64 result leaves no temporary file, which Android could put in the external cache.
    capturePng: async (viewRef) =>
      decodeBase64(await captureRef(viewRef, { format: 'png', result: 'base64' })),
  };
}
