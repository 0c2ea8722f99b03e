import { createCounter } from './load';
import { createList, deriveInteger, hashHex, pickCyclic } from './random';
import type { NasDisk, NasState } from './types';

type Drive = Pick<NasDisk, 'model' | 'sizeKiB' | 'isRotational'>;
type Slot = Drive & Pick<NasDisk, 'name' | 'slotIndex' | 'type' | 'fsType' | 'device'>;

const HDD_12TB: Drive = {
  model: 'WDC_WD120EFBX-68B0EN0',
  sizeKiB: 11_718_885_324,
  isRotational: true,
};
const HDD_8TB: Drive = { model: 'ST8000VN004-3CP101', sizeKiB: 7_814_026_532, isRotational: true };
const SSD_1TB: Drive = {
  model: 'Samsung_SSD_980_PRO_1TB',
  sizeKiB: 976_761_560,
  isRotational: false,
};
// Unraid reports a USB stick as rotational.
const USB_32GB: Drive = { model: 'Cruzer_Fit', sizeKiB: 30_031_250, isRotational: true };

const DATA_DRIVES = [HDD_12TB, HDD_12TB, HDD_8TB, HDD_8TB, HDD_8TB];
const POOL_MEMBER_NAMES = ['cache', 'cache2', 'scratch', 'vault', 'vault2', 'vault3'];
export const ARRAY_SLOT_COUNT = 30;

/** Returns `a` … `z`, `aa` …, as Linux names its disks. */
function getDeviceSuffix(index: number): string {
  const letter = String.fromCharCode('a'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getDeviceSuffix(Math.floor(index / 26) - 1) + letter;
}

function createDisk(seed: number, slot: Slot): NasDisk {
  const key = `${seed}/${slot.name}`;
  const isBoot = slot.type === 'FLASH';
  const fsSizeKB = Math.round(slot.sizeKiB * 1.024 * 0.9998);
  const usedPct = isBoot ? 6 : deriveInteger(`${key}/used`, 24, 76);
  const tempC = deriveInteger(`${key}/temp`, 31, 37) + (slot.isRotational ? 0 : 5);
  return {
    ...slot,
    serial: hashHex(key).slice(0, 8).toUpperCase(),
    status: 'DISK_OK',
    isPresent: true,
    isSpinning: true,
    isSmartFailing: false,
    tempC: isBoot ? null : tempC,
    errorCount: 0,
    fsSizeKB: slot.fsType ? fsSizeKB : null,
    fsUsedKB: slot.fsType ? Math.round((fsSizeKB * usedPct) / 100) : null,
    reads: createCounter(isBoot ? 0 : deriveInteger(`${key}/reads`, 200, 4000) * 1000),
    writes: createCounter(isBoot ? 0 : deriveInteger(`${key}/writes`, 50, 1200) * 1000),
  };
}

export function createPoolDisk(seed: number, name: string, poolDiskIndex: number): NasDisk {
  const isFirstMember = !/\d$/.test(name);
  return createDisk(seed, {
    ...SSD_1TB,
    name,
    slotIndex: ARRAY_SLOT_COUNT + poolDiskIndex,
    type: 'CACHE',
    fsType: isFirstMember ? 'btrfs' : null,
    device: `nvme${poolDiskIndex}n1`,
  });
}

/** Returns `diskCount` disks and the boot device. */
export function createDisks(seed: number, diskCount: number): NasDisk[] {
  const isSmall = diskCount <= 8;
  const parityNames = isSmall ? ['parity'] : ['parity', 'parity2'];
  const poolNames = isSmall ? POOL_MEMBER_NAMES.slice(0, 2) : POOL_MEMBER_NAMES;
  const parities = parityNames.map((name, index) =>
    createDisk(seed, {
      ...HDD_12TB,
      name,
      slotIndex: index === 0 ? 0 : ARRAY_SLOT_COUNT - 1,
      type: 'PARITY',
      fsType: null,
      device: `sd${getDeviceSuffix(1 + index)}`,
    }),
  );
  const dataDisks = createList(diskCount - parityNames.length - poolNames.length, index =>
    createDisk(seed, {
      ...pickCyclic(DATA_DRIVES, index),
      name: `disk${index + 1}`,
      slotIndex: index + 1,
      type: 'DATA',
      fsType: 'xfs',
      device: `sd${getDeviceSuffix(1 + parities.length + index)}`,
    }),
  );
  const poolDisks = poolNames.map((name, index) => createPoolDisk(seed, name, index));
  const boot = createDisk(seed, {
    ...USB_32GB,
    name: 'flash',
    slotIndex: 54,
    type: 'FLASH',
    fsType: 'vfat',
    device: 'sda',
  });
  return [...parities, ...dataDisks, ...poolDisks, boot];
}

export function getDiskId(disk: NasDisk): string {
  return `${disk.model}_${disk.serial}`;
}

export function isArrayDisk(disk: NasDisk): boolean {
  return disk.type === 'PARITY' || disk.type === 'DATA';
}

/** Includes the slots whose disk has vanished. */
export function listAssignedDisks(state: NasState): NasDisk[] {
  return state.disks.filter(disk => state.hasArrayDisks || !isArrayDisk(disk));
}

export function listPresentDisks(state: NasState): NasDisk[] {
  return listAssignedDisks(state).filter(disk => disk.isPresent);
}

export function sumCapacityKB(disks: NasDisk[]) {
  const total = disks.reduce((sum, disk) => sum + (disk.fsSizeKB ?? 0), 0);
  const used = disks.reduce((sum, disk) => sum + (disk.fsUsedKB ?? 0), 0);
  return { total, used, free: total - used };
}
