import { screen } from '@testing-library/react-native';

import { buildDemoHistory } from '@dev/demoHistory';
import { renderApp } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

const HISTORY = buildDemoHistory('2027-01-11', 6);

/**
 * Returns the name of each element in `finders` that `action` renders again. React gives an element
 * a new `props` object each time its parent renders, and only then.
 */
async function listRerenderedElements(
  finders: Record<string, () => { props: object }>,
  action: () => Promise<void>,
): Promise<string[]> {
  const previousProps = new Set(Object.values(finders).map((find) => find().props));
  await action();
  return Object.entries(finders)
    .filter(([, find]) => !previousProps.has(find().props))
    .map(([name]) => name);
}

it('re-renders only the tiles and the week totals when water is added', async () => {
  await renderApp(HISTORY);

  const names = await listRerenderedElements(
    {
      header: () => screen.getByText(/^Monday, January 11/),
      nextDose: () => screen.getByText('Next shot'),
      tiles: () => screen.getByRole('button', { name: /^Add .* water/ }),
      level: () => screen.getByText('Estimated medication level'),
      weight: () => screen.getByText(/^[\d.]+ lb$/),
      supply: () => screen.getByText(/shots? left$/),
      weekTotals: () => screen.getByText('This week'),
      sideEffects: () => screen.getByText('Recent side effects'),
      tabBar: () => screen.getByText('Calendar'),
    },
    () => pressControl(/^Add .* water/),
  );

  expect(names).toEqual(['tiles', 'weekTotals']);
});

it('re-renders neither the medication card nor the body diagram while a note is typed', async () => {
  await renderApp({ ...HISTORY, url: '/log/shot' });

  const names = await listRerenderedElements(
    {
      medicationCard: () => screen.getByRole('button', { name: 'Change medication' }),
      bodyDiagram: () => screen.getByRole('radio', { name: 'Thigh, right' }),
      painField: () => screen.getByLabelText('Pain'),
      noteField: () => screen.getByLabelText('Note'),
    },
    () => enterText('Note', 'Stung a little'),
  );

  expect(names).toEqual(['noteField']);
});
