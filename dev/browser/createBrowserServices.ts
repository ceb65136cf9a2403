import type { SqlConnection } from '@/db/connection';
import { openDatabase } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import { createApiClient } from '@/services/apiClient';
import { readDeviceLocale } from '@/services/deviceLocale';
import { createHaptics } from '@/services/haptics';
import { createIdGenerator } from '@/services/idGenerator';
import { createKeyValueStore } from '@/services/keyValueStore';
import { createNetwork } from '@/services/network';
import type { Services } from '@/services/services';
import { openSqliteConnection } from '@/services/sqliteConnection';
import { createViewCapture } from '@/services/viewCapture';

import { createFakeBilling } from '../fakeBilling';
import { createFakeNotifier } from '../fakeNotifier';
import { createFakeAuthenticator } from '../fakes/fakeAuthenticator';
import { createFakeScreenPrivacy } from '../fakes/fakeScreenPrivacy';
import { createFakeSystemLinks } from '../fakes/fakeSystemLinks';
import { createFakeTokenStore } from '../fakes/fakeTokenStore';
import { createFaultyConnection } from '../fakes/faultyConnection';
import { insertHistory } from '../insertHistory';
import type { LaunchOptions } from '../launchOptions';
import { loadDemoHistory } from '../loadDemoHistory';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserDocumentPicker } from './browserDocumentPicker';
import { createBrowserFileSharer } from './browserFileSharer';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { createBrowserPhotoStore } from './browserPhotoStore';
import { createBrowserPrinter } from './browserPrinter';
import { emulateFontScale } from './emulateFontScale';

async function seedEmptyDatabase(
  services: Services,
  connection: SqlConnection,
  history: NonNullable<LaunchOptions['history']>,
): Promise<void> {
  const database = await openDatabase(connection);
  if (await database.read(findProfile)) return;
  await database.write((db) =>
    typeof history === 'string'
      ? loadDemoHistory(services, db, history)
      : insertHistory(db, history),
  );
}

async function openSeededConnection(services: Services, options: LaunchOptions) {
  const { history, failingSql, pendingSql } = options;
  const connection = createFaultyConnection(await openSqliteConnection());
  if (history) await seedEmptyDatabase(services, connection, history);
  connection.failingSqlPattern = failingSql ? new RegExp(failingSql, 'i') : null;
  connection.pendingSqlPattern = pendingSql ? new RegExp(pendingSql, 'i') : null;
  return connection;
}

/** The real services that work in a browser, and a stand-in for each of the others. */
export function createBrowserServices(apiBaseUrl: string, options: LaunchOptions) {
  const clockOffsetMs = options.now ? new Date(options.now).getTime() - Date.now() : 0;
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const billing = createFakeBilling(clock);
  if (options.plan) billing.grantPlan(options.plan);
  if (options.isStorePending) {
    billing.getEntitlement = () => new Promise(() => undefined);
    billing.getPlans = () => new Promise(() => undefined);
  }
  emulateFontScale();

  const openConnection: Services['openConnection'] = () => openSeededConnection(services, options);
  const services = {
    openConnection,
    locale: readDeviceLocale(),
    DateTimePicker: BrowserDateTimePicker,
    apiClient: createApiClient({ baseUrl: apiBaseUrl, fetch: (request) => fetch(request) }),
    appearance: { setTheme() {} },
    authenticator: createFakeAuthenticator(),
    billing,
    clock,
    documentPicker: createBrowserDocumentPicker(),
    fileSharer: createBrowserFileSharer(),
    fileStore: createBrowserFileStore(),
    haptics: createHaptics(),
    idGenerator: createIdGenerator(),
    keyValueStore: createKeyValueStore(),
    network: createNetwork(),
    notifier: createFakeNotifier(options.notificationPermission ?? 'granted'),
    photoPicker: createBrowserPhotoPicker(),
    photoStore: createBrowserPhotoStore(),
    printer: createBrowserPrinter(),
    screenPrivacy: createFakeScreenPrivacy(),
    systemLinks: createFakeSystemLinks(),
    tokenStore: createFakeTokenStore(),
    viewCapture: createViewCapture(),
  } satisfies Services;
  return services;
}

declare global {
  /** The running preview's services, for browser tests and the console. */
  var pennantServices: ReturnType<typeof createBrowserServices>;
}
