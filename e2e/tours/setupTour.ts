import { ADMIN_KEY } from 'dev/nas';

import type { Tour } from './tour';

/** From a fresh install to the first Dashboard, and then the lock. */
export const setupTour: Tour = async ({ page, app, ui, t, startNas, visitScreen }) => {
  const nas = await startNas();
  await app.open({
    settings: { notificationPromptShown: false },
    system: { notificationPermission: 'undetermined' },
  });
  await visitScreen('welcome');

  await ui.pressButton(t('serverForm.add'));
  await ui.getButton(t('serverForm.save')).waitFor();
  await visitScreen('form-empty');
  await ui.pressButton(t('serverForm.save'));
  await ui.getText(t('serverForm.keyRequired')).waitFor();
  await visitScreen('form-errors');

  await ui.fillField(t('serverForm.name'), 'Tower');
  await ui.fillField(t('serverForm.url'), nas.httpsUrl);
  await ui.fillField(t('serverForm.apiKey'), ADMIN_KEY);
  await ui.pressButton(t('serverForm.advanced'));
  await ui.pressButton(t('serverForm.addHeader'));
  await visitScreen('form-advanced');
  await ui.pressButton(t('serverForm.removeHeader'));
  await ui.pressButton(t('serverForm.advanced'));

  await ui.pressButton(t('serverForm.test'));
  await ui.getButton(t('connectionTest.trustCertificate')).waitFor();
  await visitScreen('form-certificate');
  await ui.pressButton(t('connectionTest.trustCertificate'));
  await ui.getText(t('connectionTest.fullRights')).waitFor();
  await visitScreen('form-connected');

  nas.setScenario('hanging');
  await ui.pressButton(t('serverForm.save'));
  await ui.sheet.waitFor();
  await visitScreen('notification-prompt');
  await ui.pressInSheet(t('alerts.promptDecline'));
  await visitScreen('dashboard-loading');
  await ui.openTab('containers');
  await visitScreen('containers-loading');
  await ui.openTab('alerts');
  await visitScreen('alerts-empty');

  await app.open({ servers: [{ nas }], settings: { biometricLock: true } });
  await app.answerSystemDialog('Fail');
  await page.getByRole('alert').waitFor();
  await visitScreen('lock');
};
