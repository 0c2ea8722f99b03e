import { startNas } from 'dev/nas';
import { startNasOnPreferredPorts } from 'dev/preview/server/preferredPorts';

const getHttpPort = nas => Number(new URL(nas.httpUrl).port);

test('a preferred port that is free is used', async () => {
  const previous = await startNas();
  await previous.close();
  const nas = await startNasOnPreferredPorts({}, { httpPort: getHttpPort(previous) });
  await nas.close();
  expect(nas.httpUrl).toBe(previous.httpUrl);
});

test('a preferred port that is in use is replaced by a free one', async () => {
  const running = await startNas();
  const nas = await startNasOnPreferredPorts({}, { httpPort: getHttpPort(running) });
  await Promise.all([nas.close(), running.close()]);
  expect(nas.httpUrl).not.toBe(running.httpUrl);
});
