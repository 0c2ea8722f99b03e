import type { Runtime } from 'dev/nas/runtime';
import { listPresentDisks } from 'dev/nas/state/disks';
import type { NasDisk } from 'dev/nas/state/types';
import { addIdPrefix, type IdArguments, removeIdPrefix } from 'dev/nas/api/ids';

const INTERFACE_TYPES: Record<NasDisk['type'], string> = {
  PARITY: 'SATA',
  DATA: 'SATA',
  CACHE: 'PCIE',
  FLASH: 'USB',
};

export function resolvePhysicalDisks({ state }: Runtime) {
  return listPresentDisks(state).map(disk => ({
    id: addIdPrefix(state, disk.serial),
    device: `/dev/${disk.device}`,
    name: disk.model.replaceAll('_', ' '),
    serialNum: disk.serial,
    type: disk.isRotational ? 'HD' : 'NVMe',
    interfaceType: INTERFACE_TYPES[disk.type],
    size: disk.sizeKiB * 1024,
    // A failing disk is indistinguishable from one without SMART.
    smartStatus: disk.isSmartFailing || disk.type === 'FLASH' ? 'UNKNOWN' : 'OK',
    temperature: disk.tempC,
    // False on a real server even for a spinning disk.
    isSpinning: false,
  }));
}

export function resolvePhysicalDisk(runtime: Runtime, { id }: IdArguments) {
  const serial = removeIdPrefix(id);
  const disk = resolvePhysicalDisks(runtime).find(({ serialNum }) => serialNum === serial);
  if (!disk) {
    throw new Error(`Disk with id ${serial} not found`);
  }
  return disk;
}
