import { useTranslation } from 'react-i18next';

import { Notice, NotReportedNotice, PartProblem, Skeleton } from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';
import type { ContainerLogs } from 'src/monitoring/logs';

interface LogPlaceholderProps {
  /** Undefined until a read has succeeded, and null when no source has logs. */
  logs: ContainerLogs | null | undefined;
  hasFailed: boolean;
  onRetry(): void;
}

/** The loading, empty and error states of the log. */
export function LogPlaceholder({ logs, hasFailed, onRetry }: LogPlaceholderProps) {
  const { t } = useTranslation();
  const isOffline = useActiveSlice(slice => slice.cache.connection.problem !== null);
  const isDockerOff = useActiveSlice(slice => slice.cache.parts.containers.state === 'off');
  if (isDockerOff) {
    return <PartProblem part="containers" />;
  }
  if (logs) {
    return <Notice icon="subject" title={t('logs.empty')} hint={t('logs.emptyHint')} />;
  }
  if (logs === null) {
    return <NotReportedNotice icon="subject" isInNewerApi />;
  }
  if (isOffline) {
    return (
      <Notice
        icon="cloud-off"
        tone="amber"
        title={t('connection.offlineTitle')}
        hint={t('logs.offline')}
      />
    );
  }
  if (hasFailed) {
    const actions = [{ label: t('common.retry'), onPress: onRetry }];
    return (
      <Notice
        icon="error-outline"
        tone="red"
        title={t('logs.failed')}
        hint={t('parts.failedHint')}
        actions={actions}
      />
    );
  }
  return <Skeleton body="lines" />;
}
