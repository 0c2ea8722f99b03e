import { setTimeout as sleep } from 'node:timers/promises';

import { createNodeNetwork } from 'dev/device/nodeNetwork';
import type { HttpRequest } from 'src/types/network';

import { runningServers, waitUntil } from '../../support/standIn';

/** A host name that is not local. Requests for it go to loopback. */
const REMOTE_HOSTNAME = 'nas.example.test';

const pendingRequests = new Set<HttpRequest>();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(() => {
  jest.useRealTimers();
});

export function buildRemoteUrl(loopbackUrl: string) {
  return loopbackUrl.replace('127.0.0.1', REMOTE_HOSTNAME);
}

function buildLoopbackUrl(url: string) {
  const loopbackUrl = url.replace(REMOTE_HOSTNAME, '127.0.0.1');
  if (new URL(loopbackUrl).hostname !== '127.0.0.1') {
    throw new Error(`url ${url} does not belong to a stand-in`);
  }
  return loopbackUrl;
}

export function createTestNetwork() {
  const nodeNetwork = createNodeNetwork();
  const network = {
    requests: [] as HttpRequest[],
    /** Runs before each request is sent. */
    onRequest(_request: HttpRequest) {},
    async request(request: HttpRequest) {
      const mappedRequest = { ...request, url: buildLoopbackUrl(request.url) };
      network.requests.push(request);
      network.onRequest(request);
      pendingRequests.add(mappedRequest);
      const result = await nodeNetwork.request(mappedRequest);
      pendingRequests.delete(mappedRequest);
      return result;
    },
    openSocket: (request, onEvent) =>
      nodeNetwork.openSocket({ ...request, url: buildLoopbackUrl(request.url) }, onEvent),
  };
  return network;
}

function isHanging({ url }: HttpRequest) {
  const { origin } = new URL(url);
  const nas = runningServers.find(each =>
    [each.httpUrl, each.httpsUrl, each.agentUrl].includes(origin),
  );
  const scenarios = nas?.getScenarios() ?? [];
  return (
    scenarios.includes('hanging') || (scenarios.includes('http-hanging') && origin === nas.httpUrl)
  );
}

/** Awaits `promise`. Fake time advances only while no stand-in is about to answer. */
export async function runWithTimers<Result>(promise: Promise<Result>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await sleep(1);
  await waitUntil(() => {
    if (!isSettled && [...pendingRequests].every(isHanging)) {
      jest.advanceTimersToNextTimer();
    }
    return isSettled;
  });
  return promise;
}
