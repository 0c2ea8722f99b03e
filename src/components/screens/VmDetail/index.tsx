import {
  ActionBar,
  FactList,
  FactRow,
  Hero,
  MetricTile,
  NotReportedBanner,
  RecordDetail,
  RecordScreen,
  Section,
  TileGrid,
} from 'src/components/common';
import { useRunningAction } from 'src/hooks/useActionControl';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { Vm } from 'src/types/records';

import { buildVmButtons, selectVmResources } from '../Vms/viewModel';
import { buildVmDeviceFacts, buildVmHero, buildVmTiles } from './viewModel';

function VmContent({ vm }: { vm: Vm }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const actionTarget = { target: 'vm', name: vm.name } as const;
  const runningAction = useRunningAction(actionTarget);
  const resources = useActiveSlice(slice => selectVmResources(slice.cache, vm));
  return (
    <>
      <Hero {...buildVmHero(t, vm, runningAction)} />
      <ActionBar actionTarget={actionTarget} buttons={buildVmButtons(t, vm, runningAction)} />
      {resources ? (
        <>
          <TileGrid>
            {buildVmTiles(localizer, vm, resources).map(tile => (
              <MetricTile key={tile.icon} tile={tile} />
            ))}
          </TileGrid>
          <Section title={t('vms.devices')}>
            <FactList>
              {buildVmDeviceFacts(localizer, vm, resources).map(fact => (
                <FactRow key={fact.icon} {...fact} />
              ))}
            </FactList>
          </Section>
        </>
      ) : (
        <NotReportedBanner subject={t('vms.resources')} />
      )}
      <FactList>
        <FactRow icon="tag" label={t('vms.uuid')} value={vm.id || null} />
      </FactList>
    </>
  );
}

export function VmDetail({ name }: { name: string }) {
  const vm = useActiveSlice(slice => slice.cache.vms.find(each => each.name === name));
  return (
    <RecordDetail name={name} part="vms">
      {vm && <VmContent vm={vm} />}
    </RecordDetail>
  );
}

export function VmDetailScreen() {
  return <RecordScreen tab="Vms" DetailComponent={VmDetail} />;
}
