import type { TextStyle } from 'react-native';

const POPPINS_BY_WEIGHT = {
  400: 'Poppins-Regular',
  500: 'Poppins-Medium',
  600: 'Poppins-SemiBold',
  700: 'Poppins-Bold',
};

type Weight = keyof typeof POPPINS_BY_WEIGHT;

/** Poppins has only Latin among the app's scripts, so the other languages use the system font. */
export function buildTextStyles(usesPoppins: boolean) {
  const buildStyle = (fontSize: number, lineHeight: number, weight: Weight): TextStyle =>
    // Android finds a bundled font by its file name, and only without `fontWeight`.
    usesPoppins
      ? { fontSize, lineHeight, fontFamily: POPPINS_BY_WEIGHT[weight] }
      : { fontSize, lineHeight, fontWeight: `${weight}` };
  return {
    display: buildStyle(32, 40, 700),
    title: buildStyle(24, 32, 700),
    figure: buildStyle(20, 26, 600),
    heading: buildStyle(18, 24, 600),
    lead: buildStyle(16, 24, 600),
    body: buildStyle(14, 20, 400),
    bodyMedium: buildStyle(14, 20, 500),
    bodyStrong: buildStyle(14, 20, 600),
    small: buildStyle(13, 18, 500),
    caption: buildStyle(12, 16, 400),
    captionStrong: buildStyle(12, 16, 600),
    tab: buildStyle(11, 15, 500),
    // Letter spacing would break the joins of Arabic script.
    eyebrow: {
      ...buildStyle(11, 15, 600),
      textTransform: 'uppercase',
      letterSpacing: usesPoppins ? 1 : 0,
    },
    mono: { fontSize: 12, lineHeight: 18, fontFamily: 'JetBrainsMono-Regular' },
    // With a line height, iOS draws the text of an input off centre.
    input: { ...buildStyle(15, 0, 400), lineHeight: undefined },
  } satisfies Record<string, TextStyle>;
}

export type TextVariant = keyof ReturnType<typeof buildTextStyles>;
