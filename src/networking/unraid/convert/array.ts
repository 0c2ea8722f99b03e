import * as v from 'valibot';

import type { ArrayState, Disk, Volume } from 'src/types/records';
import { hasDiskFailed } from 'src/utils/health';
import { nullOnError } from 'src/utils/lenientSchemas';

import { optionalAmount, optionalAmountText, optionalText } from '../../replyFields';
import { diskReplySchema } from './disks';
import { convertParity, parityReplySchema } from './parity';
import { KILOBYTE } from './units';

const PARITY_SLOT_COUNT = 2;

const STOPPED_STATES = [
  'STOPPED',
  'NEW_ARRAY',
  'RECON_DISK',
  'DISABLE_DISK',
  'SWAP_DSBL',
  'INVALID_EXPANSION',
  'PARITY_NOT_BIGGEST',
  'TOO_MANY_MISSING_DISKS',
  'NEW_DISK_TOO_SMALL',
  'NO_DATA_DISKS',
];

const diskListSchema = v.array(nullOnError(diskReplySchema));
const kilobytesSchema = v.object({ used: optionalAmountText, total: optionalAmountText });

export const arrayReplySchema = v.object({
  state: optionalText,
  parityCheckStatus: nullOnError(parityReplySchema),
  capacity: v.optional(nullOnError(v.object({ kilobytes: kilobytesSchema }))),
  parities: diskListSchema,
  disks: diskListSchema,
  caches: diskListSchema,
  // As a list, so that an unparsed boot record differs from an absent one.
  boot: v.pipe(
    v.optional(v.unknown(), null),
    v.transform((boot): unknown => (boot === null ? [] : [boot])),
    diskListSchema,
  ),
});

export const varsReplySchema = v.object({
  sbSyncErrs: optionalAmount,
  mdNumDisabled: optionalAmount,
  mdNumMissing: optionalAmount,
  mdResyncAction: optionalText,
});

export const parityErrorsReplySchema = v.array(v.object({ errors: optionalAmount }));

type ArrayReply = v.InferOutput<typeof arrayReplySchema>;
type VarsReply = v.InferOutput<typeof varsReplySchema>;

interface ArraySources {
  array: ArrayReply;
  vars?: VarsReply;
  parityHistory?: v.InferOutput<typeof parityErrorsReplySchema>;
  /** Already converted from `array`. */
  disks: Disk[];
  previous: ArrayState | null;
  isFirstRead: boolean;
}

function isArrayMember(disk: Disk): boolean {
  return disk.role === 'parity' || disk.role === 'data';
}

function countMembersWithStatus(array: ArrayReply, pattern: RegExp): number {
  return [...array.parities, ...array.disks].filter(disk => pattern.test(disk?.status ?? ''))
    .length;
}

function countUnidentifiedMissing(sources: ArraySources): number | null {
  const { array, vars, disks, previous, isFirstRead } = sources;
  const previousCount = previous?.unidentifiedMissingCount ?? null;
  if (!vars) {
    return previousCount;
  }
  // An empty parity slot counts as disabled, so a healthy single-parity array reports 1.
  const explainedCount =
    PARITY_SLOT_COUNT - array.parities.length + countMembersWithStatus(array, /^DISK_DSBL/);
  const missingCount = Math.max(vars.mdNumMissing ?? 0, (vars.mdNumDisabled ?? 0) - explainedCount);
  const identified = disks.filter(disk => isArrayMember(disk) && disk.status === 'missing');
  const count = Math.max(0, missingCount - identified.length);
  // The counters lead the disk list by up to 10 s. On an open connection the list names the disk.
  return isFirstRead || previousCount === null ? count : Math.min(count, previousCount);
}

/** `capacity` covers the data disks only. A pool's figures are on its first member. */
function listVolumes(capacity: ArrayReply['capacity'], disks: Disk[]): Volume[] {
  const volumes: Volume[] = [];
  const { used = null, total = null } = capacity?.kilobytes ?? {};
  if (used !== null && total) {
    volumes.push({
      kind: 'array',
      name: 'array',
      usedB: used * KILOBYTE,
      totalB: total * KILOBYTE,
    });
  }
  for (const { role, name, usedB, fileSystemSizeB } of disks) {
    if (role === 'cache' && usedB !== null && fileSystemSizeB) {
      volumes.push({ kind: 'pool', name, usedB, totalB: fileSystemSizeB });
    }
  }
  return volumes;
}

function sumVolumes(volumes: Volume[], field: 'usedB' | 'totalB'): number | null {
  return volumes.length ? volumes.reduce((sum, volume) => sum + volume[field], 0) : null;
}

function convertState({ array, disks }: ArraySources, missingCount: number): ArrayState['state'] {
  if (array.state !== 'STARTED') {
    return STOPPED_STATES.includes(array.state ?? '') ? 'stopped' : 'unknown';
  }
  const isDegraded =
    missingCount > 0 ||
    countMembersWithStatus(array, /^DISK_INVALID$/) > 0 ||
    disks.some(disk => isArrayMember(disk) && hasDiskFailed(disk));
  return isDegraded ? 'degraded' : 'started';
}

function detectEncryption({ array, previous }: ArraySources): boolean {
  const fileSystems = [...array.disks, ...array.caches].flatMap(disk => disk?.fsType ?? []);
  if (fileSystems.some(type => type.startsWith('luks'))) {
    return true;
  }
  const isConclusive = array.state === 'STARTED' && fileSystems.length > 0;
  return isConclusive ? false : (previous?.isEncrypted ?? false);
}

function getParityErrorCount({ array, vars, parityHistory }: ArraySources) {
  if (!parityHistory) {
    return vars?.sbSyncErrs;
  }
  // The history has no entry yet for a check that is under way.
  const isActive = ['RUNNING', 'PAUSED'].includes(array.parityCheckStatus?.status ?? '');
  return isActive ? null : (parityHistory[0]?.errors ?? null);
}

export function convertArray(sources: ArraySources): ArrayState {
  const { array, vars, disks, previous } = sources;
  const unidentifiedMissingCount = countUnidentifiedMissing(sources);
  const volumes =
    array.capacity === undefined ? (previous?.volumes ?? []) : listVolumes(array.capacity, disks);
  const counters = { errorCount: getParityErrorCount(sources), resyncAction: vars?.mdResyncAction };
  return {
    state: convertState(sources, unidentifiedMissingCount ?? 0),
    capacityUsedB: sumVolumes(volumes, 'usedB'),
    capacityTotalB: sumVolumes(volumes, 'totalB'),
    volumes,
    ...convertParity(array.parityCheckStatus, counters, previous),
    unidentifiedMissingCount,
    isEncrypted: detectEncryption(sources),
  };
}
