import { createHeadlessDevice } from 'dev/device/headlessDevice';
import { findByName, type Nas, type NasOptions } from 'dev/nas';
import { getActionKey } from 'src/monitoring/actions/actionKey';
import { runAction } from 'src/monitoring/actions/runAction';
import { runBackgroundCheck } from 'src/monitoring/backgroundCheck';
import { checkServer } from 'src/monitoring/check';
import { addServer } from 'src/monitoring/servers';
import { createServices } from 'src/monitoring/services';
import { getSession, suspendSession } from 'src/monitoring/session';
import { getSlice } from 'src/store/slices';
import type { Credentials, ServerDraft } from 'src/types/server';
import { MINUTE_MS, SECOND_MS } from 'src/utils/time';

import { createDraft, CREDENTIALS } from '../../support/serverDraft';
import { startTestNas } from '../../support/standIn';
import { createTestNetwork, runWithTimers } from './testNetwork';

export const isMutation = ({ body }) => body.includes('mutation');

interface TestAppOptions extends NasOptions {
  getDraft?(nas: Nas): Partial<ServerDraft>;
  credentials?: Partial<Credentials>;
}

/** The app without a UI, with one stand-in server that it has not read yet. */
export async function createTestApp({ getDraft, credentials, ...nasOptions }: TestAppOptions = {}) {
  const nas = await startTestNas(nasOptions);
  const device = createHeadlessDevice({ network: createTestNetwork() });
  const services = createServices(device);
  const agent = nas.agentUrl && { baseUrl: nas.agentUrl, pin: null };
  const draft = createDraft(nas.httpUrl, { agent, ...getDraft?.(nas) });
  const { id: serverId } = await addServer(services, draft, { ...CREDENTIALS, ...credentials });

  const app = {
    nas,
    device,
    services,
    draft,
    serverId,
    delivered: device.notifier.delivered,
    get store() {
      return app.services.store;
    },
    get slice() {
      return getSlice(app.store, serverId);
    },
    get cache() {
      return app.slice.cache;
    },
    get session() {
      return getSession(app.services, serverId);
    },
    /** Oldest first. */
    get alerts() {
      return [...app.slice.alertLog.alerts].reverse();
    },
    /** Each alert as `severity event target`, oldest first. */
    describeAlerts: () =>
      app.alerts.map(({ severity, event, targetId }) =>
        [severity, event.state ?? event.type, targetId ?? event.problem?.kind].join(' ').trim(),
      ),
    getDisk: name => findByName(nas.state.disks, name),
    getContainer: name => findByName(nas.state.containers, name),
    getVm: name => findByName(nas.state.vms, name),
    listMutations: () => nas.traffic.filter(isMutation),

    runCheck: (options?) => runWithTimers(checkServer(app.services, serverId, options)),
    async pollServer(count = 1, intervalMs = 5 * SECOND_MS) {
      for (let index = 0; index < count; index += 1) {
        jest.advanceTimersByTime(intervalMs);
        await app.runCheck();
      }
    },
    /** Starts a new process on the same storage. */
    restart() {
      app.services = createServices(device);
    },
    suspend: () => suspendSession(app.services, serverId),
    /** Runs as the OS does: 15 minutes later, in a new process. */
    async checkInBackground() {
      jest.advanceTimersByTime(15 * MINUTE_MS);
      app.restart();
      await runWithTimers(runBackgroundCheck(app.services));
    },
    /** Resolves to the action's error, or null. */
    async runAction(action) {
      await runWithTimers(runAction(app.services, serverId, action));
      return app.slice?.actions[getActionKey(action)]?.error ?? null;
    },
    /** Runs `listener` just before each mutation is sent. */
    onMutation(listener: () => void) {
      device.network.onRequest = request => isMutation(request) && listener();
    },
    /** Sends `action` and ends the process before it has read the result. */
    async runActionAndClose(action) {
      app.onMutation(app.suspend);
      await app.runAction(action);
      app.restart();
    },
  };
  return app;
}

/** Like `createTestApp`, after a first check. */
export async function connectTestApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  await app.runCheck();
  return app;
}
