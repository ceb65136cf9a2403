import type { ComponentType } from 'react';

import type { Locale } from '@/core/locale';
import type { SqlConnection } from '@/db/connection';

import type { ApiClient } from './apiClient';
import type { SystemAppearance } from './appearance';
import type { Authenticator } from './authenticator';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DocumentPicker } from './documentPicker';
import type { FileSharer } from './fileSharer';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { KeyValueStore } from './keyValueStore';
import type { DateTimePickerProps } from './NativeDateTimePicker';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStore } from './photoStore';
import type { Printer } from './printer';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SystemLinks } from './systemLinks';
import type { TokenStore } from './tokenStore';
import type { ViewCapture } from './viewCapture';

/** Every device and network boundary of the app. An entry point supplies the implementations. */
export interface Services {
  openConnection: () => Promise<SqlConnection>;
  locale: Locale;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  apiClient: ApiClient;
  appearance: SystemAppearance;
  authenticator: Authenticator;
  billing: Billing;
  clock: Clock;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  fileStore: FileStore;
  haptics: Haptics;
  idGenerator: IdGenerator;
  keyValueStore: KeyValueStore;
  network: Network;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  printer: Printer;
  screenPrivacy: ScreenPrivacy;
  systemLinks: SystemLinks;
  tokenStore: TokenStore;
  viewCapture: ViewCapture;
}
