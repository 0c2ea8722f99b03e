import { useTranslation } from 'react-i18next';

import {
  FactList,
  FormScreen,
  Header,
  LinkRow,
  ScrollPage,
  Section,
  StorageProblemBanner,
  SwitchRow,
} from 'src/components/common';
import { useAppNavigation, useRouteParams } from 'src/hooks/useAppNavigation';
import { useAppStore } from 'src/hooks/useAppStore';
import { useServices } from 'src/hooks/useServices';
import { updateAlertRule } from 'src/store/settings';
import { hasOnlyLocalAddresses } from 'src/utils/address';

import { ThresholdForm } from './components/ThresholdForm';
import { RULE_SWITCHES } from './viewModel';

export function AlertRules({ serverId }: { serverId: string }) {
  const { t } = useTranslation();
  const { store } = useServices();
  const navigation = useAppNavigation();
  const server = useAppStore(state => state.slices[serverId]?.server);
  const rule = useAppStore(state => state.slices[serverId]?.rule);
  if (!server || !rule) {
    return null;
  }
  return (
    <>
      <FactList>
        <LinkRow
          icon="edit"
          tone="green"
          title={t('serverForm.edit')}
          hint={server.baseUrl}
          onPress={() => navigation.navigate('ServerForm', { serverId })}
        />
      </FactList>
      <Section title={t('alertRules.switches')}>
        <FactList>
          {RULE_SWITCHES.map(({ name, icon, tone }) => (
            <SwitchRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`alertRules.${name}`)}
              hint={
                name === 'unreachable' && hasOnlyLocalAddresses(server)
                  ? t('alertRules.unreachableLocalHint')
                  : null
              }
              isOn={rule[name]}
              onChange={isOn => updateAlertRule(store, serverId, { [name]: isOn })}
            />
          ))}
        </FactList>
      </Section>
      <Section title={t('alertRules.thresholds')}>
        <ThresholdForm key={serverId} serverId={serverId} rule={rule} />
      </Section>
    </>
  );
}

export function AlertRulesScreen() {
  const { t } = useTranslation();
  const { serverId } = useRouteParams<'AlertRules'>();
  const serverName = useAppStore(state => state.slices[serverId]?.server.name);
  return (
    <FormScreen>
      <Header
        title={t('alertRules.title')}
        caption={serverName}
        onBack={useAppNavigation().goBack}
      />
      <ScrollPage>
        <StorageProblemBanner />
        <AlertRules serverId={serverId} />
      </ScrollPage>
    </FormScreen>
  );
}
