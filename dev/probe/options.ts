import { parseArgs } from 'node:util';

import type { Problem } from 'src/types/problem';
import type { Credentials } from 'src/types/server';
import { cleanToken, isValidHeaderValue } from 'src/utils/secrets';
import { SECOND_MS } from 'src/utils/time';

const USAGE = `Usage: UNRAID_API_KEY=KEY [UNRAID_AGENT_TOKEN=TOKEN] npm run -s probe -- ADDRESS
  [--reads N] [--every SECONDS] [--allow-self-signed] [--state FILE] [--agent URL] [--away ADDRESS]`;

/** An address or key that rules out any request. It is printed as the report's problem. */
export class ProbeInputError extends Error {
  constructor(
    readonly kind: Problem['kind'],
    message: string,
  ) {
    super(message);
  }
}

function readCredentials(env: NodeJS.ProcessEnv): Credentials {
  const apiKey = cleanToken(env.UNRAID_API_KEY ?? '');
  const agentToken = cleanToken(env.UNRAID_AGENT_TOKEN ?? '');
  if (!apiKey) {
    throw new ProbeInputError(
      'bad_key',
      'UNRAID_API_KEY is not set. Set it to an API key of the server.',
    );
  }
  if (!isValidHeaderValue(apiKey) || !isValidHeaderValue(agentToken)) {
    throw new ProbeInputError(
      'bad_key',
      'UNRAID_API_KEY and UNRAID_AGENT_TOKEN must be printable ASCII.',
    );
  }
  return { apiKey, agentToken: agentToken || null, proxyHeaders: [] };
}

export function parseProbeOptions(args: string[], env: NodeJS.ProcessEnv) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      reads: { type: 'string', default: '1' },
      every: { type: 'string', default: '5' },
      'allow-self-signed': { type: 'boolean', default: false },
      state: { type: 'string' },
      agent: { type: 'string' },
      away: { type: 'string' },
    },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  const readCount = Number(values.reads);
  if (!Number.isInteger(readCount) || readCount < 1) {
    throw new Error(`--reads must be a positive integer, got "${values.reads}"`);
  }
  const intervalSec = Number(values.every);
  if (!Number.isFinite(intervalSec) || intervalSec < 0) {
    throw new Error(`--every must be a non-negative number of seconds, got "${values.every}"`);
  }
  return {
    address: positionals.join(' '),
    awayAddress: values.away,
    agentAddress: values.agent,
    allowSelfSigned: values['allow-self-signed'],
    statePath: values.state,
    readCount,
    intervalMs: intervalSec * SECOND_MS,
    credentials: readCredentials(env),
  };
}

export type ProbeOptions = ReturnType<typeof parseProbeOptions>;
