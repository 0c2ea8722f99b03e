import { useTranslation } from 'react-i18next';

import { Banner, Button, Section } from 'src/components/common';
import { useDevice } from 'src/hooks/useServices';
import type { AddressTestResult } from 'src/monitoring/connectionTest';
import type { ServerTestResult } from 'src/monitoring/serverTest';
import type { Address } from 'src/types/server';
import { resolvesToLocalNetwork } from 'src/utils/hosts';

import type { AddressRole } from '../useConnectionTest';
import { buildTestSteps, describeTestResult } from '../viewModel';
import { TestSteps } from './TestSteps';

interface Fixes {
  onUseAddress(role: AddressRole, baseUrl: string): void;
  onTrustCertificate(address: Address): void;
}

function TrustButton({
  baseUrl,
  pin,
  onTrustCertificate,
}: Address & Pick<Fixes, 'onTrustCertificate'>) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('connectionTest.trustCertificate')}
      icon="verified-user"
      onPress={() => onTrustCertificate({ baseUrl, pin })}
    />
  );
}

function AddressReport({
  role,
  result,
  ...fixes
}: Fixes & { role: AddressRole; result: AddressTestResult }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { baseUrl } = result.address;
  const { kind, cause, location, fingerprint } = result.problem ?? {};
  // A refused local network permission looks like a server that does not answer.
  const mayLackPermission =
    device.requiresLocalNetworkPermission &&
    resolvesToLocalNetwork(baseUrl) &&
    !cause &&
    (kind === 'unreachable' || kind === 'timeout');
  return (
    <>
      <TestSteps steps={buildTestSteps(t, result)} />
      <Banner {...describeTestResult(t, result)} />
      {location ? (
        <Button
          label={t('connectionTest.useAddress')}
          icon="lock"
          onPress={() => fixes.onUseAddress(role, location)}
        />
      ) : null}
      {fingerprint ? <TrustButton baseUrl={baseUrl} pin={fingerprint} {...fixes} /> : null}
      {mayLackPermission && (
        <Button
          label={t('connectionTest.allowLocalNetwork')}
          icon="wifi"
          variant="second"
          onPress={() => device.links.openAppSettings()}
        />
      )}
    </>
  );
}

export function TestReport({
  result: { home, away, agent },
  ...fixes
}: Fixes & { result: ServerTestResult }) {
  const { t } = useTranslation();
  return (
    <>
      <AddressReport role="home" result={home} {...fixes} />
      {away && (
        <Section title={t('serverForm.awayUrl')}>
          <AddressReport role="away" result={away} {...fixes} />
        </Section>
      )}
      {agent && (
        <Section title={t('agent.name')}>
          <Banner
            tone={agent.status === 'ok' ? 'green' : 'amber'}
            message={t(`agent.${agent.status}`)}
          />
          {agent.fingerprint ? (
            <>
              <TestSteps
                steps={[{ name: 'certificate', status: 'failed', fingerprint: agent.fingerprint }]}
              />
              <TrustButton baseUrl={agent.address.baseUrl} pin={agent.fingerprint} {...fixes} />
            </>
          ) : null}
        </Section>
      )}
    </>
  );
}
