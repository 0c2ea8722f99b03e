import { useTranslation } from 'react-i18next';

import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { describeFigure } from 'src/i18n/phrases';

import { Banner } from '../Banner';

interface NotReportedBannerProps {
  subject: string;
  /** Whether a newer official API would report it too. */
  isInNewerApi?: boolean;
}

/** Says once that something is not reported, and how to get it. */
export function NotReportedBanner({ subject, isInNewerApi }: NotReportedBannerProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { server, status } = useActiveSlice(slice => ({
    server: slice.server,
    status: slice.cache.agent?.status,
  }));
  const message = describeFigure(t, { label: subject, value: null });
  if (server.agent && (!status || status === 'ok')) {
    return <Banner tone="neutral" message={message} detail={t('agent.noValue')} />;
  }
  const openForm = () =>
    navigation.navigate('ServerForm', { serverId: server.id, intent: 'agent' });
  const hint = isInNewerApi ? t('agent.neededOrUpdate') : t('agent.needed');
  return (
    <Banner
      tone="neutral"
      message={message}
      detail={status ? t(`agent.${status}`) : hint}
      actions={[{ label: t('agent.setUp'), onPress: openForm }]}
    />
  );
}
