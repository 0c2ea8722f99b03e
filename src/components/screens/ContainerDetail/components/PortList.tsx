import { useTranslation } from 'react-i18next';

import { FactList, FactRow, Section, TitleRow } from 'src/components/common';
import { useIsOnline } from 'src/hooks/useAppStore';
import type { Container } from 'src/types/records';

import { describePort } from '../viewModel';

export function PortList({ ports }: Pick<Container, 'ports'>) {
  const { t } = useTranslation();
  const unreadTitle = useIsOnline() ? t('common.loading') : t('common.notReported');
  return (
    <Section title={t('containers.ports')}>
      <FactList>
        {ports?.length ? (
          ports.map(port => <FactRow key={port} icon="lan" {...describePort(t, port)} />)
        ) : (
          <TitleRow icon="lan" title={ports ? t('containers.noPorts') : unreadTitle} />
        )}
      </FactList>
    </Section>
  );
}
