import type { Credentials, ServerDraft } from 'src/types/server';
import type { AppSettings } from 'src/types/settings';

import type { SystemState } from './device/systemState';

export interface SeedServer {
  draft: ServerDraft;
  credentials: Credentials;
}

/** The state that an install starts from. */
export interface Seed {
  /** A seed is applied once, so a reload keeps the app's data. A new `id` reinstalls the app. */
  id: string;
  /** The first server is the active one. */
  servers: SeedServer[];
  settings: Partial<AppSettings>;
  system: Partial<SystemState>;
}

/** Describes an install whose owner has already allowed notifications, unless overridden. */
export function createSeed(seed: Pick<Seed, 'id' | 'servers'> & Partial<Seed>): Seed {
  return {
    ...seed,
    settings: { notificationPromptShown: true, ...seed.settings },
    system: { notificationPermission: 'granted', ...seed.system },
  };
}

declare global {
  interface Window {
    /** Set before the app's page loads: by a test, or by the dev page on the frame's parent. */
    previewSeed?: Seed;
  }
}
