import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runReactNativeCli } from './reactNativeCli';

/** Runs codegen for the app and its libraries, and returns the app module's generated sources. */
export function runCodegen() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'belfry-codegen-'));
  try {
    runReactNativeCli('codegen', '--platform=all', `--outputPath=${outputDirectory}`);
    const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
    const readOutput = (fileName: string) => {
      const filePath = filePaths.find(candidate => path.basename(candidate) === fileName);
      if (filePath === undefined) {
        throw new Error(`Codegen did not generate ${fileName}`);
      }
      return readFileSync(path.join(outputDirectory, filePath), 'utf8');
    };
    return {
      javaSpec: readOutput('NativeBelfrySpec.java'),
      objectiveCSpec: readOutput('BelfrySpec-generated.mm'),
      moduleProviders: readOutput('RCTModuleProviders.mm'),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
