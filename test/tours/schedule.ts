import { button, chip, openTab, sheet, text } from '../support/gestures';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

async function closeSheet(page, control) {
  await control.click();
  await page.locator('[role="dialog"]').waitFor({ state: 'detached' });
}

async function visitOfficialScreens({ phone, see, t }) {
  const page = await phone({ as: 'admin@example.org', path: '/admin' });
  await button(page, t('schedule.title')).click();
  await button(page, t('schedule.add')).waitFor();
  await see(page, 'lines');

  await button(page, t('schedule.add')).click();
  await page.getByRole('listitem').first().waitFor();
  await see(page, 'new-line');
  await button(page, t('common.cancel')).click();

  await button(page, t('admin.edit')).nth(2).click();
  await page.getByRole('textbox').first().fill('20');
  await text(page, '16:55').first().waitFor();
  await scrollToTop(page.getByRole('heading', { name: t('admin.form.time'), exact: true }));
  await see(page, 'sun-line');

  await scrollToTop(text(page, t('schedule.form.options')));
  await see(page, 'line-options');

  await button(page, t('schedule.delete.action')).click();
  await button(page, t('schedule.delete.no')).hover();
  await see(page, 'delete-line');
}

async function visitRepeatForm({ phone, see, t }) {
  const page = await phone({ as: 'admin@example.org', path: '/service/new' });
  await button(page, t('admin.form.date')).click();
  await sheet(page).locator('input').fill('2027-04-20');
  await closeSheet(page, button(page, t('common.done')));
  await button(page, t('schedule.repeat.title')).click();
  await closeSheet(page, page.getByRole('radio', { name: t('schedule.days.daily') }));
  await text(page, t('schedule.preview.skipped')).first().waitFor();
  await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await see(page, 'repeat');
}

async function visitMemberScreens({ phone, see, t }) {
  const page = await phone({ as: 'member@example.org' });
  await openTab(page, t('common.tabs.minyan'));
  await page.getByRole('link').first().click();
  await button(page, t('schedule.standing.title')).click();
  await sheet(page).getByRole('checkbox').nth(4).click();
  await see(page, 'standing-answer');

  await closeSheet(page, button(sheet(page), t('schedule.standing.confirm')));
  await button(page, t('schedule.standing.active')).scrollIntoViewIfNeeded();
  await see(page, 'service-of-a-regular');
}

async function visitEmptySchedule({ server, phone, see, t }) {
  const community = await server.addCommunity({ latitude: null, longitude: null });
  const official = await server.addPerson(community, { roles: ['official'] });
  const page = await phone({ as: official, path: '/schedule' });
  await text(page, t('schedule.empty.title')).waitFor();
  await see(page, 'empty');

  await button(page, t('schedule.add')).click();
  await chip(page, t('schedule.form.timeKinds.sun')).click();
  await text(page, t('schedule.warnings.noLocation')).scrollIntoViewIfNeeded();
  await see(page, 'no-location');
}

export async function runTour(context) {
  await visitOfficialScreens(context);
  await visitRepeatForm(context);
  await visitMemberScreens(context);
  await visitEmptySchedule(context);
}
