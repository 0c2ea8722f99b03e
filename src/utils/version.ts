export const MINIMUM_OS_VERSION = '6.12';
export const RECOMMENDED_OS_VERSION = '7.2';

function parseVersion(version: string | null) {
  const match = /^v?(\d+)\.(\d+)/.exec(version ?? '');
  return match && { major: Number(match[1]), minor: Number(match[2]) };
}

/** Compares major and minor numbers. An unknown `version` is not below anything. */
export function isVersionBelow(version: string | null, limit: string): boolean {
  const actual = parseVersion(version);
  const expected = parseVersion(limit);
  if (!actual || !expected) {
    return false;
  }
  return actual.major === expected.major
    ? actual.minor < expected.minor
    : actual.major < expected.major;
}
