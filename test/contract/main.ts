import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { listOperationChecks } from './operations';
import { listRecordingChecks } from './recordings';
import type { ContractCheck } from './reference';
import { checkStandInSchema } from './standInSchema';

const USAGE = `Usage: npm run contract -- DIRECTORY
DIRECTORY holds schemas/<version>.json and recorded/<version>/<case>.json of the real Unraid API.`;

/** Returns the number of checks that failed. */
function runChecks(directory: string): number {
  const checks: ContractCheck[] = [
    ['stand-in schema', () => assert.deepEqual(checkStandInSchema(directory), [])],
    ...listOperationChecks(directory),
    ...listRecordingChecks(directory),
  ];
  let failureCount = 0;
  for (const [name, run] of checks) {
    try {
      run();
    } catch (error) {
      failureCount += 1;
      console.log(`FAIL ${name}: ${error.message}`);
    }
  }
  console.log(`contract: ${checks.length - failureCount} passed, ${failureCount} failed`);
  return failureCount;
}

const [referenceDirectory] = process.argv.slice(2);
if (referenceDirectory && existsSync(join(referenceDirectory, 'schemas'))) {
  process.exitCode = runChecks(referenceDirectory) === 0 ? 0 : 1;
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
