import type { TFunction } from 'i18next';

import { describeProblem } from 'src/i18n/describeProblem';
import { CONTROL_RIGHTS, READ_RIGHTS } from 'src/i18n/rights';
import type { AddressTestResult } from 'src/monitoring/addressTest';
import type { Problem } from 'src/types/problem';
import type { Reading } from 'src/types/reading';
import { isHttpsUrl } from 'src/utils/hosts';
import { isVersionBelow, RECOMMENDED_OS_VERSION } from 'src/utils/version';

const STEP_NAMES = ['address', 'reach', 'certificate', 'api', 'key', 'version', 'rights'] as const;

type StepName = (typeof STEP_NAMES)[number];

const FAILED_STEPS: Record<Problem['kind'], StepName> = {
  unreachable: 'reach',
  timeout: 'reach',
  certificate: 'certificate',
  redirect: 'api',
  api_off: 'api',
  not_unraid: 'api',
  bad_reply: 'api',
  too_large: 'api',
  too_old: 'api',
  bad_key: 'key',
  forbidden: 'rights',
};

interface StepOutcome {
  status: 'passed' | 'warning' | 'failed' | 'skipped';
  detail?: string;
  fingerprint?: string;
}

export interface TestStep extends StepOutcome {
  name: StepName;
}

/** As browsers and `openssl x509 -fingerprint` show it, in lines of eight bytes. */
export function formatFingerprint(fingerprint: string): string {
  const lines = fingerprint.toUpperCase().match(/.{1,16}/g) ?? [];
  return lines.map(line => line.replace(/..(?!$)/g, '$&:')).join('\n');
}

function listMissingRights({ partStates, permissions }: Reading): string[] {
  const readRights = (['metrics', 'array', 'containers', 'vms'] as const)
    .filter(part => partStates[part] === 'forbidden')
    .map(part => READ_RIGHTS[part]);
  const controlRights = (['containers', 'vms', 'array'] as const)
    .filter(resource => permissions?.[resource] === false)
    .map(resource => CONTROL_RIGHTS[resource]);
  return [...readRights, ...controlRights];
}

function describeRights(t: TFunction, reading: Reading | null): StepOutcome {
  const missingRights = reading ? listMissingRights(reading) : [];
  if (missingRights.length > 0) {
    return {
      status: 'warning',
      detail: t('connectionTest.missingRights', { rights: missingRights.join(', ') }),
    };
  }
  return reading?.permissions
    ? { status: 'passed', detail: t('connectionTest.fullRights') }
    : { status: 'warning', detail: t('common.notReported') };
}

function describePassedStep(
  t: TFunction,
  name: StepName,
  { address, reading }: AddressTestResult,
): StepOutcome {
  const osVersion = reading?.system?.osVersion ?? null;
  switch (name) {
    case 'address':
      return { status: 'passed', detail: address.baseUrl };
    case 'certificate':
      if (!isHttpsUrl(address.baseUrl)) {
        return { status: 'warning', detail: t('connectionTest.notEncrypted') };
      }
      return address.pin
        ? { status: 'passed', fingerprint: address.pin }
        : { status: 'passed', detail: t('connectionTest.trusted') };
    case 'version':
      return {
        status:
          !osVersion || isVersionBelow(osVersion, RECOMMENDED_OS_VERSION) ? 'warning' : 'passed',
      };
    case 'rights':
      return describeRights(t, reading);
    default:
      return { status: 'passed' };
  }
}

/** The steps before the one that failed have passed, and those after it were not checked. */
export function buildTestSteps(t: TFunction, result: AddressTestResult): TestStep[] {
  const { problem } = result;
  const failedStep =
    problem && (problem.cause === 'os_too_old' ? 'version' : FAILED_STEPS[problem.kind]);
  const failedIndex = failedStep ? STEP_NAMES.indexOf(failedStep) : Infinity;
  return STEP_NAMES.map((name, index) => {
    if (index === failedIndex) {
      return { name, status: 'failed', fingerprint: problem?.fingerprint };
    }
    return index < failedIndex
      ? { name, ...describePassedStep(t, name, result) }
      : { name, status: 'skipped' };
  });
}

export function describeTestResult(t: TFunction, { reading, problem }: AddressTestResult) {
  if (problem) {
    return { tone: 'red', message: describeProblem(t, problem) } as const;
  }
  const version = reading.system?.osVersion;
  if (!version) {
    return { tone: 'amber', message: t('connectionTest.connectedUnknownVersion') } as const;
  }
  const message = t('connectionTest.connected', { version });
  return isVersionBelow(version, RECOMMENDED_OS_VERSION)
    ? ({ tone: 'amber', message, detail: t('connectionTest.oldVersion') } as const)
    : ({ tone: 'green', message } as const);
}
