import { memo } from 'react';

import { ActionBar, ListCard, type RecordRowProps } from 'src/components/common';
import { useRunningAction } from 'src/hooks/useActionControl';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { Vm } from 'src/types/records';

import { buildVmButtons, buildVmCard, selectVmResources } from '../viewModel';

export const VmCard = memo(function VmCardView({ item, isSelected, onSelect }: RecordRowProps<Vm>) {
  const localizer = useLocalizer();
  const actionTarget = { target: 'vm', name: item.name } as const;
  const runningAction = useRunningAction(actionTarget);
  const resources = useActiveSlice(slice => selectVmResources(slice.cache, item));
  return (
    <ListCard
      content={buildVmCard(localizer, item, resources, runningAction)}
      isSelected={isSelected}
      onPress={() => onSelect(item.name)}
    >
      <ActionBar
        actionTarget={actionTarget}
        buttons={buildVmButtons(localizer.t, item, runningAction)}
      />
    </ListCard>
  );
});
