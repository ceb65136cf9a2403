import { act, fireEvent, screen } from '@testing-library/react-native';

import { ALL_DATES } from '@/core/dates';
import { listDailyTotals } from '@/db/metricRepository';
import { findProfile } from '@/db/profileRepository';
import { countShots } from '@/db/shotRepository';
import { listWeights } from '@/db/weightRepository';
import { createFakeDocument } from '@dev/fakes/fakeDocumentPicker';
import { AMBIGUOUS_WEIGHTS_CSV, SHOTSY_CSV } from '@dev/testing/importFiles';
import { flushUpdates, renderApp, restartApp, type TestApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

async function chooseFile(app: TestApp, text: string) {
  const document = createFakeDocument('history.csv', text);
  app.documentPicker.nextDocument = document;
  await pressControl(/^Choose (a|another) file$/);
  return document;
}

async function openPreview(text: string): Promise<TestApp> {
  const app = await renderApp({ url: '/import' });
  await chooseFile(app, text);
  return app;
}

it('previews the counts and the date range without writing', async () => {
  const app = await openPreview(SHOTSY_CSV);

  expect(screen.getByText('9 entries')).toBeOnTheScreen();
  expect(screen.getByText('Jun 4 – Jun 18, 2026')).toBeOnTheScreen();
  expect(await app.database.read(countShots)).toBe(0);
});

it('lists a skipped row with its reason', async () => {
  await openPreview('Date,Weight (kg)\n2026-06-04,90\n2026-06-05,900');

  expect(screen.getByText('The weight must be between 20 kg and 400 kg')).toBeOnTheScreen();
  expect(screen.getByText('Row 3 · Weight (kg) · “900”')).toBeOnTheScreen();
});

it('imports on confirmation', async () => {
  const app = await openPreview(SHOTSY_CSV);

  await pressControl('Import 9 entries');

  expect(screen.getByText('Added 9 entries')).toBeOnTheScreen();
  expect(await app.database.read(countShots)).toBe(3);
});

it('imports once after a double tap', async () => {
  await openPreview(SHOTSY_CSV);
  const button = screen.getByRole('button', { name: 'Import 9 entries' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();

  expect(screen.getByText('Added 9 entries')).toBeOnTheScreen();
});

it('stores nothing and returns to the preview when the import is cancelled', async () => {
  const app = await openPreview(SHOTSY_CSV);
  let finishRead = (): void => undefined;
  void app.database.read(() => new Promise<void>((resolve) => (finishRead = resolve)));
  await pressControl('Import 9 entries');

  await pressControl('Cancel');
  finishRead();
  await flushUpdates();

  expect(screen.getByText('Ready to add')).toBeOnTheScreen();
  expect(await app.database.read(countShots)).toBe(0);
});

it('names the columns that become custom side effects', async () => {
  await openPreview('Date,Shot,Nausea,Sleep\n2026-06-04,,4,7');

  expect(screen.getByText('Will be added as your own side effects: Sleep.')).toBeOnTheScreen();
});

it('asks each question with an example and applies the answers', async () => {
  const app = await openPreview(AMBIGUOUS_WEIGHTS_CSV);

  expect(screen.getByText('02/06/2026')).toBeOnTheScreen();
  await pressControl(/Jun 2, 2026/);
  expect(screen.getByText('190.4')).toBeOnTheScreen();
  await pressControl(/Pounds/);
  await pressControl('Import 2 entries');

  const [weight] = await app.database.read((db) => listWeights(db, ALL_DATES));
  expect(weight).toEqual({ date: '2026-06-02', weightKg: 190.4 * 0.45359237 });
});

it('offers liters for water without a unit', async () => {
  const app = await openPreview('Date;Shot;Water\n2026-06-04;;1,5');

  await pressControl(/^Liters/);
  await pressControl('Import 1 entry');

  const totals = await app.database.read((db) => listDailyTotals(db, ALL_DATES));
  expect(totals).toMatchObject([{ type: 'water', total: 1500 }]);
});

it('lets the answers be changed from the preview', async () => {
  await openPreview(AMBIGUOUS_WEIGHTS_CSV);
  await pressControl(/Day first/);
  await pressControl(/Kilograms/);

  await pressControl(/Change my answers/);

  expect(screen.getByText('Which date is this?')).toBeOnTheScreen();
});

it('offers no import for a file that is already imported', async () => {
  const app = await openPreview(SHOTSY_CSV);
  await pressControl('Import 9 entries');

  await chooseFile(await restartApp(app, '/import'), SHOTSY_CSV);

  expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it('undoes the last import after a restart', async () => {
  const app = await openPreview(SHOTSY_CSV);
  await pressControl('Import 9 entries');
  await restartApp(app, '/import');

  await pressControl('Undo import');
  await pressControl('Remove');

  expect(await app.database.read(countShots)).toBe(0);
  expect(screen.queryByText('Last import')).toBeNull();
});

it('keeps the preview after a failed write, so that a retry succeeds', async () => {
  const app = await openPreview(SHOTSY_CSV);
  app.connection.failingSqlPattern = /insert into "metric_entries"/;
  await pressControl('Import 9 entries');
  expect(screen.getByText(/^Nothing was imported/)).toBeOnTheScreen();

  app.connection.failingSqlPattern = null;
  await pressControl('Import 9 entries');

  expect(screen.getByText('Added 9 entries')).toBeOnTheScreen();
});

it('names the row that makes a file unreadable', async () => {
  await openPreview('Date,Weight\n2026-06-04,"90\n2026-06-05,89');

  expect(screen.getByText(/^Row 2 has a quotation mark/)).toBeOnTheScreen();
});

it('refuses a file over 20 MB without reading it', async () => {
  const app = await renderApp({ url: '/import' });
  const readText = jest.fn();
  app.documentPicker.nextDocument = { ...createFakeDocument('big.csv', ''), size: 21e6, readText };

  await pressControl('Choose a file');

  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

it('deletes its copy of the file', async () => {
  const document = await chooseFile(await renderApp({ url: '/import' }), SHOTSY_CSV);

  expect(document.isReleased).toBe(true);
});

it('says so when the picker fails', async () => {
  const app = await renderApp({ url: '/import' });
  app.documentPicker.error = new Error('The provider is unavailable');

  await pressControl('Choose a file');

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

it('stays on the start when the picker is cancelled', async () => {
  await renderApp({ url: '/import' });

  await pressControl('Choose a file');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

it('returns to onboarding after an import without a profile', async () => {
  const app = await renderApp({ url: '/import', profile: null });
  await chooseFile(app, SHOTSY_CSV);

  await pressControl('Import 9 entries');

  expect(app.getPathname()).toBe('/onboarding');
  expect(await app.database.read(countShots)).toBe(3);
});

it('fills in the medication, dose and start weight of onboarding', async () => {
  const app = await renderApp({
    profile: null,
    configure: ({ notifier }) => (notifier.permission = 'undetermined'),
  });
  await pressControl('Import a history');
  await chooseFile(app, SHOTSY_CSV);
  await pressControl('Import 9 entries');

  await pressControl(/^(Get started|Continue)$/);
  expect(screen.getByRole('radio', { name: 'Wegovy' })).toBeChecked();
  await pressControl('Wegovy', 'radio');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Not now');

  expect(await app.database.read(findProfile)).toMatchObject({
    doseMg: 0.5,
    startWeightKg: 204.6 * 0.45359237,
  });
});

it('opens from Settings', async () => {
  const app = await renderApp({ url: '/settings' });

  await pressControl(/^Import/);

  expect(app.getPathname()).toBe('/import');
});
