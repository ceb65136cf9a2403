import { screen } from '@testing-library/react-native';

import { MEDICATION_PROFILES } from '@/core/catalog/profiles';
import { buildMedication, buildProfile } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { renderSubscriberApp } from '@dev/testing/subscriber';
import type { TestOptions } from '@dev/testing/testContext';
import { pressControl } from '@dev/testing/userActions';

const BOXED_WARNING = 'Boxed warning: thyroid tumors';
const OFFLINE: TestOptions = { configure: ({ network }) => network.setOnline(false) };

describe('the library', () => {
  it('opens every profile offline', async () => {
    const app = await renderSubscriberApp('/library', OFFLINE);

    for (const { name, summary } of MEDICATION_PROFILES) {
      await pressControl(new RegExp(`^${name}`));
      expect(screen.getByText(summary)).toBeOnTheScreen();
      await pressControl('Dosing', 'radio');
      expect(screen.getAllByText(new RegExp(`^The ${name} label says`))[0]).toBeOnTheScreen();
      await pressControl('Back');
    }
    expect(app.server.requests).toEqual([]);
  });

  it('shows a profile’s facts, side effects and trial', async () => {
    await renderSubscriberApp('/library/zepbound', OFFLINE);

    for (const text of ['Tirzepatide', 'Once a week', 'Shot', '28%', 'SURMOUNT-1 · 72 weeks']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the dose steps, the missed-dose rule and the storage rule', async () => {
    await renderSubscriberApp('/library/zepbound', OFFLINE);

    await pressControl('Dosing', 'radio');

    for (const text of ['12.5 mg', /up to 4 days \(96 hours\) late/, /21 days out of the fridge/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows refreshed warnings with their source', async () => {
    await renderSubscriberApp('/library/zepbound');

    await pressControl('Warnings', 'radio');

    expect(await screen.findByText('Refreshed warning')).toBeOnTheScreen();
    expect(screen.getByText('Current as of Jan 4, 2027')).toBeOnTheScreen();
    expect(screen.getByText('US label dated Aug 28, 2026')).toBeOnTheScreen();
  });

  it('shows the cached text with its date until a refresh succeeds', async () => {
    const app = await renderSubscriberApp('/library/zepbound', OFFLINE);
    await pressControl('Warnings', 'radio');
    expect(screen.getByText(BOXED_WARNING)).toBeOnTheScreen();
    expect(screen.getByText(/Couldn’t check.*from Oct 5, 2026/)).toBeOnTheScreen();

    app.network.setOnline(true);
    await pressControl('Try again');

    expect(await screen.findByText('Refreshed warning')).toBeOnTheScreen();
  });

  it('explains an unknown medication', async () => {
    await renderSubscriberApp('/library/aspirin');

    expect(screen.getByText('No profile for this medication')).toBeOnTheScreen();
  });

  it('compares the user’s medication with a chosen one', async () => {
    await renderSubscriberApp('/library/compare');

    await pressControl('Change Wegovy');
    await pressControl(/^Rybelsus/);

    expect(screen.getByLabelText(/^Zepbound: 20.9%/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Rybelsus: Not approved for weight/)).toBeOnTheScreen();
  });
});

describe('the safety screen', () => {
  it('shows a free user their medication’s warnings without a request', async () => {
    const app = await renderApp({ url: '/safety' });

    expect(screen.getByText(BOXED_WARNING)).toBeOnTheScreen();
    expect(screen.getByText('Birth control pills')).toBeOnTheScreen();
    expect(app.server.requests).toEqual([]);
  });

  it('links to the red flags', async () => {
    const app = await renderApp({ url: '/safety' });

    await pressControl(/When to get help/);

    expect(app.getPathname()).toBe('/red-flags');
  });

  it.each([
    [null, 'No medication yet'],
    [buildMedication('compounded_semaglutide'), 'No label guidance'],
    [{ ...buildMedication('other'), customName: 'Victoza' }, 'No label for Victoza'],
  ])('for the medication %j says “%s”', async (medication, expectedText) => {
    await renderApp({ url: '/safety', profile: buildProfile({ medication }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
