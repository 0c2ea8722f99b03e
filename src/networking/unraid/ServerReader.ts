import type { Capabilities, PartState } from 'src/types/cache';
import type { Clock } from 'src/types/device';
import type { Reading } from 'src/types/reading';
import { MINUTE_MS, SECOND_MS } from 'src/utils/time';
import { isVersionBelow, MINIMUM_OS_VERSION } from 'src/utils/version';

import { ProblemError, SchemaChangedError } from '../errors';
import type { ReadRequest } from '../serverConnection';
import type { RequestOptions } from '../transport/httpClient';
import {
  type ApiProfile,
  buildCheckQuery,
  listRoots,
  type QueryPlan,
  type Root,
} from './checkQuery';
import { convertReading } from './convert/reading';
import type { GraphqlClient } from './graphqlClient';
import { planFollowUp, planRequest, type Tier } from './pollPlan';
import { mergeRootResults, queryRoots, type RootResults, type ValidationCache } from './queryRoots';

const SLOW_TIER_INTERVAL_MS = MINUTE_MS;
const CORE_ROOTS: Root[] = ['metrics', 'array', 'docker', 'vms'];

/** A root in state `failed` has no delay, and is requested again by the next read. */
const RETRY_DELAYS_MS: Partial<Record<PartState, number>> = {
  off: 30 * SECOND_MS,
  forbidden: MINUTE_MS,
};

/** Runs the poll plan for one connection, and remembers which roots are left out of it. */
export class ServerReader {
  private readonly api: ApiProfile;
  private readonly suspendedRoots = new Map<Root, { state: PartState; retryAtMs: number }>();
  private readonly validationCache: ValidationCache = new Map();
  private slowTierReadAtMs: number | null = null;
  /** The host that the cached links were resolved with on this connection. */
  private resolvedLinkHost: string | null = null;

  constructor(
    private readonly sendOperation: GraphqlClient,
    private readonly clock: Clock,
    private readonly hostname: string,
    capabilities: Capabilities,
  ) {
    this.api = { capabilities, apiVersion: null };
  }

  async readRecords(request: ReadRequest, options: RequestOptions): Promise<Reading> {
    const startedAtMs = this.clock.getElapsedMs();
    const tier = this.chooseTier(request, startedAtMs);
    const linkHost = request.linkHost ?? this.hostname;
    const context = { cache: request.cache, linkHost, isFirstRead: this.slowTierReadAtMs === null };
    if (request.scope === 'full') {
      this.suspendedRoots.clear();
    }

    const plan = planRequest(request, tier, this.api, this.resolvedLinkHost === linkHost);
    let results = await this.queryDueRoots(plan, options);
    this.checkVersions(results);
    assertSomePartIsReadable(results);
    let reading = convertReading(results, context);

    const followUpPlan = planFollowUp(request, results, reading, this.api);
    if (listRoots(followUpPlan).length > 0) {
      results = mergeRootResults(results, await this.queryDueRoots(followUpPlan, options));
      reading = convertReading(results, context);
    }

    if (tier !== 'fast') {
      this.slowTierReadAtMs = startedAtMs;
    }
    if (results.levels.docker === 'links') {
      this.resolvedLinkHost = linkHost;
    }
    return reading;
  }

  private chooseTier({ scope }: ReadRequest, nowMs: number): Tier {
    if (this.slowTierReadAtMs === null || scope === 'full') {
      return 'all';
    }
    return nowMs - this.slowTierReadAtMs >= SLOW_TIER_INTERVAL_MS ? 'slow' : 'fast';
  }

  /** Leaves suspended roots out of `plan` until their retry is due. */
  private async queryDueRoots(plan: QueryPlan, options: RequestOptions): Promise<RootResults> {
    const nowMs = this.clock.getElapsedMs();
    const duePlan = { ...plan };
    const suspendedStates: RootResults['states'] = {};
    for (const [root, { state, retryAtMs }] of this.suspendedRoots) {
      if (plan[root] && nowMs < retryAtMs) {
        delete duePlan[root];
        suspendedStates[root] = state;
      }
    }

    const results = await queryRoots(
      duePlan,
      each => this.sendOperation({ query: buildCheckQuery(each, this.api) }, options),
      this.validationCache,
    );
    for (const root of listRoots(duePlan)) {
      const state = results.states[root] ?? 'failed';
      const retryDelayMs = RETRY_DELAYS_MS[state];
      if (retryDelayMs !== undefined) {
        this.suspendedRoots.set(root, { state, retryAtMs: nowMs + retryDelayMs });
      }
    }
    return { ...results, states: { ...suspendedStates, ...results.states } };
  }

  private checkVersions({ data }: RootResults): void {
    if (!data.info) {
      return;
    }
    const { unraid, api } = data.info.versions.core;
    if (unraid && isVersionBelow(unraid, MINIMUM_OS_VERSION)) {
      throw new ProblemError({ kind: 'too_old', cause: 'os_too_old', version: unraid });
    }
    if (this.api.apiVersion !== null && this.api.apiVersion !== api) {
      throw new SchemaChangedError();
    }
    this.api.apiVersion = api;
  }
}

function assertSomePartIsReadable({ states }: RootResults): void {
  const coreStates = CORE_ROOTS.map(root => states[root]);
  if (!coreStates.includes('ok')) {
    throw new ProblemError({ kind: coreStates.includes('forbidden') ? 'forbidden' : 'bad_reply' });
  }
}
