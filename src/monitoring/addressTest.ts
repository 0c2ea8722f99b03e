import { createAgentClient, identifyAgent } from 'src/networking/agent/agentClient';
import { getProblem } from 'src/networking/errors';
import type { ServerConnection } from 'src/networking/serverConnection';
import type { RequestOptions, TransportDevice } from 'src/networking/transport/httpClient';
import { connectToUnraid } from 'src/networking/unraid/connect';
import type { AgentStatus } from 'src/types/agentRecords';
import { EMPTY_CACHE } from 'src/types/cache';
import type { Problem } from 'src/types/problem';
import type { Reading } from 'src/types/reading';
import type { Address, Credentials } from 'src/types/server';
import type { CandidateUrls } from 'src/utils/address';
import { SECOND_MS } from 'src/utils/time';

import { isConnectionFailure } from './problems';
import { buildEndpoint } from './routing';

/** For an https candidate that has an http one after it, where a firewall may drop packets. */
const FALLBACK_TIMEOUT_MS = 4 * SECOND_MS;

export interface AddressTestInput {
  candidates: CandidateUrls;
  credentials: Credentials;
  allowSelfSigned: boolean;
  /** Addresses whose certificates are already pinned. */
  pinnedAddresses: Address[];
  /** Base URLs that are already in use. An untrusted certificate at one is never pinned unasked. */
  savedUrls?: string[];
}

type ResolvedAddress = { address: Address } & (
  { api: ServerConnection; problem: null } | { api: null; problem: Problem }
);

export type AddressTestResult = { address: Address } & (
  { reading: Reading; problem: null } | { reading: null; problem: Problem }
);

export interface AgentTestResult {
  address: Address;
  status: AgentStatus;
  fingerprint?: string;
}

/** With the toggle on, a new address that has no pin yet takes the certificate that it presents. */
async function probeWithPin<Result>(
  { allowSelfSigned, pinnedAddresses, savedUrls = [] }: AddressTestInput,
  baseUrl: string,
  probeAddress: (address: Address) => Promise<Result>,
  getFingerprint: (result: Result) => string | undefined,
): Promise<Result> {
  const pinned = pinnedAddresses.find(each => each.baseUrl === baseUrl && each.pin);
  const pin = allowSelfSigned && pinned ? pinned.pin : null;
  const result = await probeAddress({ baseUrl, pin });
  const fingerprint = getFingerprint(result);
  const isFirstUse = allowSelfSigned && !pin && !savedUrls.includes(baseUrl);
  return isFirstUse && fingerprint ? probeAddress({ baseUrl, pin: fingerprint }) : result;
}

function isTlsUnavailable(problem: Problem): boolean {
  return problem.cause === 'tls_handshake' || isConnectionFailure(problem);
}

/** Finds the scheme and the pin at which an Unraid API answers the capability probe. */
export async function resolveAddress(
  device: TransportDevice,
  input: AddressTestInput,
  options: RequestOptions = {},
): Promise<ResolvedAddress> {
  const { apiKey, proxyHeaders } = input.credentials;
  const [baseUrl, fallbackUrl] = input.candidates;
  const probeOptions = fallbackUrl ? { timeoutMs: FALLBACK_TIMEOUT_MS, ...options } : options;

  async function probeAddress(address: Address): Promise<ResolvedAddress> {
    try {
      const endpoint = buildEndpoint(address, proxyHeaders);
      const api = await connectToUnraid(device, endpoint, apiKey, probeOptions);
      return { address, api, problem: null };
    } catch (error) {
      return { address, api: null, problem: getProblem(error) };
    }
  }

  const result = await probeWithPin(
    input,
    baseUrl,
    probeAddress,
    each => each.problem?.fingerprint,
  );
  // A pinned address is known to serve https, so it never falls back to plain http.
  if (fallbackUrl && result.problem && !result.address.pin && isTlsUnavailable(result.problem)) {
    return resolveAddress(device, { ...input, candidates: [fallbackUrl] }, options);
  }
  return result;
}

/** Resolves the address and runs a first read, without storing anything. */
export async function testAddress(
  device: TransportDevice,
  input: AddressTestInput,
  options: RequestOptions,
): Promise<AddressTestResult> {
  const { address, api, problem } = await resolveAddress(device, input, options);
  if (problem) {
    return { address, reading: null, problem };
  }
  try {
    const reading = await api.readRecords(
      { scope: 'routine', cache: EMPTY_CACHE, linkHost: null },
      options,
    );
    return { address, reading, problem: null };
  } catch (error) {
    return { address, reading: null, problem: getProblem(error) };
  }
}

export async function testAgent(
  device: TransportDevice,
  input: AddressTestInput,
  hostname: string | null,
  options: RequestOptions = {},
): Promise<AgentTestResult> {
  const [baseUrl, fallbackUrl] = input.candidates;
  const agentOptions = { timeoutMs: FALLBACK_TIMEOUT_MS, ...options };

  async function probeAgent(address: Address): Promise<AgentTestResult> {
    const client = createAgentClient(device, address, input.credentials.agentToken, agentOptions);
    return { address, ...(await identifyAgent(client, hostname)) };
  }

  const result = await probeWithPin(input, baseUrl, probeAgent, each => each.fingerprint);
  const hasConnectionFailed = result.status === 'unreachable' || result.status === 'certificate';
  if (fallbackUrl && hasConnectionFailed && !result.fingerprint && !result.address.pin) {
    return testAgent(device, { ...input, candidates: [fallbackUrl] }, hostname, options);
  }
  return result;
}
