import { MetricTile, TileGrid } from 'src/components/common';
import { openTab, useAppNavigation } from 'src/hooks/useAppNavigation';
import { useLocalizer } from 'src/hooks/useLocalizer';

import {
  buildCpuTile,
  buildDiskIoTile,
  buildMemoryTile,
  buildNetworkTile,
  buildStorageTile,
  buildUpsTile,
  buildUptimeTile,
  type DashboardSource,
} from '../tilesViewModel';

export function Tiles({ source }: { source: DashboardSource }) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const upsTile = buildUpsTile(localizer, source);
  return (
    <TileGrid>
      <MetricTile tile={buildCpuTile(localizer, source)} />
      <MetricTile tile={buildMemoryTile(localizer, source)} />
      <MetricTile
        tile={buildNetworkTile(localizer, source)}
        onPress={() => navigation.navigate('Network')}
      />
      <MetricTile tile={buildDiskIoTile(localizer, source)} />
      <MetricTile
        tile={buildStorageTile(localizer, source)}
        onPress={() => openTab(navigation, 'Storage')}
      />
      <MetricTile tile={buildUptimeTile(localizer, source)} />
      {upsTile && <MetricTile tile={upsTile} />}
    </TileGrid>
  );
}
