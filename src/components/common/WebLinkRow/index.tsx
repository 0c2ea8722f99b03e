import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice } from 'src/hooks/useServices';
import { useTheme } from 'src/theme';
import type { IconName } from 'src/types/presentation';

import { TitleRow } from '../FactList';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface WebLinkRowProps {
  icon: IconName;
  title: string;
  hint: string;
  /** Null opens nothing. */
  getUrl(): string | Promise<string | null>;
}

/** A row that opens a page in the system browser. */
export function WebLinkRow({ icon, title, hint, getUrl }: WebLinkRowProps) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { mutate, isPending, isError } = useMutation({
    async mutationFn() {
      const url = await getUrl();
      if (url) {
        await links.openUrl(url);
      }
    },
  });
  return (
    <Touchable label={title} accessibilityHint={hint} disabled={isPending} onPress={mutate} isLarge>
      <TitleRow
        icon={icon}
        tone={isError ? 'red' : 'green'}
        title={title}
        hint={isError ? t('common.noBrowser') : hint}
        accessory={<Icon name="open-in-new" color={useTheme().faint} />}
      />
    </Touchable>
  );
}
