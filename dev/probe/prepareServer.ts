import type { Localizer } from 'src/i18n/localization';
import { type AddressTestInput, resolveAddress, testAgent } from 'src/monitoring/addressTest';
import { FAILOVER_TIMEOUT_MS } from 'src/monitoring/routing';
import { addServer, editServer } from 'src/monitoring/servers';
import type { Services } from 'src/monitoring/services';
import { selectServers } from 'src/store/slices';
import type { Address, ServerDraft } from 'src/types/server';
import {
  type CandidateUrls,
  listAddresses,
  parseAddress,
  parseAgentAddress,
  type ParsedAddress,
} from 'src/utils/address';

import { ProbeInputError, type ProbeOptions } from './options';

type Resolver = (input: AddressTestInput) => Promise<{ address: Address }>;

/** Adds the server to the store, or updates the one that an earlier run stored. Returns its id. */
export async function prepareServer(services: Services, { t }: Localizer, options: ProbeOptions) {
  const { device, store } = services;
  const { credentials, allowSelfSigned, awayAddress, agentAddress } = options;
  if (store.getState().loadError === 'newer_format') {
    throw new Error(`--state ${options.statePath} has a newer format, and was left unchanged`);
  }

  function requireCandidates({ candidates, error }: ParsedAddress): CandidateUrls {
    if (error) {
      throw new ProbeInputError('unreachable', t(`addressErrors.${error}`));
    }
    return candidates;
  }

  const homeCandidates = requireCandidates(parseAddress(options.address));
  const stored = selectServers(store.getState()).find(each =>
    homeCandidates.includes(each.baseUrl),
  );
  const pinnedAddresses = stored ? listAddresses(stored) : [];

  /** Sends a request only when the scheme or the pin is still unknown. */
  async function findAddress(candidates: CandidateUrls, resolve: Resolver): Promise<Address> {
    const [baseUrl] = candidates;
    const pin = pinnedAddresses.find(each => each.baseUrl === baseUrl)?.pin ?? null;
    if (pin || (candidates.length === 1 && !allowSelfSigned)) {
      return { baseUrl, pin };
    }
    return (await resolve({ candidates, credentials, allowSelfSigned, pinnedAddresses })).address;
  }

  const homeOptions = awayAddress ? { timeoutMs: FAILOVER_TIMEOUT_MS } : {};
  const [home, away, agent] = await Promise.all([
    findAddress(homeCandidates, input => resolveAddress(device, input, homeOptions)),
    awayAddress
      ? findAddress(requireCandidates(parseAddress(awayAddress)), input =>
          resolveAddress(device, input),
        )
      : null,
    agentAddress
      ? findAddress(requireCandidates(parseAgentAddress(agentAddress)), input =>
          testAgent(device, input, null),
        )
      : null,
  ]);

  const name = new URL(home.baseUrl).hostname;
  const draft: ServerDraft = {
    name,
    ...home,
    allowSelfSigned,
    refreshSec: 5,
    away,
    agent,
    linkHost: null,
  };
  if (!stored) {
    return (await addServer(services, draft, credentials)).id;
  }
  await editServer(services, stored.id, draft, credentials);
  return stored.id;
}
