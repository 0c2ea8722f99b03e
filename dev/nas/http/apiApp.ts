import { Readable } from 'node:stream';
import { expressMiddleware } from '@as-integrations/express5';
import cors from 'cors';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import type { RequestContext } from 'dev/nas/api/access';
import { getApolloServer } from 'dev/nas/api/apollo';
import { getSchemaVersion, type Runtime, waitMs } from 'dev/nas/runtime';
import { advanceState } from 'dev/nas/state/advanceState';
import { recordTraffic, type TrafficEntry } from 'dev/nas/traffic';
import {
  createErrorPage,
  createJsonReply,
  type Endpoint,
  interceptRequest,
  isHanging,
  type StaticReply,
} from './interception';

const UNFINISHED_JSON = '{"data":{"array":{"state":"STARTED","disks":[{"name":"';
const ENDLESS_CHUNK = Buffer.alloc(65_536, 'x');

function getTrafficEntry(response: Response): TrafficEntry {
  return response.locals.trafficEntry;
}

function sendReply(response: Response, { status, headers, body }: StaticReply): void {
  response.status(status).set(headers).send(body);
}

function sendRefusal(response: Response, status: number, code: string, message: string): void {
  sendReply(response, createJsonReply(status, { errors: [{ message, extensions: { code } }] }));
}

function sendEndlessReply(response: Response): void {
  const entry = getTrafficEntry(response);
  entry.status = 200;
  response.type('json').write(UNFINISHED_JSON);
  const chunks = new Readable({
    read() {
      entry.bytes += ENDLESS_CHUNK.length;
      this.push(ENDLESS_CHUNK);
    },
  });
  chunks.pipe(response);
}

function delayAndIntercept(runtime: Runtime, endpoint: Endpoint): RequestHandler {
  const { state, flags } = runtime;
  return async (request, response, next) => {
    if (isHanging(runtime, endpoint)) {
      return;
    }
    await waitMs(runtime, state.latencyMs + (flags.has('slow') ? state.slowReplyMs : 0));
    const reply = interceptRequest(runtime, endpoint, request);
    if (reply) {
      sendReply(response, reply);
    } else {
      next();
    }
  };
}

function answerWithoutExecuting(runtime: Runtime): RequestHandler {
  const { flags } = runtime;
  return (request, response, next) => {
    // `__type` is refused from 4.37.8.
    const refusedFieldPattern =
      getSchemaVersion(runtime) === '4.37.19' ? /\b__(schema|type)\b/ : /\b__schema\b/;
    if (flags.has('truncated-reply')) {
      response.type('json').send(UNFINISHED_JSON);
    } else if (flags.has('html-reply')) {
      sendReply(response, createErrorPage(200));
    } else if (flags.has('endless-reply')) {
      sendEndlessReply(response);
    } else if (request.method === 'GET') {
      sendRefusal(
        response,
        403,
        'SANDBOX_DISABLED',
        'GraphQL sandbox is disabled. Enable it in the API settings.',
      );
    } else if (refusedFieldPattern.test(getTrafficEntry(response).query)) {
      sendRefusal(
        response,
        400,
        'INTROSPECTION_DISABLED',
        'GraphQL introspection is not allowed, but the current request is for introspection.',
      );
    } else {
      next();
    }
  };
}

function createContext(runtime: Runtime, request: Request): RequestContext {
  return { runtime, apiKey: request.get('x-api-key'), recordedFields: new Set() };
}

function executeOperation(runtime: Runtime): RequestHandler {
  return async (request, response, next) => {
    await runtime.networkRead;
    const server = await getApolloServer(getSchemaVersion(runtime));
    const contextValue = createContext(runtime, request);
    advanceState(runtime.state);
    const isUpdate = /\bupdateContainer\s*\(/.test(getTrafficEntry(response).query);
    if (isUpdate && runtime.flags.has('slow-update')) {
      // nginx times out while the API continues the mutation.
      void server.executeOperation(request.body, { contextValue });
      await waitMs(runtime, runtime.state.gatewayTimeoutMs);
      sendReply(response, createErrorPage(504));
    } else {
      await expressMiddleware(server, { context: async () => contextValue })(
        request,
        response,
        next,
      );
    }
  };
}

export function createApiApp(runtime: Runtime, endpoint: Endpoint): Express {
  return express()
    .disable('etag')
    .disable('x-powered-by')
    .use(recordTraffic(runtime.traffic, endpoint.scheme))
    .use(delayAndIntercept(runtime, endpoint))
    .use(cors())
    .use(answerWithoutExecuting(runtime))
    .use(executeOperation(runtime));
}
