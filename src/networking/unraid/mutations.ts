import type { ActionError, ContainerVerb, ServerAction, VmVerb } from 'src/types/actions';
import type { Capabilities, ServerCache } from 'src/types/cache';
import type { Container, Vm } from 'src/types/records';
import { sanitizeText } from 'src/utils/text';

import type { Operation } from './graphqlClient';
import type { GraphqlReply } from './graphqlReply';

const MAX_ERROR_MESSAGE_LENGTH = 300;

const DOCKER_FIELDS: Record<ContainerVerb, string> = {
  start: 'start',
  stop: 'stop',
  restart: 'restart',
  resume: 'unpause',
  update: 'updateContainer',
};

const PARITY_FIELDS = {
  start: 'start(correct:false)',
  startCorrecting: 'start(correct:true)',
  pause: 'pause',
  resume: 'resume',
  cancel: 'cancel',
};

// Root fields of one mutation run in order, and finish even after the phone has disconnected.
function selectContainerAction(
  verb: ContainerVerb,
  { state }: Container,
  capabilities: Capabilities,
): string {
  const selectVerb = (each: ContainerVerb) => `docker{${DOCKER_FIELDS[each]}(id:$id){state}}`;
  if (verb !== 'restart' || capabilities.containerRestart) {
    return selectVerb(verb);
  }
  // Stopping a stopped container is an error, after which the API would skip the start.
  const isStopped = state === 'exited' || state === 'created';
  return isStopped
    ? selectVerb('start')
    : `first:${selectVerb('stop')} second:${selectVerb('start')}`;
}

// libvirt refuses to shut down a paused VM.
function selectVmAction(verb: VmVerb, vm: Vm): string {
  const selectVerb = (each: VmVerb) => `vm{${each}(id:$id)}`;
  return verb === 'stop' && vm.state === 'paused'
    ? `first:${selectVerb('resume')} second:${selectVerb('stop')}`
    : selectVerb(verb);
}

function buildTargetedMutation(selection: string, id: string): Operation {
  return { query: `mutation Action($id:PrefixedID!){${selection}}`, variables: { id } };
}

/** Returns null when `cache` has no id for a container or VM of that name. */
export function buildMutation(
  action: ServerAction,
  cache: Pick<ServerCache, 'containers' | 'vms'>,
  capabilities: Capabilities,
): Operation | null {
  switch (action.target) {
    case 'container': {
      const container = cache.containers.find(each => each.name === action.name);
      return container?.id
        ? buildTargetedMutation(
            selectContainerAction(action.verb, container, capabilities),
            container.id,
          )
        : null;
    }
    case 'vm': {
      const vm = cache.vms.find(each => each.name === action.name);
      return vm?.id ? buildTargetedMutation(selectVmAction(action.verb, vm), vm.id) : null;
    }
    case 'array': {
      const desiredState = action.verb === 'start' ? 'START' : 'STOP';
      return {
        query: `mutation Action{array{setState(input:{desiredState:${desiredState}}){state}}}`,
      };
    }
    case 'parity':
      return { query: `mutation Action{parityCheck{${PARITY_FIELDS[action.verb]}}}` };
  }
}

// 304: the container is already in that state. A parity action reads the history after it worked.
const SUCCESS_MESSAGE = /\(HTTP code 304\)|Parity history file not found/;

export function convertMutationReply({ errors }: GraphqlReply, apiKey: string): ActionError | null {
  const error = errors.find(each => !SUCCESS_MESSAGE.test(each.message));
  if (!error) {
    return null;
  }
  if (error.extensions.code === 'FORBIDDEN') {
    return { kind: 'forbidden' };
  }
  const message = error.message.replaceAll(apiKey, '…').trim();
  return { kind: 'rejected', message: sanitizeText(message, MAX_ERROR_MESSAGE_LENGTH) };
}
