import { CATALOG } from '@/core/catalog/catalog';
import type { Failure } from '@dev/fakes/fakeServer';
import { createTestContext, type TestContext } from '@dev/testing/testContext';

import { loadLabel } from './loadLabel';
import { refreshStaleLabels } from './refreshStaleLabels';

async function readFirstWarningTitle({ database }: TestContext, medicationId: string) {
  return (await database.read((db) => loadLabel(db, medicationId)))?.warnings[0]?.title;
}

test('all stale labels are requested together, without the device token', async () => {
  const context = await createTestContext();
  context.tokenStore.token = 'token';

  await refreshStaleLabels(context);

  expect(context.server.requests).toEqual(
    CATALOG.filter(({ hasLabel }) => hasLabel).map(({ id }) => ({
      route: `GET /labels/${id}`,
      token: null,
      body: null,
    })),
  );
});

test.each([
  ['2027-02-10T10:00', 0],
  ['2027-02-10T10:01', 9],
])('at %s, %d labels refreshed on January 11 are refreshed again', async (now, expectedCount) => {
  const context = await createTestContext({ now: '2027-01-11T10:00' });
  await refreshStaleLabels(context);
  context.clock.setNow(new Date(now));

  expect(await refreshStaleLabels(context)).toBe(expectedCount);
});

test.each<Failure>(['disconnect', { status: 503, code: 'service_unavailable' }])(
  'a label that fails with %j keeps its text while the others refresh',
  async (failure) => {
    const context = await createTestContext();
    context.server.failures.set('GET /labels/wegovy', failure);

    await refreshStaleLabels(context);

    expect(await readFirstWarningTitle(context, 'wegovy')).toBe('Boxed warning: thyroid tumors');
    expect(await readFirstWarningTitle(context, 'ozempic')).toBe('Refreshed warning');
  },
);

test('an empty list of warnings never replaces the text', async () => {
  const context = await createTestContext();
  context.server.label.warnings = [];

  await refreshStaleLabels(context);

  expect(await readFirstWarningTitle(context, 'wegovy')).toBe('Boxed warning: thyroid tumors');
});
