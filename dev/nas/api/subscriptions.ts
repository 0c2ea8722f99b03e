import { EventEmitter, on } from 'node:events';
import { clearInterval, setInterval } from 'node:timers';
import type { GraphQLResolveInfo } from 'graphql';
import type { Runtime } from 'dev/nas/runtime';
import { authorizeField, type RequestContext } from './access';
import { readStatsRound } from './containerStats';
import { recordCostlyField } from './costlyFields';
import { resolveCpu, resolveMemory, resolveNetwork, resolveTemperature } from './resolvers/metrics';
import { formatNotification } from './resolvers/notifications';

type Source = { intervalMs: number; readEvents: (roundIndex: number) => unknown[] };

function createNotificationSource({ state }: Runtime): Source {
  const knownIds = new Set(state.notifications.map(({ id }) => id));
  return {
    intervalMs: 250,
    readEvents: () => {
      const added = state.notifications.filter(({ id }) => !knownIds.has(id));
      added.forEach(({ id }) => knownIds.add(id));
      return added.map(notification => formatNotification(state, notification));
    },
  };
}

function createSource(runtime: Runtime, fieldName: string): Source {
  switch (fieldName) {
    case 'dockerContainerStats':
      // `docker stats` prints every container twice each half second.
      return { intervalMs: 250, readEvents: roundIndex => readStatsRound(runtime, roundIndex) };
    case 'systemMetricsCpu':
      return { intervalMs: 1000, readEvents: () => [resolveCpu(runtime)] };
    case 'systemMetricsMemory':
      return { intervalMs: 2000, readEvents: () => [resolveMemory(runtime)] };
    case 'systemMetricsNetwork':
      return { intervalMs: 2000, readEvents: () => [() => resolveNetwork(runtime)] };
    case 'systemMetricsTemperature':
      return { intervalMs: 5000, readEvents: () => [resolveTemperature(runtime)] };
    case 'notificationAdded':
      return createNotificationSource(runtime);
    case 'arraySubscription':
      // Null in a non-null field: the real subscription delivers only errors.
      return { intervalMs: 10_000, readEvents: () => [null] };
    default:
      // `parityHistorySubscription` and `upsUpdates` emit no events.
      return { intervalMs: 10_000, readEvents: () => [] };
  }
}

function openEventStream(runtime: Runtime, fieldName: string): AsyncIterable<unknown> {
  const { intervalMs, readEvents } = createSource(runtime, fieldName);
  const emitter = new EventEmitter();
  const events = on(emitter, 'event');
  let roundIndex = 0;

  function emitRound(): void {
    if (!runtime.flags.has('hanging')) {
      readEvents(roundIndex++).forEach(event => emitter.emit('event', event));
    }
  }

  const timer = setInterval(emitRound, intervalMs);
  runtime.subscriptionTimers.add(timer);
  emitRound();

  // An async generator cannot be ended while it waits, so an idle stream would never close.
  const iterator: AsyncIterator<unknown> = {
    next: async () => {
      const result = await events.next();
      return result.done ? result : { value: { [fieldName]: result.value[0] } };
    },
    return: async () => {
      clearInterval(timer);
      runtime.subscriptionTimers.delete(timer);
      await events.return?.();
      return { done: true, value: undefined };
    },
  };
  return { [Symbol.asyncIterator]: () => iterator };
}

export function subscribeToField(
  _source: unknown,
  _args: unknown,
  context: RequestContext,
  info: GraphQLResolveInfo,
): AsyncIterable<unknown> {
  try {
    authorizeField(context, info.parentType.name, info.fieldName);
  } catch (error) {
    // Over a socket the real API sends the message without a code.
    throw new Error((error as Error).message);
  }
  recordCostlyField(context, info);
  return openEventStream(context.runtime, info.fieldName);
}
