import { type ComponentType, type ReactNode, useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { openTab, useAppNavigation, useRouteParams } from 'src/hooks/useAppNavigation';
import { useLayout } from 'src/hooks/useLayout';
import type { ListTab } from 'src/types/navigation';

import { MissingRightBanner } from '../MissingRightBanner';
import { Notice } from '../Notice';
import { PartStatus, useHasRecords } from '../PartStatus';
import { ServerScreen } from '../ServerScreen';
import { ScrollPage, useRefreshControl } from '../ScrollPage';
import { Text } from '../Text';

export function RemovedNotice() {
  const { t } = useTranslation();
  return <Notice icon="search-off" title={t('common.removed')} hint={t('common.removedHint')} />;
}

interface RecordDetailProps {
  name: string;
  part: 'array' | 'containers' | 'vms';
  /** Undefined when the server no longer has the record. */
  children: ReactNode;
}

/** The scrolling body of a disk, container or VM, in a pane or on its own screen. */
export function RecordDetail({ name, part, children }: RecordDetailProps) {
  const { isTablet } = useLayout();
  const hasRecords = useHasRecords(part);
  return (
    <ScrollPage refreshControl={useRefreshControl()}>
      {isTablet ? (
        <Text variant="title" role="heading">
          {name}
        </Text>
      ) : (
        <PartStatus part={part} skeleton={{ hasHero: true, body: 'rows' }} />
      )}
      {!isTablet && part !== 'array' && <MissingRightBanner resource={part} />}
      {hasRecords && (children ?? <RemovedNotice />)}
    </ScrollPage>
  );
}

interface RecordScreenProps {
  tab: ListTab;
  DetailComponent: ComponentType<{ name: string }>;
}

/** A record on a phone. When the window widens, the record moves into its tab's detail pane. */
export function RecordScreen({ tab, DetailComponent }: RecordScreenProps) {
  const navigation = useAppNavigation();
  const record = useRouteParams<'DiskDetail' | 'ContainerDetail' | 'VmDetail'>();

  const { isTablet } = useLayout();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isTablet && isFocused) {
      openTab(navigation, tab, record);
    }
  }, [isTablet, isFocused, navigation, tab, record]);
  return (
    <ServerScreen title={record.name}>
      <DetailComponent name={record.name} />
    </ServerScreen>
  );
}
