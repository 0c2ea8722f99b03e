import * as v from 'valibot';

import { nullableNumber, nullableString } from './nullableSchemas';

const timeOfDaySchema = v.pipe(v.string(), v.isoTime());

// Each field has its own fallback, so one invalid value does not reset the others.
export const settingsSchema = v.object({
  biometricLock: v.fallback(v.boolean(), false),
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  /** A supported language tag, or `system` to follow the phone. */
  language: v.fallback(v.string(), 'system'),
  quietEnabled: v.fallback(v.boolean(), false),
  quietStart: v.fallback(timeOfDaySchema, '22:00'),
  quietEnd: v.fallback(timeOfDaySchema, '07:00'),
  backgroundChecks: v.fallback(v.boolean(), true),
  activeServerId: v.fallback(nullableString, null),
  notificationPromptShown: v.fallback(v.boolean(), false),
  notificationPermissionRequested: v.fallback(v.boolean(), false),
  lastBackgroundCheckAt: v.fallback(nullableNumber, null),
});

export const alertRuleSchema = v.object({
  diskFailure: v.fallback(v.boolean(), true),
  tempEnabled: v.fallback(v.boolean(), true),
  hddTempMaxC: v.fallback(v.number(), 50),
  ssdTempMaxC: v.fallback(v.number(), 65),
  resourceEnabled: v.fallback(v.boolean(), true),
  cpuMaxPct: v.fallback(v.number(), 90),
  ramMaxPct: v.fallback(v.number(), 90),
  storageMaxPct: v.fallback(v.number(), 90),
  containerChange: v.fallback(v.boolean(), true),
  vmChange: v.fallback(v.boolean(), true),
  unreachable: v.fallback(v.boolean(), true),
  serverNotices: v.fallback(v.boolean(), true),
});

export type AppSettings = v.InferOutput<typeof settingsSchema>;
export type AlertRule = v.InferOutput<typeof alertRuleSchema>;

export const DEFAULT_SETTINGS: AppSettings = v.getFallbacks(settingsSchema);
export const DEFAULT_ALERT_RULE: AlertRule = v.getFallbacks(alertRuleSchema);
