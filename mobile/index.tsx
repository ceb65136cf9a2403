import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createRoot } from '@/createRoot';
import { createPhoneServices } from '@/services/createPhoneServices';
import { reloadOnTimeZoneChange } from '@/services/reloadOnTimeZoneChange';

void preventAutoHideAsync();
reloadOnTimeZoneChange();

const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createRoot(services));
