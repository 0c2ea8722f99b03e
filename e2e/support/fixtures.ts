import { test as base, expect } from '@playwright/test';

import { type Nas, type NasOptions, startNas as startStandIn } from 'dev/nas';

import { type AppDriver, createAppDriver } from './appDriver';
import { createNavigator, type Navigator } from './navigation';
import { loadTranslator } from './translator';

interface Fixtures {
  /** Options of the default `nas`, for `test.use`. */
  nasOptions: NasOptions;
  /** Starts a stand-in server that closes when the test ends. */
  startNas(options?: NasOptions): Promise<Nas>;
  nas: Nas;
  app: AppDriver;
  /** Finds controls by their English labels. */
  ui: Navigator;
}

export const test = base.extend<Fixtures>({
  nasOptions: [{}, { option: true }],

  async startNas({}, provide) {
    const servers: Nas[] = [];
    await provide(async options => {
      const nas = await startStandIn(options);
      servers.push(nas);
      return nas;
    });
    await Promise.all(servers.map(nas => nas.close()));
  },

  async nas({ startNas, nasOptions }, provide) {
    await provide(await startNas(nasOptions));
  },

  async context({ context, baseURL }, provide) {
    const pageErrors: string[] = [];
    context.on('weberror', event => pageErrors.push(event.error().stack || event.error().message));
    // A link that the app opens gets an empty page, so that no test contacts another host.
    await context.route(
      url => url.origin !== baseURL,
      route => route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await provide(context);
    // Waits for one task in each page, since a rejection is reported in a task of its own.
    await Promise.allSettled(
      context
        .pages()
        .map(page => page.evaluate("scheduler.postTask(() => {}, { priority: 'background' })")),
    );
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  async app({ page }, provide) {
    await provide(createAppDriver(page));
  },

  async ui({ page }, provide) {
    await provide(createNavigator(page, await loadTranslator('en')));
  },
});

export { expect };
