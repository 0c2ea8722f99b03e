import { memo } from 'react';

import { ListCard, type RecordRowProps } from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { Disk } from 'src/types/records';

import { buildDiskCard } from '../viewModel';

export const DiskCard = memo(function DiskCardView({
  item,
  isSelected,
  onSelect,
}: RecordRowProps<Disk>) {
  const rule = useActiveSlice(slice => slice.rule);
  return (
    <ListCard
      content={buildDiskCard(useLocalizer(), item, rule)}
      isSelected={isSelected}
      onPress={() => onSelect(item.name)}
    />
  );
});
