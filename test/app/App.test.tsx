import { fireEvent, render, screen } from '@testing-library/react-native';

import { startNas } from 'dev/nas';
import { createSeedServer } from 'dev/preview/server/seedServer';
import { App } from 'src/App';
import { addServer } from 'src/monitoring/servers';
import { createServices } from 'src/monitoring/services';
import { updateSettings } from 'src/store/settings';

import { createTestDevice } from '../support/nativeDevice';

// React Native's own renderer refuses things that the browser preview accepts, such as bare text in a View.

const WAIT_OPTIONS = { timeout: 20_000 };
jest.setTimeout(180_000);

let nas;
beforeEach(async () => {
  nas = await startNas({ withAgent: true });
});
afterEach(() => nas.close());

async function launchApp({ device = createTestDevice(), settings = {} } = {}) {
  const services = createServices(device);
  const { draft, credentials } = createSeedServer({ nas });
  await addServer(services, draft, credentials);
  updateSettings(services.store, settings);
  render(<App services={services} />, { unstable_validateStringsRenderedWithinText: true });
  return services;
}

async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name }, WAIT_OPTIONS))[0]);
}

async function expectText(text) {
  expect((await screen.findAllByText(text, {}, WAIT_OPTIONS))[0]).toBeOnTheScreen();
}

test('the Dashboard and Network render', async () => {
  await launchApp();
  await pressControl('button', /^Network/);
  await expectText('Recent traffic');
});

test('Storage and a disk render', async () => {
  await launchApp();
  await pressControl('tab', 'Storage');
  await pressControl('button', /^parity, OK/);
  await expectText('Passed');
});

test('Containers, a container and its logs render', async () => {
  await launchApp();
  await pressControl('tab', 'Containers');
  await pressControl('button', /^gluetun/);
  await pressControl('button', 'Logs');
  await expectText(/Health check passed/);
});

test('VMs and a VM render', async () => {
  await launchApp();
  await pressControl('tab', 'VMs');
  await pressControl('button', /^Home Assistant/);
  await expectText('Received since start');
});

test('an alert renders', async () => {
  nas.setScenario('failed-disk');
  await launchApp();
  await pressControl('tab', /^Alerts/);
  await expectText('disk2 has failed');
});

test('Settings, alert settings and a tested server form render', async () => {
  await launchApp({ settings: { quietEnabled: true } });
  await pressControl('button', 'Settings');
  await pressControl('button', /^Tower, Alert settings/);
  await pressControl('button', /^Edit server/);
  await pressControl('button', 'Advanced');
  await pressControl('button', 'Test connection');
  await expectText('The Management Agent is connected.');
});

test('Settings asks for a restart on a phone that has not changed direction yet', async () => {
  const device = createTestDevice();
  device.locale.isRightToLeft = () => false;
  const services = await launchApp({ device, settings: { language: 'ar' } });
  const { t } = await services.localization.load();
  await pressControl('button', t('settings.title'));
  await expectText(t('settings.restartForDirection'));
});
