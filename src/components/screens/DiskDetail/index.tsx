import {
  Chart,
  FactList,
  FactRow,
  Hero,
  MetricTile,
  RecordDetail,
  RecordScreen,
  TileGrid,
} from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { Disk } from 'src/types/records';
import { getTemperatureLimit, isDiskHot } from 'src/utils/health';

import { ForgetDiskButton } from './components/ForgetDiskButton';
import { SmartSection } from './components/SmartSection';
import { buildSmartTile } from './smartViewModel';
import {
  appendLatestReading,
  buildDiskFacts,
  buildDiskHero,
  buildErrorsTile,
  buildTemperatureChart,
} from './viewModel';

function DiskContent({ disk }: { disk: Disk }) {
  const localizer = useLocalizer();
  const now = useCurrentTime();
  const { rule, smart, history, fetchedAt } = useActiveSlice(slice => ({
    rule: slice.rule,
    smart: slice.cache.smart.find(each => each.diskId === disk.id),
    history: slice.cache.temperatures.find(each => each.name === disk.name),
    fetchedAt: slice.cache.parts.array.fetchedAt,
  }));
  const points = appendLatestReading(history?.points ?? [], disk, fetchedAt);
  return (
    <>
      <Hero {...buildDiskHero(localizer, disk, rule)} />
      {!disk.isListed && <ForgetDiskButton name={disk.name} />}
      <Chart
        title={localizer.t('disk.temperatureHistory')}
        tone={isDiskHot(disk, rule) ? 'red' : 'orange'}
        content={buildTemperatureChart(localizer, points, getTemperatureLimit(disk, rule), now)}
      />
      <TileGrid>
        <MetricTile tile={buildSmartTile(localizer, smart, now)} />
        <MetricTile tile={buildErrorsTile(localizer, disk)} />
      </TileGrid>
      <FactList>
        {buildDiskFacts(localizer, disk).map(fact => (
          <FactRow key={fact.icon} {...fact} />
        ))}
      </FactList>
      <SmartSection smart={smart} />
    </>
  );
}

export function DiskDetail({ name }: { name: string }) {
  const disk = useActiveSlice(slice => slice.cache.disks.find(each => each.name === name));
  return (
    <RecordDetail name={name} part="array">
      {disk && <DiskContent disk={disk} />}
    </RecordDetail>
  );
}

export function DiskDetailScreen() {
  return <RecordScreen tab="Storage" DetailComponent={DiskDetail} />;
}
