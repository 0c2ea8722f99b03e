import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { directionStore } from '../device/browserLocale';

/** react-native-web resolves start and end styles from the nearest `dir` prop. */
export function DirectionRoot({ children }: { children: ReactNode }) {
  const webProps = { dir: useStore(directionStore) };
  return (
    <View {...webProps} style={styles.root}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
