import { listNewestInsightLogs } from '@/db/insightLogRepository';
import { createTestContext } from '@dev/testing/testContext';

import { requestInsight } from './insightOperations';

const summary = { medication: null, last_dose_mg: null, days_since_dose: null, side_effects: [] };

test('an answer that arrives once the profile is deleted is not stored', async () => {
  const context = await createTestContext({ profile: null });
  context.billing.grantPlan('yearly');
  await context.settingsStore.getState().updateSettings({ hasInsightConsent: true });

  const outcome = await requestInsight(context, 'food', summary);

  const logs = await context.database.read((db) =>
    listNewestInsightLogs(db, { limit: 1, offset: 0 }),
  );
  expect(outcome.status).toBe('answered');
  expect(logs).toEqual([]);
});
