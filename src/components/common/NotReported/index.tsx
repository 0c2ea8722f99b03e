import { useTranslation } from 'react-i18next';

import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { describeFigure } from 'src/i18n/phrases';
import type { IconName } from 'src/types/presentation';

import { Banner } from '../Banner';
import { Notice } from '../Notice';

interface NotReportedProps {
  /** Whether a newer official API would report it too. */
  isInNewerApi?: boolean;
}

/** Why the agent does not supply a value, and the way to change that. */
function useAgentAdvice(isInNewerApi: boolean | undefined) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { server, status } = useActiveSlice(slice => ({
    server: slice.server,
    status: slice.cache.agent?.status,
  }));
  if (server.agent && (!status || status === 'ok')) {
    return { hint: t('agent.noValue'), actions: [] };
  }
  const onPress = () => navigation.navigate('ServerForm', { serverId: server.id, intent: 'agent' });
  const setupHint = isInNewerApi ? t('agent.neededOrUpdate') : t('agent.needed');
  return {
    hint: status ? t(`agent.${status}`) : setupHint,
    actions: [{ label: t('agent.setUp'), onPress }],
  };
}

/** Says once that `subject` is not reported. */
export function NotReportedBanner({
  subject,
  isInNewerApi,
}: NotReportedProps & { subject: string }) {
  const { t } = useTranslation();
  const { hint, actions } = useAgentAdvice(isInNewerApi);
  const message = describeFigure(t, { label: subject, value: null });
  return <Banner tone="neutral" message={message} detail={hint} actions={actions} />;
}

/** For a screen that has nothing else to show. */
export function NotReportedNotice({ icon, isInNewerApi }: NotReportedProps & { icon: IconName }) {
  const { t } = useTranslation();
  return <Notice icon={icon} title={t('common.notReported')} {...useAgentAdvice(isInNewerApi)} />;
}
