import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import { createNodeNetwork } from 'dev/device/nodeNetwork';

import { describeNetworkContract } from '../support/networkContract';

describeNetworkContract('Node', createNodeNetwork);

describe('a pooled connection', () => {
  let server;
  let request;
  let requestCount;

  // The server answers the first request of each connection and resets at the second.
  beforeEach(async () => {
    const usedSockets = new Set();
    requestCount = 0;
    server = createServer({ keepAliveTimeout: 120_000 }, ({ socket }, response) => {
      requestCount += 1;
      if (usedSockets.has(socket)) {
        socket.destroy();
      } else {
        usedSockets.add(socket);
        response.end();
      }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    request = {
      method: 'POST',
      url: `http://127.0.0.1:${server.address().port}`,
      headers: {},
      body: '{}',
      pin: null,
      timeoutMs: 120_000,
      maxBytes: 1000,
      sendOnce: false,
    };
  });

  afterEach(() => once(server.close(), 'close'));

  test('is replaced when it has gone stale', async () => {
    const network = createNodeNetwork();
    await network.request(request);
    expect(await network.request(request)).toMatchObject({ status: 200 });
    expect(requestCount).toBe(3);
  });

  test('does not resend a sendOnce request', async () => {
    const network = createNodeNetwork();
    await network.request(request);
    const result = await network.request({ ...request, sendOnce: true });
    expect(result).toMatchObject({ failure: 'unreachable' });
    expect(requestCount).toBe(2);
  });

  test('lets a process under --jitless exit', async () => {
    const script = `require('./dev/device/nodeNetwork').createNodeNetwork()
      .request(${JSON.stringify(request)}).then(result => console.log(JSON.stringify(result)))`;
    const nodeArguments = ['--jitless', '--require', 'tsx/cjs', '--eval', script];
    const { stdout } = await promisify(execFile)(process.execPath, nodeArguments);
    expect(JSON.parse(stdout)).toMatchObject({ status: 200 });
  });
});
