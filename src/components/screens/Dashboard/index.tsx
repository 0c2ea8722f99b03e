import { StyleSheet } from 'react-native';

import {
  Column,
  FactList,
  FactRow,
  Hero,
  MetricTile,
  PartProblem,
  PartStatus,
  Row,
  ScrollPage,
  Section,
  StorageProblemBanner,
  TileGrid,
  Touchable,
  useRefreshControl,
} from 'src/components/common';
import { openTab, useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLayout } from 'src/hooks/useLayout';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { SIZES } from 'src/theme';
import type { SystemInfo } from 'src/types/records';

import {
  buildCpuTile,
  buildDiskIoTile,
  buildMemoryTile,
  buildNetworkTile,
  buildStorageTile,
  buildUpsTile,
  buildUptimeTile,
  type DashboardSource,
} from './tilesViewModel';
import { buildArrayHero, buildSystemFacts, describeHero } from './viewModel';

const WIDE_PAGE_WIDTH = 1280;

function Tiles({ source }: { source: DashboardSource }) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const upsTile = buildUpsTile(localizer, source);
  return (
    <TileGrid>
      <MetricTile tile={buildCpuTile(localizer, source)} />
      <MetricTile tile={buildMemoryTile(localizer, source)} />
      <MetricTile
        tile={buildNetworkTile(localizer, source)}
        onPress={() => navigation.navigate('Network')}
      />
      <MetricTile tile={buildDiskIoTile(localizer, source)} />
      <MetricTile
        tile={buildStorageTile(localizer, source)}
        onPress={() => openTab(navigation, 'Storage')}
      />
      <MetricTile tile={buildUptimeTile(localizer, source)} />
      {upsTile && <MetricTile tile={upsTile} />}
    </TileGrid>
  );
}

function SystemFacts({ system }: { system: SystemInfo }) {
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
}

export function DashboardScreen() {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const source = useActiveSlice(({ server, cache, rule }) => ({ server, cache, rule }));
  const { connection, system, samples } = source.cache;
  const heroContent = buildArrayHero(localizer, source.cache);

  const hero = heroContent && (
    <Touchable
      label={describeHero(heroContent)}
      onPress={() => openTab(navigation, 'Storage')}
      isLarge
    >
      <Hero
        {...heroContent}
        pulseKey={connection.status === 'online' ? connection.lastSeenAt : null}
      />
    </Touchable>
  );
  const tiles = samples.length > 0 && <Tiles source={source} />;
  const facts = system && <SystemFacts system={system} />;
  return (
    <ScrollPage
      maxWidth={isWide ? WIDE_PAGE_WIDTH : undefined}
      refreshControl={useRefreshControl()}
    >
      <StorageProblemBanner />
      <PartStatus part="metrics" skeleton={{ hasHero: true, body: 'tiles' }} />
      {(!connection.problem || hero) && <PartProblem part="array" />}
      {isWide ? (
        <Row gap="lg" style={styles.columns}>
          <Column style={styles.summary}>
            {hero}
            {facts}
          </Column>
          <Column isFlexible>{tiles}</Column>
        </Row>
      ) : (
        <>
          {hero}
          {tiles}
          {facts}
        </>
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  summary: { width: SIZES.sideColumn },
});
