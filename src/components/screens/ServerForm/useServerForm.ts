import { yupResolver } from '@hookform/resolvers/yup';
import { usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConfirm } from 'src/components/common';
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

type Task = 'test' | 'save' | 'delete';

export function useServerForm(saved: SavedServer | null) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const form = useForm<ServerFormValues>({
    mode: 'onTouched',
    defaultValues: buildInitialValues(saved),
    resolver: yupResolver(buildFormSchema(t, saved)),
  });
  const connectionTest = useConnectionTest(form, saved);
  const { currentTest, runTest } = connectionTest;
  const [runningTask, setRunningTask] = useState<Task | null>(null);
  const [hasKeystoreError, setHasKeystoreError] = useState(false);
  const isBusy = useRef(false);
  const isFinished = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const confirmation = {
      title: t('serverForm.discardTitle'),
      message: t('serverForm.discardMessage'),
      confirmLabel: t('serverForm.discard'),
      isDestructive: true,
    };
    if (isFinished.current || (await confirm(confirmation))) {
      navigation.dispatch(data.action);
    }
  });

  /** Ignores a second tap that arrives before the buttons have been disabled. */
  async function runTask(task: Task, work: () => Promise<unknown>) {
    if (isBusy.current || isFinished.current) {
      return;
    }
    isBusy.current = true;
    setRunningTask(task);
    try {
      await work();
    } finally {
      isBusy.current = false;
      setRunningTask(null);
    }
  }

  async function commitAndClose(commit: () => Promise<unknown>) {
    try {
      await commit();
    } catch {
      setHasKeystoreError(true);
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

  const needsNoTest = (values: ServerFormValues) =>
    saved !== null && isConnectionUnchanged(values, saved, connectionTest.getPinnedAddresses());

  async function saveValues(values: ServerFormValues) {
    Keyboard.dismiss();
    if (saved && needsNoTest(values)) {
      await commitAndClose(() =>
        editServer(services, saved.server.id, buildDraft(values, saved.server), null),
      );
      return;
    }
    const test = currentTest ?? (await runTest());
    // A second address or agent that does not answer can be saved once its failure has been shown.
    if (test && (currentTest ? canConnect(test.result) : hasPassedCompletely(test.result))) {
      const draft = buildDraft(form.getValues(), getTestedAddresses(test.result));
      await commitAndClose(() => storeServer(draft, test.plan.credentials));
    }
  }

  async function validateAndTest() {
    if (await form.trigger(CONNECTION_FIELDS, { shouldFocus: true })) {
      Keyboard.dismiss();
      await runTest();
    }
  }

  async function confirmAndDelete({ server }: SavedServer) {
    const title = t('serverForm.deleteTitle', { name: server.name });
    if (
      await confirm({
        title,
        message: t('serverForm.deleteMessage'),
        confirmLabel: t('serverForm.delete'),
        isDestructive: true,
      })
    ) {
      await runTask('delete', () => commitAndClose(() => deleteServer(services, server.id)));
    }
  }

  return {
    form,
    connectionTest,
    runningTask,
    hasKeystoreError,
    isSaveBlocked:
      currentTest !== null && !canConnect(currentTest.result) && !needsNoTest(form.getValues()),
    testConnection: () => runTask('test', validateAndTest),
    saveServer: () => runTask('save', form.handleSubmit(saveValues)),
    confirmAndDelete,
  };
}
