import { Fragment, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { OverlayVisibilityContext } from '@/design/Overlay';

import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

/** On iOS, only a window overlay draws above an open sheet, share sheet or picker. */
const CoverLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** `children` stay mounted while locked, so typed values and a deep link survive the unlock. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { isLocked, isCovered, hasFailed, requestUnlock } = useAppLock();
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        <OverlayVisibilityContext value={!isLocked}>{children}</OverlayVisibilityContext>
      </View>
      {isCovered && (
        <CoverLayer>
          <LockScreen isLocked={isLocked} hasFailed={hasFailed} onUnlock={requestUnlock} />
        </CoverLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
