import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { runCodegen } from './codegen';
import { PROJECT_ROOT, runReactNativeCli } from './reactNativeCli';

type ByPlatform = Record<'android' | 'ios', object | null>;

interface AutolinkingConfig {
  project: ByPlatform;
  dependencies: Record<string, { platforms: ByPlatform }>;
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join(PROJECT_ROOT, 'node_modules', packageName);
  return (
    existsSync(path.join(directory, 'android')) ||
    readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
  );
}

runCodegen();
console.log('Codegen: generated the module specs for android and ios');

const config: AutolinkingConfig = JSON.parse(runReactNativeCli('config'));
const nativePackages = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);
for (const platform of ['android', 'ios'] as const) {
  if (!config.project[platform]) {
    throw new Error(`Autolinking did not find the ${platform} project`);
  }
  const unlinked = nativePackages.filter(name => !config.dependencies[name]?.platforms[platform]);
  if (unlinked.length > 0) {
    throw new Error(`Not linked on ${platform}: ${unlinked.join(', ')}`);
  }
  console.log(`Autolinking: ${nativePackages.length} libraries linked on ${platform}`);
}
