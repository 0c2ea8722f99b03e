import { createHeadlessDevice } from 'dev/device/headlessDevice';
import { createNodeNetwork } from 'dev/device/nodeNetwork';
import { ADMIN_KEY } from 'dev/nas';
import { checkServer } from 'src/monitoring/check';
import { addServer } from 'src/monitoring/servers';
import { createServices } from 'src/monitoring/services';
import { connectToUnraid } from 'src/networking/unraid/connect';
import { getSlice } from 'src/store/slices';

import { createDraft, CREDENTIALS } from '../../support/serverDraft';
import { startTestNas } from '../../support/standIn';

export const API_VERSIONS = ['4.25', '4.37', 'latest'];

/** The real network, with a hook for replies that no scenario of the stand-in produces. */
function createEditingNetwork() {
  const network = createNodeNetwork();
  let editResponse = response => response;
  return {
    ...network,
    async request(request) {
      const result = await network.request(request);
      return 'failure' in result ? result : editResponse(result);
    },
    setResponseEditor(editor) {
      editResponse = editor;
    },
  };
}

/** Starts a stand-in and adds it to a fresh app. No request has been sent yet. */
export async function watchServer({
  apiKey = ADMIN_KEY,
  isHttps = false,
  draft = {},
  ...nasOptions
} = {}) {
  const nas = await startTestNas(nasOptions);
  const device = createHeadlessDevice({ network: createEditingNetwork() });
  const services = createServices(device);
  const server = await addServer(
    services,
    isHttps
      ? createDraft(nas.httpsUrl, { pin: nas.fingerprint, ...draft })
      : createDraft(nas.httpUrl, draft),
    { ...CREDENTIALS, apiKey },
  );
  const getCache = () => getSlice(services.store, server.id).cache;

  /** Advances the app's clock by `afterMs`, checks the server and resolves to its cache. */
  async function runCheck({ afterMs = 5000, ...options } = {}) {
    device.clock.advance(afterMs);
    await checkServer(services, server.id, options);
    return getCache();
  }

  return {
    nas,
    device,
    services,
    server,
    getCache,
    runCheck,
    getAlerts: () => getSlice(services.store, server.id).alertLog.alerts,
    openConnection: () => connectToUnraid(device, { ...server, headers: {} }, apiKey, {}),

    /** Resolves to the queries that one check sent. */
    async recordQueries(options = {}) {
      const startIndex = nas.traffic.length;
      await runCheck(options);
      return nas.traffic.slice(startIndex).map(entry => entry.query);
    },

    /** Lets `mutateData` change the `data` of each later reply. */
    editReplies(mutateData) {
      device.network.setResponseEditor(response => {
        const reply = JSON.parse(response.body);
        mutateData(reply.data ?? {});
        return { ...response, body: JSON.stringify(reply) };
      });
    },
  };
}
