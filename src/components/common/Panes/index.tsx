import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from 'src/hooks/useLayout';
import { defineStyles } from 'src/theme';

interface PanesProps {
  /** Without one, the list fills the width. It stays mounted either way, so rotation keeps its state. */
  detail: ReactNode;
  children: ReactNode;
}

export function Panes({ detail, children }: PanesProps) {
  const styles = useStyles();
  const listStyle = [styles.list, useLayout().isWide && styles.wideList];
  return (
    <View style={styles.row}>
      <View style={detail ? listStyle : styles.flexible}>{children}</View>
      {detail ? <View style={styles.flexible}>{detail}</View> : null}
    </View>
  );
}

const useStyles = defineStyles(theme => ({
  row: { flex: 1, flexDirection: 'row' },
  flexible: { flex: 1 },
  list: { width: 320, borderEndWidth: StyleSheet.hairlineWidth, borderEndColor: theme.line },
  wideList: { width: 400 },
}));
