import { once } from 'node:events';
import https from 'node:https';
import { gzipSync } from 'node:zlib';
import { generate as generateCertificate } from 'selfsigned';

import { createNativeNetwork } from 'src/native/network';

import { describeNetworkContract } from '../../support/networkContract';
import { startJvmModule } from './jvmModule';

let trustedCertificate;
let jvm;

beforeAll(async () => {
  trustedCertificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: 'localhost' }] }],
  });
  jvm = startJvmModule(trustedCertificate.cert);
});
afterAll(() => jvm.stop());

describeNetworkContract('Android network core', () => createNativeNetwork(jvm.nativeModule));

describe('against a server that the system trusts', () => {
  let server;
  let respond;

  beforeEach(async () => {
    respond = jest.fn(response => response.end());
    const { cert, private: key } = trustedCertificate;
    server = https.createServer({ cert, key }, (request, response) =>
      request.resume().on('end', () => respond(response, request)),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(() => server.close().closeAllConnections());

  function sendRequest({ host = 'localhost', ...overrides } = {}) {
    return createNativeNetwork(jvm.nativeModule).request({
      method: 'POST',
      url: `https://${host}:${server.address().port}`,
      headers: {},
      body: '{}',
      pin: null,
      timeoutMs: 20_000,
      maxBytes: 1000,
      sendOnce: false,
      ...overrides,
    });
  }

  test('no pin is needed', async () => {
    expect(await sendRequest()).toMatchObject({ status: 200 });
  });

  test('a host that the certificate does not name is refused', async () => {
    expect(await sendRequest({ host: '127.0.0.1' })).toEqual({
      failure: 'certificate',
      fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  test('a different pin overrides system trust', async () => {
    expect(await sendRequest({ pin: '0'.repeat(64) })).toMatchObject({ failure: 'certificate' });
  });

  test.each([
    { sendOnce: false, sendCount: 2 },
    { sendOnce: true, sendCount: 1 },
  ])(
    'with sendOnce=$sendOnce, a request that loses its pooled connection is sent $sendCount time(s)',
    async ({ sendOnce, sendCount }) => {
      await sendRequest();
      respond.mockClear().mockImplementationOnce(response => response.destroy());

      await sendRequest({ sendOnce });

      expect(respond).toHaveBeenCalledTimes(sendCount);
    },
  );

  test('a cookie is not sent back', async () => {
    respond.mockImplementationOnce(response => response.setHeader('set-cookie', 'id=1').end());

    await sendRequest();
    await sendRequest();

    expect(respond.mock.calls[1][1].headers.cookie).toBeUndefined();
  });

  test('a body of exactly maxBytes is accepted', async () => {
    respond.mockImplementation(response => response.end('12345'));

    expect(await sendRequest({ maxBytes: 5 })).toMatchObject({ body: '12345' });
  });

  test('maxBytes applies to the decompressed body', async () => {
    respond.mockImplementation(response =>
      response.setHeader('content-encoding', 'gzip').end(gzipSync('x'.repeat(1001))),
    );

    expect(await sendRequest({ maxBytes: 1000 })).toMatchObject({ failure: 'too_large' });
  });

  test('a header value with a line break is not sent', async () => {
    const result = await sendRequest({ headers: { 'x-api-key': 'first\r\nsecond: line' } });

    expect(result).toMatchObject({ failure: 'unreachable' });
    expect(respond).not.toHaveBeenCalled();
  });
});
