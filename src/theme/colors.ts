import type { Tone } from 'src/types/presentation';

interface ToneColors {
  fill: string;
  /** For text, icons and lines: most fills are under 3:1 on white. */
  ink: string;
  tint: string;
}

interface HeroColors {
  stops: string[];
  minorText: string;
  glow: string;
}

export interface Theme {
  mode: 'light' | 'dark';
  page: string;
  card: string;
  raised: string;
  inset: string;
  text: string;
  muted: string;
  faint: string;
  line: string;
  outline: string;
  accent: string;
  onAccent: string;
  backdrop: string;
  heroes: Record<'calm' | 'alarm', HeroColors>;
  heroChip: string;
  tones: Record<Tone, ToneColors>;
}

/** Colours on a hero, which is dark in both themes. */
export const ON_HERO = {
  text: '#FFFFFF',
  rule: '#FFFFFF24',
  sheen: ['#FFFFFF1A', '#FFFFFF00'],
};

export const WASH_OPACITY = { tile: 0.12, alert: 0.08 };

/** `color` is `#RRGGBB`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function createLightTone(fill: string, ink: string): ToneColors {
  return { fill, ink, tint: applyOpacity(fill, 0.12) };
}

function createDarkTone(fill: string, ink: string): ToneColors {
  return { fill, ink, tint: applyOpacity(fill, 0.16) };
}

const FILLS = {
  green: '#10B981',
  amber: '#F59E0B',
  red: '#EF4444',
  blue: '#3B82F6',
  lime: '#84CC16',
  purple: '#A855F7',
  cyan: '#06B6D4',
  orange: '#F97316',
};

const light: Theme = {
  mode: 'light',
  page: '#FAFAFA',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  inset: '#F4F5F7',
  text: '#111827',
  muted: '#4B5563',
  faint: '#636B78',
  line: '#E5E7EB',
  outline: '#6B7280',
  accent: '#10B981',
  onAccent: '#0A0E1A',
  backdrop: applyOpacity('#0A0E1A', 0.4),
  heroes: {
    calm: { stops: ['#05684C', '#065F46', '#064E3B'], minorText: '#D1FAE5', glow: '#047857' },
    alarm: { stops: ['#B91C1C', '#991B1B', '#7F1D1D'], minorText: '#FEE2E2', glow: FILLS.red },
  },
  heroChip: applyOpacity('#000000', 0.2),
  tones: {
    green: createLightTone(FILLS.green, '#047857'),
    amber: createLightTone(FILLS.amber, '#92400E'),
    red: createLightTone(FILLS.red, '#B91C1C'),
    blue: createLightTone(FILLS.blue, '#1D4ED8'),
    lime: createLightTone(FILLS.lime, '#3F6212'),
    purple: createLightTone(FILLS.purple, '#7E22CE'),
    cyan: createLightTone(FILLS.cyan, '#155E75'),
    orange: createLightTone(FILLS.orange, '#9A3412'),
    neutral: { fill: '#6B7280', ink: '#4B5563', tint: '#F4F5F7' },
  },
};

const dark: Theme = {
  mode: 'dark',
  page: '#0A0E1A',
  card: '#111827',
  raised: '#1F2937',
  inset: '#171F2E',
  text: '#FAFAFA',
  muted: '#9CA3AF',
  faint: '#8B95A5',
  line: '#374151',
  outline: '#6B7280',
  accent: '#34D399',
  onAccent: '#0A0E1A',
  backdrop: applyOpacity('#000000', 0.6),
  heroes: {
    calm: { stops: ['#0E2A23', '#062018', '#031914'], minorText: '#9CD9C0', glow: FILLS.green },
    alarm: { stops: ['#2A1314', '#220F10', '#180A0B'], minorText: '#FCA5A5', glow: FILLS.red },
  },
  heroChip: applyOpacity('#FFFFFF', 0.18),
  tones: {
    green: createDarkTone(FILLS.green, '#34D399'),
    amber: createDarkTone(FILLS.amber, '#FBBF24'),
    red: createDarkTone(FILLS.red, '#F87171'),
    blue: createDarkTone(FILLS.blue, '#60A5FA'),
    lime: createDarkTone(FILLS.lime, '#84CC16'),
    purple: createDarkTone(FILLS.purple, '#C084FC'),
    cyan: createDarkTone(FILLS.cyan, '#06B6D4'),
    orange: createDarkTone(FILLS.orange, '#FB923C'),
    neutral: { fill: '#6B7280', ink: '#9CA3AF', tint: '#171F2E' },
  },
};

export const THEMES = { light, dark };
