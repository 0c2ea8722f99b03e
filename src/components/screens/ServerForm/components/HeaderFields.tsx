import { type Control, useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, FormField, Section, Segments, Text } from 'src/components/common';

import { findStoredHeader, type SavedServer, type ServerFormValues } from '../formValues';

const MAX_HEADER_COUNT = 8;

export function HeaderFields({
  control,
  saved,
}: {
  control: Control<ServerFormValues>;
  saved: SavedServer | null;
}) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'headers' });
  const route = useController({ control, name: 'headersRoute' }).field;
  const hasAwayAddress = useWatch({ control, name: 'awayUrl' }).trim() !== '';
  return (
    <Section title={t('serverForm.headers')}>
      <Text variant="caption" emphasis="muted">
        {t('serverForm.headersHint')}
      </Text>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <FormField
            control={control}
            name={`headers.${index}.name`}
            icon="label"
            label={t('serverForm.headerName')}
            placeholder="CF-Access-Client-Id"
            isLeftToRight
          />
          <FormField
            control={control}
            name={`headers.${index}.value`}
            icon="key"
            label={t('serverForm.headerValue')}
            isSecret
            hasStoredValue={!!findStoredHeader(saved, field.name)}
          />
          <Button
            label={t('serverForm.removeHeader')}
            variant="destructive"
            isSmall
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_HEADER_COUNT && (
        <Button
          label={t('serverForm.addHeader')}
          icon="add"
          variant="second"
          isSmall
          onPress={() => append({ name: '', value: '' })}
        />
      )}
      {fields.length > 0 && hasAwayAddress && (
        <Segments
          label={t('serverForm.headersAddress')}
          options={[
            { value: 'home', label: t('serverForm.url') },
            { value: 'away', label: t('serverForm.awayUrl') },
          ]}
          selectedValue={route.value}
          onSelect={route.onChange}
        />
      )}
    </Section>
  );
}
