import { screen } from '@testing-library/react-native';

import { PNG_SIGNATURE } from '@dev/fakes/fakeViewCapture';
import { buildMetric, buildProfile, buildShot, buildSideEffect } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

const FOUR_SHOTS = {
  url: '/journey-card',
  profile: buildProfile({ startWeightKg: 100 }),
  shots: ['2026-12-17', '2026-12-24', '2026-12-31', '2027-01-07'].map((date) => buildShot(date)),
  metrics: [buildMetric('weight', 96.5, '2027-01-10')],
  goal: { targetWeightKg: 80, dailyTargets: {}, createdAt: 0 },
};

describe('journey card', () => {
  it('shares a PNG that shows four shots and the weights', async () => {
    const app = await renderApp(FOUR_SHOTS);
    await pressControl('Share');

    for (const label of ['Shots: 4', 'Start: 100 kg', 'Now: 96.5 kg', 'Goal: 80 kg']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    const uri = 'file:///cache/exports/Pennant-journey-2027-01-11.png';
    expect(app.viewCapture.capturedViews).toEqual([expect.anything()]);
    expect(app.fileSharer.sharedFiles).toMatchObject([{ uri, mimeType: 'image/png' }]);
    expect(app.fileStore.writtenFiles.get(uri)).toEqual(PNG_SIGNATURE);
  });

  it('lists the most frequent side effects', async () => {
    const sideEffects = [2, 3].map((severity) => buildSideEffect('2027-01-08', { severity }));
    await renderApp({ ...FOUR_SHOTS, sideEffects });
    expect(screen.getByText('Nausea')).toBeOnTheScreen();
    expect(screen.getByText('2 times · avg 2.5 of 5')).toBeOnTheScreen();
  });

  it('shows a new photo only after the user adds it to the card', async () => {
    await renderApp(FOUR_SHOTS);
    await pressControl(/^Add a photo/);
    await pressControl('Library');
    await pressControl('Save photo');
    expect(screen.getByRole('radio', { name: /^Photo from Jan 11/ })).toBeChecked();

    await pressControl('Remove photo');
    expect(screen.queryByLabelText(/^Photo from/)).toBeNull();
  });

  it('reports a failed capture and shares nothing', async () => {
    const app = await renderApp(FOUR_SHOTS);
    app.viewCapture.error = new Error('Capture failed');
    await pressControl('Share');
    expect(screen.getByText(/^Couldn’t share the card/)).toBeOnTheScreen();
    expect(app.fileSharer.sharedFiles).toEqual([]);
  });
});
