import { setTimeout as sleep } from 'node:timers/promises';

import { createHeadlessDevice } from 'dev/device/headlessDevice';
import { refreshAgent } from 'src/monitoring/agent';
import { checkServer } from 'src/monitoring/check';
import {
  DUTY_CYCLES,
  getNetworkReadDelayMs,
  refreshNetworkRate,
} from 'src/monitoring/networkCounters';
import { createServices, type Services } from 'src/monitoring/services';
import { getSession } from 'src/monitoring/session';
import { getSlice } from 'src/store/slices';

import { createFileStorage } from './fileStorage';
import { parseProbeOptions, ProbeInputError } from './options';
import { prepareServer } from './prepareServer';
import { buildReport, EMPTY_REPORT } from './report';

async function readEveryTier(services: Services, serverId: string): Promise<void> {
  const result = await checkServer(services, serverId, { scope: 'full' });
  if (!result?.reading) {
    return;
  }
  await refreshNetworkRate(services, serverId);
  if (getSession(services, serverId).lastNetworkRead?.isBaseline) {
    await sleep(getNetworkReadDelayMs(services, serverId, DUTY_CYCLES.networkScreen));
    await refreshNetworkRate(services, serverId);
  }
  await refreshAgent(services, serverId, ['disks', 'network', 'containers', 'vms']);
}

async function runProbe() {
  const options = parseProbeOptions(process.argv.slice(2), process.env);
  const device = createHeadlessDevice();
  const storage = options.statePath ? createFileStorage(options.statePath) : device.storage;
  const services = createServices({ ...device, storage });
  const localizer = await services.localization.load();
  const serverId = await prepareServer(services, localizer, options);
  for (let readIndex = 0; readIndex < options.readCount; readIndex += 1) {
    await sleep(readIndex === 0 ? 0 : options.intervalMs);
    await readEveryTier(services, serverId);
  }
  const slice = getSlice(services.store, serverId);
  if (!slice || services.store.getState().hasWriteError) {
    throw new Error(`--state ${options.statePath} could not be written`);
  }
  return buildReport(slice, localizer);
}

function printReport(report: { problem: object | null }): void {
  console.log(JSON.stringify(report, null, 2));
  process.exitCode = report.problem ? 1 : 0;
}

runProbe().then(printReport, (error: Error) => {
  if (error instanceof ProbeInputError) {
    printReport({ ...EMPTY_REPORT, problem: { kind: error.kind, message: error.message } });
  } else {
    console.error(error.message);
  }
  process.exitCode = 2;
});
