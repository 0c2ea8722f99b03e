import {
  FactList,
  Hero,
  LinkRow,
  MissingRightBanner,
  Notice,
  PartStatus,
} from 'src/components/common';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';

import { hasParityDisk } from '../parityViewModel';
import { buildCapacityHero } from '../viewModel';
import { ParityCard } from './ParityCard';
import { VolumesCard } from './VolumesCard';

export function StorageSummary() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const { array, disks } = useActiveSlice(({ cache }) => ({
    array: cache.array,
    disks: cache.disks,
  }));
  return (
    <>
      <PartStatus part="array" skeleton={{ hasHero: true, body: 'cards' }} />
      {array && (
        <>
          <Hero {...buildCapacityHero(localizer, array, disks)} />
          <MissingRightBanner resource="array" />
          <VolumesCard array={array} />
          <ParityCard array={array} disks={disks} />
          <FactList>
            {hasParityDisk(disks) && (
              <LinkRow
                icon="history"
                tone="green"
                title={t('parity.history')}
                onPress={() => navigation.navigate('ParityHistory')}
              />
            )}
            <LinkRow
              icon="folder"
              tone="blue"
              title={t('storage.shares')}
              onPress={() => navigation.navigate('Shares')}
            />
          </FactList>
          {disks.every(disk => disk.role === 'boot') && (
            <Notice icon="storage" title={t('storage.noDisks')} hint={t('storage.noDisksHint')} />
          )}
        </>
      )}
    </>
  );
}
