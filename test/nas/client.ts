import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { createClient } from 'graphql-ws';
import WebSocket from 'ws';
import { ADMIN_KEY } from 'dev/nas';

const subscriptions = [];

afterEach(() => Promise.all(subscriptions.splice(0).map(results => results.return())));

/** Resolves with the response once its headers arrive. Accepts the stand-in's certificate. */
export async function openRequest(url, { body, ...options } = {}) {
  const transport = url.startsWith('https') ? https : http;
  const request = transport.request(url, { agent: false, rejectUnauthorized: false, ...options });
  const [response] = await once(request.end(body), 'response');
  return response;
}

export async function sendRequest(url, options) {
  const response = await openRequest(url, options);
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

export function postQuery(origin, query, { key = ADMIN_KEY, headers, signal } = {}) {
  return sendRequest(`${origin}/graphql`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(key && { 'x-api-key': key }), ...headers },
    body: JSON.stringify({ query }),
    signal,
  });
}

export async function runQuery(nas, query, options) {
  const { status, body } = await postQuery(nas.httpUrl, query, options);
  return { status, ...JSON.parse(body) };
}

export function openSubscription(origin, query, key = ADMIN_KEY) {
  const client = createClient({
    url: `${origin.replace('http', 'ws')}/graphql`,
    connectionParams: { 'x-api-key': key },
    retryAttempts: 0,
    webSocketImpl: class extends WebSocket {
      constructor(url, protocol) {
        super(url, protocol, { rejectUnauthorized: false });
      }
    },
  });
  const results = client.iterate({ query });
  subscriptions.push(results);
  return results;
}
