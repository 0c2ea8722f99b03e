import * as v from 'valibot';

import type { HttpFailure, HttpResponse, SocketEvent } from 'src/types/network';

/** All calls share one WebSocket here, since a browser opens only six HTTP connections per host. */
export const RELAY_PATH = '/relay';

const callId = v.number();
const targetEntries = {
  url: v.string(),
  headers: v.record(v.string(), v.string()),
  pin: v.nullable(v.string()),
};

export const commandSchema = v.variant('type', [
  v.object({
    type: v.literal('request'),
    callId,
    request: v.object({
      ...targetEntries,
      method: v.picklist(['GET', 'POST']),
      body: v.string(),
      timeoutMs: v.number(),
      maxBytes: v.number(),
      sendOnce: v.boolean(),
    }),
  }),
  v.object({
    type: v.literal('openSocket'),
    callId,
    request: v.object({ ...targetEntries, subprotocol: v.string() }),
  }),
  v.object({ type: v.literal('send'), callId, text: v.string() }),
  v.object({ type: v.literal('cancel'), callId }),
]);

export type RelayCommand = v.InferOutput<typeof commandSchema>;

export type RelayReply =
  | { type: 'result'; callId: number; result: HttpResponse | HttpFailure }
  | { type: 'socketEvent'; callId: number; event: SocketEvent };
