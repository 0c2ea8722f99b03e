import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPreview, servePreview } from 'dev/preview/server/previewServer';

/** Builds and serves the preview once. Each run has its own directory and port. */
export default async function startPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'belfry-preview-'));
  await buildPreview(outputDirectory);
  const preview = await servePreview(outputDirectory);
  // Workers inherit the environment and load the configuration again.
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    await preview.close();
    await rm(outputDirectory, { recursive: true });
  };
}
