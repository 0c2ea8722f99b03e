import {
  Banner,
  Chart,
  MetricTile,
  NotReportedNotice,
  PartStatus,
  ScrollPage,
  ServerScreen,
  TileGrid,
  useRefreshControl,
} from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLocalizer } from 'src/hooks/useLocalizer';

import { buildNetworkView, hasNetworkSource } from './viewModel';

export function NetworkScreen() {
  const localizer = useLocalizer();
  const title = localizer.t('dashboard.network');
  const source = useActiveSlice(({ server, cache, rule }) => ({ server, cache, rule }));
  const { chart, tiles } = buildNetworkView(localizer, source, useCurrentTime());
  const { capabilities } = source.cache;
  const hasCounters = hasNetworkSource(source);
  return (
    <ServerScreen title={title}>
      <ScrollPage refreshControl={useRefreshControl()}>
        <PartStatus part="metrics" skeleton={{ body: 'tiles' }} />
        {capabilities && hasCounters && (
          <>
            <Chart title={localizer.t('network.traffic')} tone="cyan" content={chart} />
            <TileGrid maxColumnCount={2}>
              {tiles.map(tile => (
                <MetricTile key={tile.icon} tile={tile} />
              ))}
            </TileGrid>
            {capabilities.networkCounters && (
              <Banner tone="neutral" message={localizer.t('network.hint')} />
            )}
          </>
        )}
        {capabilities && !hasCounters && <NotReportedNotice icon="swap-vert" isInNewerApi />}
      </ScrollPage>
    </ServerScreen>
  );
}
