import type { ActionError, ServerAction } from 'src/types/actions';
import type { Capabilities, PartState, ServerCache } from 'src/types/cache';
import type { Reading } from 'src/types/reading';
import type { CounterReading, Disk } from 'src/types/records';

import type { RequestOptions } from './transport/httpClient';

/**
 * - `routine`: what changes, plus the slow tier when it is due.
 * - `ids`: also the current container and VM ids, before an action.
 * - `containers`: also ids, images and links, for the container screens.
 * - `full`: every tier, including parts that are suspended as `off` or `forbidden`.
 */
export type ReadScope = 'routine' | 'ids' | 'containers' | 'full';

export interface ReadRequest {
  scope: ReadScope;
  /** Supplies the fields that this read does not ask for. */
  cache: ServerCache;
  /** Replaces `[IP]` in web UI links. Null uses the connection's own host. */
  linkHost: string | null;
}

/** Parts that are read alone, and only while a screen shows them. */
export type OnDemandPart = 'ups' | 'shares' | 'parityHistory';

export interface OnDemandReading {
  state: PartState;
  records: Partial<Pick<ServerCache, OnDemandPart>>;
}

export interface UsageFrame {
  containerId: string;
  /** 100 for each hardware thread in full use. */
  cpuPerThreadPct: number | null;
  memB: number | null;
}

export interface UsageListener {
  onFrame(frame: UsageFrame): void;
  onEnd(): void;
}

/** A server that has answered the capability probe. Methods reject with `ProblemError`. */
export interface ServerConnection {
  capabilities: Capabilities;
  readRecords(request: ReadRequest, options: RequestOptions): Promise<Reading>;
  readPart(
    part: OnDemandPart,
    cache: ServerCache,
    options: RequestOptions,
  ): Promise<OnDemandReading>;
  /** Blocks the server for seconds. */
  readNetworkCounters(options: RequestOptions): Promise<CounterReading[]>;
  readLogs(containerId: string, options: RequestOptions): Promise<string[]>;
  /** Wakes every sleeping disk. Resolves to those of `disks` that passed their SMART check. */
  readSmartPasses(disks: Disk[]): Promise<Disk[]>;
  /** Sends the action once. Resolves to null when the server accepted it. */
  sendAction(action: ServerAction, cache: ServerCache): Promise<ActionError | null>;
  /** Returns a function that closes the subscription. */
  subscribeToUsage(listener: UsageListener): () => void;
}
