import { useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FactList,
  FormField,
  Icon,
  Section,
  Text,
  TitleRow,
  Touchable,
} from 'src/components/common';
import { useTheme } from 'src/theme';

import type { SavedServer, ServerFormValues } from '../formValues';
import { HeaderFields } from './HeaderFields';

const ADVANCED_FIELDS = ['awayUrl', 'headers', 'linkHost', 'agentUrl', 'agentToken'] as const;

interface AdvancedFieldsProps {
  control: Control<ServerFormValues>;
  saved: SavedServer | null;
  /** Opens the section with the focus in the agent's address. */
  focusesAgent: boolean;
}

export function AdvancedFields({ control, saved, focusesAgent }: AdvancedFieldsProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { errors } = useFormState({ control });
  const [isOpen, setIsOpen] = useState(focusesAgent);
  if (!isOpen && ADVANCED_FIELDS.some(field => errors[field])) {
    setIsOpen(true);
  }
  const chevron = (
    <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={22} color={theme.faint} />
  );
  return (
    <>
      <FactList>
        <Touchable
          label={t('serverForm.advanced')}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          isLarge
        >
          <TitleRow icon="tune" title={t('serverForm.advanced')} accessory={chevron} />
        </Touchable>
      </FactList>
      {isOpen && (
        <>
          <FormField
            control={control}
            name="awayUrl"
            icon="public"
            label={t('serverForm.awayUrl')}
            hint={t('serverForm.awayHint')}
            inputMode="url"
          />
          <FormField
            control={control}
            name="linkHost"
            icon="open-in-new"
            label={t('serverForm.linkHost')}
            hint={t('serverForm.linkHostHint')}
            inputMode="url"
          />
          <HeaderFields control={control} saved={saved} />
          <Section title={t('agent.name')}>
            <Text variant="caption" emphasis="muted">
              {t('serverForm.agentHint')}
            </Text>
            <FormField
              control={control}
              name="agentUrl"
              icon="extension"
              label={t('serverForm.agentUrl')}
              placeholder="tower.local:8043"
              inputMode="url"
              autoFocus={focusesAgent}
            />
            <FormField
              control={control}
              name="agentToken"
              icon="key"
              label={t('serverForm.agentToken')}
              isSecret
              hasStoredValue={!!saved?.credentials.agentToken}
            />
          </Section>
        </>
      )}
    </>
  );
}
