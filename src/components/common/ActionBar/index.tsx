import { dequal } from 'dequal/lite';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActionControl } from 'src/hooks/useActionControl';
import type { ActionTarget } from 'src/monitoring/actions/actionKey';
import type { ActionButton } from 'src/types/presentation';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { useConfirm } from '../ConfirmationSheet';
import { Row } from '../Stack';
import { describeActionError } from './viewModel';

const VARIANTS_BY_VERB: Record<string, 'main' | 'destructive'> = {
  start: 'main',
  resume: 'main',
  stop: 'destructive',
  cancel: 'destructive',
};

interface ActionBarProps {
  actionTarget: ActionTarget;
  buttons: ActionButton[];
}

/** The actions of one target, with their confirmations and the error of the last one. */
export const ActionBar = memo(function ActionBarView({ actionTarget, buttons }: ActionBarProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { status, isAvailable, startAction, dismissError } = useActionControl(actionTarget);
  const runningVerb = status?.phase === 'running' ? status.action.verb : null;

  async function handlePress({ action, confirmation, alternativeAction = action }: ActionButton) {
    const choice = confirmation ? await requestConfirmation(confirmation) : 'confirm';
    if (choice) {
      await startAction(choice === 'alternative' ? alternativeAction : action);
    }
  }

  return (
    <>
      {buttons.length > 0 && (
        <Row gap="sm" isWrapping style={styles.row}>
          {buttons.map(button => (
            <Button
              key={button.action.verb}
              label={button.label}
              accessibilityLabel={button.accessibilityLabel}
              icon={button.icon}
              variant={VARIANTS_BY_VERB[button.action.verb] ?? 'second'}
              isSmall
              isBusy={
                runningVerb === button.action.verb || runningVerb === button.alternativeAction?.verb
              }
              isDisabled={!isAvailable || runningVerb !== null}
              onPress={() => handlePress(button)}
            />
          ))}
        </Row>
      )}
      {status?.phase === 'failed' && (
        <Banner
          tone="red"
          message={describeActionError(t, status.action, status.error)}
          actions={[{ label: t('common.dismiss'), onPress: dismissError }]}
        />
      )}
    </>
  );
}, dequal);

const styles = StyleSheet.create({ row: { rowGap: 0 } });
