import * as v from 'valibot';

import type { AgentStatus } from 'src/types/agentRecords';
import type { Problem } from 'src/types/problem';
import type { Address } from 'src/types/server';
import { parseJson, parseOrNull } from 'src/utils/lenientSchemas';

import { getProblem, ProblemError } from '../errors';
import { cleanLogLines, LOG_LINE_COUNT } from '../logLines';
import {
  createHttpClient,
  type RequestOptions,
  type TransportDevice,
} from '../transport/httpClient';
import {
  agentContainersSchema,
  agentDisksSchema,
  agentNetworkSchema,
  agentSystemSchema,
  agentVmsSchema,
} from './agentReplies';

const healthSchema = v.object({ status: v.literal('ok') });
const logsSchema = v.object({ logs: v.string() });

function classifyFailure(status: number): Problem['kind'] {
  if (status === 401) {
    return 'bad_key';
  }
  // The agent's rate limit, or a proxy whose agent has stopped with the array.
  return status === 429 || status >= 502 ? 'unreachable' : 'bad_reply';
}

/** Sends only GET, and never the Unraid key. Methods reject with `ProblemError`. */
export function createAgentClient(
  device: TransportDevice,
  address: Address,
  token: string | null,
  options: RequestOptions,
) {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  const sendRequest = createHttpClient(device, { ...address, headers });

  async function readPath<Data>(path: string, schema: v.GenericSchema<unknown, Data>) {
    const { status, body } = await sendRequest({ path: `/api/v1${path}` }, options);
    const data = status === 200 ? parseOrNull(schema, parseJson(body)) : null;
    if (data === null) {
      throw new ProblemError({ kind: classifyFailure(status) });
    }
    return data;
  }

  return {
    /** Needs no token, and so proves nothing about one. */
    readHealth: () => readPath('/health', healthSchema),
    readSystem: () => readPath('/system', agentSystemSchema),
    readDisks: () => readPath('/disks', agentDisksSchema),
    readNetworkCounters: () => readPath('/network', agentNetworkSchema),
    readContainerUsage: () => readPath('/docker', agentContainersSchema),
    readVms: () => readPath('/vm', agentVmsSchema),

    async readLogs(containerName: string): Promise<string[]> {
      const path = `/docker/${encodeURIComponent(containerName)}/logs?tail=${LOG_LINE_COUNT}`;
      const { logs } = await readPath(path, logsSchema);
      return logs ? cleanLogLines(logs.replace(/\n$/, '').split('\n')) : [];
    },
  };
}

export type AgentClient = ReturnType<typeof createAgentClient>;

/** Checks that an agent answers, accepts the token, and runs on the server named `hostname`. */
export async function identifyAgent(
  client: AgentClient,
  hostname: string | null,
): Promise<{ status: AgentStatus; cpuTempC: number | null; fingerprint?: string }> {
  try {
    const system = await client.readSystem();
    const isOtherServer =
      hostname && system.hostname && hostname.toLowerCase() !== system.hostname.toLowerCase();
    return isOtherServer
      ? { status: 'other_server', cpuTempC: null }
      : { status: 'ok', cpuTempC: system.cpuTempC };
  } catch (error) {
    const { kind, fingerprint } = getProblem(error);
    switch (kind) {
      case 'bad_key':
        return { status: 'bad_token', cpuTempC: null };
      case 'certificate':
        return { status: 'certificate', cpuTempC: null, fingerprint };
      case 'unreachable':
      case 'timeout':
        return { status: 'unreachable', cpuTempC: null };
      default:
        return { status: 'not_agent', cpuTempC: null };
    }
  }
}
