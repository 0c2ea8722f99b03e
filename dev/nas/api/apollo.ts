import { ApolloServer, type ApolloServerPlugin } from '@apollo/server';
import {
  ApolloServerPluginCacheControlDisabled,
  ApolloServerPluginLandingPageDisabled,
  ApolloServerPluginSchemaReportingDisabled,
  ApolloServerPluginUsageReportingDisabled,
} from '@apollo/server/plugin/disabled';
import type { SchemaVersion } from 'dev/nas/runtime';
import type { RequestContext } from './access';
import { corruptData } from './corruptData';
import { resolveField } from './resolvers';
import { SCHEMAS } from './schema';

const corruptDataPlugin: ApolloServerPlugin<RequestContext> = {
  requestDidStart: async () => ({
    willSendResponse: async ({ contextValue, response: { body } }) => {
      if (body.kind === 'single' && body.singleResult.data) {
        corruptData(contextValue.runtime, body.singleResult.data);
      }
    },
  }),
};

async function startApolloServer(version: SchemaVersion): Promise<ApolloServer<RequestContext>> {
  const server = new ApolloServer<RequestContext>({
    schema: SCHEMAS[version],
    fieldResolver: resolveField,
    introspection: true,
    includeStacktraceInErrorResponses: false,
    stopOnTerminationSignals: false,
    plugins: [
      corruptDataPlugin,
      ApolloServerPluginCacheControlDisabled(),
      ApolloServerPluginLandingPageDisabled(),
      ApolloServerPluginSchemaReportingDisabled(),
      ApolloServerPluginUsageReportingDisabled(),
    ],
  });
  await server.start();
  return server;
}

// A server holds no state and no handle, so all stand-ins of a process share one per version.
const servers: Partial<Record<SchemaVersion, Promise<ApolloServer<RequestContext>>>> = {};

export function getApolloServer(version: SchemaVersion): Promise<ApolloServer<RequestContext>> {
  const server = servers[version] ?? startApolloServer(version);
  servers[version] = server;
  return server;
}
