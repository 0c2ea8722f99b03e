import type { Network } from 'src/types/network';

import type { Spec } from './specs/NativeBelfry';

export type NetworkModule = Pick<
  Spec,
  'request' | 'openSocket' | 'sendMessage' | 'cancelCall' | 'onSocketEvent'
>;

const SYSTEM_TRUST = '';

let callCount = 0;

function createCallId(): string {
  callCount += 1;
  return String(callCount);
}

/** Uses no JS timer, because Android freezes them during a background check. */
export function createNativeNetwork(nativeModule: NetworkModule): Network {
  return {
    async request({ method, url, headers, body, pin, timeoutMs, maxBytes, sendOnce, signal }) {
      if (signal?.aborted) {
        return { failure: 'cancelled', fingerprint: null };
      }
      const callId = createCallId();
      const cancelCall = () => nativeModule.cancelCall(callId);
      signal?.addEventListener('abort', cancelCall);
      const reply = await nativeModule.request(
        callId,
        method,
        url,
        headers,
        body,
        pin ?? SYSTEM_TRUST,
        timeoutMs,
        maxBytes,
        sendOnce,
      );
      signal?.removeEventListener('abort', cancelCall);
      return reply.failure
        ? { failure: reply.failure, fingerprint: reply.fingerprint ?? null }
        : { status: reply.status, headers: reply.headers, body: reply.body };
    },

    openSocket({ url, subprotocol, headers, pin }, onEvent) {
      const callId = createCallId();
      let isOpen = false;
      const subscription = nativeModule.onSocketEvent(({ callId: eventCallId, kind, text }) => {
        if (eventCallId !== callId) {
          return;
        }
        isOpen = kind !== 'close';
        if (kind === 'close') {
          subscription.remove();
        }
        onEvent(kind === 'message' ? { kind, text } : { kind });
      });
      nativeModule.openSocket(callId, url, subprotocol, headers, pin ?? SYSTEM_TRUST);
      return {
        send(text) {
          if (isOpen) {
            nativeModule.sendMessage(callId, text);
          }
        },
        close: () => nativeModule.cancelCall(callId),
      };
    },
  };
}
