import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runReactNativeCli } from './reactNativeCli';

export interface ReleaseBundle {
  code: string;
  /** Relative to the project root. */
  sourcePaths: string[];
  javaScriptBytes: number;
  bytecodeBytes: number;
}

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundle');
// React Native depends on this package, which declares no `bin`. Gradle uses the same path.
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

/** Bundles and compiles with the options of a Gradle or Xcode release build. */
export function buildReleaseBundle(platform: 'android' | 'ios'): ReleaseBundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNativeCli(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  );
  const hermesFlags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...hermesFlags, '-out', bytecodePath, bundlePath]);

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    code: readFileSync(bundlePath, 'utf8'),
    sourcePaths: sourceMap.sources.map(source => path.relative(PROJECT_ROOT, source)),
    javaScriptBytes: statSync(bundlePath).size,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}
