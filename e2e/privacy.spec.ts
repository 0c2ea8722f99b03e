import { ADMIN_KEY, AGENT_TOKEN, type Nas, VIEWER_KEY } from 'dev/nas';

import { expect, test } from './support/fixtures';
import { TOURS } from './tours';
import { runTour } from './tours/tour';

test.describe.configure({ timeout: 180_000 });

for (const [tourName, tour] of TOURS) {
  test(`a tour contacts no other host, reveals no secret and wakes no disk: ${tourName}`, async ({
    page,
    app,
    startNas,
    baseURL,
  }) => {
    const servers: Nas[] = [];
    const contactedUrls: string[] = [];
    const exposedTexts: string[] = [];
    page.on('request', request => contactedUrls.push(request.url()));
    page.on('console', message => exposedTexts.push(message.text()));
    const startTrackedNas: typeof startNas = async options => {
      servers.push(await startNas(options));
      return servers.at(-1)!;
    };

    await runTour(tour, { page, app, startNas: startTrackedNas }, {}, async () => {
      contactedUrls.push(...(await app.getRequestedUrls()));
      exposedTexts.push(
        await page.locator('body').innerText(),
        JSON.stringify([await app.dumpStorage(), await app.getDeliveredNotifications()]),
      );
    });

    const ownUrls = [baseURL, ...servers.flatMap(nas => [nas.httpUrl, nas.httpsUrl, nas.agentUrl])];
    const ownHosts = ownUrls.filter(Boolean).map(url => new URL(url!).host);
    expect(contactedUrls.some(url => url.endsWith('/graphql'))).toBe(true);
    expect(contactedUrls.filter(url => !ownHosts.includes(new URL(url).host))).toEqual([]);
    for (const secret of [ADMIN_KEY, VIEWER_KEY, AGENT_TOKEN]) {
      expect([...exposedTexts, ...contactedUrls].filter(text => text.includes(secret))).toEqual([]);
    }
    expect(servers.flatMap(nas => [...nas.diskWakingQueries, ...nas.forbiddenQueries])).toEqual([]);
  });
}
