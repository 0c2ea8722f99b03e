import * as v from 'valibot';

import { type Disk, DISK_ROLES } from 'src/types/records';
import { dropDuplicateNames, indexByName } from 'src/utils/identity';
import { nullOnError } from 'src/utils/lenientSchemas';

import {
  mapEnum,
  optionalAmount,
  optionalBoolean,
  optionalText,
  requiredText,
} from '../../replyFields';
import { localId } from './ids';
import { KIBIBYTE, KILOBYTE, scaleAmount } from './units';

// A field that the query's level did not select is undefined, and keeps its cached value.
export const diskReplySchema = v.object({
  name: requiredText,
  status: optionalText,
  temp: optionalAmount,
  isSpinning: optionalBoolean,
  numErrors: optionalAmount,
  fsSize: v.optional(optionalAmount),
  fsUsed: v.optional(optionalAmount),
  id: v.optional(nullOnError(localId)),
  size: v.optional(optionalAmount),
  rotational: v.optional(optionalBoolean),
  fsType: v.optional(optionalText),
});

type DiskReply = v.InferOutput<typeof diskReplySchema>;

/** Null items are records that could not be parsed. */
export interface DiskLists {
  parities: (DiskReply | null)[];
  disks: (DiskReply | null)[];
  caches: (DiskReply | null)[];
  boot: (DiskReply | null)[];
}

const DISK_STATUSES: Record<string, Disk['status']> = {
  DISK_OK: 'ok',
  DISK_DSBL: 'failed',
  DISK_WRONG: 'failed',
  DISK_NP: 'missing',
  DISK_NP_MISSING: 'missing',
  DISK_NP_DSBL: 'missing',
  DISK_INVALID: 'warning',
  DISK_DSBL_NEW: 'warning',
  DISK_NEW: 'warning',
};

function convertStatus(reply: DiskReply): Disk['status'] {
  const status = mapEnum(DISK_STATUSES, reply.status);
  if (status !== 'ok') {
    return status;
  }
  if (reply.numErrors) {
    return 'warning';
  }
  return reply.isSpinning === false ? 'standby' : 'ok';
}

function convertDisk(reply: DiskReply, role: Disk['role'], previous: Disk | undefined): Disk {
  const hasUsage = reply.fsSize !== undefined;
  const hasInventory = reply.id !== undefined;
  // An unmounted file system has size 0, and its `fsUsed` is no measurement.
  const fileSystemSizeB = scaleAmount(reply.fsSize || null, KILOBYTE);
  const usedB = fileSystemSizeB === null ? null : scaleAmount(reply.fsUsed, KILOBYTE);
  return {
    id: reply.id ?? previous?.id ?? '',
    name: reply.name,
    role,
    sizeB: hasInventory ? scaleAmount(reply.size || null, KIBIBYTE) : (previous?.sizeB ?? null),
    usedB: hasUsage ? usedB : (previous?.usedB ?? null),
    fileSystemSizeB: hasUsage ? fileSystemSizeB : (previous?.fileSystemSizeB ?? null),
    tempC: reply.temp || null,
    status: convertStatus(reply),
    errors: reply.numErrors,
    isRotational: reply.rotational ?? previous?.isRotational ?? null,
    isSpinning: reply.isSpinning,
    isListed: true,
  };
}

/** Whether a disk of `role` that `lists` lacks is really gone. */
function provesAbsence({ parities, disks, caches, boot }: DiskLists, role: Disk['role']): boolean {
  // The API lists the boot slot even without a device, so a null `boot` is a failed field.
  if (role === 'boot' || [parities, disks, caches, boot].flat().length === 0) {
    return false;
  }
  // An unparsed record may be this disk.
  return !{ parity: parities, data: disks, cache: caches }[role].includes(null);
}

function markUnlisted(disk: Disk, isAbsenceProven: boolean): Disk {
  const isMissing = disk.status === 'missing' || isAbsenceProven;
  return {
    ...disk,
    usedB: null,
    fileSystemSizeB: null,
    tempC: null,
    status: isMissing ? 'missing' : 'unknown',
    errors: null,
    isSpinning: null,
    isListed: false,
  };
}

function compareSlots(first: Disk, second: Disk): number {
  const padNumbers = (name: string) => name.replace(/\d+/g, digits => digits.padStart(4, '0'));
  const roleDifference = DISK_ROLES.indexOf(first.role) - DISK_ROLES.indexOf(second.role);
  return roleDifference || (padNumbers(first.name) < padNumbers(second.name) ? -1 : 1);
}

/** The API drops a missing disk from its lists, so each remembered slot is looked for. */
export function convertDisks(lists: DiskLists, previousDisks: Disk[]): Disk[] {
  const previousByName = indexByName(previousDisks);
  const convertList = (replies: (DiskReply | null)[], role: Disk['role']) =>
    replies
      .filter(reply => reply !== null)
      .map(reply => convertDisk(reply, role, previousByName.get(reply.name)));
  const listed = dropDuplicateNames([
    ...convertList(lists.parities, 'parity'),
    ...convertList(lists.disks, 'data'),
    ...convertList(lists.caches, 'cache'),
    ...convertList(lists.boot, 'boot'),
  ]);

  const listedByName = indexByName(listed);
  // Renaming a pool or moving to another boot device renames slots, and loses no disk.
  const isRenamed = (disk: Disk) =>
    (disk.role === 'cache' && listed.some(each => each.id === disk.id)) ||
    (disk.role === 'boot' && listed.some(each => each.role === 'boot'));
  const unlisted = previousDisks.filter(disk => !listedByName.has(disk.name) && !isRenamed(disk));
  if (unlisted.length === 0) {
    return listed;
  }
  const unlistedDisks = unlisted.map(disk => markUnlisted(disk, provesAbsence(lists, disk.role)));
  return [...listed, ...unlistedDisks].sort(compareSlots);
}
