import { LOG_LINE_COUNT } from '../logLines';

/** Every fixed read that the app sends. The check's query is built in checkQuery.ts. */
export const OPERATIONS = {
  probe:
    'query Probe{disk:__type(name:"ArrayDisk"){fields{name}}docker:__type(name:"Docker"){fields{name}}actions:__type(name:"DockerMutations"){fields{name}}metrics:__type(name:"Metrics"){fields{name}}}',
  oldVersion: 'query OldVersion{vars{version}}',
  network: 'query Network{metrics{network{name bytesReceived bytesSent lastUpdated}}}',
  ups: 'query Ups{upsDevices{name status battery{chargeLevel estimatedRuntime}power{loadPercentage}}}',
  // No `id`: disk shares have none, which fails the whole query.
  shares: 'query Shares{shares{name comment free}}',
  parityHistory: 'query History{parityHistory{date duration status errors}}',
  // The cursor is unreliable, so following a log fetches the tail again.
  logs: `query Logs($id:PrefixedID!){docker{logs(id:$id,tail:${LOG_LINE_COUNT}){lines{message}}}}`,
  // The root `disks` runs smartctl on every disk, which wakes the sleeping ones.
  smart: 'query Smart{disks{serialNum smartStatus}}',
  usage: 'subscription Stats{dockerContainerStats{id cpuPercent memUsage}}',
} as const;
