import type { AlertEvent } from 'src/types/alerts';

import { describeProblem } from './describeProblem';
import type { Localizer } from './localization';

function describeBody({ t, format }: Localizer, event: AlertEvent): string {
  switch (event.type) {
    case 'disk_hot':
      return t('alertBody.overLimit', {
        value: format.temperature(event.value),
        limit: format.temperature(event.limit),
      });
    case 'cpu_high':
    case 'memory_high':
    case 'array_full':
    case 'pool_full':
      return t('alertBody.overLimit', {
        value: format.precisePercent(event.value),
        limit: format.percent(event.limit),
      });
    case 'container_changed':
      return event.exitCode
        ? t('alertBody.exitCode', { code: event.exitCode })
        : t('alertBody.previousState', { state: t(`containerState.${event.previousState}`) });
    case 'vm_changed':
      return t('alertBody.previousState', { state: t(`vmState.${event.previousState}`) });
    case 'unreachable':
    case 'monitoring_stopped':
      return describeProblem(t, event.problem);
    case 'server_notice':
      return event.body;
    default:
      return t(`alertBody.${event.type}`);
  }
}

function describeTitle({ t }: Localizer, event: AlertEvent): string {
  switch (event.type) {
    case 'container_changed':
      return event.state === 'unknown'
        ? event.name
        : t(`containerChange.${event.state}`, { name: event.name });
    case 'vm_changed':
      return event.state === 'unknown' || event.state === 'stopped'
        ? event.name
        : t(`vmChange.${event.state}`, { name: event.name });
    case 'server_notice':
      return event.title;
    default:
      return t(`alertTitle.${event.type}`, { name: 'name' in event ? event.name : '' });
  }
}

/** Alerts are stored as events, so their text follows a change of language. */
export function describeAlert(localizer: Localizer, event: AlertEvent) {
  return { title: describeTitle(localizer, event), body: describeBody(localizer, event) };
}
