import { getProblem, SchemaChangedError } from 'src/networking/errors';
import { convertLogs, logsReplySchema } from 'src/networking/unraid/convert/logs';
import { convertNetworkCounters, networkReplySchema } from 'src/networking/unraid/convert/network';
import { convertOnDemandPart } from 'src/networking/unraid/convert/onDemandParts';
import { convertReading } from 'src/networking/unraid/convert/reading';
import { filterSmartPasses, smartReplySchema } from 'src/networking/unraid/convert/smart';
import { convertUsageFrame } from 'src/networking/unraid/convert/usage';
import { parseGraphqlReply } from 'src/networking/unraid/graphqlReply';
import { convertMutationReply } from 'src/networking/unraid/mutations';
import { requireData } from 'src/networking/unraid/partErrors';
import { parseRoots } from 'src/networking/unraid/queryRoots';
import { EMPTY_CACHE } from 'src/types/cache';

import { readRecording } from './reference';

const FULL_PLAN = {
  info: 'full',
  me: 'full',
  metrics: 'full',
  array: 'inventory',
  vars: 'full',
  docker: 'links',
  vms: 'inventory',
  notifications: 'list',
};

function convertReply(reply, cached = {}) {
  const cache = { ...EMPTY_CACHE, ...cached };
  const context = { cache, linkHost: 'tower.local', isFirstRead: true };
  return convertReading(parseRoots(FULL_PLAN, reply), context);
}

/** Each function feeds the recording of that name to the app's own conversion. */
export function createConversions(directory: string, version: string) {
  function parseReply(name: string) {
    const { status, body } = readRecording(directory, version, name).response;
    return parseGraphqlReply(
      { status, headers: {}, body: JSON.stringify(body) },
      { baseUrl: 'http://tower.local', hasKey: true, isConnected: true },
    );
  }

  const readCheck = (name, cached) => convertReply(parseReply(name), cached);

  return {
    readCheck,
    readAction: name => convertMutationReply(parseReply(name), 'test-admin-key'),
    readLogs: name => convertLogs(requireData(logsReplySchema, parseReply(name))),
    readNetwork: name => convertNetworkCounters(requireData(networkReplySchema, parseReply(name))),

    readPart(name) {
      const cache = { ...EMPTY_CACHE, system: readCheck('info').system };
      const part = name.startsWith('ups') ? 'ups' : 'parityHistory';
      return convertOnDemandPart(part, parseReply(name), cache).records[part];
    },

    readSmartPasses(name) {
      const reply = requireData(smartReplySchema, parseReply(name));
      return filterSmartPasses(reply, readCheck('array-typical').disks).map(disk => disk.name);
    },

    readNotices(name) {
      // The recording has one list, where the app's query has two aliases.
      const { overview, list } = parseReply(name).data.notifications;
      const data = { notifications: { overview, unread: list, archive: [] } };
      const { notices } = convertReply({ data, errors: [] });
      return notices.sort((first, second) => first.createdAt - second.createdAt);
    },

    readFrames: name =>
      readRecording(directory, version, name)
        .frames.filter(({ message }) => message.type === 'next')
        .map(({ message }) => convertUsageFrame(message.payload.data)),

    readRefusal(name) {
      try {
        parseReply(name);
        return null;
      } catch (error) {
        return error instanceof SchemaChangedError ? 'schema_changed' : getProblem(error).kind;
      }
    },
  };
}
