import type { MetricSample } from 'src/types/records';

import { getUnexpiredRateState } from './rates';
import type { Session } from './session';

export const MAX_SAMPLE_COUNT = 60;

export type SampleRates = Pick<
  MetricSample,
  'netRxBps' | 'netTxBps' | 'diskReadBps' | 'diskWriteBps'
>;

/** Counters are read less often than samples are taken, so a sample carries the last rate. */
export function getSampleRates(session: Session, nowMs: number): SampleRates {
  const network = getUnexpiredRateState(session.networkRate, nowMs).rate;
  const disk = getUnexpiredRateState(session.diskRate, nowMs).rate;
  return {
    netRxBps: network?.inBps ?? null,
    netTxBps: network?.outBps ?? null,
    diskReadBps: disk?.inBps ?? null,
    diskWriteBps: disk?.outBps ?? null,
  };
}

export function appendSample(samples: MetricSample[], sample: MetricSample): MetricSample[] {
  return [...samples, sample].slice(-MAX_SAMPLE_COUNT);
}

/** Lets a new rate show at once, instead of at the next tick. */
export function setLatestRates(samples: MetricSample[], rates: SampleRates): MetricSample[] {
  return samples.map((sample, index) =>
    index === samples.length - 1 ? { ...sample, ...rates } : sample,
  );
}
