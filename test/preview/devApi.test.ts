import { once } from 'node:events';

import { startNas } from 'dev/nas';
import { createDevApi } from 'dev/preview/server/devApi';

let nas;
let server;
let origin;

beforeEach(async () => {
  nas = await startNas();
  server = createDevApi([nas]).listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => Promise.all([nas.close(), once(server.close(), 'close')]));

async function postScenario(overrides = {}, requestOrigin = origin) {
  const response = await fetch(`${origin}/dev-api/scenario`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', origin: requestOrigin },
    body: JSON.stringify({ serverIndex: 0, name: 'slow', isEnabled: true, ...overrides }),
  });
  return response.status;
}

test('enables a scenario', async () => {
  await postScenario();
  expect(nas.getScenarios()).toEqual(['slow']);
});

test('refuses another origin', async () => {
  expect(await postScenario({}, 'http://example.test')).toBe(403);
  expect(nas.getScenarios()).toEqual([]);
});

test.each([{ name: 'unknown' }, { serverIndex: 1 }])('rejects %j', async overrides => {
  expect(await postScenario(overrides)).toBe(400);
});
