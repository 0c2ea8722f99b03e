import fc from 'fast-check';
import * as v from 'valibot';

import { cleanLogLines, MAX_LOG_LINE_LENGTH } from 'src/networking/logLines';
import { getProblem } from 'src/networking/errors';
import { connectToUnraid } from 'src/networking/unraid/connect';
import { convertUsageFrame } from 'src/networking/unraid/convert/usage';
import { resolveWebUiLink } from 'src/networking/unraid/convert/webUiLink';
import { mergeCache } from 'src/store/slices';
import { serverCacheSchema } from 'src/types/cache';

import { FUZZ_OPTIONS, joinFragments, linkSource } from '../utils/arbitraries';
import { watchServer } from './support/watchedServer';

const CONTAINER_ID = 'c0'.repeat(32);

function convertStats(stats) {
  return convertUsageFrame({ dockerContainerStats: { id: CONTAINER_ID, ...stats } });
}

/** Returns `[parent, key]` for every value nested in `parent`. */
function listSlots(parent) {
  return Object.entries(parent).flatMap(([key, value]) => [
    [parent, key],
    ...(typeof value === 'object' && value !== null ? listSlots(value) : []),
  ]);
}

test('a link is http, https or null', () => {
  const property = fc.property(linkSource, source => {
    expect(String(resolveWebUiLink(source, '[fd00::1]'))).toMatch(/^(null|https?:\/\/\S+)$/);
  });
  fc.assert(property, FUZZ_OPTIONS);
});

test('a log line stays one bounded line without control characters', () => {
  const fragments = ['\u001b[', '\u001b]0;', '31m', '\u0007', '\u009b', '\r', '\u202e', 'text'];
  const property = fc.property(joinFragments([...fragments, 'x'.repeat(3999)]), line => {
    const [cleaned, ...rest] = cleanLogLines([line]);
    expect(rest).toEqual([]);
    expect(cleaned.length).toBeLessThanOrEqual(MAX_LOG_LINE_LENGTH + 1);
    expect(cleaned).not.toMatch(/(?![\t\n])[\p{Cc}\p{Bidi_Control}]/u);
  });
  fc.assert(property, FUZZ_OPTIONS);
});

test.each([
  ['12.5MiB / 31.2GiB', 13_107_200],
  ['1.5GiB / 24GiB', 1_610_612_736],
  ['640KiB / 1GiB', 655_360],
  ['2.5MB / 1GB', 2_500_000],
  ['-- / --', null],
])('the memory usage %s is %p bytes', (memUsage, expectedBytes) => {
  expect(convertStats({ memUsage }).memB).toBe(expectedBytes);
});

test('a stats frame has only null or finite, non-negative figures', () => {
  const stats = fc.record({
    cpuPercent: fc.oneof(fc.double(), fc.jsonValue()),
    memUsage: joinFragments(['12', '9'.repeat(15), '.5', '-', 'e9', 'MiB', 'TB', 'B', ' / ']),
  });
  const property = fc.property(stats, each => {
    const { cpuPerThreadPct, memB } = convertStats(each);
    return [cpuPerThreadPct, memB].every(
      figure => figure === null || (Number.isFinite(figure) && figure >= 0),
    );
  });
  fc.assert(property, FUZZ_OPTIONS);
});

test('a reply with any values replaced gives a problem, or records that can be stored', async () => {
  const { device, server, runCheck } = await watchServer({ scenarios: ['parity-check'] });
  const responses = [];
  device.network.setResponseEditor(response => {
    responses.push(response);
    return response;
  });
  const cache = await runCheck({ scope: 'full' });
  const [probeResponse, checkResponse] = responses;

  const replacement = fc.oneof(
    fc.constantFrom(undefined, null, -1, 0, 1e308, '', '__proto__', 'constructor', [], [null], {}),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), replacement), { minLength: 1 });
  const property = fc.asyncProperty(edits, async each => {
    const reply = JSON.parse(checkResponse.body);
    // Otherwise nearly every edit would hit a container.
    reply.data.docker.containers.length = 2;
    const slots = listSlots(reply);
    for (const [index, value] of each) {
      const [parent, key] = slots[index % slots.length];
      parent[key] = value;
    }
    const network = {
      request: async ({ body }) =>
        body.includes('Probe') ? probeResponse : { ...checkResponse, body: JSON.stringify(reply) },
    };
    const endpoint = { ...server, headers: {} };
    const connection = await connectToUnraid({ ...device, network }, endpoint, 'key', {});
    const { system, permissions, array, disks, containers, vms } = await connection
      .readRecords({ scope: 'full', cache, linkHost: null }, {})
      .catch(getProblem);
    const merged = mergeCache(cache, { system, permissions, array, disks, containers, vms });
    expect(v.parse(serverCacheSchema, JSON.parse(JSON.stringify(merged)))).toEqual(merged);
  });
  await fc.assert(property, { ...FUZZ_OPTIONS, numRuns: 300 });
});
