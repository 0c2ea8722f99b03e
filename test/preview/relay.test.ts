import { once } from 'node:events';
import { createServer } from 'node:http';
import WebSocket from 'ws';

import { RELAY_PATH } from 'dev/preview/relay/protocol';
import { createRelayNetwork } from 'dev/preview/relay/relayNetwork';
import { attachRelay } from 'dev/preview/relay/relayServer';

import { describeNetworkContract } from '../support/networkContract';

// The server has no request listener, so an HTTP request to it stays unanswered.
const server = createServer();
const connections = [];
let port;

function openConnection(headers = { origin: `http://127.0.0.1:${port}` }) {
  const connection = new WebSocket(`ws://127.0.0.1:${port}${RELAY_PATH}`, { headers });
  // Unlike a browser's WebSocket, this one throws an error that has no listener.
  connection.on('error', () => {});
  connections.push(connection);
  return connection;
}

function sendUnansweredRequest(network, timeoutMs = 20_000) {
  return network.request({
    method: 'GET',
    url: `http://127.0.0.1:${port}`,
    headers: {},
    body: '',
    pin: null,
    timeoutMs,
    maxBytes: 1000,
    sendOnce: false,
  });
}

beforeAll(async () => {
  attachRelay(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  port = server.address().port;
});

afterEach(() => connections.splice(0).forEach(connection => connection.terminate()));

afterAll(() => once(server.close(), 'close'));

describeNetworkContract('the relay', () => createRelayNetwork(openConnection));

test.each([
  ['another site', () => ({ origin: 'http://example.test' })],
  ['another port on loopback', () => ({ origin: `http://127.0.0.1:${port + 1}` })],
  ['a sandboxed page', () => ({ origin: 'null' })],
  ['a client with no origin', () => ({})],
  [
    'a DNS name rebound to loopback',
    () => ({ origin: `http://example.test:${port}`, host: `example.test:${port}` }),
  ],
])('the relay refuses %s', async (_label, getHeaders) => {
  await expect(once(openConnection(getHeaders()), 'open')).rejects.toThrow('403');
});

test.each(['not JSON', '{"type":"request","callId":1}'])(
  'the relay closes a connection that sends %s',
  async message => {
    const connection = openConnection();
    await once(connection, 'open');
    connection.send(message);
    const [closeCode] = await once(connection, 'close');
    expect(closeCode).toBe(1007);
  },
);

test('going offline fails a request in progress and closes its connection', async () => {
  const network = createRelayNetwork(openConnection);
  const result = sendUnansweredRequest(network);
  const [, response] = await once(server, 'request');
  network.setOnline(false);
  await once(response, 'close');
  expect(await result).toMatchObject({ failure: 'unreachable' });
});

test('the page connects to the relay again after losing it', async () => {
  const network = createRelayNetwork(openConnection);
  const result = sendUnansweredRequest(network);
  await once(server, 'request');
  connections[0].terminate();
  expect(await result).toMatchObject({ failure: 'unreachable' });
  expect(await sendUnansweredRequest(network, 20)).toMatchObject({ failure: 'timeout' });
});
