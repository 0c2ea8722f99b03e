import * as v from 'valibot';

import type { Container, ContainerState } from 'src/types/records';
import { dropDuplicateNames, indexByName } from 'src/utils/identity';
import { listOfValid, nullOnError } from 'src/utils/lenientSchemas';

import {
  listOfRecords,
  mapEnum,
  optionalAmount,
  optionalBoolean,
  optionalText,
  requiredAmount,
  requiredText,
} from '../../replyFields';
import { localId } from './ids';
import { type PortMapping, resolveWebUiLink } from './webUiLink';

const WEB_UI_LABEL = 'net.unraid.docker.webui';
const MAX_LINK_LENGTH = 2048;

const portSchema = v.object({
  privatePort: requiredAmount,
  publicPort: optionalAmount,
  type: optionalText,
});
const labelsSchema = v.object({ [WEB_UI_LABEL]: v.pipe(v.string(), v.maxLength(MAX_LINK_LENGTH)) });
const networksSchema = v.record(v.string(), v.object({ IPAddress: optionalText }));

// A field that the query's level did not select is undefined, and keeps its cached value.
const containerReplySchema = v.object({
  names: v.tuple([requiredText]),
  state: optionalText,
  status: optionalText,
  id: v.optional(localId),
  image: v.optional(optionalText),
  autoStart: v.optional(optionalBoolean),
  isUpdateAvailable: v.optional(optionalBoolean),
  labels: v.optional(nullOnError(labelsSchema)),
  hostConfig: v.optional(nullOnError(v.object({ networkMode: optionalText }))),
  networkSettings: v.optional(nullOnError(v.object({ Networks: networksSchema }))),
  ports: v.optional(nullOnError(listOfValid(portSchema))),
});

export const dockerReplySchema = v.object({ containers: listOfRecords(containerReplySchema) });

type ContainerReply = v.InferOutput<typeof containerReplySchema>;
type Links = Pick<Container, 'webUiUrl' | 'ports'>;

const CONTAINER_STATES = { RUNNING: 'running', PAUSED: 'paused', EXITED: 'exited' } as const;
const EXIT_CODE = /^(?:Exited|Restarting) \((\d{1,3})\)/;
const RECENT_START = /^Up (Less than a second|\d+ second|About a minute|[2-4] minutes)/;
const UNREAD_LINKS: Links = { webUiUrl: null, ports: null };

/** The enum says EXITED for restarting and created containers, and below API 4.30 for paused ones. */
function convertState({ state, status }: ContainerReply): ContainerState {
  if (status?.startsWith('Restarting')) {
    return 'restarting';
  }
  if (status === 'Created') {
    return 'created';
  }
  return status?.endsWith('(Paused)') ? 'paused' : mapEnum(CONTAINER_STATES, state);
}

function formatPort({ privatePort, publicPort, type }: PortMapping): string {
  const port = type ? `${privatePort}/${type.toLowerCase()}` : String(privatePort);
  return publicPort ? `${publicPort}:${port}` : port;
}

function convertLinks(reply: ContainerReply, state: ContainerState, serverHost: string): Links {
  const ports = reply.ports ?? [];
  const template = reply.labels?.[WEB_UI_LABEL];
  const networkMode = reply.hostConfig?.networkMode ?? '';
  const containerIp = reply.networkSettings?.Networks[networkMode]?.IPAddress ?? null;
  return {
    webUiUrl:
      template && state === 'running'
        ? resolveWebUiLink({ template, networkMode, containerIp, ports }, serverHost)
        : null,
    // Below API 4.30, IPv4 and IPv6 each give an entry for the same port.
    ports: [...new Set(ports.map(formatPort))],
  };
}

export function convertContainers(
  replies: ContainerReply[],
  previousContainers: Container[],
  serverHost: string,
): Container[] {
  const previousByName = indexByName(previousContainers);
  const containers = replies.map((reply): Container => {
    const name = reply.names[0].replace(/^\//, '');
    const previous = previousByName.get(name);
    const inventory = reply.id === undefined ? previous : reply;
    const id = inventory?.id ?? '';
    const state = convertState(reply);
    const exitCodeText = EXIT_CODE.exec(reply.status ?? '')?.[1];
    const exitCode = exitCodeText === undefined ? null : Number(exitCodeText);
    const hasStateOnly = reply.id === undefined && reply.ports === undefined;
    const isRecentlyStarted = RECENT_START.test(reply.status ?? '') || undefined;
    if (
      hasStateOnly &&
      previous?.state === state &&
      previous.exitCode === exitCode &&
      previous.isRecentlyStarted === isRecentlyStarted
    ) {
      return previous;
    }
    const cachedLinks = previous?.id === id && previous.state === state ? previous : UNREAD_LINKS;
    const links = reply.ports === undefined ? cachedLinks : convertLinks(reply, state, serverHost);
    return {
      id,
      name,
      image: inventory?.image ?? null,
      state,
      exitCode,
      ...(isRecentlyStarted && { isRecentlyStarted }),
      autoStart: inventory?.autoStart ?? null,
      isUpdateAvailable: inventory?.isUpdateAvailable ?? null,
      webUiUrl: links.webUiUrl,
      ports: links.ports,
    };
  });
  return dropDuplicateNames(containers);
}
