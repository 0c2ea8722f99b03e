import type { TFunction } from 'i18next';

import type { HeroContent } from 'src/components/common';
import { describeFigure } from 'src/i18n/phrases';
import type { ServerAction } from 'src/types/actions';
import type { Figure } from 'src/types/presentation';
import type { Container } from 'src/types/records';

import { describeContainerState } from '../Containers/viewModel';

/** Success, and the ends by SIGKILL and SIGTERM that an ordinary stop gives. */
const ORDINARY_EXIT_CODES = [0, 137, 143];

export function buildContainerHero(
  t: TFunction,
  container: Container,
  runningAction: ServerAction | null,
): HeroContent {
  const { state, exitCode, autoStart, image } = container;
  const hasCrashed = state === 'restarting' || !ORDINARY_EXIT_CODES.includes(exitCode ?? 0);
  const autoStartValue = autoStart === null ? null : t(autoStart ? 'common.on' : 'common.off');
  return {
    isAlarm: hasCrashed && !runningAction,
    eyebrow: t('containers.container'),
    chip: describeFigure(t, { label: t('containers.autoStart'), value: autoStartValue }),
    figure: describeContainerState(t, container, runningAction).label,
    unit: exitCode && !runningAction ? t('containers.exitCode', { code: exitCode }) : undefined,
    lines: [
      ...(image ? [image] : []),
      ...(container.isUpdateAvailable ? [t('containers.updateAvailable')] : []),
    ],
  };
}

/** `port` is `8090:80/tcp` or `80/tcp`. */
export function describePort(t: TFunction, port: string): Figure {
  const [containerPort, publishedPort] = port.toUpperCase().split(':').reverse();
  return {
    label: t('containers.containerPort', { port: containerPort }),
    value: publishedPort
      ? t('containers.publishedPort', { port: publishedPort })
      : t('containers.unpublishedPort'),
  };
}
