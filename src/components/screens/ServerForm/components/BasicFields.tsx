import { useController, type UseFormReturn } from 'react-hook-form';

import { FactList, FormField, Segments, SwitchRow, WebLinkRow } from 'src/components/common';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useDevice } from 'src/hooks/useServices';
import { findKeyCreationUrl } from 'src/monitoring/serverTest';
import { REFRESH_INTERVALS_SEC } from 'src/types/server';
import { parseAddress } from 'src/utils/address';

import type { ServerFormValues } from '../formValues';

interface BasicFieldsProps {
  form: UseFormReturn<ServerFormValues>;
  hasStoredKey: boolean;
}

export function BasicFields({ form, hasStoredKey }: BasicFieldsProps) {
  const { t, format } = useLocalizer();
  const device = useDevice();
  const { control } = form;
  const selfSigned = useController({ control, name: 'allowSelfSigned' }).field;
  const interval = useController({ control, name: 'refreshSec' }).field;

  async function getKeyCreationUrl() {
    await form.trigger('url', { shouldFocus: true });
    const { candidates } = parseAddress(form.getValues('url'));
    return candidates && findKeyCreationUrl(device, candidates);
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        icon="dns"
        label={t('serverForm.name')}
        placeholder="Tower"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('url')}
      />
      <FormField
        control={control}
        name="url"
        icon="link"
        label={t('serverForm.url')}
        placeholder="tower.local"
        inputMode="url"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('apiKey')}
      />
      <FormField
        control={control}
        name="apiKey"
        icon="key"
        label={t('serverForm.apiKey')}
        isSecret
        hasStoredValue={hasStoredKey}
      />
      <FactList>
        <WebLinkRow
          icon="vpn-key"
          title={t('serverForm.createKey')}
          hint={t('serverForm.createKeyHint')}
          getUrl={getKeyCreationUrl}
        />
        <SwitchRow
          icon="verified-user"
          title={t('serverForm.selfSigned')}
          hint={t('serverForm.selfSignedHint')}
          isOn={selfSigned.value}
          onChange={selfSigned.onChange}
        />
      </FactList>
      <Segments
        label={t('serverForm.refreshInterval')}
        options={REFRESH_INTERVALS_SEC.map(value => ({
          value,
          label: t('units.seconds', { seconds: format.integer(value) }),
        }))}
        selectedValue={interval.value}
        onSelect={interval.onChange}
      />
    </>
  );
}
