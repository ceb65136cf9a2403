import type { RefObject } from 'react';
import type { View } from 'react-native';

import { toLocalDate } from '@/core/dates';
import type { AppContext } from '@/features/runtime/appContext';
import { journeyCardText } from '@/i18n/journeyCard';

export async function shareJourneyCard(
  { clock, fileSharer, fileStore, viewCapture }: AppContext,
  cardRef: RefObject<View | null>,
): Promise<void> {
  const pngBytes = await viewCapture.capturePng(cardRef);
  const fileName = journeyCardText.fileName(toLocalDate(clock.now()));
  const uri = await fileStore.writeExport(fileName, async (append) => append(pngBytes));
  await fileSharer.shareFile({ uri, mimeType: 'image/png', title: journeyCardText.title });
}
