import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveServerId, useActiveSlice } from 'src/hooks/useAppStore';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useRefresh } from 'src/hooks/useRefresh';
import { describeProblem } from 'src/i18n/describeProblem';
import type { PartName } from 'src/types/cache';
import type { Problem } from 'src/types/problem';

import { Banner } from '../Banner';
import { Notice } from '../Notice';

/** "Showing data from <time>", or undefined when nothing of `part` is cached. */
export function useDataAge(part: PartName): string | undefined {
  const { t, format } = useLocalizer();
  const now = useCurrentTime();
  const fetchedAt = useActiveSlice(slice => slice.cache.parts[part].fetchedAt);
  return fetchedAt === null
    ? undefined
    : t('connection.showingDataFrom', { time: format.time(fetchedAt, now) });
}

/** Why the whole server cannot be read: a banner over cached data, or a notice in its place. */
export function ConnectionStatus({ part, problem }: { part: PartName; problem: Problem }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const serverId = useActiveServerId();
  const { refresh } = useRefresh();
  const dataAge = useDataAge(part);
  const cause = describeProblem(t, problem);

  if (problem.kind === 'bad_key') {
    const onPress = () => navigation.navigate('ServerForm', { serverId });
    return (
      <Banner
        tone="red"
        icon="key-off"
        message={cause}
        detail={dataAge}
        actions={[{ label: t('connection.updateKey'), onPress }]}
      />
    );
  }

  const actions = [
    { label: t('common.retry'), onPress: refresh },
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
  // Being out of reach is an everyday state that needs no explanation on every screen.
  const isOutOfReach =
    !problem.cause && (problem.kind === 'unreachable' || problem.kind === 'timeout');
  return (
    <Banner
      tone="amber"
      icon="cloud-off"
      message={dataAge}
      detail={isOutOfReach ? undefined : cause}
      actions={actions}
    />
  );
}
