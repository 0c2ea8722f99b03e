import type { GenericSchema } from 'valibot';

import type { PartState } from 'src/types/cache';
import { parseOrNull } from 'src/utils/lenientSchemas';

import { ProblemError } from '../errors';
import type { GraphqlError, GraphqlReply } from './graphqlReply';

const SERVICE_OFF_MESSAGE =
  /Docker socket unavailable|VMs are not available|Failed to get UPS data|Parity history file not found/;

/** The state of the part that failed with `error`. */
export function classifyPartError(error: GraphqlError | undefined): PartState {
  if (error?.extensions.code === 'FORBIDDEN') {
    return 'forbidden';
  }
  return error && SERVICE_OFF_MESSAGE.test(error.message) ? 'off' : 'failed';
}

/** For a query that has no useful partial result. */
export function requireData<Data>(schema: GenericSchema<unknown, Data>, reply: GraphqlReply): Data {
  const data = parseOrNull(schema, reply.data);
  if (data === null) {
    const isForbidden = classifyPartError(reply.errors[0]) === 'forbidden';
    throw new ProblemError({ kind: isForbidden ? 'forbidden' : 'bad_reply' });
  }
  return data;
}
