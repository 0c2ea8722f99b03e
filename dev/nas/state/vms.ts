import { createCounter, GIB } from './load';
import { createList, deriveInteger, hashHex, pickCyclic } from './random';
import type { NasVm } from './types';

type VmTemplate = Partial<NasVm> & { name: string };

const VM_TEMPLATES: VmTemplate[] = [
  { name: 'Home Assistant', vcpuCount: 2, memoryB: 4 * GIB },
  { name: 'Windows 11', vcpuCount: 8, memoryB: 16 * GIB, state: 'SHUTOFF' },
  { name: 'Ubuntu Server', vcpuCount: 4, memoryB: 8 * GIB },
  { name: 'Debian Lab', state: 'SHUTOFF', ignoresShutdown: true },
];

export function createVm(seed: number, template: VmTemplate): NasVm {
  const key = `${seed}/vm/${template.name}`;
  return {
    id: hashHex(key).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-9$4-$5'),
    state: 'RUNNING',
    autoStart: template.state === undefined,
    ignoresShutdown: false,
    vcpuCount: 2,
    memoryB: 2 * GIB,
    cpuPct: deriveInteger(`${key}/cpu`, 4, 28),
    disk: null,
    received: createCounter(deriveInteger(`${key}/received`, 8, 90) * 1000),
    sent: createCounter(deriveInteger(`${key}/sent`, 2, 30) * 1000),
    ...template,
  };
}

export function createVms(seed: number, count: number): NasVm[] {
  return createList(count, index => {
    const template = pickCyclic(VM_TEMPLATES, index);
    const copyIndex = Math.floor(index / VM_TEMPLATES.length);
    const name = copyIndex === 0 ? template.name : `${template.name} clone ${copyIndex}`;
    return createVm(seed, { ...template, name });
  });
}
