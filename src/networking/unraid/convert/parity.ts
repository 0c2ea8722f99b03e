import * as v from 'valibot';

import type { ArrayState, ParityRun, ParityStatus } from 'src/types/records';
import { isParityActive } from 'src/utils/health';
import { listOfValid } from 'src/utils/lenientSchemas';

import {
  mapEnum,
  optionalAmount,
  optionalAmountText,
  optionalText,
  optionalTime,
  requiredTime,
} from '../../replyFields';
import { MEBIBYTE, scaleAmount } from './units';

const PARITY_STATUSES: Record<string, ParityStatus> = {
  NEVER_RUN: 'never_run',
  RUNNING: 'running',
  PAUSED: 'paused',
  COMPLETED: 'completed',
  CANCELLED: 'cancelled',
  FAILED: 'failed',
};

const PARITY_OPERATIONS = { check: 'check', recon: 'rebuild', clear: 'clear' } as const;

// Its `errors`, `running` and `paused` are always null, so they are not selected.
export const parityReplySchema = v.object({
  status: optionalText,
  progress: optionalAmount,
  date: v.optional(optionalTime),
  duration: v.optional(optionalAmount),
  speed: v.optional(optionalAmountText),
});

type ParityFields = Pick<ArrayState, Extract<keyof ArrayState, `parity${string}`>>;

/** Undefined fields were not read, and keep their cached values. */
interface ParityCounters {
  errorCount: number | null | undefined;
  resyncAction: string | null | undefined;
}

function convertOperation(resyncAction: string | null): ArrayState['parityOperation'] {
  const operation = mapEnum(PARITY_OPERATIONS, resyncAction?.split(' ')[0] ?? null);
  return operation === 'unknown' ? null : operation;
}

export function convertParity(
  reply: v.InferOutput<typeof parityReplySchema> | null,
  { errorCount, resyncAction }: ParityCounters,
  previous: ParityFields | null,
): ParityFields {
  const parityStatus = mapEnum(PARITY_STATUSES, reply?.status ?? null);
  const details =
    reply?.date === undefined
      ? previous
      : {
          parityLastCheck: reply.date,
          parityDurationSec: reply.duration,
          paritySpeedBps: scaleAmount(reply.speed || null, MEBIBYTE),
        };
  const parityErrors = errorCount === undefined ? previous?.parityErrors : errorCount;
  const parityOperation =
    resyncAction === undefined ? previous?.parityOperation : convertOperation(resyncAction);
  return {
    parityStatus,
    parityOperation: parityOperation ?? null,
    parityLastCheck: details?.parityLastCheck ?? null,
    // With no check behind it, the server's 0 is not a result.
    parityErrors: parityStatus === 'never_run' ? null : (parityErrors ?? null),
    parityProgressPct: isParityActive({ parityStatus }) ? (reply?.progress ?? null) : null,
    parityDurationSec: details?.parityDurationSec ?? null,
    paritySpeedBps: parityStatus === 'running' ? (details?.paritySpeedBps ?? null) : null,
  };
}

// An empty history file yields one entry with no date, which stands for no real check.
export const parityHistorySchema = listOfValid(
  v.pipe(
    v.object({
      date: requiredTime,
      duration: optionalAmount,
      status: optionalText,
      errors: optionalAmount,
    }),
    v.transform((run): ParityRun => ({
      finishedAt: run.date,
      durationSec: run.duration,
      status: mapEnum(PARITY_STATUSES, run.status),
      errors: run.errors,
    })),
  ),
);
