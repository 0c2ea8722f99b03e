import type { Runtime } from 'dev/nas/runtime';
import { formatTime } from 'dev/nas/state/load';
import type { NasNotification, NasState } from 'dev/nas/state/types';
import { addIdPrefix, type IdArguments, removeIdPrefix } from 'dev/nas/api/ids';

type ImportanceFilter = { importance?: NasNotification['importance'] | null };
type ListFilter = ImportanceFilter & {
  type: NasNotification['type'];
  offset: number;
  limit: number;
};

export function formatNotification(state: NasState, notification: NasNotification) {
  return {
    ...notification,
    id: addIdPrefix(state, notification.id),
    link: '/Main',
    timestamp: formatTime(notification.createdAt),
  };
}

function filterByImportance(notifications: NasNotification[], { importance }: ImportanceFilter) {
  return notifications.filter(
    notification => !importance || notification.importance === importance,
  );
}

function listNewestFirst(state: NasState, type: NasNotification['type']): NasNotification[] {
  return state.notifications
    .filter(notification => notification.type === type)
    .sort((first, second) => (second.createdAt ?? 0) - (first.createdAt ?? 0));
}

function countNotifications(notifications: NasNotification[]) {
  return {
    info: filterByImportance(notifications, { importance: 'INFO' }).length,
    warning: filterByImportance(notifications, { importance: 'WARNING' }).length,
    alert: filterByImportance(notifications, { importance: 'ALERT' }).length,
    total: notifications.length,
  };
}

function getOverview(state: NasState) {
  return {
    unread: countNotifications(listNewestFirst(state, 'UNREAD')),
    archive: countNotifications(listNewestFirst(state, 'ARCHIVE')),
  };
}

export function resolveNotifications({ state }: Runtime) {
  return {
    overview: () => getOverview(state),
    list: ({ filter }: { filter: ListFilter }) => {
      // The real API applies `importance` after `limit`.
      const page = listNewestFirst(state, filter.type).slice(
        filter.offset,
        filter.offset + filter.limit,
      );
      return filterByImportance(page, filter).map(notification =>
        formatNotification(state, notification),
      );
    },
  };
}

function findNotification(state: NasState, id: string): NasNotification {
  const rawId = removeIdPrefix(id);
  const notification = state.notifications.find(candidate => candidate.id === rawId);
  if (!notification) {
    throw new Error(`Could not find notification ${rawId}`);
  }
  return notification;
}

function moveNotification(state: NasState, id: string, type: NasNotification['type']) {
  const notification = findNotification(state, id);
  notification.type = type;
  return formatNotification(state, notification);
}

export const NOTIFICATION_MUTATIONS = {
  archiveNotification: ({ state }: Runtime, { id }: IdArguments) =>
    moveNotification(state, id, 'ARCHIVE'),
  unreadNotification: ({ state }: Runtime, { id }: IdArguments) =>
    moveNotification(state, id, 'UNREAD'),
  archiveAll: ({ state }: Runtime, filter: ImportanceFilter) => {
    for (const notification of filterByImportance(state.notifications, filter)) {
      notification.type = 'ARCHIVE';
    }
    return getOverview(state);
  },
  deleteNotification: ({ state }: Runtime, { id }: IdArguments) => {
    state.notifications.splice(state.notifications.indexOf(findNotification(state, id)), 1);
    return getOverview(state);
  },
};
