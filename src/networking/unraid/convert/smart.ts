import * as v from 'valibot';

import type { Disk } from 'src/types/records';
import { listOfValid } from 'src/utils/lenientSchemas';

import { optionalText, requiredText } from '../../replyFields';

export const smartReplySchema = v.object({
  disks: listOfValid(v.object({ serialNum: requiredText, smartStatus: optionalText })),
});

/** The API knows only OK and UNKNOWN, and a failing disk reads UNKNOWN. */
export function filterSmartPasses(reply: v.InferOutput<typeof smartReplySchema>, disks: Disk[]) {
  const serials = reply.disks.filter(each => each.smartStatus === 'OK').map(each => each.serialNum);
  return disks.filter(disk => serials.some(serial => disk.id.endsWith(`_${serial}`)));
}
