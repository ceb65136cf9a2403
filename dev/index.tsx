import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createRoot } from '@/createRoot';
import { createPhoneServices } from '@/services/createPhoneServices';
import { reloadOnTimeZoneChange } from '@/services/reloadOnTimeZoneChange';

import { createBrowserServices } from './browser/createBrowserServices';
import { createFakeBilling } from './fakeBilling';
import { DevMenu } from './menu/DevMenu';
import { recordScheduledNotifications } from './recordScheduledNotifications';

const SERVER_PORT = 8080;

/** The dev server runs on the host that serves the bundle, which a phone on the network reaches. */
function getApiBaseUrl(bundleHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHostname}:${SERVER_PORT}`;
}

function createDevServices() {
  if (Platform.OS === 'web') {
    const launchOptions = globalThis.pennantLaunchOptions ?? {};
    globalThis.pennantServices = createBrowserServices(
      getApiBaseUrl(location.hostname),
      launchOptions,
    );
    return globalThis.pennantServices;
  }
  const bundleUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const phoneServices = createPhoneServices(getApiBaseUrl(bundleUrl.hostname));
  return {
    ...phoneServices,
    billing: createFakeBilling(phoneServices.clock),
    notifier: recordScheduledNotifications(phoneServices.notifier),
  };
}

void preventAutoHideAsync();
if (Platform.OS !== 'web') reloadOnTimeZoneChange();

const services = createDevServices();
// A browser test sets launch options, and its screenshots leave the menu out.
const hasMenu = globalThis.pennantLaunchOptions === undefined;
const Root = createRoot(
  services,
  hasMenu && <DevMenu billing={services.billing} notifier={services.notifier} />,
);

function DevApp() {
  // The router's own SafeAreaProvider does not enclose the menu.
  return (
    <SafeAreaProvider>
      <Root />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
