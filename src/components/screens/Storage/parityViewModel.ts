import type { TFunction } from 'i18next';

import type { Localizer } from 'src/i18n/localization';
import { formatKnown, joinCaption } from 'src/i18n/phrases';
import type { ParityVerb } from 'src/types/actions';
import type { ActionButton, Chip, Figure, Tone } from 'src/types/presentation';
import type { ArrayState, Disk, ParityStatus } from 'src/types/records';
import { isParityActive } from 'src/utils/health';

const PARITY_TONES: Record<ParityStatus, Tone> = {
  never_run: 'neutral',
  running: 'blue',
  paused: 'amber',
  completed: 'green',
  cancelled: 'neutral',
  failed: 'red',
  unknown: 'neutral',
};

export function hasParityDisk(disks: Disk[]): boolean {
  return disks.some(disk => disk.role === 'parity');
}

/** The server calls a check completed also when it found errors. */
export function describeParityStatus(
  t: TFunction,
  status: ParityStatus,
  errorCount: number | null,
): Chip {
  const tone = status === 'completed' && errorCount ? 'amber' : PARITY_TONES[status];
  return { label: t(`parityStatus.${status}`), tone };
}

/** A check covers the largest parity disk. A rebuild or clearing has a length that is not reported. */
function estimateSecondsLeft(
  { parityOperation, parityProgressPct, paritySpeedBps }: ArrayState,
  disks: Disk[],
) {
  const sizeB = Math.max(
    0,
    ...disks.filter(disk => disk.role === 'parity').map(disk => disk.sizeB ?? 0),
  );
  if (parityOperation !== 'check' || parityProgressPct === null || !paritySpeedBps || !sizeB) {
    return null;
  }
  return (sizeB * (1 - parityProgressPct / 100)) / paritySpeedBps;
}

export function buildErrorCountFigure({ t, format }: Localizer, errorCount: number | null): Figure {
  return {
    label: t('parity.errors'),
    value: formatKnown(errorCount, format.integer),
    tone: errorCount ? 'red' : undefined,
  };
}

export function buildParityCard(localizer: Localizer, array: ArrayState, disks: Disk[]) {
  const { t, format } = localizer;
  const { parityStatus, parityErrors, parityProgressPct } = array;
  const status = describeParityStatus(t, parityStatus, parityErrors);
  const errors = buildErrorCountFigure(localizer, parityErrors);

  if (isParityActive(array)) {
    const duration = formatKnown(estimateSecondsLeft(array, disks), format.duration);
    const progressFigures: Figure[] = [
      { label: t('parity.speed'), value: formatKnown(array.paritySpeedBps, format.rate) },
      { label: t('parity.timeLeft'), value: duration && t('parity.about', { duration }) },
    ];
    return {
      title: joinCaption([
        t(`parity.${array.parityOperation ?? 'check'}`),
        formatKnown(parityProgressPct, format.percent),
      ]),
      status,
      figures:
        parityStatus === 'paused'
          ? [errors]
          : [errors, ...progressFigures.filter(figure => figure.value !== null)],
    };
  }
  if (!hasParityDisk(disks)) {
    return { title: t('parity.noDisk'), status: null, figures: [] };
  }
  const lastRun: Figure[] = [
    { label: t('parity.lastCheck'), value: formatKnown(array.parityLastCheck, format.date) },
    { label: t('parity.duration'), value: formatKnown(array.parityDurationSec, format.duration) },
    errors,
  ];
  return { title: t('parity.title'), status, figures: parityStatus === 'never_run' ? [] : lastRun };
}

/** Where the server does not name the operation, a degraded array suggests a rebuild. */
function mayBeRebuildOrClear({ parityOperation, state }: ArrayState): boolean {
  return parityOperation === null ? state === 'degraded' : parityOperation !== 'check';
}

export function buildParityButtons(
  t: TFunction,
  array: ArrayState,
  disks: Disk[],
  canPause: boolean,
): ActionButton[] {
  const createAction = (verb: ParityVerb) => ({ target: 'parity', verb }) as const;
  if (!isParityActive(array)) {
    const startButton: ActionButton = {
      action: createAction('start'),
      alternativeAction: createAction('startCorrecting'),
      label: t('parity.start'),
      icon: 'play-arrow',
      confirmation: {
        title: t('parity.startTitle'),
        message: t('parity.startMessage'),
        confirmLabel: t('parity.start'),
        alternativeLabel: t('parity.startCorrecting'),
      },
    };
    return array.state === 'started' && hasParityDisk(disks) ? [startButton] : [];
  }
  // The same mutations would pause or cancel a rebuild, which the buttons do not promise.
  if (mayBeRebuildOrClear(array)) {
    return [];
  }

  const verb = array.parityStatus === 'paused' ? 'resume' : 'pause';
  const pauseButton: ActionButton = {
    action: createAction(verb),
    label: t(`actions.${verb}`),
    accessibilityLabel: t(`actionLabels.${verb}`, { name: t('parity.check') }),
    icon: verb === 'pause' ? 'pause' : 'play-arrow',
  };
  const cancelButton: ActionButton = {
    action: createAction('cancel'),
    label: t('parity.cancel'),
    icon: 'stop',
    confirmation: {
      title: t('parity.cancelTitle'),
      message: t('parity.cancelMessage'),
      confirmLabel: t('parity.cancel'),
      cancelLabel: t('parity.keep'),
      isDestructive: true,
    },
  };
  return canPause ? [pauseButton, cancelButton] : [cancelButton];
}
