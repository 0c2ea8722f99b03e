import { createNativeNetwork } from 'src/native/network';

const REQUEST = {
  method: 'POST',
  url: 'https://tower.test/graphql',
  headers: { accept: 'application/json' },
  body: '{}',
  pin: null,
  timeoutMs: 1000,
  maxBytes: 2000,
  sendOnce: true,
};
const SOCKET_REQUEST = { url: 'wss://tower.test', subprotocol: 'echo', headers: {}, pin: null };
const RESPONSE = { status: 200, headers: { server: 'nginx' }, body: 'ok' };

function setUpNetwork(reply = RESPONSE) {
  const listeners = new Set();
  const nativeModule = {
    request: jest.fn().mockResolvedValue(reply),
    openSocket: jest.fn(),
    sendMessage: jest.fn(),
    cancelCall: jest.fn(),
    onSocketEvent(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const network = createNativeNetwork(nativeModule);

  function openSocket() {
    const events = [];
    const socket = network.openSocket(SOCKET_REQUEST, event => events.push(event));
    const [callId] = nativeModule.openSocket.mock.lastCall;
    const emitEvent = (kind, text = '') =>
      listeners.forEach(listener => listener({ callId, kind, text }));
    return { socket, callId, events, emitEvent };
  }

  return { network, nativeModule, openSocket };
}

test('a null pin reaches the module as an empty string', async () => {
  const { network, nativeModule } = setUpNetwork();
  const { method, url, headers, body } = REQUEST;
  const expectedArguments = [expect.any(String), method, url, headers, body, '', 1000, 2000, true];

  expect(await network.request(REQUEST)).toEqual(RESPONSE);
  expect(nativeModule.request).toHaveBeenCalledWith(...expectedArguments);
});

test.each([
  [{ failure: 'timeout' }, null],
  [{ failure: 'certificate', fingerprint: 'ab12' }, 'ab12'],
])('the reply %j is a failure with fingerprint %s', async (reply, fingerprint) => {
  const { network } = setUpNetwork({ status: 0, headers: {}, body: '', ...reply });

  expect(await network.request(REQUEST)).toEqual({ failure: reply.failure, fingerprint });
});

test('a request that is already aborted is not sent', async () => {
  const { network, nativeModule } = setUpNetwork();

  const result = await network.request({ ...REQUEST, signal: AbortSignal.abort() });

  expect(result.failure).toBe('cancelled');
  expect(nativeModule.request).not.toHaveBeenCalled();
});

test('aborting cancels that call only', async () => {
  const { network, nativeModule } = setUpNetwork();
  const controller = new AbortController();
  const results = [{ ...REQUEST, signal: controller.signal }, REQUEST].map(network.request);

  controller.abort();
  await Promise.all(results);

  const [[abortedId], [otherId]] = nativeModule.request.mock.calls;
  expect(abortedId).not.toBe(otherId);
  expect(nativeModule.cancelCall.mock.calls).toEqual([[abortedId]]);
});

test('a socket receives its own events only', () => {
  const { openSocket } = setUpNetwork();
  const [first, second] = [openSocket(), openSocket()];

  first.emitEvent('open');
  first.emitEvent('message', 'hello');

  expect(first.events).toEqual([{ kind: 'open' }, { kind: 'message', text: 'hello' }]);
  expect(second.events).toEqual([]);
});

test('close is the last event', () => {
  const { events, emitEvent } = setUpNetwork().openSocket();

  emitEvent('close');
  emitEvent('message', 'late');

  expect(events).toEqual([{ kind: 'close' }]);
});

test('a socket sends only while it is open', () => {
  const { nativeModule, openSocket } = setUpNetwork();
  const { socket, callId, emitEvent } = openSocket();

  socket.send('before');
  emitEvent('open');
  socket.send('during');
  emitEvent('close');
  socket.send('after');

  expect(nativeModule.sendMessage.mock.calls).toEqual([[callId, 'during']]);
});
