import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import {
  BadKeyBanner,
  Header,
  IconButton,
  RemovedNotice,
  Screen,
  ScrollPage,
  SwitchRow,
} from 'src/components/common';
import { useAppNavigation, useRouteParams } from 'src/hooks/useAppNavigation';
import { useActiveServerId, useActiveSlice, useIsOnline } from 'src/hooks/useAppStore';
import { useContainerLogs } from 'src/hooks/useContainerLogs';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useDevice } from 'src/hooks/useServices';
import { joinCaption } from 'src/i18n/phrases';
import { SPACING } from 'src/theme';
import type { Container } from 'src/types/records';

import { LogLines } from './components/LogLines';
import { LogPlaceholder } from './components/LogPlaceholder';

const COPIED_NOTE_MS = 2000;

function LogViewer({ container, onBack }: { container: Container; onBack(): void }) {
  const { t, format } = useLocalizer();
  const now = useCurrentTime();
  const { clipboard } = useDevice();
  const isOnline = useIsOnline();
  const problem = useActiveSlice(slice => slice.cache.connection.problem);
  const [isFollowing, setIsFollowing] = useState(false);
  const [isCopied, setIsCopied] = useState(false);
  const { data: logs, isError, isFetching, refetch } = useContainerLogs(container, isFollowing);
  // New lines push old ones out, so the lines are frozen while the user reads further up.
  const [frozenLines, setFrozenLines] = useState<string[] | null>(null);
  const lines = frozenLines ?? logs?.lines ?? [];

  useEffect(() => {
    const timer = isCopied ? setTimeout(() => setIsCopied(false), COPIED_NOTE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyLines() {
    clipboard.setString(lines.join('\n'));
    AccessibilityInfo.announceForAccessibility(t('logs.copied'));
    setIsCopied(true);
  }

  function refreshLines() {
    setFrozenLines(null);
    void refetch({ cancelRefetch: false });
  }

  function changeFollowing(isOn: boolean) {
    setIsFollowing(isOn);
    if (isOn) {
      refreshLines();
    }
  }

  const note = joinCaption([
    problem && problem.kind !== 'bad_key' && t('serverStatus.offline'),
    isOnline && isError && lines.length > 0 && t('logs.failed'),
    logs &&
      (!isOnline || isError) &&
      t('connection.showingDataFrom', { time: format.time(logs.fetchedAt, now) }),
    logs?.includesStderr === false && t('logs.noStderr'),
  ]);
  return (
    <>
      <Header
        title={container.name}
        caption={isCopied ? t('logs.copied') : t('logs.title')}
        onBack={onBack}
      >
        <IconButton
          icon="refresh"
          label={t('logs.refresh')}
          onPress={refreshLines}
          isBusy={isFetching}
          isDisabled={!isOnline}
        />
        <IconButton
          icon={isCopied ? 'check' : 'content-copy'}
          label={t('logs.copyAll')}
          onPress={copyLines}
          isDisabled={lines.length === 0}
        />
      </Header>
      {problem?.kind === 'bad_key' && (
        <View style={styles.banner}>
          <BadKeyBanner problem={problem} />
        </View>
      )}
      <View style={styles.follow}>
        <SwitchRow
          title={t('logs.follow')}
          hint={note}
          isOn={isFollowing && isOnline}
          isDisabled={!isOnline || (logs === null && !isFollowing)}
          onChange={changeFollowing}
        />
      </View>
      {lines.length > 0 ? (
        <LogLines
          lines={lines}
          isScrolledUp={frozenLines !== null}
          onScrolledUpChange={isScrolledUp => setFrozenLines(isScrolledUp ? lines : null)}
        />
      ) : (
        <ScrollPage>
          <LogPlaceholder logs={logs} hasFailed={isError} onRetry={refreshLines} />
        </ScrollPage>
      )}
    </>
  );
}

export function ContainerLogs({ name, onBack }: { name: string; onBack(): void }) {
  const serverId = useActiveServerId();
  const container = useActiveSlice(slice =>
    slice.cache.containers.find(each => each.name === name),
  );
  return container ? (
    <LogViewer key={serverId} container={container} onBack={onBack} />
  ) : (
    <>
      <Header title={name} onBack={onBack} />
      <ScrollPage>
        <RemovedNotice />
      </ScrollPage>
    </>
  );
}

export function ContainerLogsScreen() {
  const { name } = useRouteParams<'ContainerLogs'>();
  return (
    <Screen>
      <ContainerLogs name={name} onBack={useAppNavigation().goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  follow: { paddingHorizontal: SPACING.lg },
});
