import { useTranslation } from 'react-i18next';

import { ActionBar, Bar, Card, Column, Row, Text } from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { ArrayState, Volume } from 'src/types/records';

import { buildArrayButtons } from '../arrayActionViewModel';
import { buildCapacityBar } from '../viewModel';

function VolumeRow({ volume: { kind, name, usedB, totalB } }: { volume: Volume }) {
  const { t, format } = useLocalizer();
  const bar = useActiveSlice(slice => buildCapacityBar(usedB, totalB, slice.rule));
  return (
    <Column gap="xs" accessible>
      <Row gap="xs" isWrapping isSpread>
        <Text variant="bodyMedium">{kind === 'array' ? t('dashboard.array') : name}</Text>
        <Text variant="caption" emphasis="muted">
          {t('common.usedOfTotal', { used: format.size(usedB), total: format.size(totalB) })}
        </Text>
      </Row>
      {bar && <Bar {...bar} />}
    </Column>
  );
}

function ArrayActions({ array }: { array: ArrayState }) {
  const { t } = useTranslation();
  const cache = useActiveSlice(slice => slice.cache);
  return (
    <ActionBar actionTarget={{ target: 'array' }} buttons={buildArrayButtons(t, array, cache)} />
  );
}

export function VolumesCard({ array }: { array: ArrayState }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="bodyStrong">{t('storage.volumes')}</Text>
      {array.volumes.map(volume => (
        <VolumeRow key={`${volume.kind}:${volume.name}`} volume={volume} />
      ))}
      <ArrayActions array={array} />
    </Card>
  );
}
