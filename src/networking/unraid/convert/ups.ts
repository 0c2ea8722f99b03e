import * as v from 'valibot';

import type { Ups } from 'src/types/records';
import { isVersionBelow } from 'src/utils/version';

import { optionalAmount, optionalText } from '../../replyFields';

export const upsReplySchema = v.object({
  name: optionalText,
  status: optionalText,
  battery: v.object({ chargeLevel: optionalAmount, estimatedRuntime: optionalAmount }),
  power: v.object({ loadPercentage: optionalAmount }),
});

/** What the API substitutes for each value that apcupsd did not report. */
const API_DEFAULTS = { name: 'My UPS', charge: 100, runtime: 3600, load: 25 };

/** Matches case: apcupsd writes `ONLINE`, and the API's substitute is `Online`. */
function convertStatus(status: string): Ups['status'] {
  if (status.includes('COMMLOST')) {
    return 'connection_lost';
  }
  if (status.includes('ONBATT')) {
    return 'on_battery';
  }
  return status.includes('ONLINE') ? 'online' : 'unknown';
}

export function convertUps(
  reply: v.InferOutput<typeof upsReplySchema>,
  previous: Ups | null,
  apiVersion: string | null,
): Ups {
  const name = reply.name === API_DEFAULTS.name ? null : reply.name;
  const status = convertStatus(reply.status ?? '');
  if (name === null || status === 'connection_lost') {
    return { name, status, chargePct: null, runtimeSec: null, loadPct: null };
  }

  // A value equal to the substitute counts only if this UPS is known to report that field.
  const known = previous?.name === name ? previous : { runtimeSec: null, loadPct: null };
  const { chargeLevel, estimatedRuntime } = reply.battery;
  const { loadPercentage } = reply.power;
  const hasRuntime = estimatedRuntime !== API_DEFAULTS.runtime || known.runtimeSec !== null;
  const hasLoad = loadPercentage !== API_DEFAULTS.load || known.loadPct !== null;
  // A full battery is the normal state, so 100 counts beside any other real reading.
  const hasCharge = chargeLevel !== API_DEFAULTS.charge || hasRuntime || hasLoad;
  const runtimeUnitSec = isVersionBelow(apiVersion, '4.28') ? 60 : 1;
  const isRuntimeKnown = hasRuntime && estimatedRuntime !== null && apiVersion !== null;
  return {
    name,
    status,
    chargePct: hasCharge ? chargeLevel : null,
    runtimeSec: isRuntimeKnown ? estimatedRuntime * runtimeUnitSec : null,
    loadPct: hasLoad ? loadPercentage : null,
  };
}
