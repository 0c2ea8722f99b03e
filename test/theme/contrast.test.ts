import { applyOpacity, ON_HERO, THEMES, WASH_OPACITY } from 'src/theme/colors';

const TEXT_CONTRAST = 4.5;
const OUTLINE_CONTRAST = 3;

function parseColor(hex) {
  const [red, green, blue, alpha = 1] = hex
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** The relative luminance (WCAG 2) of `layers`, listed from the bottom up. */
function computeLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) =>
        channels.map((value, index) => value * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    )
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(colors, backgrounds, minimum) {
  return colors
    .flatMap(color =>
      backgrounds.map(layers => {
        const luminances = [computeLuminance([color]), computeLuminance(layers)];
        return {
          color,
          layers,
          ratio: (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
        };
      }),
    )
    .filter(pair => pair.ratio < minimum);
}

test('white on the light accent is below the minimum contrast', () => {
  const [pair] = listLowContrastPairs(['#FFFFFF'], [[THEMES.light.accent]], TEXT_CONTRAST);
  expect(pair.ratio).toBeCloseTo(2.54, 2);
});

describe.each(Object.values(THEMES))('$mode theme', theme => {
  const surfaces = [theme.page, theme.card, theme.raised, theme.inset].map(color => [color]);
  const textColors = [theme.text, theme.muted, theme.faint];
  const tones = Object.values(theme.tones);

  test('text is legible on every surface and wash', () => {
    const washes = tones.map(tone => [theme.card, applyOpacity(tone.fill, WASH_OPACITY.tile)]);
    expect(listLowContrastPairs(textColors, [...surfaces, ...washes], TEXT_CONTRAST)).toEqual([]);
  });

  test('each ink is legible on every surface and on its tint', () => {
    const pairs = tones.flatMap(({ ink, tint }) => {
      const tints = [theme.page, theme.card, theme.raised].map(surface => [surface, tint]);
      return listLowContrastPairs([ink], [...surfaces, ...tints], TEXT_CONTRAST);
    });
    expect(pairs).toEqual([]);
  });

  test('text is legible on the accent', () => {
    expect(listLowContrastPairs([theme.onAccent], [[theme.accent]], TEXT_CONTRAST)).toEqual([]);
  });

  test.each(Object.entries(theme.heroes))(
    'text is legible on the %s hero',
    (_name, { stops, minorText }) => {
      const backgrounds = stops.map(stop => [stop, ON_HERO.sheen[0]]);
      const chips = backgrounds.map(layers => [...layers, theme.heroChip]);
      expect([
        ...listLowContrastPairs([ON_HERO.text, minorText], backgrounds, TEXT_CONTRAST),
        ...listLowContrastPairs([ON_HERO.text], chips, TEXT_CONTRAST),
      ]).toEqual([]);
    },
  );

  test('outlines have enough contrast on every surface', () => {
    expect(listLowContrastPairs([theme.outline], surfaces, OUTLINE_CONTRAST)).toEqual([]);
  });
});
