import { useState } from 'react';

import {
  ActionBar,
  FactList,
  Hero,
  LinkRow,
  MetricTile,
  NotReportedBanner,
  RecordDetail,
  RecordScreen,
  TileGrid,
  WebLinkRow,
} from 'src/components/common';
import { useRunningAction } from 'src/hooks/useActionControl';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveServerId, useActiveSlice } from 'src/hooks/useAppStore';
import { useLayout } from 'src/hooks/useLayout';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { Container } from 'src/types/records';

import { ContainerLogs } from '../ContainerLogs';
import {
  buildContainerButtons,
  hasUsageSource,
  listUsageFigures,
  selectContainerContext,
} from '../Containers/viewModel';
import { PortList } from './components/PortList';
import { buildContainerHero } from './viewModel';

function ContainerContent({ container, onOpenLogs }: { container: Container; onOpenLogs(): void }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { name, webUiUrl } = container;
  const actionTarget = { target: 'container', name } as const;
  const runningAction = useRunningAction(actionTarget);
  const context = useActiveSlice(slice => selectContainerContext(slice, name));
  const hasUsage = useActiveSlice(hasUsageSource);
  const tiles = listUsageFigures(localizer, container, context);
  return (
    <>
      <Hero {...buildContainerHero(t, container, runningAction)} />
      <ActionBar
        actionTarget={actionTarget}
        buttons={buildContainerButtons(t, container, context, runningAction)}
      />
      {tiles.length > 0 && (
        <TileGrid>
          {tiles.map(tile => (
            <MetricTile key={tile.icon} tile={tile} />
          ))}
        </TileGrid>
      )}
      <FactList>
        {webUiUrl && (
          <WebLinkRow
            icon="public"
            title={t('containers.openWebUi')}
            hint={webUiUrl}
            getUrl={() => webUiUrl}
          />
        )}
        <LinkRow icon="subject" tone="blue" title={t('logs.title')} onPress={onOpenLogs} />
      </FactList>
      {!hasUsage && <NotReportedBanner subject={t('containers.usage')} isInNewerApi />}
      <PortList ports={container.ports} />
    </>
  );
}

export function ContainerDetail({ name }: { name: string }) {
  const navigation = useAppNavigation();
  const serverId = useActiveServerId();
  const { isTablet } = useLayout();
  const container = useActiveSlice(slice =>
    slice.cache.containers.find(each => each.name === name),
  );
  const [hasLogsInPane, setHasLogsInPane] = useState(false);
  if (hasLogsInPane) {
    return <ContainerLogs name={name} onBack={() => setHasLogsInPane(false)} />;
  }
  const openLogs = () =>
    isTablet ? setHasLogsInPane(true) : navigation.navigate('ContainerLogs', { serverId, name });
  return (
    <RecordDetail name={name} part="containers">
      {container && <ContainerContent container={container} onOpenLogs={openLogs} />}
    </RecordDetail>
  );
}

export function ContainerDetailScreen() {
  return <RecordScreen tab="Containers" DetailComponent={ContainerDetail} />;
}
