import { type Runtime, waitMs } from 'dev/nas/runtime';
import { isArrayStarted, startArray, stopArray } from 'dev/nas/state/array';
import { ARRAY_SLOT_COUNT, getDiskId, listPresentDisks, sumCapacityKB } from 'dev/nas/state/disks';
import type { NasDisk, NasState } from 'dev/nas/state/types';
import { createStatusError } from 'dev/nas/api/access';
import { addIdPrefix } from 'dev/nas/api/ids';
import { resolveParityStatus } from './parity';

type SetStateArguments = { input: { desiredState: 'START' | 'STOP'; decryptionPassword?: string } };

function getTransport(disk: NasDisk): string {
  if (disk.type === 'FLASH') {
    return 'usb';
  }
  return disk.isRotational ? 'ata' : 'nvme';
}

function formatArrayDisk(state: NasState, disk: NasDisk) {
  const isBoot = disk.type === 'FLASH';
  const isMounted = disk.fsSizeKB !== null && (isBoot || isArrayStarted(state));
  const capacity = isMounted ? sumCapacityKB([disk]) : null;
  const isEncrypted = state.isArrayEncrypted && disk.fsType !== null && !isBoot;
  return {
    id: addIdPrefix(state, getDiskId(disk)),
    idx: disk.slotIndex,
    name: disk.name,
    device: disk.device,
    transport: getTransport(disk),
    type: disk.type,
    status: disk.status,
    size: disk.sizeKiB,
    fsType: isEncrypted ? `luks:${disk.fsType}` : disk.fsType,
    fsSize: capacity?.total,
    fsUsed: capacity?.used,
    fsFree: capacity?.free,
    rotational: disk.isRotational,
    isSpinning: disk.isSpinning,
    temp: disk.isSpinning ? disk.tempC : null,
    // Constant on a real server too.
    numReads: 0,
    numWrites: 0,
    numErrors: disk.errorCount,
  };
}

export function resolveArray({ state, flags }: Runtime) {
  if (flags.has('api-starting')) {
    throw new Error('Attempt to get Array Data, but state was not loaded');
  }
  const presentDisks = listPresentDisks(state);
  const dataDisks = presentDisks.filter(disk => disk.type === 'DATA');
  const slotCount = Math.max(ARRAY_SLOT_COUNT, dataDisks.length);
  const formatDisks = (type: NasDisk['type']) =>
    presentDisks.filter(disk => disk.type === type).map(disk => formatArrayDisk(state, disk));
  return {
    state: state.arrayState,
    capacity: {
      kilobytes: sumCapacityKB(isArrayStarted(state) ? dataDisks : []),
      disks: { total: slotCount, used: dataDisks.length, free: slotCount - dataDisks.length },
    },
    parityCheckStatus: resolveParityStatus(state),
    parities: formatDisks('PARITY'),
    disks: formatDisks('DATA'),
    caches: formatDisks('CACHE'),
    boot: formatDisks('FLASH')[0],
  };
}

async function runArrayTransition(runtime: Runtime, { input }: SetStateArguments): Promise<void> {
  const { state } = runtime;
  await waitMs(runtime, state.arrayTransitionMs);
  if (input.desiredState === 'STOP') {
    stopArray(state);
  } else if (!state.isArrayEncrypted || input.decryptionPassword) {
    startArray(state);
  }
}

export function resolveArrayMutations(runtime: Runtime) {
  return {
    setState: (args: SetStateArguments) => {
      const isStarted = isArrayStarted(runtime.state);
      if (isStarted === (args.input.desiredState === 'START')) {
        throw createStatusError(400, `The array is already ${isStarted ? 'STARTED' : 'STOPPED'}`);
      }
      if (runtime.flags.has('action-failure')) {
        throw new Error('connect ECONNREFUSED /var/run/emhttpd.socket');
      }
      // The reply holds the state from before the transition.
      const staleArray = resolveArray(runtime);
      void runArrayTransition(runtime, args);
      return staleArray;
    },
  };
}
