import type { RequestOptions, TransportDevice } from 'src/networking/transport/httpClient';
import { buildKeyCreationUrl } from 'src/networking/unraid/keyCreationUrl';
import type { CandidateUrls } from 'src/utils/address';

import {
  type AddressTestInput,
  type AddressTestResult,
  type AgentTestResult,
  resolveAddress,
  testAddress,
  testAgent,
} from './addressTest';

/** Every address of one server, with the secrets that go to them. */
export interface ConnectionPlan extends Omit<AddressTestInput, 'candidates'> {
  home: CandidateUrls;
  away: CandidateUrls | null;
  agent: CandidateUrls | null;
}

export interface ServerTestResult {
  home: AddressTestResult;
  away: AddressTestResult | null;
  agent: AgentTestResult | null;
}

export async function testServer(
  device: TransportDevice,
  plan: ConnectionPlan,
  options: RequestOptions,
): Promise<ServerTestResult> {
  const [home, away] = await Promise.all([
    testAddress(device, { ...plan, candidates: plan.home }, options),
    plan.away && testAddress(device, { ...plan, candidates: plan.away }, options),
  ]);
  const hostname = (home.reading ?? away?.reading)?.system?.hostname ?? null;
  const agent =
    plan.agent && (await testAgent(device, { ...plan, candidates: plan.agent }, hostname, options));
  return { home, away, agent };
}

/** One address is enough, since the phone is usually on only one of their networks. */
export function canConnect({ home, away }: ServerTestResult): boolean {
  return home.problem === null || away?.problem === null;
}

export function hasPassedCompletely({ home, away, agent }: ServerTestResult): boolean {
  return !home.problem && !away?.problem && (agent?.status ?? 'ok') === 'ok';
}

/** For an address typed without a scheme, a probe with no key finds the one that answers. */
export async function findKeyCreationUrl(
  device: TransportDevice,
  candidates: CandidateUrls,
): Promise<string> {
  if (candidates.length === 1) {
    return buildKeyCreationUrl(candidates[0]);
  }
  const credentials = { apiKey: '', agentToken: null, proxyHeaders: [] };
  const { address } = await resolveAddress(device, {
    candidates,
    credentials,
    allowSelfSigned: false,
    pinnedAddresses: [],
  });
  return buildKeyCreationUrl(address.baseUrl);
}
