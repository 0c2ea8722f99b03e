import { ProblemError } from 'src/networking/errors';
import type { SecretStorage } from 'src/types/device';
import type { Credentials } from 'src/types/server';

export type StoredCredentials = Omit<Credentials, 'apiKey'> & { apiKey: string | null };

export const NO_CREDENTIALS: StoredCredentials = {
  apiKey: null,
  agentToken: null,
  proxyHeaders: [],
};

/** Rejects with a `ProblemError` when the keystore fails. */
export async function readCredentials(
  secrets: SecretStorage,
  serverId: string,
): Promise<StoredCredentials> {
  try {
    const [apiKey, agentToken, headersJson] = await Promise.all([
      secrets.get(`key.${serverId}`),
      secrets.get(`agentToken.${serverId}`),
      secrets.get(`proxyHeaders.${serverId}`),
    ]);
    return { apiKey, agentToken, proxyHeaders: JSON.parse(headersJson ?? '[]') };
  } catch {
    throw new ProblemError({ kind: 'bad_key', cause: 'key_unreadable' });
  }
}

export async function writeCredentials(
  secrets: SecretStorage,
  serverId: string,
  { apiKey, agentToken, proxyHeaders }: StoredCredentials,
): Promise<void> {
  const writeSecret = (name: string, value: string | null) =>
    value === null ? secrets.remove(name) : secrets.set(name, value);
  const headersJson = proxyHeaders.length > 0 ? JSON.stringify(proxyHeaders) : null;
  await writeSecret(`key.${serverId}`, apiKey);
  await writeSecret(`agentToken.${serverId}`, agentToken);
  await writeSecret(`proxyHeaders.${serverId}`, headersJson);
}

export function removeCredentials(secrets: SecretStorage, serverId: string): Promise<void> {
  return writeCredentials(secrets, serverId, NO_CREDENTIALS);
}
