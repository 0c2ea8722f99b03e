import type { Runtime } from 'dev/nas/runtime';
import { isArrayStarted } from 'dev/nas/state/array';
import { listPresentDisks, sumCapacityKB } from 'dev/nas/state/disks';
import { addIdPrefix } from 'dev/nas/api/ids';

/** `used` and `free` describe the disks that a share may use, not its own files. */
export function resolveShares({ state }: Runtime) {
  if (!isArrayStarted(state)) {
    return [];
  }
  const disks = listPresentDisks(state);
  const defaultDiskType = state.hasArrayDisks ? 'DATA' : 'CACHE';
  return state.shares.map(({ name, comment, diskName, isDiskShare }) => {
    const { total, used, free } = sumCapacityKB(
      disks.filter(disk => (diskName ? disk.name === diskName : disk.type === defaultDiskType)),
    );
    // A disk share has no id, so selecting the non-null `id` fails the whole query.
    const id = isDiskShare ? null : addIdPrefix(state, name);
    return { id, name, comment, used, free, size: isDiskShare ? total : 0 };
  });
}
