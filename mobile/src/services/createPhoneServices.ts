import { Platform } from 'react-native';

import { createApiClient } from './apiClient';
import { createAppearance } from './appearance';
import { createAuthenticator } from './authenticator';
import { createBilling } from './billing';
import { createClock } from './clock';
import { readDeviceLocale } from './deviceLocale';
import { createDocumentPicker } from './documentPicker';
import { createFileSharer } from './fileSharer';
import { createFileStore } from './fileStore';
import { createHaptics } from './haptics';
import { createIdGenerator } from './idGenerator';
import { createKeyValueStore } from './keyValueStore';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStore } from './photoStore';
import { createPrinter } from './printer';
import { createScreenPrivacy } from './screenPrivacy';
import type { Services } from './services';
import { openSqliteConnection } from './sqliteConnection';
import { createSystemLinks } from './systemLinks';
import { createTokenStore } from './tokenStore';
import { createViewCapture } from './viewCapture';

export function createPhoneServices(apiBaseUrl: string | undefined): Services {
  return {
    openConnection: openSqliteConnection,
    locale: readDeviceLocale(),
    DateTimePicker: NativeDateTimePicker,
    apiClient: createApiClient({ baseUrl: apiBaseUrl, fetch }),
    appearance: createAppearance(),
    authenticator: createAuthenticator(),
    billing: createBilling(Platform.OS),
    clock: createClock(),
    documentPicker: createDocumentPicker(),
    fileSharer: createFileSharer(),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    idGenerator: createIdGenerator(),
    keyValueStore: createKeyValueStore(),
    network: createNetwork(),
    notifier: createNotifier(),
    photoPicker: createPhotoPicker(),
    photoStore: createPhotoStore(),
    printer: createPrinter(),
    screenPrivacy: createScreenPrivacy(),
    systemLinks: createSystemLinks(),
    tokenStore: createTokenStore(),
    viewCapture: createViewCapture(),
  };
}
