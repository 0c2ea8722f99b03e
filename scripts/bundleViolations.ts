import * as nasKeys from 'dev/nas/keys';

import type { ReleaseBundle } from './releaseBundle';

const DEVELOPMENT_SOURCE = /^(dev\/(?!notifier\/)|test\/|e2e\/|bench\/|scripts\/)/;
const TEST_SECRETS = Object.values(nasKeys).flatMap(value =>
  typeof value === 'string' ? [value] : Object.values(value),
);

/** Returns each development source path and test secret in the bundle. */
export function findBundleViolations({
  code,
  sourcePaths,
}: Pick<ReleaseBundle, 'code' | 'sourcePaths'>): string[] {
  // With paths in any other form, no development source would ever match.
  if (!sourcePaths.includes('index.js')) {
    throw new Error('sourcePaths must be relative to the project root and include index.js');
  }
  return [
    ...sourcePaths.filter(sourcePath => DEVELOPMENT_SOURCE.test(sourcePath)),
    ...TEST_SECRETS.filter(secret => code.includes(secret)),
  ];
}
