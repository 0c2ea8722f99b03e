import { useTranslation } from 'react-i18next';

import { Banner, Button, Section } from 'src/components/common';
import { useDevice } from 'src/hooks/useServices';
import type { AddressTestResult, AgentTestResult } from 'src/monitoring/addressTest';
import { isConnectionFailure } from 'src/monitoring/problems';
import type { ServerTestResult } from 'src/monitoring/serverTest';
import type { Address } from 'src/types/server';
import { resolvesToLocalNetwork } from 'src/utils/hosts';

import type { AddressRole } from '../useConnectionTest';
import { buildTestSteps, describeTestResult } from '../viewModel';
import { TestSteps } from './TestSteps';

interface FixHandlers {
  onUseAddress(role: AddressRole, baseUrl: string): void;
  onTrustCertificate(address: Address): void;
}

function TrustButton({
  baseUrl,
  pin,
  onTrustCertificate,
}: Address & Pick<FixHandlers, 'onTrustCertificate'>) {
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
  ...fixHandlers
}: FixHandlers & { role: AddressRole; result: AddressTestResult }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { baseUrl } = result.address;
  const { location, fingerprint } = result.problem ?? {};
  // A refused local network permission looks like a server that does not answer.
  const mayLackPermission =
    device.requiresLocalNetworkPermission &&
    resolvesToLocalNetwork(baseUrl) &&
    result.problem !== null &&
    isConnectionFailure(result.problem);
  return (
    <>
      <TestSteps steps={buildTestSteps(t, result)} />
      <Banner {...describeTestResult(t, result)} />
      {location ? (
        <Button
          label={t('connectionTest.useAddress')}
          icon="lock"
          onPress={() => fixHandlers.onUseAddress(role, location)}
        />
      ) : null}
      {fingerprint ? <TrustButton baseUrl={baseUrl} pin={fingerprint} {...fixHandlers} /> : null}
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

function AgentReport({ result, ...fixHandlers }: FixHandlers & { result: AgentTestResult }) {
  const { t } = useTranslation();
  const { address, status, fingerprint } = result;
  return (
    <>
      <Banner tone={status === 'ok' ? 'green' : 'amber'} message={t(`agent.${status}`)} />
      {fingerprint ? (
        <>
          <TestSteps steps={[{ name: 'certificate', status: 'failed', fingerprint }]} />
          <TrustButton baseUrl={address.baseUrl} pin={fingerprint} {...fixHandlers} />
        </>
      ) : null}
    </>
  );
}

export function TestReport({
  result: { home, away, agent },
  ...fixHandlers
}: FixHandlers & { result: ServerTestResult }) {
  const { t } = useTranslation();
  const homeReport = <AddressReport role="home" result={home} {...fixHandlers} />;
  if (!away && !agent) {
    return homeReport;
  }
  const sections = [
    { title: t('serverForm.url'), hasPassed: !home.problem, report: homeReport },
    away && {
      title: t('serverForm.awayUrl'),
      hasPassed: !away.problem,
      report: <AddressReport role="away" result={away} {...fixHandlers} />,
    },
    agent && {
      title: t('agent.name'),
      hasPassed: agent.status === 'ok',
      report: <AgentReport result={agent} {...fixHandlers} />,
    },
  ].filter(section => section !== null);
  // Failures come first, since only one section fits on a phone's screen.
  sections.sort((first, second) => Number(first.hasPassed) - Number(second.hasPassed));
  return sections.map(({ title, report }) => (
    <Section key={title} title={title}>
      {report}
    </Section>
  ));
}
