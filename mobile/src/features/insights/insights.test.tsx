import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { buildMedication, buildProfile, buildShot, buildSideEffect } from '@dev/testing/records';
import { flushUpdates, restartApp, type TestApp } from '@dev/testing/renderApp';
import { renderSubscriberApp } from '@dev/testing/subscriber';
import type { TestOptions } from '@dev/testing/testContext';
import { pressControl } from '@dev/testing/userActions';

const ANSWER = 'Small, regular meals are easier on your stomach.';
const STANDING_NOTE = 'This is not medical advice. Contact your provider about your treatment.';

async function requestFirstInsight(options?: TestOptions): Promise<TestApp> {
  const app = await renderSubscriberApp('/insights', options);
  await pressControl('Get insight');
  await pressControl('Agree and send');
  return app;
}

function listInsightBodies(app: TestApp): unknown[] {
  return app.server.requests
    .filter(({ route }) => route === 'POST /insights')
    .map(({ body }) => body);
}

describe('consent', () => {
  it('shows what is sent', async () => {
    await renderSubscriberApp('/insights', {
      shots: [buildShot('2027-01-07')],
      sideEffects: [buildSideEffect('2027-01-10')],
    });

    await pressControl('Get insight');

    expect(screen.getByText('2.5 mg, 4 days ago')).toBeOnTheScreen();
    expect(screen.getByText('Nausea, 2 of 5, yesterday')).toBeOnTheScreen();
    expect(screen.getByText(/random device token, tied to your subscription/)).toBeOnTheScreen();
  });

  it('sends nothing when declined', async () => {
    const app = await renderSubscriberApp('/insights');

    await pressControl('Get insight');
    await pressControl('Not now');

    expect(app.server.requests).toEqual([]);
  });

  it('is asked only once', async () => {
    await requestFirstInsight();

    await pressControl('Ask again');

    expect(await screen.findByText(/28 left today/)).toBeOnTheScreen();
  });

  it('is asked again after it is withdrawn', async () => {
    await requestFirstInsight();

    await pressControl(/Only this is sent/);
    await pressControl('Ask me again before sending');
    await pressControl('Ask again');

    expect(screen.getByRole('button', { name: 'Agree and send' })).toBeOnTheScreen();
  });
});

describe('the request', () => {
  it('holds only ids and numbers for a history with notes and custom names', async () => {
    const medication = {
      medicationId: 'other',
      customName: 'Dr. Lee’s blend',
      form: 'injection' as const,
    };
    const app = await renderSubscriberApp('/insights', {
      profile: buildProfile({ medication, doseMg: 0.25 }),
      shots: [buildShot('2027-01-07', { ...medication, doseMg: 0.25, note: 'At Maria’s house' })],
      sideEffects: [
        buildSideEffect('2026-12-28', { kind: 'fatigue' }),
        buildSideEffect('2026-12-29', { kind: 'headache', severity: 1 }),
        buildSideEffect('2027-01-08', { kind: 'nausea', severity: 3, note: 'After work at Acme' }),
        buildSideEffect('2027-01-11', { kind: 'Itchy tattoo', severity: 2 }),
      ],
    });

    await pressControl('Side effects', 'radio');
    await pressControl('Get insight');
    await pressControl('Agree and send');
    await screen.findByText(ANSWER);

    expect(listInsightBodies(app).at(-1)).toStrictEqual({
      topic: 'side_effects',
      medication: 'other',
      last_dose_mg: 0.25,
      days_since_dose: 4,
      side_effects: [
        { kind: 'other', severity: 2, days_ago: 0 },
        { kind: 'nausea', severity: 3, days_ago: 3 },
        { kind: 'headache', severity: 1, days_ago: 13 },
      ],
    });
  });

  it('is sent once for a double tap', async () => {
    const app = await requestFirstInsight();
    app.server.requests = [];

    const button = await screen.findByRole('button', { name: 'Ask again' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(listInsightBodies(app)).toHaveLength(1);
  });

  it('is answered before any shot is logged', async () => {
    const app = await requestFirstInsight();

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(listInsightBodies(app).at(-1)).toMatchObject({
      medication: 'zepbound',
      last_dose_mg: null,
      days_since_dose: null,
    });
  });
});

describe('an answer', () => {
  it('carries the standing note and the requests left', async () => {
    await requestFirstInsight();

    expect(await screen.findByText('Written by AI · 29 left today')).toBeOnTheScreen();
    expect(screen.getByText(STANDING_NOTE)).toBeOnTheScreen();
  });

  it('follows the urgent banner after severe vomiting', async () => {
    await requestFirstInsight({
      sideEffects: [buildSideEffect('2027-01-10', { kind: 'vomiting', severity: 4 })],
    });
    await screen.findByText(ANSWER);

    const texts = screen.getAllByText(new RegExp(`emergency|${ANSWER}`, 'i'));

    expect(texts[0]).toHaveTextContent(/emergency/i);
    expect(texts.at(-1)).toHaveTextContent(ANSWER);
  });

  it('claims no label as a source for a compounded medication', async () => {
    const medication = buildMedication('compounded_tirzepatide');
    await requestFirstInsight({ profile: buildProfile({ medication }) });

    await pressControl('Sources');

    expect(screen.getByText(/general advice from these sources/)).not.toHaveTextContent(/US label/);
  });

  it('has inert links and no images', async () => {
    const app = await requestFirstInsight({
      configure({ server }) {
        server.insightText =
          '[Read more](https://example.com) ![chart](https://example.com/a.png) ' +
          '[![logo](https://example.com/b.png)](https://example.com)';
      },
    });

    fireEvent.press(await screen.findByText('Read more'));

    expect(Linking.openURL).not.toHaveBeenCalled();
    expect(app.systemLinks.openedUrls).toEqual([]);
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  it('is still shown when it cannot be saved', async () => {
    await requestFirstInsight({
      configure({ connection }) {
        connection.failingSqlPattern = /insert into "insight_logs"/;
      },
    });

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  it('is not shown as current on a later day', async () => {
    const app = await requestFirstInsight();
    await screen.findByText(ANSWER);
    app.clock.setNow(new Date('2027-01-12T10:00'));

    await restartApp(app, '/insights');

    expect(screen.queryByText(ANSWER)).toBeNull();
  });
});

describe('a failure', () => {
  it('offline shows the offline message without calling', async () => {
    const app = await renderSubscriberApp('/insights');
    app.network.setOnline(false);

    await pressControl('Get insight');

    expect(screen.getByText('Insights need a connection; your logs are saved.')).toBeOnTheScreen();
    expect(app.server.requests).toEqual([]);
  });

  it('times out after 20 seconds', async () => {
    await requestFirstInsight({
      configure: ({ server }) => server.failures.set('POST /insights', 'hang'),
    });

    await act(() => jest.advanceTimersByTimeAsync(19_000));
    expect(screen.getByText('Writing your insight…')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(1000));
    await flushUpdates();
    expect(screen.getByText('That took too long')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('of the service can be retried', async () => {
    const app = await requestFirstInsight({
      configure: ({ server }) =>
        server.failures.set('POST /insights', { status: 502, code: 'model_unavailable' }),
    });
    expect(await screen.findByText('Insights aren’t available')).toBeOnTheScreen();

    app.server.failures.clear();
    await pressControl('Try again');

    expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  });

  it('to confirm the subscription offers a restore', async () => {
    await requestFirstInsight({ configure: ({ server }) => (server.acceptsReceipts = false) });

    expect(await screen.findByText('We couldn’t confirm your subscription')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  });

  it('at the daily limit says when it resets, and keeps the last answer', async () => {
    await requestFirstInsight({ configure: ({ server }) => (server.remainingInsightCount = 1) });

    await pressControl('Ask again');

    expect(await screen.findByText(/daily limit.*after 1:00\sPM/)).toBeOnTheScreen();
    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  });

  it('with an empty answer shows the safety message and saves nothing', async () => {
    await requestFirstInsight({ configure: ({ server }) => (server.insightText = ' ') });
    expect(await screen.findByText(/talk to your provider or pharmacist/)).toBeOnTheScreen();

    await pressControl('Past answers');

    expect(screen.getByText('No answers yet')).toBeOnTheScreen();
  });
});

describe('a past answer', () => {
  async function openPastAnswer(): Promise<void> {
    const app = await requestFirstInsight();
    await screen.findByText(ANSWER);
    await restartApp(app, '/insights/history');
    await pressControl(/After my dose/);
  }

  it('survives a restart, with the standing note', async () => {
    await openPastAnswer();

    expect(screen.getByText(ANSWER)).toBeOnTheScreen();
    expect(screen.getByText(STANDING_NOTE)).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await openPastAnswer();

    await pressControl('Delete answer');

    expect(screen.getByText('No answers yet')).toBeOnTheScreen();
  });

  it('returns with Undo', async () => {
    await openPastAnswer();
    await pressControl('Delete answer');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /After my dose/ })).toBeOnTheScreen();
  });
});
