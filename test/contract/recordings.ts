import assert from 'node:assert/strict';

import { createConversions } from './conversions';
import {
  ACTION_ERRORS,
  CHECK_READINGS,
  FIGURES_BY_VERSION,
  NOTICES,
  ON_DEMAND_PARTS,
  READINGS_WITH_HISTORY,
  REFUSALS,
} from './expectedRecords';
import type { ContractCheck } from './reference';

/** Asserts the fields that `expected` has. An array must also match in length. */
function assertMatches(actual, expected, path = 'result') {
  const message = `${path} is ${JSON.stringify(actual)}, expected ${expected}`;
  if (expected instanceof RegExp) {
    assert.match(actual, expected, message);
  } else if (typeof expected !== 'object' || expected === null) {
    assert.equal(actual, expected, message);
  } else if (Array.isArray(expected)) {
    assertMatches(actual?.length, expected.length, `${path}.length`);
    expected.forEach((item, index) => assertMatches(actual[index], item, `${path}[${index}]`));
  } else {
    assert.ok(actual, `${path} is absent`);
    for (const [key, value] of Object.entries(expected)) {
      const child = Array.isArray(actual) ? actual.find(each => each.name === key) : actual[key];
      assertMatches(child, value, `${path}.${key}`);
    }
  }
}

function listChecks(label: string, convert, expectedByName): ContractCheck[] {
  return Object.entries(expectedByName).map(([name, expected]) => [
    `${label} recording ${name}`,
    () => assertMatches(convert(name), expected),
  ]);
}

function listCommonChecks(directory: string, version: string): ContractCheck[] {
  const { readCheck, readAction, readRefusal, readPart, readNotices, readSmartPasses } =
    createConversions(directory, version);
  const { uptimeSec, memUsedB, runtimeSec } = FIGURES_BY_VERSION[version];
  const readWithHistory = name => readCheck(name, { disks: readCheck('array-typical').disks });
  return [
    ...listChecks(version, readCheck, {
      ...CHECK_READINGS,
      info: { system: { ...CHECK_READINGS.info.system, apiVersion: version, uptimeSec } },
      'metrics-memory': { metrics: { memUsedB, memTotalB: 25_769_803_776, cpuPct: null } },
    }),
    ...listChecks(`${version} cached disks and`, readWithHistory, READINGS_WITH_HISTORY),
    ...listChecks(version, readAction, ACTION_ERRORS),
    ...listChecks(version, readRefusal, REFUSALS),
    ...listChecks(version, readPart, {
      ...ON_DEMAND_PARTS,
      'ups-present': { status: 'online', chargePct: 97, loadPct: 18, runtimeSec },
    }),
    ...listChecks(version, readNotices, { notifications: NOTICES }),
    ...listChecks(version, readSmartPasses, {
      'disks-smart-failed': ['parity', 'disk1', 'disk3', 'disk4', 'disk5', 'cache', 'cache2'],
    }),
  ];
}

/** Logs, stats and network counters, which the older recorded version lacks. */
function listNewerApiChecks(directory: string, version: string): ContractCheck[] {
  const { readCheck, readLogs, readFrames, readNetwork } = createConversions(directory, version);

  function summarizeLogs(name: string) {
    const lines = readLogs(name);
    return { lineCount: lines.length, firstWarning: lines.find(line => line.includes('WARN')) };
  }

  function summarizeFrames(name: string) {
    const ids = readCheck('containers').containers.map(container => container.id);
    const frames = readFrames(name);
    const unmatched = frames.filter(frame => !ids.includes(frame?.containerId));
    return { first: frames[0], unmatched };
  }

  return [
    ...listChecks(version, summarizeLogs, {
      logs: { lineCount: 200, firstWarning: 'WARN line 348: slow request' },
      'logs-stderr-only': { lineCount: 0 },
    }),
    ...listChecks(version, summarizeFrames, {
      'sub-container-stats': { first: { cpuPerThreadPct: 0, memB: 1_467_805_073 }, unmatched: [] },
      'sub-wrong-key': { first: null },
    }),
    ...listChecks(version, readNetwork, {
      'metrics-network': [{ name: 'eth0', inBytes: 3_721_100, outBytes: 993_626 }],
    }),
  ];
}

export function listRecordingChecks(directory: string): ContractCheck[] {
  return [
    ...Object.keys(FIGURES_BY_VERSION).flatMap(version => listCommonChecks(directory, version)),
    ...listNewerApiChecks(directory, '4.37.2'),
  ];
}
