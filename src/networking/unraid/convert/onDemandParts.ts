import * as v from 'valibot';

import { EMPTY_CACHE, type ServerCache } from 'src/types/cache';
import { dropDuplicateNames } from 'src/utils/identity';
import { parseOrNull } from 'src/utils/lenientSchemas';

import { listOfRecords, optionalAmount, optionalText, requiredText } from '../../replyFields';
import type { OnDemandPart, OnDemandReading } from '../../serverConnection';
import type { GraphqlReply } from '../graphqlReply';
import { classifyPartError } from '../partErrors';
import { parityHistorySchema } from './parity';
import { KILOBYTE, scaleAmount } from './units';
import { convertUps, upsReplySchema } from './ups';

const MAX_PARITY_RUNS = 100;

const sharesSchema = listOfRecords(
  v.object({ name: requiredText, comment: optionalText, free: optionalAmount }),
);

function convertRecords(
  part: OnDemandPart,
  data: GraphqlReply['data'],
  cache: ServerCache,
): OnDemandReading['records'] | null {
  switch (part) {
    case 'ups': {
      const devices = parseOrNull(v.array(upsReplySchema), data?.upsDevices);
      const apiVersion = cache.system?.apiVersion ?? null;
      return devices && { ups: devices[0] ? convertUps(devices[0], cache.ups, apiVersion) : null };
    }
    case 'shares': {
      const shares = parseOrNull(sharesSchema, data?.shares)?.map(({ name, comment, free }) => ({
        name,
        comment,
        freeB: scaleAmount(free, KILOBYTE),
      }));
      return shares ? { shares: dropDuplicateNames(shares) } : null;
    }
    case 'parityHistory': {
      const runs = parseOrNull(parityHistorySchema, data?.parityHistory);
      return runs && { parityHistory: runs.slice(0, MAX_PARITY_RUNS) };
    }
  }
}

export function convertOnDemandPart(
  part: OnDemandPart,
  reply: GraphqlReply,
  cache: ServerCache,
): OnDemandReading {
  const records = convertRecords(part, reply.data, cache);
  if (records) {
    return { state: 'ok', records };
  }
  const state = classifyPartError(reply.errors[0]);
  // The API reports "no UPS" and "no history yet" as errors.
  return state === 'off'
    ? { state: 'ok', records: { [part]: EMPTY_CACHE[part] } }
    : { state, records: {} };
}
