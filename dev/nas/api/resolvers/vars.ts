import { getVersions, type Runtime } from 'dev/nas/runtime';
import { isArrayStarted } from 'dev/nas/state/array';
import { isArrayDisk, listAssignedDisks } from 'dev/nas/state/disks';
import type { NasParity, NasState } from 'dev/nas/state/types';

const PARITY_SLOT_COUNT = 2;
const SYNC_EXIT_CODES: Partial<Record<NasParity['status'], number>> = { CANCELLED: -4, FAILED: -5 };
const RESYNC_SAMPLE_SEC = 30;

/**
 * An empty parity slot counts as disabled. A vanished disk counts as disabled
 * while the array is started, and as missing while it is stopped.
 */
function countSlots(state: NasState) {
  const slots = listAssignedDisks(state).filter(isArrayDisk);
  const parityCount = slots.filter(disk => disk.type === 'PARITY').length;
  const emptyParityCount = slots.length === 0 ? 0 : PARITY_SLOT_COUNT - parityCount;
  const statuses = slots.filter(disk => disk.isPresent).map(disk => disk.status);
  const vanishedCount = slots.length - statuses.length;
  const disabledCount =
    emptyParityCount +
    statuses.filter(status => status.startsWith('DISK_DSBL')).length +
    (isArrayStarted(state) ? vanishedCount : 0);
  return {
    mdNumDisks: slots.length,
    mdNumDisabled: disabledCount,
    mdNumInvalid: disabledCount + statuses.filter(status => status === 'DISK_INVALID').length,
    mdNumMissing: isArrayStarted(state) ? 0 : vanishedCount,
  };
}

function formatResync(state: NasState) {
  const { parity } = state;
  const isRunning = parity.status === 'RUNNING';
  // Overflows the schema's Int above 2 TiB, as on a real server.
  const sizeKiB = listAssignedDisks(state).find(isArrayDisk)?.sizeKiB ?? 0;
  return {
    mdResync: isRunning ? sizeKiB : 0,
    mdResyncSize: sizeKiB,
    mdResyncPos: Math.round((sizeKiB * parity.progressPct) / 100),
    mdResyncDt: isRunning ? RESYNC_SAMPLE_SEC : 0,
    mdResyncDb: isRunning ? RESYNC_SAMPLE_SEC * parity.speedMiBps * 1024 : 0,
    mdResyncCorr: Number(parity.isCorrecting),
    mdResyncAction: parity.action,
    sbSynced: Math.floor((parity.startedAt ?? 0) / 1000),
    sbSynced2: Math.floor((parity.endedAt ?? 0) / 1000),
    sbSyncErrs: parity.errorCount,
    sbSyncExit: SYNC_EXIT_CODES[parity.status] ?? 0,
  };
}

export function resolveVars(runtime: Runtime) {
  const { state } = runtime;
  return {
    version: getVersions(runtime).unraid,
    name: state.hostname,
    comment: 'Media server',
    timeZone: 'UTC',
    pollAttributes: '1800',
    mdState: state.arrayState,
    fsState: isArrayStarted(state) ? 'Started' : 'Stopped',
    ...countSlots(state),
    ...formatResync(state),
  };
}
