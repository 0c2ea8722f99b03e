import { memo } from 'react';

import { FactList, FactRow, Section } from 'src/components/common';
import { useLocalizer } from 'src/hooks/useLocalizer';
import type { SystemInfo } from 'src/types/records';

import { buildSystemFacts } from '../viewModel';

export const SystemFacts = memo(function SystemFactsView({ system }: { system: SystemInfo }) {
  const localizer = useLocalizer();
  return (
    <Section title={localizer.t('dashboard.system')}>
      <FactList>
        {buildSystemFacts(localizer, system).map(fact => (
          <FactRow key={fact.icon} {...fact} />
        ))}
      </FactList>
    </Section>
  );
});
