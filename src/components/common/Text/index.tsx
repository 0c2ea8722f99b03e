import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useLocalizer } from 'src/hooks/useLocalizer';
import { hasRightToLeftText, isolateDirection } from 'src/i18n/bidi';
import { type LanguageTag, usesLatinScript } from 'src/i18n/languages';
import { buildTextStyles, defineStyles, type TextVariant } from 'src/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  emphasis?: 'text' | 'muted' | 'faint';
  /** A theme colour that replaces `emphasis`. */
  color?: string;
  /** For text in a language other than the app's. */
  language?: LanguageTag;
}

/** Phones know one level of heading. */
const HEADING_LEVEL = { 'aria-level': 1 };

export function useTextStyles(language?: LanguageTag) {
  const appLanguage = useLocalizer().language;
  return usesLatinScript(language ?? appLanguage) ? poppinsStyles : systemFontStyles;
}

export function Text({
  variant = 'body',
  emphasis = 'text',
  color,
  language,
  style,
  children,
  ...props
}: TextProps) {
  const styles = useStyles();
  const isRightToLeft = useLocalizer().isRightToLeft && variant !== 'mono';
  // An address or a name keeps its own order, while the paragraph stays aligned to the right.
  const needsIsolation =
    isRightToLeft && typeof children === 'string' && !hasRightToLeftText(children);
  return (
    <NativeText
      style={[
        useTextStyles(language)[variant],
        isRightToLeft ? styles.rightToLeft : styles.leftToRight,
        color ? { color } : styles[emphasis],
        style,
      ]}
      {...(props.role === 'heading' && HEADING_LEVEL)}
      {...props}
    >
      {needsIsolation ? isolateDirection(children) : children}
    </NativeText>
  );
}

const poppinsStyles = StyleSheet.create(buildTextStyles(true));
const systemFontStyles = StyleSheet.create(buildTextStyles(false));

// Text in a row wraps instead of overflowing.
const WRAPPING = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;

const useStyles = defineStyles(theme => ({
  text: { color: theme.text },
  muted: { color: theme.muted },
  faint: { color: theme.faint },
  leftToRight: { ...WRAPPING, writingDirection: 'ltr' },
  rightToLeft: { ...WRAPPING, writingDirection: 'rtl' },
}));
