import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from 'src/components/common';
import { useDevice } from 'src/hooks/useServices';
import {
  canConnect,
  type ConnectionPlan,
  type ServerTestResult,
  testServer,
} from 'src/monitoring/serverTest';
import type { Address } from 'src/types/server';

import {
  buildConnectionPlan,
  getConnectionSignature,
  listPinnedAddresses,
  mergePins,
} from './connectionPlan';
import { listNewRecipients, listPlainHttpUrls } from './consentUrls';
import type { SavedServer, ServerFormValues } from './formValues';

const URL_FIELDS = { home: 'url', away: 'awayUrl', agent: 'agentUrl' } as const;

export type AddressRole = keyof typeof URL_FIELDS;

interface CompletedTest {
  plan: ConnectionPlan;
  result: ServerTestResult;
  signature: string;
}

/** Runs Test connection for the form's values, after any confirmation to send a secret. */
export function useConnectionTest(
  form: UseFormReturn<ServerFormValues>,
  saved: SavedServer | null,
) {
  const { t } = useTranslation();
  const device = useDevice();
  const requestConfirmation = useConfirm();
  const pinnedAddresses = useRef(listPinnedAddresses(saved));
  const consents = useRef(new Set<string>());
  const abortController = useRef<AbortController>(null);
  const [lastTest, setLastTest] = useState<CompletedTest | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function obtainConsent(topic: 'plainHttp' | 'newHost', urls: string[]): Promise<boolean> {
    const newUrls = urls.filter(url => !consents.current.has(topic + url));
    const address = [...new Set(newUrls.map(url => new URL(url).host))].join(', ');
    const confirmation = {
      title: t(`serverForm.${topic}Title`),
      message: t(`serverForm.${topic}Message`, { address }),
      confirmLabel: t(`serverForm.${topic}Confirm`),
      isDestructive: true,
    };
    if (newUrls.length > 0 && !(await requestConfirmation(confirmation))) {
      return false;
    }
    newUrls.forEach(url => consents.current.add(topic + url));
    return true;
  }

  function setAddress(role: AddressRole, baseUrl: string) {
    form.setValue(URL_FIELDS[role], baseUrl, { shouldDirty: true });
  }

  /** Resolves to null when the user declined a confirmation, edited a field or left meanwhile. */
  async function runTest(): Promise<CompletedTest | null> {
    const values = form.getValues();
    const signature = getConnectionSignature(values);
    const plan = buildConnectionPlan(values, saved, pinnedAddresses.current);
    const hasConsent =
      (await obtainConsent('plainHttp', listPlainHttpUrls(plan))) &&
      (await obtainConsent('newHost', listNewRecipients(plan, values, saved)));
    if (!hasConsent) {
      return null;
    }

    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const result = await testServer(device, plan, { signal });
    if (signal.aborted || signature !== getConnectionSignature(form.getValues())) {
      return null;
    }
    pinnedAddresses.current = mergePins(pinnedAddresses.current, [
      result.home.address,
      result.away?.address,
      result.agent?.address,
    ]);
    if (canConnect(result)) {
      for (const role of ['home', 'away', 'agent'] as const) {
        setAddress(role, result[role]?.address.baseUrl ?? '');
      }
    }
    const test = { plan, result, signature: getConnectionSignature(form.getValues()) };
    setLastTest(test);
    return test;
  }

  function trustCertificate(address: Address) {
    pinnedAddresses.current = mergePins(pinnedAddresses.current, [address]);
    form.setValue('allowSelfSigned', true, { shouldDirty: true });
  }

  return {
    /** Null once a field that it depends on has changed. */
    currentTest: lastTest?.signature === getConnectionSignature(form.watch()) ? lastTest : null,
    getPinnedAddresses: () => pinnedAddresses.current,
    runTest,
    setAddress,
    trustCertificate,
  };
}
