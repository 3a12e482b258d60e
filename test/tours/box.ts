import { COMMUNITIES, demoId } from '../../dev/server/demo/cast';
import { addBoxGift } from '../support/coins';
import { button, goOffline, openTab, sheet, text } from '../support/gestures';

const ADMIN = 'admin@example.org';

export async function runTour({ server, phone, see, t }) {
  const member = await phone({ as: 'member@example.org' });
  await text(member, t('box.streak', { count: 12 })).scrollIntoViewIfNeeded();
  await see(member, 'home');

  await openTab(member, t('common.tabs.box'));
  await text(member, t('box.tapTheCoin')).waitFor();
  await see(member, 'waiting');

  await button(member, new RegExp(`^${t('box.coin.title')}`)).click();
  await text(member, t('box.coin.fromNext')).waitFor();
  await see(member, 'amount');
  await button(member, t('common.save')).click();
  await sheet(member).waitFor({ state: 'detached' });

  await goOffline(member);
  const coin = button(member, new RegExp(t('box.drop', { amount: '.+' })));
  await coin.click();
  await text(member, t('box.isIn')).waitFor();
  await coin.click();
  await text(member, t('box.already')).waitFor();
  await see(member, 'dropped-offline');

  await button(member, t('box.history.title')).click();
  await text(member, t('box.history.unsent', { count: 1 })).waitFor();
  await see(member, 'history');

  await button(member, t('common.back')).click();
  await openTab(member, t('common.tabs.settings'));
  await text(member, t('box.restDays.title')).evaluate((row) =>
    row.scrollIntoView({ block: 'center' }),
  );
  await see(member, 'settings');

  const giver = {
    user: { id: demoId(ADMIN) },
    person: { id: demoId('paris', ADMIN), communityId: COMMUNITIES.paris.id },
  };
  await addBoxGift(server, giver, 300, 'pending');
  const admin = await phone({ as: ADMIN, path: '/box' });
  await text(admin, t('box.restDays.offerTitle')).evaluate((offer) =>
    offer.scrollIntoView({ block: 'center' }),
  );
  await see(admin, 'on-its-way');

  const donor = await phone({ as: 'donor@example.org', path: '/box' });
  await text(donor, t('box.restDays.offerTitle')).waitFor();
  await see(donor, 'empty');
  await button(donor, t('box.history.title')).click();
  await text(donor, t('box.history.emptyTitle')).waitFor();
  await see(donor, 'history-empty');
}
