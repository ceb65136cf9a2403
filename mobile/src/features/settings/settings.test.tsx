import { screen } from '@testing-library/react-native';

import { findProfile } from '@/db/profileRepository';
import { buildProfile, buildShot } from '@dev/testing/records';
import { renderApp, restartApp } from '@dev/testing/renderApp';
import { enterText, pressControl, setSwitch } from '@dev/testing/userActions';

it('shows the start weight in a newly chosen unit', async () => {
  await renderApp({ profile: buildProfile({ startWeightKg: 63.49 }), url: '/settings' });

  await pressControl('st and lb', 'radio');

  expect(screen.getByText('10 st 0 lb')).toBeOnTheScreen();
});

it('stores a start weight typed in stone and pounds', async () => {
  const app = await renderApp({
    profile: buildProfile({ weightUnit: 'st' }),
    url: '/settings/start-weight',
  });

  await enterText('Start weight, Stone', '15');
  await enterText('Start weight, Pounds', '10');
  await pressControl('Save');

  expect((await app.database.read(findProfile))?.startWeightKg).toBeCloseTo(99.79, 2);
});

it('keeps the chosen theme after a restart', async () => {
  const app = await renderApp({ url: '/settings' });
  await pressControl('Dark', 'radio');

  await restartApp(app, '/settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('reports a setting that cannot be stored', async () => {
  const app = await renderApp({ url: '/settings' });
  app.keyValueStore.writeError = new Error('Disk full');

  await pressControl('Dark', 'radio');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

it('leaves a skipped site out of the suggestion', async () => {
  const app = await renderApp({ url: '/settings/sites' });
  await setSwitch('Skip abdomen, left', true);

  await restartApp(app, '/log/shot');

  expect(screen.getByRole('radio', { name: 'Abdomen, right' })).toBeChecked();
});

it('keeps a dose chosen in Settings when an earlier shot is edited', async () => {
  const shot = buildShot('2027-01-04');
  const app = await renderApp({ shots: [shot], url: '/settings/medication' });
  await pressControl('5 mg', 'radio');
  await pressControl('Save');

  await restartApp(app, `/log/shot?id=${shot.id}`);
  await pressControl('Save shot');

  expect(await app.database.read(findProfile)).toMatchObject({ doseMg: 5 });
});

it('predicts from the last shot alone after the interval changes', async () => {
  const shots = ['2026-12-21', '2026-12-28', '2027-01-04'].map((date) => buildShot(date));
  await renderApp({ shots, url: '/settings/medication' });

  await pressControl('Increase days between doses');
  await pressControl('Increase days between doses');
  await pressControl('Save');

  expect(screen.getByText('Wed, Jan 13')).toBeOnTheScreen();
});
