import * as v from 'valibot';

import type { Vm, VmState } from 'src/types/records';
import { dropDuplicateNames, indexByName } from 'src/utils/identity';

import { listOfRecords, mapEnum, optionalText, requiredText } from '../../replyFields';
import { localId } from './ids';

const vmReplySchema = v.object({
  name: requiredText,
  state: optionalText,
  id: v.optional(localId),
});

export const vmsReplySchema = v.object({ domains: listOfRecords(vmReplySchema) });

const VM_STATES: Record<string, VmState> = {
  RUNNING: 'running',
  IDLE: 'running',
  PAUSED: 'paused',
  PMSUSPENDED: 'paused',
  SHUTOFF: 'shutoff',
  CRASHED: 'crashed',
  SHUTDOWN: 'stopped',
  NOSTATE: 'stopped',
};

export function convertVms(replies: v.InferOutput<typeof vmReplySchema>[], previous: Vm[]): Vm[] {
  const previousByName = indexByName(previous);
  return dropDuplicateNames(
    replies.map(({ id, name, state }) => ({
      id: id ?? previousByName.get(name)?.id ?? '',
      name,
      state: mapEnum(VM_STATES, state),
    })),
  );
}
