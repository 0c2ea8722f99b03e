import { memo } from 'react';

import {
  Card,
  CardList,
  Figures,
  Notice,
  PartStatus,
  Row,
  ServerScreen,
  StateChip,
  Text,
  useHasRecords,
  useRefreshControl,
} from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { ParityRun } from 'src/types/records';

import { buildParityRunCard } from './viewModel';

const ParityRunCard = memo(function ParityRunCardView({ run }: { run: ParityRun }) {
  const { date, status, figures } = buildParityRunCard(useLocalizer(), run);
  return (
    <Card>
      <Row gap="xs" isWrapping isSpread>
        <Text variant="bodyStrong">{date}</Text>
        <StateChip {...status} />
      </Row>
      <Figures figures={figures} />
    </Card>
  );
});

const getRunKey = (run: ParityRun) => String(run.finishedAt);
const renderRun = (run: ParityRun) => <ParityRunCard run={run} />;

export function ParityHistoryScreen() {
  const { t } = useLocalizer();
  const runs = useActiveSlice(slice => slice.cache.parityHistory);
  const isEmpty = useHasRecords('parityHistory') && runs.length === 0;
  const header = (
    <>
      <PartStatus part="parityHistory" skeleton={{ body: 'cards' }} />
      {isEmpty && (
        <Notice icon="history" title={t('parity.noHistory')} hint={t('parity.noHistoryHint')} />
      )}
    </>
  );
  return (
    <ServerScreen title={t('parity.history')}>
      <CardList
        items={runs}
        getKey={getRunKey}
        renderItem={renderRun}
        header={header}
        refreshControl={useRefreshControl()}
      />
    </ServerScreen>
  );
}
