import * as v from 'valibot';

import type { CounterReading } from 'src/types/records';
import { listOfValid } from 'src/utils/lenientSchemas';

import { requiredAmount, requiredText, requiredTime } from '../../replyFields';

const interfaceSchema = v.object({
  name: requiredText,
  bytesReceived: requiredAmount,
  bytesSent: requiredAmount,
  lastUpdated: requiredTime,
});

export const networkReplySchema = v.object({
  metrics: v.object({ network: listOfValid(interfaceSchema) }),
});

/** `bondN`, `ethN` and `brN` carry the same traffic, so only the first that is listed counts. */
function isCounted(name: string, listedNames: string[]): boolean {
  const portNumber = /^(?:bond|eth|br)(\d+)$/.exec(name)?.[1];
  if (portNumber === undefined) {
    return /^wlan\d+$/.test(name);
  }
  const preferredNames = ['bond', 'eth', 'br'].map(prefix => prefix + portNumber);
  return name === preferredNames.find(each => listedNames.includes(each));
}

export function convertNetworkCounters(
  reply: v.InferOutput<typeof networkReplySchema>,
): CounterReading[] {
  const listedNames = reply.metrics.network.map(each => each.name);
  return reply.metrics.network
    .filter(each => isCounted(each.name, listedNames))
    .map(each => ({
      name: each.name,
      ts: each.lastUpdated,
      inBytes: each.bytesReceived,
      outBytes: each.bytesSent,
    }));
}
