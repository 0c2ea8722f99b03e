import { ADMIN_KEY } from 'dev/nas';

import type { Tour } from './tour';

/** From a fresh install to the first Dashboard, and then the lock. */
export const setupTour: Tour = async ({ page, app, ui, t, startNas, visit }) => {
  const nas = await startNas();
  await app.open({
    settings: { notificationPromptShown: false },
    system: { notificationPermission: 'undetermined' },
  });
  await visit('welcome');

  await ui.press(t('serverForm.add'));
  await ui.getButton(t('serverForm.save')).waitFor();
  await visit('form-empty');
  await ui.press(t('serverForm.save'));
  await ui.getText(t('serverForm.keyRequired')).waitFor();
  await visit('form-errors');

  await ui.fillField(t('serverForm.name'), 'Tower');
  await ui.fillField(t('serverForm.url'), nas.httpsUrl);
  await ui.fillField(t('serverForm.apiKey'), ADMIN_KEY);
  await ui.press(t('serverForm.advanced'));
  await ui.press(t('serverForm.addHeader'));
  await visit('form-advanced');
  await ui.press(t('serverForm.removeHeader'));
  await ui.press(t('serverForm.advanced'));

  await ui.press(t('serverForm.test'));
  await ui.getButton(t('connectionTest.trustCertificate')).waitFor();
  await visit('form-certificate');
  await ui.press(t('connectionTest.trustCertificate'));
  await ui.getText(t('connectionTest.fullRights')).waitFor();
  await visit('form-connected');

  nas.setScenario('hanging');
  await ui.press(t('serverForm.save'));
  await ui.sheet.waitFor();
  await visit('notification-prompt');
  await ui.pressInSheet(t('alerts.promptDecline'));
  await visit('dashboard-loading');
  await ui.openTab('containers');
  await visit('containers-loading');
  await ui.openTab('alerts');
  await visit('alerts-empty');

  await app.open({ servers: [{ nas }], settings: { biometricLock: true } });
  await app.answerSystemDialog('Fail');
  await page.getByRole('alert').waitFor();
  await visit('lock');
};
