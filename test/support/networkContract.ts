import { EventEmitter, on } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { ADMIN_KEY, type Nas, startNas } from 'dev/nas';
import type { HttpRequest, Network, SocketEvent } from 'src/types/network';

const WRONG_PIN = '0'.repeat(64);
const TYPENAME_REPLY = { data: { __typename: 'Query' } };

/** What every implementation of `Network` must do, shown against the stand-in server. */
export function describeNetworkContract(name: string, createNetwork: () => Network): void {
  describe(`Network contract: ${name}`, () => {
    let nas: Nas;
    let network: Network;

    beforeEach(async () => {
      nas = await startNas();
      network = createNetwork();
    });

    afterEach(() => nas.close());

    function sendQuery(origin: string, overrides: Partial<HttpRequest> = {}) {
      return network.request({
        method: 'POST',
        url: `${origin}/graphql`,
        headers: { 'content-type': 'application/json', 'x-api-key': ADMIN_KEY },
        body: JSON.stringify({ query: '{ __typename }' }),
        pin: null,
        timeoutMs: 20_000,
        maxBytes: 100_000,
        sendOnce: false,
        ...overrides,
      });
    }

    function openSocket(origin: string, pin: string | null = null) {
      const emitter = new EventEmitter();
      const events = on(emitter, 'event');
      const url = `${origin.replace('http', 'ws')}/graphql`;
      const socket = network.openSocket(
        { url, pin, subprotocol: 'graphql-transport-ws', headers: { 'x-api-key': ADMIN_KEY } },
        event => emitter.emit('event', event),
      );
      const readEvent = async (): Promise<SocketEvent> => (await events.next()).value[0];
      return { socket, readEvent };
    }

    describe('a request', () => {
      test('resolves with the status, lower-case header names and body', async () => {
        expect(await sendQuery(nas.httpUrl)).toMatchObject({
          status: 200,
          headers: { 'content-type': expect.stringContaining('json') },
          body: expect.stringContaining(JSON.stringify(TYPENAME_REPLY)),
        });
      });

      test('sends its headers and its body as UTF-8', async () => {
        const body = JSON.stringify({ query: '{ __typename } # Größe 塔 🔔' });
        await sendQuery(nas.httpUrl, { body });
        expect(nas.traffic).toMatchObject([
          { method: 'POST', headers: { 'x-api-key': ADMIN_KEY }, body },
        ]);
      });

      test('decodes the reply as UTF-8', async () => {
        nas.state.hostname = 'Größe 塔 🔔';
        const body = JSON.stringify({ query: '{ info { os { hostname } } }' });
        expect(await sendQuery(nas.httpUrl, { body })).toMatchObject({
          body: expect.stringContaining(nas.state.hostname),
        });
      });

      test('can use GET', async () => {
        await sendQuery(nas.httpUrl, { method: 'GET', body: '' });
        expect(nas.traffic).toMatchObject([{ method: 'GET', path: '/graphql' }]);
      });

      test('resolves with an error status', async () => {
        nas.setScenario('proxy-401');
        expect(await sendQuery(nas.httpUrl)).toMatchObject({ status: 401 });
      });

      test('returns a redirect without following it', async () => {
        nas.setScenario('redirect');
        expect(await sendQuery(nas.httpUrl, { pin: nas.fingerprint })).toMatchObject({
          status: 302,
          headers: { location: `${nas.httpsUrl}/graphql` },
        });
        expect(nas.traffic).toMatchObject([{ channel: 'http' }]);
      });

      test('fails as unreachable when the connection is reset', async () => {
        nas.setScenario('unreachable');
        expect(await sendQuery(nas.httpUrl)).toEqual({ failure: 'unreachable', fingerprint: null });
      });

      test('fails as unreachable when the connection is reset during the handshake', async () => {
        nas.setScenario('unreachable');
        expect(await sendQuery(nas.httpsUrl)).toMatchObject({ failure: 'unreachable' });
      });

      test('fails as unreachable for an invalid URL', async () => {
        expect(await sendQuery('http://[')).toMatchObject({ failure: 'unreachable' });
      });

      test('times out when the server does not answer', async () => {
        nas.setScenario('hanging');
        const result = await sendQuery(nas.httpUrl, { timeoutMs: 100 });
        expect(result).toMatchObject({ failure: 'timeout' });
      });

      test('times out while the body is still arriving', async () => {
        nas.setScenario('endless-reply');
        const result = await sendQuery(nas.httpUrl, { timeoutMs: 100, maxBytes: 2 ** 30 });
        expect(result).toMatchObject({ failure: 'timeout' });
      });

      test('refuses a body longer than maxBytes', async () => {
        const result = await sendQuery(nas.httpUrl, { maxBytes: 10 });
        expect(result).toMatchObject({ failure: 'too_large' });
      });

      test('stops reading an endless body at maxBytes', async () => {
        nas.setScenario('endless-reply');
        expect(await sendQuery(nas.httpUrl)).toMatchObject({ failure: 'too_large' });
      });

      test('is cancelled by its signal', async () => {
        nas.setScenario('hanging');
        const controller = new AbortController();
        const result = sendQuery(nas.httpUrl, { signal: controller.signal });
        while (nas.traffic.length === 0) {
          await sleep(5);
        }
        controller.abort();
        expect(await result).toMatchObject({ failure: 'cancelled' });
      });

      test('is not sent when its signal is already aborted', async () => {
        const result = await sendQuery(nas.httpUrl, { signal: AbortSignal.abort() });
        expect(result).toMatchObject({ failure: 'cancelled' });
        expect(nas.traffic).toEqual([]);
      });
    });

    describe('a self-signed certificate', () => {
      test('is accepted with its pin, whatever host it names', async () => {
        const result = await sendQuery(nas.httpsUrl, { pin: nas.fingerprint });
        expect(result).toMatchObject({ status: 200 });
      });

      describe.each([
        ['a wrong pin', WRONG_PIN],
        ['no pin', null],
      ])('with %s', (_label, pin) => {
        test('is refused before the key is sent, and its fingerprint is reported', async () => {
          const result = await sendQuery(nas.httpsUrl, { pin });
          expect(result).toEqual({ failure: 'certificate', fingerprint: nas.fingerprint });
          // A later round trip gives the server time to record anything that was sent.
          await sendQuery(nas.httpUrl);
          expect(nas.traffic).toMatchObject([{ channel: 'http' }]);
        });

        test('is refused although a pinned connection is open', async () => {
          await sendQuery(nas.httpsUrl, { pin: nas.fingerprint });
          expect(await sendQuery(nas.httpsUrl, { pin })).toMatchObject({ failure: 'certificate' });
        });

        test('closes a socket before its handshake is sent', async () => {
          expect(await openSocket(nas.httpsUrl, pin).readEvent()).toEqual({ kind: 'close' });
          await sendQuery(nas.httpUrl);
          expect(nas.traffic).toMatchObject([{ channel: 'http' }]);
        });
      });

      test('is refused once it has changed', async () => {
        const pin = nas.fingerprint;
        await sendQuery(nas.httpsUrl, { pin });
        nas.setScenario('changed-certificate');
        const result = await sendQuery(nas.httpsUrl, { pin });
        expect(result).toEqual({ failure: 'certificate', fingerprint: nas.fingerprint });
      });
    });

    describe('a socket', () => {
      test.each(['httpUrl', 'httpsUrl'] as const)('exchanges messages at %s', async urlName => {
        const { socket, readEvent } = openSocket(nas[urlName], nas.fingerprint);
        expect(await readEvent()).toEqual({ kind: 'open' });
        socket.send(JSON.stringify({ type: 'connection_init' }));
        expect(await readEvent()).toEqual({ kind: 'message', text: '{"type":"connection_ack"}' });
        socket.close();
      });

      test('sends its headers in the handshake', async () => {
        const { socket, readEvent } = openSocket(nas.httpUrl);
        await readEvent();
        expect(nas.traffic).toMatchObject([{ headers: { 'x-api-key': ADMIN_KEY } }]);
        socket.close();
      });

      test('reports a local close', async () => {
        const { socket, readEvent } = openSocket(nas.httpUrl);
        await readEvent();
        socket.close();
        expect(await readEvent()).toEqual({ kind: 'close' });
      });

      test('can be closed during its handshake', async () => {
        nas.setScenario('hanging');
        const { socket, readEvent } = openSocket(nas.httpUrl);
        socket.close();
        expect(await readEvent()).toEqual({ kind: 'close' });
      });

      test('reports a lost connection', async () => {
        const { readEvent } = openSocket(nas.httpUrl);
        await readEvent();
        nas.setScenario('unreachable');
        expect(await readEvent()).toEqual({ kind: 'close' });
      });

      test('follows no redirect', async () => {
        nas.setScenario('redirect');
        const { readEvent } = openSocket(nas.httpUrl, nas.fingerprint);
        expect(await readEvent()).toEqual({ kind: 'close' });
        expect(nas.traffic).toMatchObject([{ channel: 'ws' }]);
      });
    });
  });
}
