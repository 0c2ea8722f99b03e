import { Chart } from 'src/components/common';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLocalizer } from 'src/hooks/useLocalizer';

import { buildNetworkView, hasNetworkSource } from '../../Network/viewModel';
import type { DashboardSource } from '../tilesViewModel';

export function TrafficChart({ source }: { source: DashboardSource }) {
  const localizer = useLocalizer();
  const { chart } = buildNetworkView(localizer, source, useCurrentTime());
  return (
    hasNetworkSource(source) && (
      <Chart title={localizer.t('network.traffic')} tone="cyan" content={chart} />
    )
  );
}
