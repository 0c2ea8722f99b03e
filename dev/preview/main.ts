import * as v from 'valibot';

import { ADMIN_KEY, AGENT_TOKEN, BELFRY_KEY, VIEWER_KEY } from 'dev/nas';

import { createDevApi } from './server/devApi';
import { startDevServer } from './server/previewServer';
import { startNasOnPreferredPorts } from './server/preferredPorts';

const portSchema = v.message(
  v.optional(v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(65_535))),
  'PORT must be an integer from 0 to 65535.',
);

function printSection(title: string, rows: Record<string, string | null>): void {
  const lines = Object.entries(rows)
    .filter(([, value]) => value !== null)
    .map(([label, value]) => `  ${label.padEnd(20)} ${value}`);
  console.log(['', title, ...lines].join('\n'));
}

async function startDevEnvironment(): Promise<void> {
  const port = v.parse(portSchema, process.env.PORT || undefined);
  const servers = await Promise.all([
    startNasOnPreferredPorts(
      { hostname: 'Tower', apiVersion: '4.37', realisticDelays: true },
      { httpPort: 8981, httpsPort: 8944 },
    ),
    startNasOnPreferredPorts(
      { hostname: 'Attic', apiVersion: '4.25', realisticDelays: true, withAgent: true, seed: 2 },
      { httpPort: 8982, httpsPort: 8945, agentPort: 8045 },
    ),
  ]);
  const preview = await startDevServer(port, createDevApi(servers));

  printSection('Belfry preview', { App: `${preview.url}/`, 'Dev page': `${preview.url}/dev` });
  for (const nas of servers) {
    printSection(`Stand-in server "${nas.state.hostname}", API ${nas.state.apiVersion}`, {
      URL: nas.httpUrl,
      'URL (self-signed)': nas.httpsUrl,
      'Agent URL': nas.agentUrl,
    });
  }
  printSection('Test keys, for both servers', {
    'Admin key': ADMIN_KEY,
    'Least-privilege key': BELFRY_KEY,
    'Viewer key': VIEWER_KEY,
    'Agent token': AGENT_TOKEN,
  });
}

startDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  // The stand-in servers would keep the process running.
  process.exit(1);
});
