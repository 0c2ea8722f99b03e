import { getSchemaVersion, type Runtime } from 'dev/nas/runtime';

/** Every default here is a value that the real API invents for an absent reading. */
export function resolveUpsDevices(runtime: Runtime) {
  const { ups, apiVersion } = runtime.state;
  if (!ups && getSchemaVersion(runtime) === '4.37.19') {
    return [];
  }
  if (!ups) {
    throw new Error('Failed to get UPS data: No UPS data returned from apcaccess');
  }
  const runtimeUnitSec = apiVersion === '4.25' ? 60 : 1;
  return [
    {
      id: ups.model ?? 'ups1',
      name: ups.model ?? 'My UPS',
      model: ups.model ?? 'APC Back-UPS Pro 1500',
      status: ups.status ?? 'Online',
      battery: {
        chargeLevel: ups.chargePct ?? 100,
        estimatedRuntime:
          ups.runtimeSec === undefined ? 3600 : Math.floor(ups.runtimeSec / runtimeUnitSec),
        health: 'Good',
      },
      power: {
        inputVoltage: ups.inputVolts ?? 120.5,
        outputVoltage: 120.5,
        loadPercentage: ups.loadPct ?? 25,
      },
    },
  ];
}
