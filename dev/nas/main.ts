import { parseArgs } from 'node:util';
import * as v from 'valibot';
import {
  ADMIN_KEY,
  AGENT_TOKEN,
  BELFRY_KEY,
  NO_ARRAY_KEY,
  PROXY_HEADERS,
  SCENARIO_DESCRIPTIONS,
  SCENARIO_NAMES,
  SCOPED_KEY,
  startNas,
  VIEWER_KEY,
} from 'dev/nas';

const USAGE = `Usage: npm run nas -- [options]

  --api-version 4.37|4.25      Default 4.37
  --size typical|large|huge    Default typical
  --scenario NAME              Repeat it for several scenarios
  --agent                      Also start the management agent
  --hostname NAME              The server's name. Default Tower
  --seed NUMBER                Default 1
  --host ADDRESS               Default 127.0.0.1. For a phone, give this computer's LAN address
  --http-port PORT             Default 8980
  --https-port PORT            Default 8943
  --agent-port PORT            Default 8043

Scenarios:
`;

const FLAGS = {
  'api-version': { type: 'string', default: '4.37' },
  size: { type: 'string', default: 'typical' },
  scenario: { type: 'string', multiple: true },
  agent: { type: 'boolean', default: false },
  hostname: { type: 'string', default: 'Tower' },
  seed: { type: 'string', default: '1' },
  host: { type: 'string', default: '127.0.0.1' },
  'http-port': { type: 'string', default: '8980' },
  'https-port': { type: 'string', default: '8943' },
  'agent-port': { type: 'string', default: '8043' },
  help: { type: 'boolean', default: false },
} as const;

const IntegerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));
const PortSchema = v.pipe(IntegerSchema, v.maxValue(65_535));
const FlagsSchema = v.object({
  'api-version': v.picklist(['4.37', '4.25']),
  size: v.picklist(['typical', 'large', 'huge']),
  scenario: v.optional(
    v.array(v.picklist(SCENARIO_NAMES, issue => `Unknown scenario ${issue.received}`)),
    [],
  ),
  agent: v.boolean(),
  hostname: v.pipe(v.string(), v.nonEmpty()),
  seed: IntegerSchema,
  host: v.pipe(v.string(), v.ip()),
  'http-port': PortSchema,
  'https-port': PortSchema,
  'agent-port': PortSchema,
  help: v.boolean(),
});

function parseFlags() {
  const result = v.safeParse(FlagsSchema, parseArgs({ options: FLAGS }).values);
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`--${issue.path?.[0].key}: ${issue.message}. See --help.`);
  }
  return result.output;
}

function printTable(rows: Record<string, string>): void {
  for (const [label, value] of Object.entries(rows)) {
    console.log(`  ${label.padEnd(24)} ${value}`);
  }
}

async function runCommand(): Promise<void> {
  const flags = parseFlags();
  if (flags.help) {
    console.log(USAGE);
    printTable(SCENARIO_DESCRIPTIONS);
    return;
  }
  const nas = await startNas({
    apiVersion: flags['api-version'],
    hostname: flags.hostname,
    size: flags.size,
    seed: flags.seed,
    withAgent: flags.agent,
    realisticDelays: true,
    host: flags.host,
    httpPort: flags['http-port'],
    httpsPort: flags['https-port'],
    agentPort: flags['agent-port'],
  });
  flags.scenario.forEach(name => nas.setScenario(name));

  console.log(`Stand-in Unraid server "${flags.hostname}", API ${nas.state.apiVersion}\n`);
  printTable({
    URL: nas.httpUrl,
    'URL (self-signed)': nas.httpsUrl,
    'Certificate SHA-256': nas.fingerprint,
    ...(nas.agentUrl ? { 'Agent URL': nas.agentUrl, 'Agent token': AGENT_TOKEN } : {}),
    'Admin key': ADMIN_KEY,
    'Least-privilege key': BELFRY_KEY,
    'Viewer key': VIEWER_KEY,
    'INFO and ARRAY key': SCOPED_KEY,
    'Key without ARRAY': NO_ARRAY_KEY,
    ...(flags.scenario.includes('proxy-headers') ? PROXY_HEADERS : {}),
    Scenarios: nas.getScenarios().join(', ') || 'none (--help lists them)',
  });
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
