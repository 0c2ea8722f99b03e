import { usePreventRemove } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from 'src/components/common';
import { useAppNavigation } from 'src/hooks/useAppNavigation';

import type { ServerFormValues } from './formValues';

/** By server id, or null for a new server. In memory only, since the values include secrets. */
const interruptedValues = new Map<string | null, ServerFormValues>();

/**
 * Asks before typed text is discarded. The lock unmounts the form without asking, typically while
 * the user creates a key in the browser, so that text is restored when the form next opens.
 */
export function useUnsavedChanges(
  form: UseFormReturn<ServerFormValues>,
  serverId: string | null,
  hasChanges: boolean,
  isFinished: RefObject<boolean>,
): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { reset } = form;

  usePreventRemove(hasChanges, async ({ data }) => {
    const confirmation = {
      title: t('serverForm.discardTitle'),
      message: t('serverForm.discardMessage'),
      confirmLabel: t('serverForm.discard'),
      isDestructive: true,
    };
    if (isFinished.current || (await requestConfirmation(confirmation))) {
      isFinished.current = true;
      navigation.dispatch(data.action);
    }
  });

  const retainValues = useEffectEvent(() => {
    if (hasChanges && !isFinished.current) {
      interruptedValues.set(serverId, form.getValues());
    }
  });
  useEffect(() => {
    const values = interruptedValues.get(serverId);
    if (values) {
      interruptedValues.delete(serverId);
      reset(values, { keepDefaultValues: true });
    }
    return () => retainValues();
  }, [reset, serverId]);
}
