import { screen } from '@testing-library/react-native';

import { renderApp, restartApp, type TestApp } from '@dev/testing/renderApp';
import { renderAppWithData } from '@dev/testing/renderAppWithData';
import { buildStoredData, readStoredData } from '@dev/testing/storedData';
import { enterText, pressControl } from '@dev/testing/userActions';

const data = buildStoredData('current');

async function confirmDeletion(): Promise<void> {
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');
}

function openDeleteScreen(): Promise<TestApp> {
  return renderAppWithData(data, '/settings/delete');
}

it('returns to onboarding with no records and no photos', async () => {
  const app = await renderAppWithData(data, '/settings');

  await pressControl(/Delete all data/);
  await confirmDeletion();

  expect(app.getPathname()).toBe('/onboarding');
  expect(await readStoredData(app)).toEqual({ rows: {}, files: {} });
});

it('starts on onboarding after a restart', async () => {
  const app = await openDeleteScreen();
  await confirmDeletion();

  expect((await restartApp(app)).getPathname()).toBe('/onboarding');
});

it.each(['', 'DELET', 'yes'])('keeps the button disabled for %j', async (typedText) => {
  await openDeleteScreen();

  await enterText('Type DELETE to confirm', typedText);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('says that the subscription remains', async () => {
  await renderApp({ url: '/settings/delete' });

  expect(screen.getByText(/subscription stays active/)).toBeOnTheScreen();
});

it('says that nothing changed when the database write fails', async () => {
  const app = await openDeleteScreen();
  app.connection.failingSqlPattern = /^COMMIT/;

  await confirmDeletion();

  expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
});

it('offers to retry the steps that failed', async () => {
  const app = await openDeleteScreen();
  Object.assign(app.tokenStore, { token: 'token', isFailing: true });
  await confirmDeletion();
  expect(screen.getByText('Some data is still on this phone')).toBeOnTheScreen();

  app.tokenStore.isFailing = false;
  await pressControl('Try again');

  expect(app.tokenStore.token).toBeNull();
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
});
