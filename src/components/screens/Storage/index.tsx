import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Panes, Section, useRefreshControl } from 'src/components/common';
import { useListSelection } from 'src/hooks/useAppNavigation';
import { useActiveSlice } from 'src/hooks/useAppStore';

import { DiskDetail } from '../DiskDetail';
import { DiskCard } from './components/DiskCard';
import { StorageSummary } from './components/StorageSummary';
import { groupDisksByRole, type StorageListItem } from './viewModel';

function getItemType(item: StorageListItem): string {
  return typeof item === 'string' ? 'heading' : 'disk';
}

function getItemKey(item: StorageListItem): string {
  return typeof item === 'string' ? item : `disk:${item.name}`;
}

export function StorageScreen() {
  const { t } = useTranslation();
  const disks = useActiveSlice(slice => slice.cache.disks);
  const items = useMemo(() => groupDisksByRole(disks), [disks]);
  const { selectedName, selectName } = useListSelection('Storage', disks[0]?.name);
  const renderItem = useCallback(
    (item: StorageListItem) =>
      typeof item === 'string' ? (
        <Section title={t(`diskGroup.${item}`)} />
      ) : (
        <DiskCard item={item} isSelected={item.name === selectedName} onSelect={selectName} />
      ),
    [t, selectedName, selectName],
  );
  return (
    <Panes detail={selectedName && <DiskDetail key={selectedName} name={selectedName} />}>
      <CardList
        items={items}
        getKey={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        header={<StorageSummary />}
        refreshControl={useRefreshControl()}
      />
    </Panes>
  );
}
