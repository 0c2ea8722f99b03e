import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FactList,
  FormScreen,
  Header,
  LinkRow,
  Panes,
  ScrollPage,
  Section,
  StorageProblemBanner,
  Text,
} from 'src/components/common';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useServers } from 'src/hooks/useAppStore';
import { useLayout } from 'src/hooks/useLayout';

import { AlertRules } from '../AlertRules';
import { About } from './components/About';
import { AlertSettings } from './components/AlertSettings';
import { AppearanceSettings } from './components/AppearanceSettings';
import { SecuritySettings } from './components/SecuritySettings';

const GROUPS = [
  { titleKey: 'settings.security', icon: 'fingerprint', Content: SecuritySettings },
  { titleKey: 'settings.appearance', icon: 'palette', Content: AppearanceSettings },
  { titleKey: 'alerts.title', icon: 'notifications', Content: AlertSettings },
  { titleKey: 'settings.about', icon: 'info-outline', Content: About },
] as const;

interface ServerListProps {
  selectedId?: string;
  onSelect(serverId: string): void;
}

function ServerList({ selectedId, onSelect }: ServerListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('switcher.title')}>
      <FactList>
        {useServers().map(({ id, name }) => (
          <LinkRow
            key={id}
            icon="dns"
            title={name}
            hint={t('alertRules.title')}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
        <LinkRow
          icon="add"
          title={t('serverForm.add')}
          onPress={() => navigation.navigate('ServerForm', {})}
        />
      </FactList>
    </Section>
  );
}

function SettingsColumn() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sections = GROUPS.map(({ titleKey, Content }) => (
    <Section key={titleKey} title={t(titleKey)}>
      <Content />
    </Section>
  ));
  return (
    <ScrollPage>
      <StorageProblemBanner />
      {sections.slice(0, -1)}
      <ServerList onSelect={serverId => navigation.navigate('AlertRules', { serverId })} />
      {sections.at(-1)}
    </ScrollPage>
  );
}

interface SettingsPanesProps {
  /** A group's title key, or a server id. */
  selection: string;
  onSelect(selection: string): void;
}

function SettingsPanes({ selection, onSelect }: SettingsPanesProps) {
  const { t } = useTranslation();
  const server = useServers().find(({ id }) => id === selection);
  const group = GROUPS.find(({ titleKey }) => titleKey === selection) ?? GROUPS[0];
  const detail = (
    <ScrollPage key={selection}>
      <Text variant="title" role="heading">
        {server?.name ?? t(group.titleKey)}
      </Text>
      <StorageProblemBanner />
      {server ? <AlertRules serverId={server.id} /> : <group.Content />}
    </ScrollPage>
  );
  return (
    <Panes detail={detail}>
      <ScrollPage>
        <FactList>
          {GROUPS.map(({ titleKey, icon }) => (
            <LinkRow
              key={titleKey}
              icon={icon}
              title={t(titleKey)}
              isSelected={titleKey === selection}
              onPress={() => onSelect(titleKey)}
            />
          ))}
        </FactList>
        <ServerList selectedId={selection} onSelect={onSelect} />
      </ScrollPage>
    </Panes>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<string>(GROUPS[0].titleKey);
  return (
    <FormScreen>
      <Header title={t('settings.title')} onBack={useAppNavigation().goBack} />
      {useLayout().isTablet ? (
        <SettingsPanes selection={selection} onSelect={setSelection} />
      ) : (
        <SettingsColumn />
      )}
    </FormScreen>
  );
}
