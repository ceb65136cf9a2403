import { screen } from '@testing-library/react-native';

import { buildMetric, buildShot } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

const history = {
  shots: [buildShot('2026-11-02')],
  metrics: [buildMetric('weight', 100, '2026-11-02'), buildMetric('weight', 90, '2027-01-04')],
};

describe.each(['results', 'journey'])('a deep link to %s without Plus', (section) => {
  const url = `/progress?section=${section}`;

  test('shows a preview that holds no figure of the user, visible or hidden', async () => {
    await renderApp({ url, ...history });
    expect(screen.getByRole('button', { name: 'See Pennant Plus' })).toBeVisible();
    const figurePattern = /\d (kg|mg)|Zepbound/;
    const options = { includeHiddenElements: true };
    expect(screen.queryAllByText(figurePattern, options)).toEqual([]);
    expect(screen.queryAllByLabelText(figurePattern, options)).toEqual([]);
  });

  test('opens the paywall only on a tap', async () => {
    const app = await renderApp({ url, ...history });
    expect(app.getPathname()).toBe('/progress');
    await pressControl('See Pennant Plus');
    expect(app.getPathname()).toBe('/paywall');
  });
});

test('a purchase continues to the results', async () => {
  await renderApp({ url: '/progress', ...history });
  await pressControl('Results', 'radio');
  await pressControl('See Pennant Plus');
  await pressControl('Start free trial');
  expect(await screen.findByLabelText('Total change: −10 kg')).toBeVisible();
});

test('an unknown section shows the week', async () => {
  await renderApp({ url: '/progress?section=unknown' });
  expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
});

test('the section is kept across a visit to another tab', async () => {
  await renderApp({ url: '/progress' });
  await pressControl('Photos', 'radio');
  await pressControl('Today', 'tab');
  await pressControl('Progress', 'tab');
  expect(screen.getByRole('radio', { name: 'Photos' })).toBeChecked();
});

test('the journey card opens from the header', async () => {
  const app = await renderApp({ url: '/progress' });
  await pressControl('Journey card');
  expect(app.getPathname()).toBe('/journey-card');
});
