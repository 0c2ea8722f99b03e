import type { TFunction } from 'i18next';

import { hasRecordsToShow } from 'src/components/common/PartStatus/viewModel';
import type { ServerCache } from 'src/types/cache';
import type { ActionButton } from 'src/types/presentation';
import type { ArrayState } from 'src/types/records';
import { isArrayStarted } from 'src/utils/health';

import { hasStorageFault } from './viewModel';

const ACTIVE_STATES = ['running', 'paused', 'restarting'];

function listActiveNames(cache: ServerCache, part: 'containers' | 'vms'): string {
  const records = hasRecordsToShow(cache, part) ? cache[part] : [];
  return records
    .filter(record => ACTIVE_STATES.includes(record.state))
    .map(record => record.name)
    .join(', ');
}

function buildStopButton(t: TFunction, cache: ServerCache, warnings: string[]): ActionButton {
  const containerNames = listActiveNames(cache, 'containers');
  const vmNames = listActiveNames(cache, 'vms');
  const paragraphs = [
    t('storage.stopArrayMessage'),
    containerNames && t('storage.stopsContainers', { names: containerNames }),
    vmNames && t('storage.stopsVms', { names: vmNames }),
  ];
  return {
    action: { target: 'array', verb: 'stop' },
    label: t('storage.stopArray'),
    icon: 'stop',
    confirmation: {
      title: t('storage.stopArrayTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      warnings:
        cache.connection.route === 'away' ? [...warnings, t('storage.awayWarning')] : warnings,
      confirmLabel: t('storage.stopArray'),
      isDestructive: true,
    },
  };
}

function buildStartButton(t: TFunction, hasFailedDisk: boolean, warnings: string[]): ActionButton {
  return {
    action: { target: 'array', verb: 'start' },
    label: t('storage.startArray'),
    icon: 'play-arrow',
    confirmation: {
      title: t('storage.startArrayTitle'),
      message: t('storage.startArrayMessage'),
      warnings: hasFailedDisk ? [...warnings, t('storage.startWithMissingDisk')] : warnings,
      confirmLabel: t('storage.startArray'),
    },
  };
}

export function buildArrayButtons(
  t: TFunction,
  array: ArrayState,
  cache: ServerCache,
): ActionButton[] {
  const warnings = array.isEncrypted ? [t('storage.encryptedWarning')] : [];
  if (isArrayStarted(array)) {
    return [buildStopButton(t, cache, warnings)];
  }
  return array.state === 'stopped'
    ? [buildStartButton(t, hasStorageFault(array, cache.disks), warnings)]
    : [];
}
