import { useMutation } from '@tanstack/react-query';

import {
  Banner,
  Button,
  FactList,
  FactRow,
  NotReportedBanner,
  Section,
  StateChip,
  TitleRow,
} from 'src/components/common';
import { useActiveServerId, useActiveSlice, useIsOnline } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useServices } from 'src/hooks/useServices';
import { describeProblem } from 'src/i18n/describeProblem';
import { wakeDisksAndReadSmart } from 'src/monitoring/smart';
import { getProblem } from 'src/networking/errors';
import type { DiskSmart } from 'src/types/agentRecords';

import { buildWearFacts, describeAttribute } from '../smartViewModel';

function ReadSmartButton() {
  const { t } = useLocalizer();
  const services = useServices();
  const serverId = useActiveServerId();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => wakeDisksAndReadSmart(services, serverId),
  });
  return (
    <>
      <Button
        label={t('smart.read')}
        variant="second"
        isSmall
        isBusy={isPending}
        isDisabled={!useIsOnline()}
        onPress={mutate}
      />
      {error && <Banner tone="red" message={describeProblem(t, getProblem(error))} />}
    </>
  );
}

export function SmartSection({ smart }: { smart: DiskSmart | undefined }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isAgentConnected = useActiveSlice(slice => slice.cache.agent?.status === 'ok');
  const wearFacts = buildWearFacts(localizer, smart?.lastKnown ?? null);
  const attributes = smart?.lastKnown?.attributes ?? [];
  return (
    <Section title={t('smart.title')}>
      {smart?.status === 'unknown' && <Banner tone="amber" message={t('smart.unknownHint')} />}
      {!isAgentConnected && <ReadSmartButton />}
      {wearFacts.length + attributes.length === 0 ? (
        <NotReportedBanner subject={t('smart.attributes')} />
      ) : (
        <FactList>
          {wearFacts.map(fact => (
            <FactRow key={fact.icon} {...fact} />
          ))}
          {attributes.map(attribute => (
            <TitleRow
              key={attribute.id}
              {...describeAttribute(localizer, attribute)}
              accessory={
                attribute.hasFailed && <StateChip label={t('diskStatus.failed')} tone="red" />
              }
            />
          ))}
        </FactList>
      )}
    </Section>
  );
}
