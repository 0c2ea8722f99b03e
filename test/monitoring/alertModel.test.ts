import fc from 'fast-check';

import { createMemoryStorage } from 'dev/device/memoryStorage';
import { evaluateAlerts } from 'src/monitoring/alerts/evaluate';
import { expectChange } from 'src/monitoring/alerts/expectedChanges';
import { clearAllAlerts, updateAlertState } from 'src/store/alerts';
import { createAppStore } from 'src/store/createAppStore';
import { getSlice, updateSlice } from 'src/store/slices';
import { createServerSlice } from 'src/store/state';
import { MINUTE_MS } from 'src/utils/time';

import { createDraft } from '../support/serverDraft';

const SERVER = {
  ...createDraft('https://nas.example.test', { refreshSec: 60 }),
  id: 'server-1',
  sortOrder: 0,
  createdAt: 0,
};

/** Null is an unknown reading. */
const VALUES = {
  diskStatus: ['ok', 'standby', 'warning', 'failed', 'missing', null],
  tempC: [40, 50, 51, 60, null],
  cpuPct: [10, 90, 91, 100, null],
  memoryPct: [10, 90, 91, 100, null],
  storagePct: [10, 90, 91, null],
  container: ['running', 'exited', 'paused', null],
  vm: ['running', 'shutoff', 'paused', 'crashed', null],
  isOnline: [true, false],
};

const CONDITIONS = [
  ['diskStatus', 'disk_failure disk1', 1, status => ['failed', 'missing'].includes(status)],
  ['tempC', 'high_temp disk1', 2, value => value > 50],
  ['cpuPct', 'resource cpu', 3, value => value > 90],
  ['memoryPct', 'resource ram', 3, value => value > 90],
  ['storagePct', 'resource cache', 1, value => value > 90],
];

const ACTION_RESULTS = {
  container: { running: ['stop', 'exited'], exited: ['start', 'running'] },
  vm: { running: ['pause', 'paused'], paused: ['stop', 'shutoff'], shutoff: ['start', 'running'] },
};

function buildReading(serverState) {
  const { diskStatus, tempC, cpuPct, memoryPct, storagePct, container, vm } = serverState;
  const pool = { kind: 'pool', name: 'cache', usedB: storagePct, totalB: 100 };
  const listRecords = (name, state) =>
    state ? [{ id: name, name, state, exitCode: 0 }] : undefined;
  return {
    partStates: { array: 'ok', containers: container ? 'ok' : 'failed', vms: vm ? 'ok' : 'failed' },
    metrics: { cpuPct, memUsedB: memoryPct, memTotalB: 100 },
    array: { state: 'started', volumes: storagePct ? [pool] : [], unidentifiedMissingCount: 0 },
    disks: [{ name: 'disk1', status: diskStatus ?? 'unknown', tempC, isRotational: true }],
    containers: listRecords('container', container),
    vms: listRecords('vm', vm),
  };
}

/** The maximal runs of consecutive `items` that satisfy `predicate`. */
function splitIntoRuns(items, predicate) {
  const runs = [[]];
  items.forEach(item => (predicate(item) ? runs.at(-1).push(item) : runs.push([])));
  return runs;
}

/** The model keeps no state: it derives `index kind target` from the whole history of checks. */
function listExpectedAlerts(checks) {
  const expected = [];
  const expectAt = (check, label) => check && expected.push(`${check.index} ${label}`);
  const listKnown = field => checks.filter(check => check.isOnline && check[field] !== null);

  for (const [field, label, readCount, isBad] of CONDITIONS) {
    for (const run of splitIntoRuns(listKnown(field), check => isBad(check[field]))) {
      expectAt(run[readCount - 1], label);
    }
  }
  for (const target of ['container', 'vm']) {
    listKnown(target).forEach((check, index, known) => {
      if (
        index > 0 &&
        check[target] !== known[index - 1][target] &&
        check.actionTarget !== target
      ) {
        expectAt(check, `${target}_change ${target}`);
      }
    });
  }
  for (const run of splitIntoRuns(checks, check => !check.isOnline)) {
    const countChecks = (start, end, source) =>
      run.slice(start, end + 1).filter(check => check.source === source).length;
    // Each foreground check comes one minute after the check before it.
    const isConfirmed = (_, index) =>
      countChecks(0, index, 'background') >= 2 || countChecks(1, index, 'foreground') >= 2;
    expectAt(run.find(isConfirmed), 'unreachable null');
  }
  return expected;
}

function runSteps(steps) {
  const storage = createMemoryStorage();
  let store = createAppStore(storage);
  store.setState({ slices: { [SERVER.id]: createServerSlice(SERVER) } });
  const serverState = Object.fromEntries(
    Object.entries(VALUES).map(([field, [value]]) => [field, value]),
  );
  const checks = [];
  const raised = [];
  let now = 0;

  function runCheck(source, actionTarget?) {
    now += (source === 'background' ? 15 : 1) * MINUTE_MS;
    const result = serverState.isOnline
      ? { reading: buildReading(serverState), problem: null }
      : { reading: null, problem: { kind: 'timeout' } };
    updateSlice(store, SERVER.id, slice => evaluateAlerts(slice, result, source, now));
    const index = checks.length;
    checks.push({ ...serverState, index, source, actionTarget });
    for (const { createdAt, kind, targetId } of getSlice(store, SERVER.id).alertLog.alerts) {
      if (createdAt === now) {
        raised.push(`${index} ${kind} ${targetId}`);
      }
    }
  }

  /** The action is slow, the app is killed, and the network is down before a check sees the result. */
  function runUserAction({ target, source, unchangedCheckCount, failedCheckCount }) {
    const [verb, goalState] = ACTION_RESULTS[target][serverState[target]] ?? [];
    if (!verb || !serverState.isOnline) {
      return;
    }
    runCheck('foreground');
    updateAlertState(store, SERVER.id, state =>
      expectChange(state, { target, name: target, verb }, buildReading(serverState), now),
    );
    store = createAppStore(storage);
    for (let index = 0; index < unchangedCheckCount + failedCheckCount; index += 1) {
      serverState.isOnline = index < unchangedCheckCount;
      runCheck('foreground');
    }
    Object.assign(serverState, { isOnline: true, [target]: goalState });
    runCheck(source, target);
  }

  const handlers = {
    change: ({ field, value }) => (serverState[field] = value),
    check: ({ source }) => runCheck(source),
    action: runUserAction,
    restart: () => (store = createAppStore(storage)),
    clear: () => clearAllAlerts(store),
  };
  steps.forEach(step => handlers[step.type](step));
  return { checks, raised };
}

const createStep = (type, fields?) => fc.record({ type: fc.constant(type), ...fields });
const anySource = fc.constantFrom('foreground', 'background');
const anyStep = fc.oneof(
  ...Object.entries(VALUES).map(([field, values]) =>
    createStep('change', { field: fc.constant(field), value: fc.constantFrom(...values) }),
  ),
  { weight: 8, arbitrary: createStep('check', { source: anySource }) },
  createStep('action', {
    target: fc.constantFrom('container', 'vm'),
    source: anySource,
    unchangedCheckCount: fc.nat(3),
    failedCheckCount: fc.nat(3),
  }),
  createStep('restart'),
  createStep('clear'),
);

test('each entry into a bad condition gives exactly one alert, and nothing else gives any', () => {
  const raisedKinds = new Set();
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 150, size: 'max' }), steps => {
      const { checks, raised } = runSteps(steps);
      raised.forEach(alert => raisedKinds.add(alert.split(' ')[1]));
      expect(raised.sort()).toEqual(listExpectedAlerts(checks).sort());
    }),
    { seed: 20270108, numRuns: 150 },
  );
  // The sequences reach every kind that the model knows.
  expect(raisedKinds.size).toBe(6);
});
