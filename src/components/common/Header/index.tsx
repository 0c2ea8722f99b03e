import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { defineStyles, SIZES, SPACING } from 'src/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

const MAX_HEADING_LENGTH = 24;

export function HeaderBar({ children }: { children: ReactNode }) {
  return <View style={useStyles().bar}>{children}</View>;
}

/** A long name gets a smaller size instead of an ellipsis. */
export function HeaderTitle({ title }: { title: string }) {
  return (
    <Text variant={title.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'} role="heading">
      {title}
    </Text>
  );
}

interface HeaderProps {
  title: string;
  caption?: string;
  onBack?(): void;
  /** Icon buttons at the end. */
  children?: ReactNode;
}

export function Header({ title, caption, onBack, children }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HeaderBar>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.indented]}>
        <HeaderTitle title={title} />
        {caption ? (
          <Text variant="caption" emphasis="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </HeaderBar>
  );
}

const useStyles = defineStyles(theme => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    padding: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: theme.line,
    backgroundColor: theme.page,
  },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
  indented: { paddingHorizontal: SPACING.md },
}));
