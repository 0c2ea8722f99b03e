import { StyleSheet } from 'react-native';

import {
  Column,
  Hero,
  PartProblem,
  PartStatus,
  Row,
  ScrollPage,
  StorageProblemBanner,
  Touchable,
  useRefreshControl,
} from 'src/components/common';
import { openTab, useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLayout } from 'src/hooks/useLayout';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { SIZES } from 'src/theme';

import { SystemFacts } from './components/SystemFacts';
import { Tiles } from './components/Tiles';
import { TrafficChart } from './components/TrafficChart';
import { buildArrayHero, describeHero } from './viewModel';

const WIDE_PAGE_WIDTH = 1280;

export function DashboardScreen() {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { isTablet, isWide } = useLayout();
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
  const tiles = samples.length > 0 && (
    <>
      <Tiles source={source} />
      {isTablet && <TrafficChart source={source} />}
    </>
  );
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
