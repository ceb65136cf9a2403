import { screen } from '@testing-library/react-native';

import { buildMetric, buildProfile, buildShot } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import type { TestOptions } from '@dev/testing/testContext';
import { pressControl } from '@dev/testing/userActions';

function renderTimeline(options: TestOptions) {
  return renderApp({
    url: '/progress?section=journey',
    configure: ({ billing }) => billing.grantPlan('yearly'),
    ...options,
  });
}

test('an empty journey offers to log a shot', async () => {
  const app = await renderTimeline({});
  await pressControl('Log shot');
  expect(app.getPathname()).toBe('/log/shot');
});

test('an empty journey offers to log a weight to someone who has not started', async () => {
  const app = await renderTimeline({ profile: buildProfile({ medication: null, doseMg: null }) });
  await pressControl('Log weight');
  expect(app.getPathname()).toBe('/log/metric');
});

test('changes, milestones and photos are listed newest first', async () => {
  await renderTimeline({
    shots: [
      buildShot('2026-11-02'),
      buildShot('2026-11-30', { doseMg: 5 }),
      buildShot('2027-01-04', { medicationId: 'wegovy', doseMg: 1 }),
    ],
    metrics: [buildMetric('weight', 100, '2026-11-02'), buildMetric('weight', 94, '2026-12-20')],
    goal: { targetWeightKg: 94, dailyTargets: {}, createdAt: 0 },
    photos: [{ id: 'a', fileName: 'a.jpg', takenOn: '2026-11-10', weightKg: null, createdAt: 0 }],
  });
  const titles = screen
    .getAllByText(/^(First|Progress photo|Dose|Switched|Goal reached|5%)/)
    .map((element) => element.children[0]);
  expect(titles).toEqual([
    'Switched to Wegovy',
    'Goal reached',
    '5% lost',
    'Dose increased',
    'Progress photo',
    'First shot',
  ]);
});

test('deleting a shot opened from the journey corrects the events', async () => {
  await renderTimeline({
    shots: [buildShot('2026-12-28'), buildShot('2027-01-04', { doseMg: 5 })],
  });
  await pressControl(/^First shot/);
  await pressControl('Delete');
  expect(screen.getByText('First shot')).toBeVisible();
  expect(screen.queryByText('Dose increased')).toBeNull();
});
