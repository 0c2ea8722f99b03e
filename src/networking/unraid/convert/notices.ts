import * as v from 'valibot';

import type { ServerNotice } from 'src/types/records';
import { listOfValid } from 'src/utils/lenientSchemas';

import { mapEnum, optionalAmount, optionalText, optionalTime } from '../../replyFields';
import { localId } from './ids';

const noticeReplySchema = v.object({
  id: localId,
  title: optionalText,
  subject: optionalText,
  description: optionalText,
  importance: optionalText,
  timestamp: optionalTime,
});

const countsSchema = v.object({ total: optionalAmount });

export const notificationsReplySchema = v.object({
  overview: v.object({ unread: countsSchema, archive: countsSchema }),
  unread: listOfValid(noticeReplySchema),
  archive: listOfValid(noticeReplySchema),
});

type NotificationsReply = v.InferOutput<typeof notificationsReplySchema>;

const IMPORTANCES = { ALERT: 'alert', WARNING: 'warning' } as const;

// Such as `Unraid Disk 2 error`, `Unraid Parity disk temperature`, `Unraid Cache disk disk utilization`.
const DISK_EVENT_TITLE = /^Unraid (.+?)(?: disk)* (error|temperature|utilization)$/;
const DISK_EVENTS = { error: 'failure', temperature: 'temperature', utilization: 'usage' } as const;
const PARITY_CHECK_START_SUBJECT = /parity.check started/i;

function parseDiskEvent(title: string): ServerNotice['diskEvent'] {
  const [, diskLabel = '', eventName = null] = DISK_EVENT_TITLE.exec(title) ?? [];
  const kind = mapEnum(DISK_EVENTS, eventName);
  return kind === 'unknown'
    ? null
    : { kind, diskName: diskLabel.replaceAll(' ', '').toLowerCase() };
}

export function getNoticesRevision({ overview, unread, archive }: NotificationsReply): string {
  return [overview.unread.total, overview.archive.total, unread[0]?.id, archive[0]?.id].join('|');
}

/** With browser notifications off, Unraid files new notices straight into the archive. */
export function convertNotices({ unread, archive }: NotificationsReply): ServerNotice[] {
  const noticesById = new Map<string, ServerNotice>();
  for (const reply of [...unread, ...archive]) {
    const importance = mapEnum(IMPORTANCES, reply.importance);
    if (importance !== 'unknown' && !noticesById.has(reply.id)) {
      noticesById.set(reply.id, {
        id: reply.id,
        importance,
        title: reply.title ?? '',
        subject: reply.subject ?? '',
        description: reply.description ?? '',
        createdAt: reply.timestamp,
        isArchived: !unread.includes(reply),
        diskEvent: parseDiskEvent(reply.title ?? ''),
        isParityCheckStart: PARITY_CHECK_START_SUBJECT.test(reply.subject ?? ''),
      });
    }
  }
  return [...noticesById.values()];
}
