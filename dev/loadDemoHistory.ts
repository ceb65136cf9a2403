import { toLocalDate } from '@/core/dates';
import type { Db } from '@/db/database';
import type { Services } from '@/services/services';

import { buildDemoHistory } from './demoHistory';
import { createDemoPhotos } from './demoPhotos';
import { insertHistory } from './insertHistory';

const DEMO_SHOT_COUNTS = { newUser: 0, sixMonths: 23, fiveYears: 260 };
const DEMO_PHOTO_COUNT = 6;

export type DemoHistoryName = keyof typeof DEMO_SHOT_COUNTS;

/** Inserts the history `name` into an empty database. */
export async function loadDemoHistory(
  { clock, photoStore }: Services,
  db: Db,
  name: DemoHistoryName,
): Promise<void> {
  const history = buildDemoHistory(toLocalDate(clock.now()), DEMO_SHOT_COUNTS[name]);
  const weights = history.metrics.filter((entry) => entry.type === 'weight');
  const stride = Math.floor(weights.length / (DEMO_PHOTO_COUNT - 1));
  const photoWeights = weights
    .filter((_, index) => index % stride === 0)
    .map(({ date, value }) => ({ date, weightKg: value }));
  await insertHistory(db, { ...history, photos: await createDemoPhotos(photoStore, photoWeights) });
}
