import type { HeadlessDevice } from 'src/types/device';

import { createEnglishLocale } from './englishLocale';
import { createMemorySecrets } from './memorySecrets';
import { createMemoryStorage } from './memoryStorage';
import { createNodeNetwork } from './nodeNetwork';
import { createOffsetClock } from './offsetClock';
import { createRecordingNotifier } from './recordingNotifier';

function createStandIns() {
  return {
    network: createNodeNetwork(),
    storage: createMemoryStorage(),
    secrets: createMemorySecrets(),
    clock: createOffsetClock(),
    notifier: createRecordingNotifier(),
    locale: createEnglishLocale(),
  } satisfies HeadlessDevice;
}

type StandIns = ReturnType<typeof createStandIns>;

/** A Device with no UI, for Node. Each part that is not overridden keeps its controls. */
export function createHeadlessDevice<Overrides extends Partial<HeadlessDevice> = {}>(
  overrides?: Overrides,
): Omit<StandIns, keyof Overrides> & Overrides {
  return Object.assign(createStandIns(), overrides);
}
