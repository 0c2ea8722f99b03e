import type { ConnectionPlan } from 'src/monitoring/serverTest';
import { isHttpsUrl, isLocalUrl } from 'src/utils/hosts';
import { cleanToken } from 'src/utils/secrets';

import type { SavedServer, ServerFormValues } from './formValues';

/** Plain http addresses that are neither local nor already saved. */
export function listPlainHttpUrls({ home, away, agent, savedUrls = [] }: ConnectionPlan): string[] {
  return [...home, ...(away ?? []), ...(agent ?? [])].filter(
    url => !isHttpsUrl(url) && !isLocalUrl(url) && !savedUrls.includes(url),
  );
}

/** Addresses that would get a stored secret which the user never gave them. */
export function listNewRecipients(
  plan: ConnectionPlan,
  values: ServerFormValues,
  saved: SavedServer | null,
): string[] {
  if (!saved) {
    return [];
  }
  const { server } = saved;
  // Moving from http to https on the same host reveals nothing to anybody new.
  const filterNew = (urls: string[] | null, knownUrls: (string | undefined)[]) =>
    (urls ?? []).filter(
      url => !knownUrls.includes(url) && !knownUrls.includes(url.replace('https:', 'http:')),
    );

  const recipients: string[] = [];
  if (!cleanToken(values.apiKey)) {
    recipients.push(
      ...filterNew([...plan.home, ...(plan.away ?? [])], [server.baseUrl, server.away?.baseUrl]),
    );
  }
  if (!cleanToken(values.agentToken) && plan.credentials.agentToken) {
    recipients.push(...filterNew(plan.agent, [server.agent?.baseUrl]));
  }
  if (values.headers.some(header => !header.value.trim())) {
    const listUrls = (headers: { baseUrl: string }[]) => headers.map(header => header.baseUrl);
    recipients.push(
      ...filterNew(
        listUrls(plan.credentials.proxyHeaders),
        listUrls(saved.credentials.proxyHeaders),
      ),
    );
  }
  return [...new Set(recipients)];
}
