import { findBundleViolations } from './bundleViolations';
import { buildReleaseBundle } from './releaseBundle';

const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

for (const platform of ['android', 'ios'] as const) {
  const bundle = buildReleaseBundle(platform);
  console.log(
    `${platform}: ${bundle.sourcePaths.length} modules,`,
    `${formatMegabytes(bundle.javaScriptBytes)} JavaScript,`,
    `${formatMegabytes(bundle.bytecodeBytes)} Hermes bytecode`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: the release bundle contains ${violation}`);
    process.exitCode = 1;
  }
}
