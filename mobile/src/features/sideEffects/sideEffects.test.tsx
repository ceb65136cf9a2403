import { act, screen } from '@testing-library/react-native';

import { ALL_DATES, MINUTE_MS } from '@/core/dates';
import { listSideEffects } from '@/db/sideEffectRepository';
import { buildSideEffect } from '@dev/testing/records';
import { flushUpdates, renderApp, type TestApp } from '@dev/testing/renderApp';
import { setTimeZone } from '@dev/testing/timeZones';
import { enterText, pickTime, pressControl, setAppState } from '@dev/testing/userActions';

const TODAY = '2027-01-11';
const FORM_URL = '/log/side-effect';
const URGENT_TITLE = 'Please get medical advice now';

function readSideEffects({ database }: TestApp) {
  return database.read((db) => listSideEffects(db, ALL_DATES));
}

async function saveCustomKind(name: string): Promise<void> {
  await pressControl('Other', 'radio');
  await enterText('Name', name);
  await pressControl('Save side effect');
}

describe('a new side effect', () => {
  it('takes three taps from Today at the default severity', async () => {
    await renderApp();

    await pressControl('Log side effect');
    await pressControl('Nausea', 'radio');
    await pressControl('Save side effect');

    expect(screen.getByRole('button', { name: 'Nausea' })).toHaveTextContent(/Today.*Mild/);
  });

  it('takes four taps from Today at another severity', async () => {
    await renderApp();

    await pressControl('Log side effect');
    await pressControl('Heartburn', 'radio');
    await pressControl('3, Moderate', 'radio');
    await pressControl('Save side effect');

    expect(screen.getByRole('button', { name: 'Heartburn' })).toHaveTextContent(/Moderate/);
  });

  it('stores its time and note', async () => {
    const app = await renderApp({ url: FORM_URL });

    await pressControl('Fatigue', 'radio');
    await pickTime('07:30');
    await enterText('Note', ' After breakfast ');
    await pressControl('Save side effect');

    expect(await readSideEffects(app)).toMatchObject([
      { occurredAt: Date.parse('2027-01-11T07:30Z'), note: 'After breakfast' },
    ]);
  });

  it('needs a kind', async () => {
    await renderApp({ url: FORM_URL });

    await pressControl('Save side effect');

    expect(screen.getByText('Choose a side effect.')).toBeOnTheScreen();
  });

  it('is refused at a future time', async () => {
    const app = await renderApp({ url: FORM_URL });

    await pressControl('Nausea', 'radio');
    await pickTime('10:05');
    await pressControl('Save side effect');

    expect(screen.getByText('That time is in the future.')).toBeOnTheScreen();
    expect(await readSideEffects(app)).toEqual([]);
  });
});

describe('a custom kind', () => {
  it('is offered the next time', async () => {
    await renderApp({ url: FORM_URL });

    await saveCustomKind('Dizziness');
    await pressControl('Add a side effect');

    expect(screen.getByRole('radio', { name: 'Dizziness' })).toBeOnTheScreen();
  });

  it('needs a name', async () => {
    await renderApp({ url: FORM_URL });

    await saveCustomKind('  ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('that spells a standard kind is stored as that kind', async () => {
    const app = await renderApp({ url: FORM_URL });

    await saveCustomKind('Vomiting');

    expect(await readSideEffects(app)).toMatchObject([{ kind: 'vomiting' }]);
  });
});

describe('a stored side effect', () => {
  const sideEffect = buildSideEffect('2027-01-10', { importId: 'import-1' });
  const options = { url: `${FORM_URL}?id=${sideEffect.id}`, sideEffects: [sideEffect] };

  it('keeps its time when edited in another zone, and leaves its import', async () => {
    setTimeZone('Pacific/Auckland');
    const app = await renderApp(options);

    await pressControl('3, Moderate', 'radio');
    await pressControl('Save side effect');

    expect(await readSideEffects(app)).toEqual([{ ...sideEffect, severity: 3, importId: null }]);
  });

  it('is deleted, and comes back unchanged on Undo', async () => {
    const app = await renderApp(options);

    await pressControl('Delete');
    expect(await readSideEffects(app)).toEqual([]);

    await pressControl('Undo');
    expect(await readSideEffects(app)).toEqual([sideEffect]);
  });
});

describe('the urgent banner', () => {
  const severeVomiting = buildSideEffect(TODAY, { kind: 'vomiting', severity: 4 });

  it('leads from Today to the red flags without a subscription', async () => {
    await renderApp({ sideEffects: [severeVomiting] });
    expect(screen.getByText(/^You logged severe vomiting/)).toBeOnTheScreen();

    await pressControl('When to get help');

    expect(screen.getByText('Trouble breathing or swallowing')).toBeOnTheScreen();
  });

  it('is absent for severe nausea', async () => {
    await renderApp({ sideEffects: [buildSideEffect(TODAY, { severity: 4 })] });

    expect(screen.queryByText(URGENT_TITLE)).not.toBeOnTheScreen();
  });

  it('is gone after 48 hours', async () => {
    const app = await renderApp({ sideEffects: [severeVomiting] });
    expect(screen.getByText(URGENT_TITLE)).toBeOnTheScreen();

    app.clock.setNow(new Date('2027-01-13T09:01'));
    await setAppState('active');

    expect(screen.queryByText(URGENT_TITLE)).not.toBeOnTheScreen();
  });

  it('clears at the 48-hour mark while Today stays open', async () => {
    const app = await renderApp({ sideEffects: [severeVomiting], now: '2027-01-13T08:59' });
    expect(screen.getByText(URGENT_TITLE)).toBeOnTheScreen();

    app.clock.setNow(new Date('2027-01-13T09:01'));
    await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));
    await flushUpdates();

    expect(screen.queryByText(URGENT_TITLE)).not.toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('gives advice as soon as the severity is urgent', async () => {
    await renderApp({ url: FORM_URL });

    await pressControl('5, Very severe', 'radio');

    expect(screen.getByText('A symptom this strong needs medical advice')).toBeOnTheScreen();
  });

  it('keeps its values during a visit to the red flags', async () => {
    await renderApp({ url: FORM_URL });
    await pressControl('Abdominal pain', 'radio');

    await pressControl(/^When to get help/);
    await pressControl('Back');

    expect(screen.getByRole('radio', { name: 'Abdominal pain' })).toBeChecked();
  });
});
