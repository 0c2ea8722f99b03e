import { type ServerOptions, startServers } from './http/startServers';
import { createRuntime, type RecordedQuery } from './runtime';
import { createScenarioControl, type ScenarioName } from './scenarios';
import { createState, type StateOptions } from './state/createState';
import type { NasState } from './state/types';
import type { TrafficEntry } from './traffic';

export type NasOptions = StateOptions & ServerOptions;

export type Nas = {
  readonly httpUrl: string;
  readonly httpsUrl: string;
  /** The agent's origin, without `/api/v1`. Null unless `withAgent` is set. */
  readonly agentUrl: string | null;
  /** SHA-256 of the current certificate's DER, in lower-case hex. */
  readonly fingerprint: string;
  /** Mutable: the next request sees every change. */
  readonly state: NasState;
  readonly traffic: TrafficEntry[];
  readonly diskWakingQueries: RecordedQuery[];
  /** Queries for the other fields that a client must never poll. */
  readonly forbiddenQueries: RecordedQuery[];
  readonly openSubscriptionCount: number;
  setScenario: (name: ScenarioName, isEnabled?: boolean) => void;
  /** Returns the names of the enabled scenarios. */
  getScenarios: () => ScenarioName[];
  close: () => Promise<void>;
};

/** Starts a stand-in Unraid server on http, self-signed https and WebSocket. */
export async function startNas(options: NasOptions = {}): Promise<Nas> {
  const runtime = createRuntime(createState(options));
  const scenarios = createScenarioControl(runtime);
  const servers = await startServers(runtime, options);
  const { httpUrl, httpsUrl, agentUrl } = servers.urls;
  return {
    httpUrl,
    httpsUrl,
    agentUrl,
    get fingerprint() {
      return servers.getFingerprint();
    },
    state: runtime.state,
    traffic: runtime.traffic,
    diskWakingQueries: runtime.diskWakingQueries,
    forbiddenQueries: runtime.forbiddenQueries,
    get openSubscriptionCount() {
      return runtime.subscriptionTimers.size;
    },
    setScenario: (name, isEnabled = true) => {
      scenarios.setScenario(name, isEnabled);
      servers.updateConnections();
    },
    getScenarios: scenarios.getScenarios,
    close: () => {
      runtime.shutdown.abort();
      return servers.close();
    },
  };
}
