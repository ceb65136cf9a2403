import Lock from 'lucide-react-native/icons/lock';

import { SwitchRow } from '@/design/List';
import { runAction } from '@/features/runtime/actions';
import { useAppContext, useSetting } from '@/features/runtime/useAppContext';
import { appLockText } from '@/i18n/appLock';

import { setAppLock } from './setAppLock';

export function AppLockRow() {
  const context = useAppContext();
  return (
    <SwitchRow
      icon={Lock}
      accent="indigo"
      title={appLockText.title}
      subtitle={appLockText.subtitle}
      isOn={useSetting('isAppLockEnabled')}
      onChange={(isOn) => runAction(context, () => setAppLock(context, isOn))}
    />
  );
}
