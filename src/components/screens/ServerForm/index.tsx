import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { Banner, Button, Column, FormScreen, Header, ScrollPage } from 'src/components/common';
import { useAppNavigation, useRouteParams } from 'src/hooks/useAppNavigation';
import { useServices } from 'src/hooks/useServices';
import { NO_CREDENTIALS, readCredentials } from 'src/monitoring/credentials';
import type { Services } from 'src/monitoring/services';
import { getSlice } from 'src/store/slices';
import { SIZES, SPACING } from 'src/theme';

import { AdvancedFields } from './components/AdvancedFields';
import { BasicFields } from './components/BasicFields';
import { TestReport } from './components/TestReport';
import type { SavedServer } from './formValues';
import { useServerForm } from './useServerForm';

function ServerForm({ saved }: { saved: SavedServer | null }) {
  const { t } = useTranslation();
  const { intent } = useRouteParams<'ServerForm'>();
  const controller = useServerForm(saved);
  const { form, connectionTest, runningTask, testConnection } = controller;
  const { currentTest } = connectionTest;
  const scrollRef = useRef<ScrollView>(null);
  const actionsOffset = useRef(0);

  const testOnOpen = useEffectEvent(testConnection);
  useEffect(() => {
    if (intent === 'test') {
      void testOnOpen();
    }
  }, [intent]);

  return (
    <ScrollPage ref={scrollRef} maxWidth={SIZES.formColumn}>
      {saved?.hasReadError && <Banner tone="amber" message={t('problems.key_unreadable')} />}
      <BasicFields form={form} hasStoredKey={!!saved?.credentials.apiKey} />
      <AdvancedFields control={form.control} saved={saved} focusesAgent={intent === 'agent'} />
      <Column
        style={styles.actions}
        onLayout={event => (actionsOffset.current = event.nativeEvent.layout.y)}
      >
        <Button
          label={t('serverForm.test')}
          icon="network-check"
          variant="second"
          isBusy={runningTask === 'test'}
          isDisabled={runningTask !== null}
          onPress={testConnection}
        />
        {currentTest && (
          <Column onLayout={() => scrollRef.current?.scrollTo({ y: actionsOffset.current })}>
            <TestReport
              result={currentTest.result}
              onUseAddress={(role, baseUrl) => {
                connectionTest.setAddress(role, baseUrl);
                void testConnection();
              }}
              onTrustCertificate={address => {
                connectionTest.trustCertificate(address);
                void testConnection();
              }}
            />
          </Column>
        )}
        {controller.commitError !== null && <Banner tone="red" message={controller.commitError} />}
        <Button
          label={t('serverForm.save')}
          isBusy={runningTask === 'save'}
          isDisabled={runningTask !== null || controller.isSaveBlocked}
          onPress={controller.saveServer}
        />
        {saved && (
          <Button
            label={t('serverForm.delete')}
            variant="destructive"
            isDisabled={runningTask !== null}
            onPress={() => controller.confirmAndDelete(saved)}
          />
        )}
      </Column>
    </ScrollPage>
  );
}

async function loadSavedServer(
  { store, device }: Services,
  serverId: string | undefined,
): Promise<SavedServer | null> {
  const server = getSlice(store, serverId ?? '')?.server;
  if (!server) {
    return null;
  }
  try {
    return { server, credentials: await readCredentials(device.secrets, server.id) };
  } catch {
    // With a failing keystore the form still opens, and asks for the key.
    return { server, credentials: NO_CREDENTIALS, hasReadError: true };
  }
}

export function ServerFormScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { serverId } = useRouteParams<'ServerForm'>();
  const { data: saved } = useQuery({
    queryKey: ['savedServer', serverId],
    queryFn: () => loadSavedServer(services, serverId),
  });
  return (
    <FormScreen>
      <Header
        title={serverId ? t('serverForm.edit') : t('serverForm.add')}
        onBack={useAppNavigation().goBack}
      />
      {saved !== undefined && <ServerForm saved={saved} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.md } });
