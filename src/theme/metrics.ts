import { Platform } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADII = { small: 6, box: 12, inset: 16, card: 20, hero: 28, capsule: 999 };

export const SHADOWS = {
  low: '0 2px 8px rgba(0, 0, 0, 0.05)',
  mid: '0 4px 16px rgba(0, 0, 0, 0.08)',
  high: '0 8px 24px rgba(0, 0, 0, 0.12)',
};

export const SIZES = {
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  control: 52,
  smallControl: 36,
  formColumn: 480,
  contentColumn: 720,
  sideColumn: 360,
};

export const MOTION = {
  chipMs: 180,
  sheetMs: 240,
  entranceMs: 320,
  pressSpring: { damping: 18, stiffness: 240, mass: 0.8 },
};

export const DISABLED_OPACITY = 0.4;

/** For addresses, logs and charts, which keep their direction in a right-to-left layout. */
export const LEFT_TO_RIGHT = { direction: 'ltr' } as const;
