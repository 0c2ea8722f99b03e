import type { Localizer } from 'src/i18n/localization';
import { formatKnown } from 'src/i18n/phrases';
import type { Figure } from 'src/types/presentation';
import type { ParityRun } from 'src/types/records';

import { buildErrorCountFigure, describeParityStatus } from '../Storage/parityViewModel';

export function buildParityRunCard(localizer: Localizer, run: ParityRun) {
  const { t, format } = localizer;
  const figures: Figure[] = [
    { label: t('parity.duration'), value: formatKnown(run.durationSec, format.duration) },
    buildErrorCountFigure(localizer, run.errors),
  ];
  return {
    date: format.date(run.finishedAt),
    status: describeParityStatus(t, run.status, run.errors),
    figures,
  };
}
