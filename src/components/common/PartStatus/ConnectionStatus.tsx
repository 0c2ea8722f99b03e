import { useEffect, useState } from 'react';

import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveServerId, useActiveSlice } from 'src/hooks/useAppStore';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useRefresh } from 'src/hooks/useRefresh';
import { describeProblem } from 'src/i18n/describeProblem';
import { isConnectionFailure } from 'src/monitoring/problems';
import type { PartName } from 'src/types/cache';
import type { Problem } from 'src/types/problem';
import { SECOND_MS } from 'src/utils/time';

import { Banner } from '../Banner';
import { Notice } from '../Notice';
import { hasRecordsToShow } from './viewModel';

/** A connection that opens sooner shows no banner, so that the content does not move. */
const CONNECTING_BANNER_DELAY_MS = 2 * SECOND_MS;

/** "Showing data from <time>", or undefined when no record of `part` is shown. */
export function useDataAge(part: PartName): string | undefined {
  const { t, format } = useLocalizer();
  const now = useCurrentTime();
  const fetchedAt = useActiveSlice(({ cache }) =>
    hasRecordsToShow(cache, part) ? cache.parts[part].fetchedAt : null,
  );
  return fetchedAt === null
    ? undefined
    : t('connection.showingDataFrom', { time: format.time(fetchedAt, now) });
}

/** Dates the cached records while a connection attempt runs towards its timeout. */
export function ConnectingBanner({ part }: { part: PartName }) {
  const { t } = useLocalizer();
  const dataAge = useDataAge(part);
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), CONNECTING_BANNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOverdue && dataAge ? (
    <Banner tone="neutral" icon="sync" message={dataAge} detail={t('serverStatus.connecting')} />
  ) : null;
}

export function BadKeyBanner({ problem, dataAge }: { problem: Problem; dataAge?: string }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const serverId = useActiveServerId();
  const onPress = () => navigation.navigate('ServerForm', { serverId });
  return (
    <Banner
      tone="red"
      icon="key-off"
      message={describeProblem(t, problem)}
      detail={dataAge}
      actions={[{ label: t('connection.updateKey'), onPress }]}
    />
  );
}

/** Why the whole server cannot be read: a banner over cached data, or a notice in its place. */
export function ConnectionStatus({ part, problem }: { part: PartName; problem: Problem }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const serverId = useActiveServerId();
  const { refreshServer, isRefreshing } = useRefresh();
  const dataAge = useDataAge(part);
  const cause = describeProblem(t, problem);

  if (problem.kind === 'bad_key') {
    return <BadKeyBanner problem={problem} dataAge={dataAge} />;
  }

  const actions = [
    {
      label: isRefreshing ? t('serverStatus.connecting') : t('common.retry'),
      onPress: refreshServer,
    },
    {
      label: t('serverForm.test'),
      onPress: () => navigation.navigate('ServerForm', { serverId, intent: 'test' }),
    },
  ];
  if (!dataAge) {
    return (
      <Notice
        icon="cloud-off"
        tone="amber"
        title={t('connection.offlineTitle')}
        hint={cause}
        actions={actions}
      />
    );
  }
  // A connection failure is common, and needs no explanation on every screen.
  return (
    <Banner
      tone="amber"
      icon="cloud-off"
      message={dataAge}
      detail={isConnectionFailure(problem) ? undefined : cause}
      actions={actions}
    />
  );
}
