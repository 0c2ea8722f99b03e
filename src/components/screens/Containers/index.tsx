import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, NotReportedBanner, SearchableList } from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';

import { ContainerDetail } from '../ContainerDetail';
import { ContainerCard } from './components/ContainerCard';
import { buildContainerFilters, getContainerSearchText, hasUsageSource } from './viewModel';

export function ContainersScreen() {
  const { t } = useTranslation();
  const containers = useActiveSlice(slice => slice.cache.containers);
  const hasUsage = useActiveSlice(hasUsageSource);
  const hasUpdates = containers.some(container => container.isUpdateAvailable);
  const filters = useMemo(() => buildContainerFilters(t, hasUpdates), [t, hasUpdates]);
  return (
    <SearchableList
      part="containers"
      items={containers}
      filters={filters}
      searchLabel={t('containers.search')}
      getSearchText={getContainerSearchText}
      RowComponent={ContainerCard}
      DetailComponent={ContainerDetail}
      emptyNotice={
        <Notice icon="view-in-ar" title={t('containers.none')} hint={t('containers.noneHint')} />
      }
      banner={!hasUsage && <NotReportedBanner subject={t('containers.usage')} isInNewerApi />}
    />
  );
}
