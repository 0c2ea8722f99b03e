import type { Localizer } from 'src/i18n/localization';
import { formatKnown } from 'src/i18n/phrases';
import type { Figure } from 'src/types/presentation';
import type { ParityRun } from 'src/types/records';

import { describeParityStatus } from '../Storage/parityViewModel';

export function buildParityRunCard({ t, format }: Localizer, run: ParityRun) {
  const figures: Figure[] = [
    { label: t('parity.duration'), value: formatKnown(run.durationSec, format.duration) },
    {
      label: t('parity.errors'),
      value: formatKnown(run.errors, format.integer),
      tone: run.errors ? 'red' : undefined,
    },
  ];
  return {
    date: format.date(run.finishedAt),
    status: describeParityStatus(t, run.status, run.errors),
    figures,
  };
}
