import { ProblemError } from 'src/networking/errors';
import type { Container } from 'src/types/records';

import { connectToAgent } from './agent';
import type { Services } from './services';
import { getSession } from './session';

export interface ContainerLogs {
  lines: string[];
  /** The official API drops what a container writes to stderr. */
  includesStderr: boolean;
}

/** Prefers the agent. Resolves to null when neither source can give logs. */
export async function readContainerLogs(
  services: Services,
  serverId: string,
  container: Pick<Container, 'id' | 'name'>,
): Promise<ContainerLogs | null> {
  const { connection, foregroundAbort } = getSession(services, serverId);
  if (!connection) {
    throw new ProblemError({ kind: 'unreachable' });
  }
  const agent = await connectToAgent(services, serverId);
  const agentLines = await agent?.client?.readLogs(container.name).catch(() => null);
  if (agentLines) {
    return { lines: agentLines, includesStderr: true };
  }
  if (!connection.api.capabilities.containerLogs) {
    return null;
  }
  const lines = await connection.api.readLogs(container.id, { signal: foregroundAbort.signal });
  return { lines, includesStderr: false };
}
