import type { MaterialIconsIconName } from '@react-native-vector-icons/material-icons/static';

import type { ServerAction } from './actions';

// What view-models hand to the shared components.

export type IconName = MaterialIconsIconName;

export type Tone =
  'green' | 'amber' | 'red' | 'blue' | 'lime' | 'purple' | 'cyan' | 'orange' | 'neutral';

export interface Chip {
  label: string;
  tone: Tone;
}

export interface Figure {
  label: string;
  /** Null shows "Not reported". */
  value: string | null;
  /** Shown in place of "Not reported" while `value` is null. */
  placeholder?: string;
  tone?: Tone;
}

export interface Fact extends Figure {
  icon: IconName;
}

export interface PlotPoint {
  /** From 0 to 1. */
  x: number;
  /** Null breaks the line. */
  value: number | null;
}

export interface Plot {
  series: PlotPoint[];
  dashedSeries?: PlotPoint[];
  min: number;
  max: number;
  /** Changes with each new sample, which starts the sparkline's animation. */
  revision?: number;
}

export interface Tile extends Fact {
  tone: Tone;
  unit?: string;
  secondFigure?: { value: string; unit: string };
  caption?: string;
  /** Reserves the height of two figures and a plot, to prevent a layout shift. */
  isTall?: boolean;
  plot?: Plot;
  bar?: { pct: number; tone: Tone };
}

export interface Confirmation {
  title: string;
  message: string;
  warnings?: string[];
  confirmLabel: string;
  /** A second way to go ahead, shown below the first. */
  alternativeLabel?: string;
  /** For a confirmation in which "Cancel" would be ambiguous. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ActionButton {
  action: ServerAction;
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  confirmation?: Confirmation;
  /** Runs in place of `action` when the confirmation's alternative is chosen. */
  alternativeAction?: ServerAction;
}
