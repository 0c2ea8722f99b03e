import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Confirmation } from 'src/types/presentation';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { useSheet } from '../SheetHost';
import { Text } from '../Text';

/** Null when the user cancelled or dismissed the sheet. */
type Choice = 'confirm' | 'alternative' | null;

function ConfirmationSheet(props: Confirmation & { onChoose(choice: Choice): void }) {
  const { message, warnings, confirmLabel, alternativeLabel, isDestructive, onChoose } = props;
  const { t } = useTranslation();
  return (
    <>
      {warnings?.map(warning => (
        <Banner key={warning} tone="amber" message={warning} />
      ))}
      <Text emphasis="muted">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'main'}
        onPress={() => onChoose('confirm')}
      />
      {alternativeLabel ? (
        <Button label={alternativeLabel} variant="second" onPress={() => onChoose('alternative')} />
      ) : null}
      <Button
        label={props.cancelLabel ?? t('common.cancel')}
        variant="second"
        onPress={() => onChoose(null)}
      />
    </>
  );
}

export function useConfirm() {
  const { openSheet, closeSheet } = useSheet();
  return useCallback(
    (confirmation: Confirmation) =>
      new Promise<Choice>(resolve => {
        function handleChoice(choice: Choice) {
          closeSheet();
          resolve(choice);
        }
        openSheet({
          title: confirmation.title,
          content: <ConfirmationSheet {...confirmation} onChoose={handleChoice} />,
          onClosed: () => resolve(null),
        });
      }),
    [openSheet, closeSheet],
  );
}
