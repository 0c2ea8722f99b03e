import * as v from 'valibot';

import type { HttpResponse } from 'src/types/network';
import type { Problem } from 'src/types/problem';
import { isHttpsUrl, parseWebUrl } from 'src/utils/hosts';
import { listOfValid, parseJson, parseOrNull } from 'src/utils/lenientSchemas';

import { ProblemError, SchemaChangedError } from '../errors';

const errorSchema = v.object({
  message: v.fallback(v.string(), ''),
  path: v.fallback(v.array(v.union([v.string(), v.number()])), []),
  extensions: v.fallback(v.object({ code: v.string() }), { code: '' }),
});

const replySchema = v.pipe(
  v.object({
    data: v.nullish(v.record(v.string(), v.unknown()), null),
    errors: v.optional(listOfValid(errorSchema), []),
  }),
  v.check(reply => reply.data !== null || reply.errors.length > 0),
);

export type GraphqlError = v.InferOutput<typeof errorSchema>;
export type GraphqlReply = v.InferOutput<typeof replySchema>;

interface RequestContext {
  baseUrl: string;
  hasKey: boolean;
  /** False until an Unraid API has answered at this address. */
  isConnected: boolean;
}

const SIGN_IN_PAGE = /type=["']?password|\b(sign|log)[ -]?in\b/i;
const SIGN_IN_PROBLEM: Problem = { kind: 'not_unraid', cause: 'sign_in_page' };

function classifyRedirect(location: string, baseUrl: string): Problem {
  const target = parseWebUrl(location, baseUrl);
  // Unraid's redirect to https keeps the path. A sign-in page has a path or a query of its own.
  const isApiAddress = target && ['/', '/graphql'].includes(target.pathname) && !target.search;
  return isApiAddress && target.protocol === 'https:' && target.origin !== baseUrl
    ? { kind: 'redirect', location: target.origin }
    : SIGN_IN_PROBLEM;
}

function classifyStatus(
  { status, headers }: HttpResponse,
  request: RequestContext,
): Problem | null {
  if (status >= 300 && status < 400) {
    return classifyRedirect(headers.location ?? '', request.baseUrl);
  }
  if (status === 401 || status === 403) {
    // Without a key, this is some other device's own sign-in and says nothing about the key.
    return request.hasKey ? { kind: 'bad_key' } : SIGN_IN_PROBLEM;
  }
  // 502 to 504, and Cloudflare's 520 to 530.
  return status >= 502 ? { kind: 'unreachable', cause: 'gateway' } : null;
}

function classifyNonGraphqlBody({ status, body }: HttpResponse, request: RequestContext): Problem {
  const firstCharacter = body.trimStart()[0];
  if (firstCharacter === '<' && status === 404 && isHttpsUrl(request.baseUrl)) {
    return { kind: 'not_unraid', cause: 'strict_ssl' };
  }
  if (firstCharacter === '<' && SIGN_IN_PAGE.test(body)) {
    return SIGN_IN_PROBLEM;
  }
  const isTruncatedReply = /^\s*\{\s*"(data|errors)"/.test(body);
  return { kind: request.isConnected || isTruncatedReply ? 'bad_reply' : 'not_unraid' };
}

/** Returns the reply, or throws when the response rules out every part of the server. */
export function parseGraphqlReply(response: HttpResponse, request: RequestContext): GraphqlReply {
  const reply = parseOrNull(replySchema, parseJson(response.body));
  if (!reply?.data) {
    if (response.body.includes('The CORS policy for this site')) {
      throw new ProblemError({ kind: 'too_old' });
    }
    if (response.body.includes('Graphql is offline')) {
      throw new ProblemError({ kind: 'api_off' });
    }
  }
  if (reply?.errors.some(error => error.extensions.code === 'SANDBOX_DISABLED')) {
    // The API's own 403: a proxy turned the POST into a GET. It says nothing about the key.
    throw new ProblemError({ kind: 'bad_reply' });
  }
  const statusProblem = classifyStatus(response, request);
  if (statusProblem || !reply) {
    throw new ProblemError(statusProblem ?? classifyNonGraphqlBody(response, request));
  }

  for (const { extensions, message } of reply.errors) {
    if (extensions.code === 'UNAUTHENTICATED') {
      throw new ProblemError({ kind: request.hasKey ? 'bad_key' : 'not_unraid' });
    }
    if (extensions.code === 'GRAPHQL_VALIDATION_FAILED') {
      throw request.isConnected ? new SchemaChangedError() : new ProblemError({ kind: 'too_old' });
    }
    if (message.includes('state was not loaded')) {
      throw new ProblemError({ kind: 'api_off', cause: 'api_starting' });
    }
  }
  return reply;
}
