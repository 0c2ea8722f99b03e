import { getVersions, type Runtime } from 'dev/nas/runtime';
import { formatTime, getTime } from 'dev/nas/state/load';

export function resolveInfo(runtime: Runtime) {
  const { state } = runtime;
  const core = getVersions(runtime);
  return {
    time: formatTime(getTime(state)),
    os: {
      hostname: state.hostname,
      distro: 'Unraid OS',
      release: `${core.unraid.split('.', 2).join('.')} x86_64`,
      kernel: core.kernel,
      // The boot date, not a duration.
      uptime: formatTime(state.bootedAt),
    },
    cpu: { ...state.cpu, model: '80' },
    versions: { core, unraid: core.unraid, packages: { docker: '28.2.2' } },
  };
}
