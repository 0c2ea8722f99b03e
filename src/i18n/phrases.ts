import type { TFunction } from 'i18next';

import type { Figure } from 'src/types/presentation';

import { hasRightToLeftText, isolateDirection } from './bidi';

type OptionalText = string | null | undefined | false;

/** Keeps an unreported value null, so that it can never be shown as 0. */
export function formatKnown(value: number | null | undefined, format: (value: number) => string) {
  return value === null || value === undefined ? null : format(value);
}

export function joinCaption(parts: OptionalText[]): string {
  const texts = parts.flatMap(part => part || []);
  return (texts.some(hasRightToLeftText) ? texts.map(isolateDirection) : texts).join(' · ');
}

/** Screen readers pause at a comma. */
export function joinSpoken(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

export function describeFigure(t: TFunction, { label, value, placeholder }: Figure): string {
  return t('common.labelledValue', {
    label,
    value: value ?? placeholder ?? t('common.notReported'),
  });
}
