import { useTranslation } from 'react-i18next';

import { useActiveSlice } from 'src/hooks/useAppStore';
import { CONTROL_RIGHTS } from 'src/i18n/rights';
import type { Permissions } from 'src/types/cache';

import { Banner } from '../Banner';

/** Says why the actions on `resource` are disabled. */
export function MissingRightBanner({ resource }: { resource: keyof Permissions }) {
  const { t } = useTranslation();
  const isDenied = useActiveSlice(slice => slice.cache.permissions[resource] === false);
  return (
    isDenied && (
      <Banner
        tone="neutral"
        icon="lock-outline"
        message={t('parts.viewOnly')}
        detail={t('parts.needsRight', { right: CONTROL_RIGHTS[resource] })}
      />
    )
  );
}
