import type { BackgroundScheduler } from 'src/types/device';

export interface ManualScheduler extends BackgroundScheduler {
  isStarted(): boolean;
  /** False is an OS that forbids background work: `start` resolves to false. */
  setAllowed(isAllowed: boolean): void;
  /** Runs the task as the OS would. Resolves to false when none is scheduled. */
  runTask(): Promise<boolean>;
}

export function createManualScheduler(): ManualScheduler {
  let scheduledTask: (() => Promise<void>) | null = null;
  let isAllowed = true;
  return {
    async start(task) {
      scheduledTask = isAllowed ? task : null;
      return isAllowed;
    },
    async stop() {
      scheduledTask = null;
    },
    isStarted: () => scheduledTask !== null,
    setAllowed(value) {
      isAllowed = value;
    },
    async runTask() {
      if (scheduledTask === null) {
        return false;
      }
      await scheduledTask();
      return true;
    },
  };
}
