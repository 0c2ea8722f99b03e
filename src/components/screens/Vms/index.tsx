import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, NotReportedBanner, SearchableList } from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';

import { VmDetail } from '../VmDetail';
import { VmCard } from './components/VmCard';
import { buildVmFilters, getVmSearchText } from './viewModel';

export function VmsScreen() {
  const { t } = useTranslation();
  const vms = useActiveSlice(slice => slice.cache.vms);
  const hasResources = useActiveSlice(slice => slice.cache.vmResources.length > 0);
  const filters = useMemo(() => buildVmFilters(t), [t]);
  return (
    <SearchableList
      part="vms"
      items={vms}
      filters={filters}
      searchLabel={t('vms.search')}
      getSearchText={getVmSearchText}
      RowComponent={VmCard}
      DetailComponent={VmDetail}
      emptyNotice={<Notice icon="computer" title={t('vms.none')} hint={t('vms.noneHint')} />}
      banner={!hasResources && <NotReportedBanner subject={t('vms.resources')} />}
    />
  );
}
