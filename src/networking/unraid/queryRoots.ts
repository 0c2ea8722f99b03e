import { dequal } from 'dequal/lite';
import type * as v from 'valibot';

import type { PartState } from 'src/types/cache';
import { parseOrNull } from 'src/utils/lenientSchemas';

import { ProblemError } from '../errors';
import { listRoots, type QueryPlan, type Root } from './checkQuery';
import { arrayReplySchema, parityErrorsReplySchema, varsReplySchema } from './convert/array';
import { dockerReplySchema } from './convert/containers';
import { notificationsReplySchema } from './convert/notices';
import { infoReplySchema, meReplySchema, metricsReplySchema } from './convert/system';
import { vmsReplySchema } from './convert/vms';
import type { GraphqlReply } from './graphqlReply';
import { classifyPartError } from './partErrors';

const ROOT_SCHEMAS = {
  info: infoReplySchema,
  me: meReplySchema,
  metrics: metricsReplySchema,
  array: arrayReplySchema,
  vars: varsReplySchema,
  parityHistory: parityErrorsReplySchema,
  docker: dockerReplySchema,
  vms: vmsReplySchema,
  notifications: notificationsReplySchema,
} satisfies Record<Root, v.GenericSchema>;

export interface RootResults {
  /** Validated replies of the roots that answered. */
  data: { [Name in Root]?: v.InferOutput<(typeof ROOT_SCHEMAS)[Name]> };
  /** The level at which each root in `data` was read. */
  levels: QueryPlan;
  states: Partial<Record<Root, PartState>>;
}

/** The last reply for each root, and what it validated to. */
export type ValidationCache = Map<Root, { input: unknown; output: unknown }>;

/** Most ticks repeat the disk, container and VM lists, and comparing costs less than validating. */
function validateRoot(root: Root, input: unknown, cache: ValidationCache): unknown {
  const previous = cache.get(root);
  if (previous && dequal(previous.input, input)) {
    return previous.output;
  }
  const output = parseOrNull(ROOT_SCHEMAS[root], input);
  cache.set(root, { input, output });
  return output;
}

/** Validates each root of `reply`. A root that another root's failure nulled gets no state. */
export function parseRoots(
  plan: QueryPlan,
  reply: GraphqlReply,
  cache: ValidationCache = new Map(),
): RootResults {
  const results: RootResults = { data: {}, levels: {}, states: {} };
  for (const root of listRoots(plan)) {
    const value = validateRoot(root, reply.data?.[root], cache);
    const error = reply.errors.find(each => each.path[0] === root);
    if (value) {
      Object.assign(results.data, { [root]: value });
      Object.assign(results.levels, { [root]: plan[root] });
      results.states[root] = 'ok';
    } else if (error || reply.data) {
      results.states[root] = classifyPartError(error);
    }
  }
  return results;
}

/** A root that answered in `earlier` stays usable when its request for more detail failed. */
export function mergeRootResults(earlier: RootResults, later: RootResults): RootResults {
  const levels = { ...earlier.levels, ...later.levels };
  const states = { ...earlier.states, ...later.states };
  for (const root of listRoots(levels)) {
    states[root] = 'ok';
  }
  return { data: { ...earlier.data, ...later.data }, levels, states };
}

/** One failing root makes all of `data` null, so the others are asked again without it. */
export async function queryRoots(
  plan: QueryPlan,
  sendPlan: (plan: QueryPlan) => Promise<GraphqlReply>,
  cache?: ValidationCache,
): Promise<RootResults> {
  if (listRoots(plan).length === 0) {
    return { data: {}, levels: {}, states: {} };
  }
  const results = parseRoots(plan, await sendPlan(plan), cache);
  const settledRoots = Object.keys(results.states) as Root[];
  if (settledRoots.length === 0) {
    throw new ProblemError({ kind: 'bad_reply' });
  }
  const remainingPlan = { ...plan };
  for (const root of settledRoots) {
    delete remainingPlan[root];
  }
  return mergeRootResults(results, await queryRoots(remainingPlan, sendPlan, cache));
}
