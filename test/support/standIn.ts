import { setTimeout as sleep } from 'node:timers/promises';

import { type Nas, startNas } from 'dev/nas';

export const runningServers: Nas[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map(nas => nas.close())));

/** The stand-in closes after the test. `apiVersion` may also be `latest`. */
export async function startTestNas({ apiVersion = '4.37', scenarios = [], ...options } = {}) {
  const isLatest = apiVersion === 'latest';
  const nas = await startNas({ ...options, apiVersion: isLatest ? '4.37' : apiVersion });
  runningServers.push(nas);
  nas.setScenario('latest-api', isLatest);
  scenarios.forEach(name => nas.setScenario(name));
  return nas;
}

/** Polls on real time, also while Jest's timers are fake. */
export async function waitUntil(predicate: () => unknown) {
  while (!predicate()) {
    await sleep(1, undefined, { ref: false });
  }
}
