import { useTranslation } from 'react-i18next';

import { useActiveSlice } from 'src/hooks/useAppStore';
import { useRefresh } from 'src/hooks/useRefresh';
import { READ_RIGHTS } from 'src/i18n/rights';
import type { PartName } from 'src/types/cache';

import { Banner } from '../Banner';
import { Notice } from '../Notice';
import { Skeleton, type SkeletonProps } from '../Skeleton';
import { ConnectingBanner, ConnectionStatus, useDataAge } from './ConnectionStatus';
import { hasRecordsToShow } from './viewModel';

export { BadKeyBanner } from './ConnectionStatus';

export function useHasRecords(part: PartName): boolean {
  return useActiveSlice(slice => hasRecordsToShow(slice.cache, part));
}

function PartError({ part, isForbidden }: { part: PartName; isForbidden: boolean }) {
  const { t } = useTranslation();
  const { refreshServer } = useRefresh();
  const dataAge = useDataAge(part);
  const title = isForbidden ? t('parts.forbidden') : t('parts.failed');
  const hint = isForbidden
    ? t('parts.needsRight', { right: READ_RIGHTS[part] })
    : t('parts.failedHint');
  const actions = [{ label: t('common.retry'), onPress: refreshServer }];
  return dataAge ? (
    <Banner tone="red" message={isForbidden ? hint : title} detail={dataAge} actions={actions} />
  ) : (
    <Notice
      icon={isForbidden ? 'lock-outline' : 'error-outline'}
      tone="red"
      title={title}
      hint={hint}
      actions={actions}
    />
  );
}

/** Why one part is not current while the server answers. Renders nothing when it is. */
export function PartProblem({ part }: { part: PartName }) {
  const { t } = useTranslation();
  const state = useActiveSlice(slice => slice.cache.parts[part].state);
  if (state === 'off') {
    const key = part === 'vms' ? 'vmsOff' : 'dockerOff';
    return (
      <Notice icon="power-settings-new" title={t(`parts.${key}`)} hint={t(`parts.${key}Hint`)} />
    );
  }
  return (
    (state === 'failed' || state === 'forbidden') && (
      <PartError part={part} isForbidden={state === 'forbidden'} />
    )
  );
}

/** The loading, offline, bad key, off and error states of a screen that shows `part`. */
export function PartStatus({ part, skeleton }: { part: PartName; skeleton: SkeletonProps }) {
  const { problem, isPending, isConnecting } = useActiveSlice(({ cache }) => ({
    problem: cache.connection.problem,
    isPending: cache.parts[part].state === 'pending',
    isConnecting: cache.connection.status === 'unknown',
  }));
  if (problem) {
    return <ConnectionStatus part={part} problem={problem} />;
  }
  if (isPending) {
    return <Skeleton {...skeleton} />;
  }
  return (
    <>
      {isConnecting && <ConnectingBanner part={part} />}
      <PartProblem part={part} />
    </>
  );
}
