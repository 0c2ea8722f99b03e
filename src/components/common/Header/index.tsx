import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from 'src/hooks/useLayout';
import { defineStyles, SIZES, SPACING } from 'src/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

const MAX_HEADING_LENGTH = 24;
const TITLE_VARIANTS = { short: 'heading', long: 'bodyStrong' } as const;
// The header does not scroll, so it must leave room for the content.
const LARGE_TEXT_VARIANTS = { short: 'bodyStrong', long: 'captionStrong' } as const;

export function HeaderBar({ children }: { children: ReactNode }) {
  return <View style={useStyles().bar}>{children}</View>;
}

/** A long name gets a smaller size instead of an ellipsis. */
export function HeaderTitle({ title }: { title: string }) {
  const variants = useLayout().hasLargeText ? LARGE_TEXT_VARIANTS : TITLE_VARIANTS;
  return (
    <Text
      variant={title.length > MAX_HEADING_LENGTH ? variants.long : variants.short}
      role="heading"
    >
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
