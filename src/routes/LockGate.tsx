import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LockScreen } from 'src/components/screens/Lock';
import { NewerDataScreen } from 'src/components/screens/NewerData';
import { useAppStore } from 'src/hooks/useAppStore';
import { useBackgroundChecks } from 'src/hooks/useBackgroundChecks';
import { useServices } from 'src/hooks/useServices';
import { createLock } from 'src/store/lock';

import { AppNavigator } from './AppNavigator';

/** While locked, the navigator is not mounted, so no screen or sheet holds server data. */
export function LockGate() {
  const { device, store } = useServices();
  const [lock] = useState(() => createLock(device, store));
  const phase = useStore(lock.store, state => state.phase);
  const isLockEnabled = useAppStore(state => state.settings.biometricLock);
  const hasNewerData = useAppStore(state => state.loadError === 'newer_format');

  useBackgroundChecks();
  useEffect(() => device.lifecycle.subscribe(lock.handleLifecycle), [device, lock]);
  useEffect(() => device.authenticator.setCoverEnabled(isLockEnabled), [device, isLockEnabled]);

  if (hasNewerData) {
    return <NewerDataScreen />;
  }
  if (phase === 'locked') {
    return <LockScreen lock={lock} />;
  }
  const isCovered = phase === 'covered';
  return (
    <View
      style={[styles.content, isCovered && styles.covered]}
      collapsable={false}
      aria-hidden={isCovered}
    >
      <AppNavigator isCovered={isCovered} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
