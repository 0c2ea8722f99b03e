import { addServer } from 'src/monitoring/servers';
import { createServices } from 'src/monitoring/services';
import { updateSettings } from 'src/store/settings';

import type { BrowserDevice } from '../device/browserDevice';
import { DEFAULT_SYSTEM_STATE, type SystemStore } from '../device/systemState';
import type { Seed } from '../seed';

/** Erases the install and writes `seed` through the app's own code, as an earlier run would have. */
export async function applySeed(seed: Seed, device: BrowserDevice, system: SystemStore) {
  system.setState(DEFAULT_SYSTEM_STATE);
  device.storage.getAllKeys().forEach(key => device.storage.remove(key));
  await device.secrets.clear();

  const services = createServices(device);
  let activeServerId: string | null = null;
  for (const { draft, credentials } of seed.servers) {
    const server = await addServer(services, draft, credentials);
    activeServerId ??= server.id;
  }
  updateSettings(services.store, { activeServerId, ...seed.settings });
  system.setState({ ...seed.system, appliedSeedId: seed.id });
}
