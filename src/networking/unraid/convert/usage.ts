import * as v from 'valibot';

import { parseOrNull } from 'src/utils/lenientSchemas';

import { optionalAmount, optionalText } from '../../replyFields';
import type { UsageFrame } from '../../serverConnection';

const frameSchema = v.object({
  dockerContainerStats: v.object({
    id: v.string(),
    cpuPercent: optionalAmount,
    memUsage: optionalText,
  }),
});

const MEMORY_USAGE = /^\s*(\d{1,15}(?:\.\d+)?)\s*([kKMGT]?)(i?)B/;
const UNIT_PREFIXES = ['', 'K', 'M', 'G', 'T'];

/** Parses the left part of `12.5MiB / 31.2GiB`. */
function parseMemoryUsage(text: string | null): number | null {
  const [, amount, prefix = '', binaryMarker] = MEMORY_USAGE.exec(text ?? '') ?? [];
  if (amount === undefined) {
    return null;
  }
  const base = binaryMarker ? 1024 : 1000;
  return Math.round(Number(amount) * base ** UNIT_PREFIXES.indexOf(prefix.toUpperCase()));
}

export function convertUsageFrame(data: unknown): UsageFrame | null {
  const stats = parseOrNull(frameSchema, data)?.dockerContainerStats;
  // The first id of each round has terminal escape codes between its prefix and its 64 digits.
  const containerId = stats?.id.slice(-64) ?? '';
  if (!stats || !/^[0-9a-f]{64}$/.test(containerId)) {
    return null;
  }
  return { containerId, cpuPerThreadPct: stats.cpuPercent, memB: parseMemoryUsage(stats.memUsage) };
}
