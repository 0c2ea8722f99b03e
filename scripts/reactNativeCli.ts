import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs a `react-native` command and returns its standard output. Throws if it fails. */
export function runReactNativeCli(...args: string[]): string {
  return execFileSync('npx', ['--no', 'react-native', ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}
