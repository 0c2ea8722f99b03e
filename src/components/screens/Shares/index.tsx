import { memo } from 'react';

import {
  CardList,
  FactList,
  Notice,
  PartStatus,
  ServerScreen,
  Text,
  TitleRow,
  useHasRecords,
  useRefreshControl,
} from 'src/components/common';
import { useActiveSlice } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { joinCaption } from 'src/i18n/phrases';
import type { Share } from 'src/types/records';

const ShareCard = memo(function ShareCardView({ share }: { share: Share }) {
  const { t, format } = useLocalizer();
  const freeSpace =
    share.freeB === null
      ? t('common.notReported')
      : t('common.free', { size: format.size(share.freeB) });
  return (
    <FactList>
      <TitleRow
        icon="folder"
        tone="blue"
        title={share.name}
        hint={joinCaption([freeSpace, share.comment])}
      />
    </FactList>
  );
});

const getShareKey = (share: Share) => share.name;
const renderShare = (share: Share) => <ShareCard share={share} />;

export function SharesScreen() {
  const { t } = useLocalizer();
  const shares = useActiveSlice(slice => slice.cache.shares);
  const hasRecords = useHasRecords('shares');
  const header = (
    <>
      <PartStatus part="shares" skeleton={{ body: 'rows' }} />
      {shares.length > 0 ? (
        <Text emphasis="muted">{t('storage.sharesHint')}</Text>
      ) : (
        hasRecords && (
          <Notice
            icon="folder-off"
            title={t('storage.noShares')}
            hint={t('storage.noSharesHint')}
          />
        )
      )}
    </>
  );
  return (
    <ServerScreen title={t('storage.shares')}>
      <CardList
        items={shares}
        getKey={getShareKey}
        renderItem={renderShare}
        header={header}
        refreshControl={useRefreshControl()}
      />
    </ServerScreen>
  );
}
