import { fireEvent, screen } from '@testing-library/react-native';

import { ALL_DATES } from '@/core/dates';
import { findProfile } from '@/db/profileRepository';
import { listShots } from '@/db/shotRepository';
import { buildMedication, buildProfile, buildShot } from '@dev/testing/records';
import { flushUpdates, renderApp, type TestApp } from '@dev/testing/renderApp';
import { GERMAN_LOCALE } from '@dev/testing/testServices';
import { setTimeZone } from '@dev/testing/timeZones';
import { enterText, pickTime, pressControl } from '@dev/testing/userActions';

function readShots(app: TestApp) {
  return app.database.read((db) => listShots(db, ALL_DATES));
}

async function chooseOtherMedication(name: string, doseText: string): Promise<void> {
  await pressControl('Change medication');
  await pressControl('Other', 'radio');
  await enterText('Medication name', name);
  await enterText('Dose', doseText);
}

describe('logging a shot', () => {
  it('stores the usual shot in two taps from Today', async () => {
    const app = await renderApp({ shots: [buildShot('2027-01-04', { site: 'abd_l' })] });

    await pressControl('Log shot');
    await pressControl('Save shot');

    expect(app.getPathname()).toBe('/');
    expect((await readShots(app))[1]).toMatchObject({
      medicationId: 'zepbound',
      doseMg: 2.5,
      localDate: '2027-01-11',
      site: 'abd_r',
      pain: null,
    });
  });

  it('stores each field that the user sets', async () => {
    const app = await renderApp({ url: '/log/shot' });

    await pressControl('5 mg', 'radio');
    await pressControl('Thigh, right', 'radio');
    fireEvent(screen.getByLabelText('Pain'), 'valueChange', 3);
    await pickTime('07:30');
    await enterText('Note', ' Stung a little ');
    await pressControl('Save shot');

    const takenAt = new Date('2027-01-11T07:30').getTime();
    expect(await readShots(app)).toMatchObject([
      { doseMg: 5, site: 'thigh_r', pain: 3, takenAt, note: 'Stung a little' },
    ]);
  });

  it('stores one shot on a double tap', async () => {
    const app = await renderApp({ url: '/log/shot' });
    const saveButton = screen.getByRole('button', { name: 'Save shot' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readShots(app)).toHaveLength(1);
  });

  it('stores a pill without a site', async () => {
    const profile = buildProfile({ medication: buildMedication('rybelsus'), doseMg: 3 });
    const app = await renderApp({ profile, url: '/log/shot' });
    expect(screen.queryByText('Injection site')).toBeNull();

    await pressControl('Save pill');

    expect(await readShots(app)).toMatchObject([{ form: 'oral', site: 'none' }]);
  });

  it('reads a dose with a decimal comma', async () => {
    const app = await renderApp({ locale: GERMAN_LOCALE, url: '/log/shot' });

    await pressControl('Other dose');
    await enterText('Dose', '1,125');
    await pressControl('Save shot');

    expect(await readShots(app)).toMatchObject([{ doseMg: 1.125 }]);
  });
});

describe('the advice to check the dose', () => {
  const ADVICE = /check your dose with your provider/;

  it('shows after a pause of over three intervals', async () => {
    await renderApp({ shots: [buildShot('2026-12-20')], url: '/log/shot' });

    expect(screen.getByText(/22 days ago.*check your dose with your provider/)).toBeOnTheScreen();
  });

  it('shows despite a recent one-off shot of another name', async () => {
    const oneOffShot = buildShot('2027-01-09', { medicationId: 'other', customName: 'B12' });
    await renderApp({ shots: [buildShot('2026-12-20'), oneOffShot], url: '/log/shot' });

    expect(screen.getByText(ADVICE)).toBeOnTheScreen();
  });

  it('shows after two missed Wegovy shots', async () => {
    await renderApp({
      profile: buildProfile({ medication: buildMedication('wegovy') }),
      shots: [buildShot('2026-12-21', { medicationId: 'wegovy' })],
      url: '/log/shot',
    });

    expect(screen.getByText(ADVICE)).toBeOnTheScreen();
  });

  it('does not show for a first pill one week after a weekly shot', async () => {
    await renderApp({
      profile: buildProfile({ medication: buildMedication('rybelsus'), intervalDays: 1 }),
      shots: [buildShot('2027-01-04')],
      url: '/log/shot',
    });

    expect(screen.queryByText(ADVICE)).toBeNull();
  });
});

describe('a shot that is not saved', () => {
  it('shows an inline error for a dose out of range', async () => {
    const app = await renderApp({ url: '/log/shot' });

    await pressControl('Other dose');
    await enterText('Dose', '51');
    await pressControl('Save shot');

    expect(screen.getByText('Enter a dose above 0 and up to 50 mg.')).toBeOnTheScreen();
    expect(await readShots(app)).toEqual([]);
  });

  it('shows an inline error for a time more than an hour ahead', async () => {
    const app = await renderApp({ url: '/log/shot' });

    await pickTime('11:01');
    await pressControl('Save shot');

    expect(screen.getByText('That time is in the future.')).toBeOnTheScreen();
    expect(await readShots(app)).toEqual([]);
  });

  it('stays open when the user declines the duplicate question', async () => {
    const app = await renderApp({ shots: [buildShot('2027-01-11')], url: '/log/shot' });

    await pressControl('Save shot');
    expect(screen.getByText(/already logged Zepbound.*Today, 8:00/)).toBeOnTheScreen();
    await pressControl('Go back');

    expect(app.getPathname()).toBe('/log/shot');
    expect(await readShots(app)).toHaveLength(1);
  });

  it('keeps the typed values when the write fails', async () => {
    const app = await renderApp({ url: '/log/shot' });
    await enterText('Note', 'Kept');
    app.connection.failingSqlPattern = /^insert/;

    await pressControl('Save shot');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Kept');
  });

  it('asks before a changed form closes', async () => {
    const app = await renderApp({ url: '/log/shot' });
    await enterText('Note', 'Unsaved');

    await pressControl('Close');
    expect(app.getPathname()).toBe('/log/shot');
    await pressControl('Discard');

    expect(app.getPathname()).toBe('/');
  });
});

describe('the current medication', () => {
  it('follows the newest shot and says so', async () => {
    const app = await renderApp({ url: '/log/shot' });

    await pressControl('Change medication');
    await pressControl('Saxenda', 'radio');
    await pressControl('0.6 mg', 'radio');
    await pressControl('Save shot');

    expect(screen.getByText('Your current medication is now Saxenda, 0.6 mg')).toBeOnTheScreen();
    expect(await app.database.read(findProfile)).toMatchObject({ doseMg: 0.6, intervalDays: 1 });
  });

  it('returns to the previous dose when the newest shot is deleted', async () => {
    const newestShot = buildShot('2027-01-11', { doseMg: 5 });
    const app = await renderApp({
      profile: buildProfile({ doseMg: 5 }),
      shots: [buildShot('2027-01-04'), newestShot],
      url: `/log/shot?id=${newestShot.id}`,
    });

    await pressControl('Delete');

    expect(await app.database.read(findProfile)).toMatchObject({ doseMg: 2.5 });
  });

  it.each([
    ['Make it current', 'other'],
    ['Just this once', 'zepbound'],
  ])('after a shot of Other and the answer "%s" is %s', async (answer, medicationId) => {
    const app = await renderApp({ url: '/log/shot' });
    await chooseOtherMedication('B12', '1');

    await pressControl('Save shot');
    await pressControl(answer);

    expect(await app.database.read(findProfile)).toMatchObject({ medication: { medicationId } });
  });
});

describe('the shot history', () => {
  it('shows an edit after going back', async () => {
    await renderApp({ shots: [buildShot('2027-01-04')], url: '/shots' });

    await pressControl(/Mon, Jan 4/);
    await pressControl('Thigh, left', 'radio');
    await pressControl('Save shot');

    expect(screen.getByText(/Zepbound · 8:00.AM.Thigh, left/)).toBeOnTheScreen();
  });

  it('restores a deleted shot on Undo', async () => {
    const shot = buildShot('2027-01-04', { note: 'First one' });
    const app = await renderApp({ shots: [shot], url: '/shots' });
    await pressControl(/Mon, Jan 4/);
    await pressControl('Delete');
    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(await readShots(app)).toEqual([shot]);
  });

  it('keeps the date and time of a shot that is edited in another time zone', async () => {
    setTimeZone('Pacific/Auckland');
    const shot = buildShot('2027-01-04');
    setTimeZone('America/New_York');
    const app = await renderApp({ shots: [shot], url: `/log/shot?id=${shot.id}` });

    await enterText('Note', 'Taken abroad');
    await pressControl('Save shot');

    expect(await readShots(app)).toEqual([{ ...shot, note: 'Taken abroad' }]);
  });

  it('explains a link to a shot that no longer exists', async () => {
    await renderApp({ url: '/log/shot?id=missing' });

    expect(screen.getByText('This entry is gone')).toBeOnTheScreen();
  });
});
