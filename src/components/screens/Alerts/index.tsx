import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  CardList,
  Column,
  FilterChips,
  Hero,
  NoMatchesNotice,
  Notice,
  ScrollPage,
  useConfirm,
} from 'src/components/common';
import { useAppStore, useServers } from 'src/hooks/useAppStore';
import { useLayout } from 'src/hooks/useLayout';
import { useServices } from 'src/hooks/useServices';
import { clearAllAlerts } from 'src/store/alerts';
import { SIZES, SPACING } from 'src/theme';
import type { Alert } from 'src/types/alerts';

import { AlertCard } from './components/AlertCard';
import { PermissionBanner } from './components/PermissionBanner';
import {
  ALL,
  buildAlertsHero,
  buildFilterOptions,
  filterAlerts,
  NO_FILTER,
  sortNewestFirst,
} from './viewModel';

const getAlertKey = (alert: Alert) => alert.id;
const renderAlert = (alert: Alert) => <AlertCard alert={alert} />;

export function AlertsScreen() {
  const { t } = useTranslation();
  const { store } = useServices();
  const { isWide } = useLayout();
  const requestConfirmation = useConfirm();
  const servers = useServers();
  const feeds = useAppStore(state =>
    Object.values(state.slices).map(slice => slice.alertLog.alerts),
  );
  const alerts = useMemo(() => sortNewestFirst(feeds.flat()), [feeds]);
  const [filter, setFilter] = useState(NO_FILTER);
  if (filter.serverId !== ALL && !servers.some(({ id }) => id === filter.serverId)) {
    // The chosen server was deleted.
    setFilter({ ...filter, serverId: ALL });
  }
  const visibleAlerts = useMemo(() => filterAlerts(alerts, filter), [alerts, filter]);
  const { serverOptions, severityOptions } = buildFilterOptions(t, alerts, servers, filter);

  async function confirmClear() {
    const confirmation = {
      title: t('alerts.clearTitle'),
      message: t('alerts.clearMessage'),
      confirmLabel: t('alerts.clearAll'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      clearAllAlerts(store);
      setFilter(NO_FILTER);
    }
  }

  const summary = (
    <>
      <PermissionBanner />
      <Hero {...buildAlertsHero(t, alerts)} />
      {alerts.length > 0 && (
        <View>
          {servers.length > 1 && (
            <FilterChips
              options={serverOptions}
              selectedValue={filter.serverId}
              onSelect={serverId => setFilter({ ...filter, serverId })}
            />
          )}
          <FilterChips
            options={severityOptions}
            selectedValue={filter.severity}
            onSelect={severity => setFilter({ ...filter, severity })}
          />
          <Button
            label={t('alerts.clearAll')}
            icon="clear-all"
            variant="second"
            isSmall
            onPress={confirmClear}
          />
        </View>
      )}
    </>
  );
  const header = (
    <>
      {!isWide && summary}
      {alerts.length === 0 && (
        <Notice icon="notifications-none" title={t('alerts.none')} hint={t('alerts.noneHint')} />
      )}
      {alerts.length > 0 && visibleAlerts.length === 0 && (
        <NoMatchesNotice onClear={() => setFilter(NO_FILTER)} />
      )}
    </>
  );
  return (
    <View style={styles.columns}>
      {isWide && (
        <View style={styles.summary}>
          <ScrollPage>{summary}</ScrollPage>
        </View>
      )}
      <Column isFlexible>
        <CardList
          items={visibleAlerts}
          getKey={getAlertKey}
          renderItem={renderAlert}
          header={header}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  summary: { width: SIZES.sideColumn + 2 * SPACING.xxxl },
});
