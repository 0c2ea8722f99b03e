import type { PartName, PartState, Permissions } from './cache';
import type { Problem } from './problem';
import type {
  ArrayState,
  Container,
  Disk,
  MetricSample,
  ServerNotice,
  SystemInfo,
  Vm,
} from './records';

/** What one check read from a server. An absent field is unknown: it failed or was not asked. */
export interface Reading {
  partStates: Partial<Record<PartName, PartState>>;
  system?: SystemInfo;
  permissions?: Permissions;
  metrics?: Pick<MetricSample, 'cpuPct' | 'memUsedB' | 'memTotalB'>;
  array?: ArrayState;
  /** Includes remembered disks that the server no longer lists, as `missing`. */
  disks?: Disk[];
  containers?: Container[];
  vms?: Vm[];
  /** The newest warnings and alerts, unread or archived. Present on the first read and on change. */
  notices?: ServerNotice[];
  noticesRevision?: string;
}

export type CheckResult = { reading: Reading; problem: null } | { reading: null; problem: Problem };

/** `background` is the 15-minute check of all servers, whether or not the app is open. */
export type CheckSource = 'foreground' | 'background';
