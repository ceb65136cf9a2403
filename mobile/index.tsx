import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Root } from '@/Root';
import { createPhoneServices } from '@/services/createPhoneServices';
import { reloadOnTimeZoneChange } from '@/services/reloadOnTimeZoneChange';

void preventAutoHideAsync();
reloadOnTimeZoneChange();

const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL);

function App() {
  return <Root services={services} />;
}

registerRootComponent(App);
