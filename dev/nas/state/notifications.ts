import { getTime } from './load';
import type { NasNotification, NasState } from './types';

export type NotificationEvent = Pick<NasNotification, 'title' | 'description' | 'importance'> & {
  headline: string;
  type?: NasNotification['type'];
  ageMs?: number;
};

const SUBJECT_PREFIXES = { INFO: 'Notice', WARNING: 'Warning', ALERT: 'Alert' };

export function createNotification(state: NasState, event: NotificationEvent): NasNotification {
  const { title, description, importance, headline, type = 'UNREAD', ageMs = 0 } = event;
  const createdAt = getTime(state) - ageMs;
  return {
    id: `${title.replace(/\W+/g, '_')}_${createdAt}.notify`,
    title,
    subject: `${SUBJECT_PREFIXES[importance]} [${state.hostname.toUpperCase()}] - ${headline}`,
    description,
    importance,
    type,
    createdAt,
  };
}
