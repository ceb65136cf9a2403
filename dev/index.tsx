import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { Root } from '@/Root';
import { createPhoneServices } from '@/services/createPhoneServices';

import { createBrowserServices } from './browser/createBrowserServices';
import { createFakeBilling } from './fakeBilling';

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
  return { ...phoneServices, billing: createFakeBilling(phoneServices.clock) };
}

const services = createDevServices();

function DevApp() {
  return <Root services={services} />;
}

registerRootComponent(DevApp);
