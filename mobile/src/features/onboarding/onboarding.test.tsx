import { act, screen } from '@testing-library/react-native';

import { findProfile } from '@/db/profileRepository';
import { runShotEffects } from '@/features/shots/runShotEffects';
import { buildMetric, buildShot } from '@dev/testing/records';
import { renderApp, restartApp } from '@dev/testing/renderApp';
import type { TestOptions } from '@dev/testing/testContext';
import { GERMAN_LOCALE } from '@dev/testing/testServices';
import { enterText, pressControl } from '@dev/testing/userActions';

async function startOnboarding(options: TestOptions = {}) {
  const app = await renderApp({
    profile: null,
    configure: ({ notifier }) => (notifier.permission = 'undetermined'),
    ...options,
  });
  await pressControl('Get started');
  return app;
}

async function chooseRegimen(medicationName: string, dose: string): Promise<void> {
  await pressControl(medicationName, 'radio');
  await pressControl(dose, 'radio');
  await pressControl('Continue');
}

it('takes a new user to a first shot whose reminder survives a restart', async () => {
  const app = await startOnboarding();
  await chooseRegimen('Zepbound', '2.5 mg');
  await pressControl('Continue');
  await pressControl('Turn on reminders');
  await pressControl('Log shot');
  await pressControl('Save shot');

  await restartApp(app);

  expect(screen.getByText('Mon, Jan 18')).toBeOnTheScreen();
  expect(app.notifier.scheduled[0]?.date).toEqual(new Date('2027-01-18T09:00'));
});

it('stores a daily pill and a start weight with a decimal comma', async () => {
  const app = await startOnboarding({ locale: GERMAN_LOCALE });

  await chooseRegimen('Rybelsus', '3 mg');
  await enterText('Start weight (optional)', '92,5');
  await pressControl('Continue');
  await pressControl('Turn on reminders');

  expect(await app.database.read(findProfile)).toMatchObject({
    medication: { medicationId: 'rybelsus', form: 'oral' },
    intervalDays: 1,
    weightUnit: 'kg',
    startWeightKg: 92.5,
  });
});

it('stores a medication outside the catalog', async () => {
  const app = await startOnboarding();

  await pressControl('Other', 'radio');
  await enterText('Medication name', 'Retatrutide');
  await enterText('Dose', '1.5');
  await pressControl('Decrease days between doses');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Turn on reminders');

  expect(await app.database.read(findProfile)).toMatchObject({
    medication: { medicationId: 'other', customName: 'Retatrutide' },
    doseMg: 1.5,
    intervalDays: 6,
  });
});

it('skips the medication and dose for someone who has not started', async () => {
  const app = await startOnboarding();

  await pressControl('I haven’t started yet');
  await pressControl('Continue');
  await pressControl('Not now');

  expect(app.getPathname()).toBe('/');
  expect(await app.database.read(findProfile)).toMatchObject({ medication: null, doseMg: null });
});

it('preselects no dose', async () => {
  await startOnboarding();

  await pressControl('Wegovy', 'radio');
  await pressControl('Continue');

  expect(screen.getByText('Choose or enter your dose.')).toBeOnTheScreen();
});

it('states the weight range in the chosen unit', async () => {
  await startOnboarding();
  await chooseRegimen('Zepbound', '2.5 mg');

  await enterText('Start weight (optional)', '5');
  await pressControl('Continue');

  expect(screen.getByText('Enter a weight between 44.1 lb and 881.8 lb.')).toBeOnTheScreen();
});

it('prefills the dose and start weight from imported records', async () => {
  const app = await startOnboarding({
    shots: [buildShot('2027-01-04', { medicationId: 'wegovy', doseMg: 1.7 })],
    metrics: [buildMetric('weight', 99.79, '2026-10-01'), buildMetric('weight', 92, '2027-01-04')],
  });

  await pressControl('Wegovy', 'radio');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Not now');

  expect(await app.database.read(findProfile)).toMatchObject({ doseMg: 1.7, startWeightKg: 99.79 });
});

it('keeps a medication that was chosen over the imported one', async () => {
  const app = await startOnboarding({
    shots: [buildShot('2027-01-04', { medicationId: 'wegovy' })],
  });
  await chooseRegimen('Zepbound', '2.5 mg');
  await pressControl('Continue');
  await pressControl('Not now');

  await act(() => runShotEffects(app));

  expect((await app.database.read(findProfile))?.medication?.medicationId).toBe('zepbound');
});

it('warns of an interval inside the label’s minimum gap', async () => {
  await startOnboarding();
  await pressControl('Zepbound', 'radio');

  for (let pressCount = 0; pressCount < 5; pressCount += 1) {
    await pressControl('Decrease days between doses');
  }

  expect(screen.getByText(/at least 3 days between doses/)).toBeOnTheScreen();
});

it('offers Continue when an import has already chosen the medication', async () => {
  await startOnboarding({ shots: [buildShot('2027-01-04')] });

  await pressControl('Continue');

  expect(screen.getByText('Your current dose')).toBeOnTheScreen();
});
