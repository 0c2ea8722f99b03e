import * as v from 'valibot';

import { cleanLogLines } from '../../logLines';
import { listOfRecords } from '../../replyFields';

export const logsReplySchema = v.object({
  docker: v.object({ logs: v.object({ lines: listOfRecords(v.object({ message: v.string() })) }) }),
});

// The API returns a blank line with Docker's timestamp as its message.
const DOCKER_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{9}Z$/;

export function convertLogs(reply: v.InferOutput<typeof logsReplySchema>): string[] {
  const { lines } = reply.docker.logs;
  return cleanLogLines(lines.map(({ message }) => (DOCKER_TIMESTAMP.test(message) ? '' : message)));
}
