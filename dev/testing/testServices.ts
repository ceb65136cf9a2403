import { randomUUID } from 'node:crypto';

import type { Locale } from '@/core/locale';
import { createApiClient } from '@/services/apiClient';
import type { Services } from '@/services/services';

import { createFakeBilling } from '../fakeBilling';
import { createFakeNotifier } from '../fakeNotifier';
import { createNodeConnection } from './nodeConnection';
import { createFakeAuthenticator } from '../fakes/fakeAuthenticator';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeDocumentPicker } from '../fakes/fakeDocumentPicker';
import { createFakeFileSharer } from '../fakes/fakeFileSharer';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakePhotoPicker } from '../fakes/fakePhotoPicker';
import { createFakePhotoStore } from '../fakes/fakePhotoStore';
import { createFakePrinter } from '../fakes/fakePrinter';
import { createFakeScreenPrivacy } from '../fakes/fakeScreenPrivacy';
import { createFakeServer } from '../fakes/fakeServer';
import { createFakeSystemLinks } from '../fakes/fakeSystemLinks';
import { createFakeTokenStore } from '../fakes/fakeTokenStore';
import { createFakeViewCapture } from '../fakes/fakeViewCapture';
import { createFaultyConnection } from '../fakes/faultyConnection';

const US_LOCALE: Locale = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  firstWeekday: 0,
  uses24HourClock: false,
  usesUsUnits: true,
};

export const GERMAN_LOCALE: Locale = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  firstWeekday: 1,
  uses24HourClock: true,
  usesUsUnits: false,
};

export interface TestServiceOptions {
  /** A local date and time. The default is Monday, 2027-01-11 at 10:00. */
  now?: string;
  locale?: Locale;
  databasePath?: string;
}

/** Real SQLite and the real API client, with a fake for each other boundary. */
export function createTestServices(options: TestServiceOptions = {}) {
  const clock = createFakeClock(new Date(options.now ?? '2027-01-11T10:00'));
  const connection = createFaultyConnection(createNodeConnection(options.databasePath));
  const server = createFakeServer();
  const services = {
    openConnection: async () => connection,
    locale: options.locale ?? US_LOCALE,
    DateTimePicker: (): null => null,
    apiClient: createApiClient(server),
    appearance: { setTheme() {} },
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(clock),
    clock,
    documentPicker: createFakeDocumentPicker(),
    fileSharer: createFakeFileSharer(),
    fileStore: createFakeFileStore(),
    haptics: { playSuccess() {}, playSelection() {} },
    idGenerator: { createId: (): string => randomUUID() },
    keyValueStore: createFakeKeyValueStore(),
    network: createFakeNetwork(),
    notifier: createFakeNotifier(),
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
    printer: createFakePrinter(),
    screenPrivacy: createFakeScreenPrivacy(),
    systemLinks: createFakeSystemLinks(),
    tokenStore: createFakeTokenStore(),
    viewCapture: createFakeViewCapture(),
  } satisfies Services;
  return { ...services, connection, server };
}

export type TestServices = ReturnType<typeof createTestServices>;
