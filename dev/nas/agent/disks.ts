import { getDiskId, listAssignedDisks, sumCapacityKB } from 'dev/nas/state/disks';
import { GIB, MIB } from 'dev/nas/state/load';
import { deriveInteger } from 'dev/nas/state/random';
import type { NasDisk, NasState } from 'dev/nas/state/types';

const ROLES = { PARITY: 'parity', DATA: 'data', CACHE: 'cache', FLASH: 'unknown' };
const UNREAD_FIELDS = {
  id: '',
  device: '',
  size_bytes: 0,
  temperature_celsius: 0,
  smart_status: '',
  smart_errors: 0,
};

/** The agent lists these two among the disks. */
const NON_DISKS = [
  {
    ...UNREAD_FIELDS,
    id: 'docker_vdisk',
    name: 'Docker vDisk',
    role: 'docker_vdisk',
    size_bytes: 40 * GIB,
  },
  { ...UNREAD_FIELDS, id: 'log_filesystem', name: 'Log', role: 'log', size_bytes: 128 * MIB },
];

function createAttribute(
  id: number,
  name: string,
  value: number,
  threshold: number,
  rawValue: string | number,
) {
  return {
    id,
    name,
    value,
    worst: value,
    threshold,
    raw_value: String(rawValue),
    when_failed: '-',
  };
}

/** A failing, sleeping or USB disk reads UNKNOWN. Only ATA disks have attributes. */
function formatSmart(disk: NasDisk) {
  if (disk.isSmartFailing || !disk.isSpinning || disk.type === 'FLASH') {
    return { smart_status: 'UNKNOWN' };
  }
  if (!disk.isRotational) {
    return { smart_status: 'PASSED' };
  }
  const powerOnHours = deriveInteger(`${disk.serial}/hours`, 4000, 32_000);
  const powerCycleCount = deriveInteger(`${disk.serial}/cycles`, 20, 180);
  const attributes = [
    createAttribute(1, 'Raw_Read_Error_Rate', 100, 16, 0),
    createAttribute(5, 'Reallocated_Sector_Ct', 100, 5, 0),
    createAttribute(9, 'Power_On_Hours', 97, 0, powerOnHours),
    createAttribute(12, 'Power_Cycle_Count', 100, 0, powerCycleCount),
    createAttribute(194, 'Temperature_Celsius', 62, 0, `${disk.tempC} (Min/Max 19/54)`),
    createAttribute(197, 'Current_Pending_Sector', 100, 0, 0),
    createAttribute(198, 'Offline_Uncorrectable', 100, 0, 0),
    createAttribute(199, 'UDMA_CRC_Error_Count', 200, 0, 0),
  ];
  return {
    smart_status: 'PASSED',
    smart_attributes: Object.fromEntries(attributes.map(attribute => [attribute.id, attribute])),
    power_on_hours: powerOnHours,
    power_cycle_count: powerCycleCount,
  };
}

function formatEmptySlot(name: string, role: string) {
  return { ...UNREAD_FIELDS, name, role, status: 'DISK_NP_DSBL' };
}

function formatDisk(disk: NasDisk) {
  const { used, free } = sumCapacityKB([disk]);
  // 0 stands for unknown, and the agent guesses the spin state from it.
  const tempC = disk.isSpinning ? (disk.tempC ?? 0) : 0;
  return {
    id: getDiskId(disk),
    name: disk.name,
    device: disk.device,
    role: ROLES[disk.type],
    status: disk.status,
    model: disk.model.replaceAll('_', ' '),
    serial_number: disk.serial,
    filesystem: disk.fsType ?? '',
    size_bytes: disk.sizeKiB * 1024,
    used_bytes: used * 1000,
    free_bytes: free * 1000,
    temperature_celsius: tempC,
    spin_state: tempC > 0 ? 'active' : 'standby',
    smart_errors: disk.errorCount,
    ...formatSmart(disk),
    // Absent when 0.
    read_bytes: disk.reads.totalB || undefined,
    write_bytes: disk.writes.totalB || undefined,
  };
}

export function collectDisks(state: NasState): object[] {
  const slots = listAssignedDisks(state).map(disk =>
    disk.isPresent ? formatDisk(disk) : formatEmptySlot(disk.name, ROLES[disk.type]),
  );
  const emptyParitySlots = ['parity', 'parity2']
    .filter(name => !slots.some(slot => slot.name === name))
    .map(name => formatEmptySlot(name, name));
  return [...slots, ...emptyParitySlots, ...NON_DISKS];
}
