import { button, openTab, sheet, text } from '../support/gestures';

export async function runTour({ phone, see, t }) {
  const admin = await phone({ as: 'admin@example.org' });
  const closeSheet = async (label) => {
    await button(sheet(admin), label).click();
    await admin.locator('[role="dialog"]').waitFor({ state: 'detached' });
  };
  await openTab(admin, t('common.tabs.admin'));
  await text(admin, t('admin.callOut.answered', { count: 2 })).waitFor();
  await see(admin, 'panel');

  await button(admin, t('manage.title')).evaluate((row) => row.scrollIntoView());
  await see(admin, 'panel-foot');

  await button(admin, t('admin.callOut.action')).first().click();
  await button(sheet(admin), /\d/).waitFor();
  await see(admin, 'call-out');
  await closeSheet(t('common.notNow'));

  await button(admin, t('admin.cancel.action')).first().click();
  await button(admin, t('admin.cancel.no')).hover();
  await see(admin, 'cancel');
  await closeSheet(t('admin.cancel.no'));

  await button(admin, t('admin.newService')).click();
  await button(admin, t('admin.form.create')).waitFor();
  await see(admin, 'new-service');

  await button(admin, t('admin.form.time')).click();
  await button(admin, t('common.done')).hover();
  await see(admin, 'time-picker');
  await closeSheet(t('common.done'));

  await admin.getByRole('radio', { name: t('admin.form.other') }).click();
  await button(admin, t('admin.form.create')).click();
  await text(admin, t('admin.form.nameMissing')).waitFor();
  await see(admin, 'new-service-incomplete');

  const official = await phone({ as: 'official@example.org' });
  await openTab(official, t('common.tabs.minyan'));
  await official.getByRole('group').first().waitFor();
  await see(official, 'minyan-tab');

  await button(official, t('admin.manage')).click();
  await text(official, t('admin.callOut.answered', { count: 2 })).waitFor();
  await see(official, 'manage-minyan');

  await official.getByRole('link').first().click();
  await text(official, t('minyan.groups.confirmed')).waitFor();
  await text(official, t('admin.forOfficials')).evaluate((title) => title.scrollIntoView());
  await see(official, 'service-tools');

  await button(official, t('admin.onBehalf.title')).click();
  await button(official, t('admin.onBehalf.confirm')).first().waitFor();
  await see(official, 'answer-for-someone');

  await button(official, t('minyan.states.confirmed')).first().click();
  await sheet(official).getByRole('switch').hover();
  await see(official, 'person');
}
