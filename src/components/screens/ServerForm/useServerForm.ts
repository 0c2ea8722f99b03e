import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConfirm, useSheet } from 'src/components/common';
import { QUERY_KEYS } from 'src/hooks/queryClient';
import { openTab, useAppNavigation } from 'src/hooks/useAppNavigation';
import { useServices } from 'src/hooks/useServices';
import { addServer, deleteServer, editServer } from 'src/monitoring/servers';
import { canConnect, hasPassedCompletely } from 'src/monitoring/serverTest';
import type { Credentials, ServerDraft } from 'src/types/server';

import {
  buildDraft,
  CONNECTION_FIELDS,
  getTestedAddresses,
  isConnectionUnchanged,
} from './connectionPlan';
import {
  buildFormSchema,
  buildInitialValues,
  type SavedServer,
  type ServerFormValues,
} from './formValues';
import { useConnectionTest } from './useConnectionTest';
import { useUnsavedChanges } from './useUnsavedChanges';

type Task = 'test' | 'save' | 'delete';

export function useServerForm(saved: SavedServer | null) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const { closeSheet } = useSheet();
  const form = useForm<ServerFormValues>({
    mode: 'onTouched',
    defaultValues: buildInitialValues(saved),
    resolver: yupResolver(buildFormSchema(t, saved)),
  });
  const connectionTest = useConnectionTest(form, saved);
  const { currentTest, runTest } = connectionTest;
  const [runningTask, setRunningTask] = useState<Task | null>(null);
  const [commitError, setCommitError] = useState<string | null>(null);
  const isBusy = useRef(false);
  const isFinished = useRef(false);

  const canSkipTest = (values: ServerFormValues) =>
    saved !== null && isConnectionUnchanged(values, saved, connectionTest.getPinnedAddresses());

  // A newly trusted certificate is a change that no field shows.
  const hasChanges = form.formState.isDirty || (saved !== null && !canSkipTest(form.getValues()));
  useUnsavedChanges(form, saved?.server.id ?? null, hasChanges, isFinished);

  /** Ignores a second tap that arrives before the buttons have been disabled. */
  async function runTask(task: Task, callback: () => Promise<unknown>) {
    if (isBusy.current || isFinished.current) {
      return;
    }
    isBusy.current = true;
    setRunningTask(task);
    setCommitError(null);
    try {
      await callback();
    } finally {
      isBusy.current = false;
      setRunningTask(null);
    }
  }

  async function commitAndClose(commit: () => Promise<unknown>) {
    // The question about discarding may have opened while Save was testing.
    closeSheet();
    try {
      await commit();
    } catch {
      const { hasWriteError } = services.store.getState();
      setCommitError(t(hasWriteError ? 'connection.writeFailed' : 'serverForm.secretsFailed'));
      return;
    }
    isFinished.current = true;
    openTab(navigation, 'Dashboard');
  }

  async function storeServer(draft: ServerDraft, credentials: Credentials) {
    if (!saved) {
      await addServer(services, draft, credentials);
      return;
    }
    await editServer(services, saved.server.id, draft, credentials);
    void queryClient.resetQueries({ queryKey: QUERY_KEYS.check(saved.server.id) });
    void queryClient.invalidateQueries({
      queryKey: QUERY_KEYS.extra(saved.server.id),
      refetchType: 'none',
    });
  }

  async function saveValues(values: ServerFormValues) {
    Keyboard.dismiss();
    if (saved && canSkipTest(values)) {
      await commitAndClose(() =>
        editServer(services, saved.server.id, buildDraft(values, saved.server), null),
      );
      return;
    }
    const test = currentTest ?? (await runTest());
    if (!test) {
      return;
    }
    // A second address or agent that does not answer can be saved once its failure has been shown.
    const isAcceptable = currentTest ? canConnect(test.result) : hasPassedCompletely(test.result);
    // The fields stay editable during the test, so they are validated again.
    if (isAcceptable && (await form.trigger(undefined, { shouldFocus: true }))) {
      const draft = buildDraft(form.getValues(), getTestedAddresses(test.result));
      await commitAndClose(() => storeServer(draft, test.plan.credentials));
    }
  }

  async function validateAndTest() {
    if (!(await form.trigger(CONNECTION_FIELDS, { shouldFocus: true }))) {
      return;
    }
    Keyboard.dismiss();
    const test = await runTest();
    if (saved && test && canConnect(test.result) && canSkipTest(form.getValues())) {
      // The saved settings work, so polling need not stay paused or wait out its backoff.
      void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.check(saved.server.id) });
    }
  }

  async function confirmAndDelete({ server }: SavedServer) {
    const confirmation = {
      title: t('serverForm.deleteTitle', { name: server.name }),
      message: t('serverForm.deleteMessage'),
      confirmLabel: t('serverForm.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await runTask('delete', () => commitAndClose(() => deleteServer(services, server.id)));
    }
  }

  return {
    form,
    connectionTest,
    runningTask,
    commitError,
    isSaveBlocked:
      currentTest !== null && !canConnect(currentTest.result) && !canSkipTest(form.getValues()),
    testConnection: () => runTask('test', validateAndTest),
    saveServer: () => runTask('save', form.handleSubmit(saveValues)),
    confirmAndDelete,
  };
}
