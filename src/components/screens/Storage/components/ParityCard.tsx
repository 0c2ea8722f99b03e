import { ActionBar, Bar, Card, Figures, Row, StateChip, Text } from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { ArrayState, Disk } from 'src/types/records';

import { buildParityButtons, buildParityCard } from '../parityViewModel';

export function ParityCard({ array, disks }: { array: ArrayState; disks: Disk[] }) {
  const localizer = useLocalizer();
  const canPause = useActiveSlice(slice => slice.cache.capabilities?.parityPause ?? false);
  const { title, status, figures } = buildParityCard(localizer, array, disks);
  return (
    <Card>
      <Row gap="xs" isWrapping isSpread>
        <Text variant="bodyStrong">{title}</Text>
        {status && <StateChip {...status} />}
      </Row>
      {status && array.parityProgressPct !== null && (
        <Bar pct={array.parityProgressPct} tone={status.tone} />
      )}
      {figures.length > 0 && <Figures figures={figures} />}
      <ActionBar
        actionTarget={{ target: 'parity' }}
        buttons={buildParityButtons(localizer.t, array, disks, canPause)}
      />
    </Card>
  );
}
