import { memo } from 'react';

import { ActionBar, ListCard, type RecordRowProps } from 'src/components/common';
import { useRunningAction } from 'src/hooks/useActionControl';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { Container } from 'src/types/records';

import { buildContainerButtons, buildContainerCard, selectContainerContext } from '../viewModel';

export const ContainerCard = memo(function ContainerCardView({
  item,
  isSelected,
  onSelect,
}: RecordRowProps<Container>) {
  const localizer = useLocalizer();
  const actionTarget = { target: 'container', name: item.name } as const;
  const runningAction = useRunningAction(actionTarget);
  const context = useActiveSlice(slice => selectContainerContext(slice, item.name));
  return (
    <ListCard
      content={buildContainerCard(localizer, item, context, runningAction)}
      isSelected={isSelected}
      onPress={() => onSelect(item.name)}
    >
      <ActionBar
        actionTarget={actionTarget}
        buttons={buildContainerButtons(localizer.t, item, context, runningAction)}
      />
    </ListCard>
  );
});
