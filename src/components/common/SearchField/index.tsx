import { type Ref, useEffect, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useValueAfterPaint } from 'src/hooks/useValueAfterPaint';
import { SPACING } from 'src/theme';

import { IconButton } from '../IconButton';
import { InputCapsule } from '../InputCapsule';

export interface SearchFieldHandle {
  clear(): void;
}

interface SearchFieldProps {
  ref: Ref<SearchFieldHandle>;
  label: string;
  onChange(query: string): void;
}

/** Holds the text itself, so that a typed character is drawn before the rows that it filters. */
export function SearchField({ ref, label, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const paintedQuery = useValueAfterPaint(query);
  useEffect(() => onChange(paintedQuery), [onChange, paintedQuery]);
  const clearQuery = () => setQuery('');
  useImperativeHandle(ref, () => ({ clear: clearQuery }));

  const clearButton = (
    <IconButton icon="close" label={t('common.clearSearch')} onPress={clearQuery} />
  );
  return (
    <View style={styles.field}>
      <InputCapsule
        icon="search"
        role="searchbox"
        label={label}
        placeholder={label}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
        accessory={query ? clearButton : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
