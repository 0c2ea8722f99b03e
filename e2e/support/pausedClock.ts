import { expect, type Page } from '@playwright/test';

import { RELAY_PATH, type RelayCommand, type RelayReply } from 'dev/preview/relay/protocol';

/** Stops the page's time, so that the app polls only when a test advances it. */
export async function installPausedClock(page: Page) {
  const pendingCallIds = new Set<number>();
  const heldNetworkReads: (() => void)[] = [];
  let messageCount = 0;
  let networkReadMs = 0;

  await page.routeWebSocket(`**${RELAY_PATH}`, pageSocket => {
    const relay = pageSocket.connectToServer();
    pendingCallIds.clear();
    pageSocket.onMessage(message => {
      const command: RelayCommand = JSON.parse(String(message));
      if (command.type === 'request') {
        messageCount += 1;
        pendingCallIds.add(command.callId);
        if (networkReadMs > 0 && command.request.body.includes('query Network')) {
          heldNetworkReads.push(() => relay.send(message));
          return;
        }
      }
      relay.send(message);
    });
    relay.onMessage(message => {
      const reply: RelayReply = JSON.parse(String(message));
      pageSocket.send(message);
      if (pendingCallIds.delete(reply.callId)) {
        messageCount += 1;
      }
    });
  });
  const startTime = Date.now();
  // Animation frames stay real, since a screen mounts one frame after it is opened.
  await page.addInitScript('window.realFrames = { requestAnimationFrame, cancelAnimationFrame }');
  await page.clock.install({ time: startTime - 60_000 });
  await page.clock.pauseAt(startTime);
  await page.addInitScript('Object.assign(window, window.realFrames)');

  async function checkIdle(): Promise<boolean> {
    const initialMessageCount = messageCount;
    const releaseRead = heldNetworkReads.shift();
    await page.clock.runFor(releaseRead ? networkReadMs : 0);
    releaseRead?.();
    await page.evaluate("scheduler.postTask(() => {}, { priority: 'background' })");
    return pendingCallIds.size === 0 && messageCount === initialMessageCount;
  }

  /** Waits until the app has handled the reply to each request, and has sent no further one. */
  const waitForIdle = () => expect.poll(checkIdle, { intervals: [5] }).toBe(true);

  return {
    waitForIdle,
    /** Resumes the page's clock, which a sheet's animation needs. */
    resumeTime: () => page.clock.resume(),
    /** Jumps ahead. Each timer that becomes due fires once. */
    async advanceTime(durationMs: number) {
      await waitForIdle();
      await page.clock.fastForward(durationMs);
      await waitForIdle();
    },
    /** Sets how much of the page's time passes during each read of the network counters. */
    setNetworkReadDuration(durationMs: number) {
      networkReadMs = durationMs;
    },
  };
}

export type PausedClock = Awaited<ReturnType<typeof installPausedClock>>;
