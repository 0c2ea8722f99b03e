import type { Capabilities } from 'src/types/cache';
import { isVersionBelow } from 'src/utils/version';

/** The root fields of one request, each at a level that includes the levels before it. */
export interface QueryPlan {
  info?: 'uptime' | 'full';
  me?: 'full';
  metrics?: 'full';
  array?: 'state' | 'usage' | 'inventory';
  vars?: 'full';
  /** Replaces `vars` as the source of the parity error count. */
  parityHistory?: 'full';
  docker?: 'state' | 'inventory' | 'links';
  vms?: 'state' | 'inventory';
  notifications?: 'revision' | 'list';
}

export type Root = keyof QueryPlan;

export interface ApiProfile {
  capabilities: Capabilities;
  /** Null until this connection has read it. */
  apiVersion: string | null;
}

const NOTICE_LIST_LIMIT = 50;

export function listRoots(plan: QueryPlan): Root[] {
  return (Object.keys(plan) as Root[]).filter(root => plan[root]);
}

function selectInfo(level: QueryPlan['info']): string {
  // `os` and `cpu` start about 22 processes on the server, so they are read once per connection.
  return level === 'full'
    ? 'info{time os{hostname uptime}cpu{manufacturer brand cores threads}versions{core{unraid api}}}'
    : 'info{time versions{core{unraid api}}}';
}

function selectArray(level: QueryPlan['array']): string {
  const summary =
    level === 'state'
      ? 'parityCheckStatus{status progress}'
      : 'parityCheckStatus{status progress date duration speed}capacity{kilobytes{used total}}';
  return `array{state ${summary}parities{...D}disks{...D}caches{...D}boot{...D}}`;
}

function defineDiskFragment(level: QueryPlan['array']): string {
  const fields = ['name status temp isSpinning numErrors'];
  if (level !== 'state') {
    fields.push('fsSize fsUsed');
  }
  if (level === 'inventory') {
    fields.push('id size rotational fsType');
  }
  return `fragment D on ArrayDisk{${fields.join(' ')}}`;
}

function selectDocker(level: QueryPlan['docker'], api: ApiProfile): string {
  const fields = ['names state status'];
  if (level !== 'state') {
    fields.push('id image autoStart');
  }
  if (level !== 'state' && api.capabilities.containerUpdates) {
    fields.push('isUpdateAvailable');
  }
  if (level === 'links') {
    // Not `webUiUrl`: it reads a file per container, and is wrong over a VPN.
    fields.push('labels hostConfig{networkMode}networkSettings ports{privatePort publicPort type}');
  }
  // On 4.21 and 4.22 an uncached list measures every container, so the 60 s cache is used there.
  const skipCache = !isVersionBelow(api.apiVersion, '4.23');
  return `docker{containers(skipCache:${skipCache}){${fields.join(' ')}}}`;
}

function selectNotifications(level: QueryPlan['notifications']): string {
  const limit = level === 'list' ? NOTICE_LIST_LIMIT : 1;
  const fields = level === 'list' ? 'id title subject description importance timestamp' : 'id';
  const selectList = (type: string) =>
    `list(filter:{type:${type},offset:0,limit:${limit}}){${fields}}`;
  const overview = 'overview{unread{total}archive{total}}';
  return `notifications{${overview}unread:${selectList('UNREAD')}archive:${selectList('ARCHIVE')}}`;
}

export function buildCheckQuery(plan: QueryPlan, api: ApiProfile): string {
  const selections: Record<Root, string> = {
    info: selectInfo(plan.info),
    me: 'me{roles permissions{resource actions}}',
    metrics: 'metrics{cpu{percentTotal}memory{total available}}',
    array: selectArray(plan.array),
    vars: 'vars{sbSyncErrs mdNumDisabled mdNumMissing mdResyncAction}',
    parityHistory: 'parityHistory{errors}',
    docker: selectDocker(plan.docker, api),
    vms: plan.vms === 'inventory' ? 'vms{domains{name state id}}' : 'vms{domains{name state}}',
    notifications: selectNotifications(plan.notifications),
  };
  const body = listRoots(plan).map(root => selections[root]);
  return `query Check{${body.join('')}}${plan.array ? defineDiskFragment(plan.array) : ''}`;
}
