import { button, goOffline, openTab, sheet, text } from '../support/gestures';

const toCentre = (element) => element.scrollIntoView({ block: 'center' });

export async function tour({ server, phone, see, t }) {
  const page = await phone({ as: 'member@example.org' });
  const reach = async (words, screen) => {
    await text(page, words).first().waitFor();
    await see(page, screen);
  };
  const pick = (name) => page.getByRole('radio', { name }).click();
  const submit = () => button(page, /€.*Beth Shalom$/).click();
  const pay = async (outcome) => {
    server.payments.choose(outcome);
    await button(sheet(page), /^Pay/).click();
  };

  await button(page, 'Aliyah').evaluate(toCentre);
  await see(page, 'home');
  await openTab(page, t('common.tabs.giving'));
  await reach('Ohel Sarah', 'tab');
  await text(page, 'Ohel Sarah').evaluate(toCentre);
  await see(page, 'tab-receipts');

  await button(page, 'Kiddush').click();
  await reach(t('giving.pledge.leftCents'), 'pledge');
  await button(page, t('giving.pledge.pay')).click();
  await pick(/72/);
  await pick(t('giving.means.transfer'));
  await see(page, 'pay-pledge');
  await submit();
  await reach('IBAN', 'transfer');
  await button(page, t('giving.withdraw.transfer.label')).scrollIntoViewIfNeeded();
  await see(page, 'transfer-code');
  await button(page, t('giving.withdraw.transfer.label')).click();
  await reach(t('giving.withdraw.transfer.message'), 'withdraw');

  await page.goto('/give');
  await reach(t('giving.give.caption.box.whole'), 'give');
  await pick(t('giving.amount.other'));
  await page.getByRole('textbox').fill('0,50');
  await see(page, 'give-too-little');
  await page.getByRole('textbox').fill('3');
  await see(page, 'give-part');
  await submit();
  await reach('Test card', 'payment-sheet');
  await pay('failed');
  await reach(t('giving.give.declined'), 'give-declined');
  await submit();
  await pay('paid');
  await reach(t('giving.gift.receipt.pending.title'), 'receipt-pending');

  await page.goto('/give');
  await reach(t('giving.give.nothing.box.title'), 'give-nothing');

  await page.goto('/giving');
  await button(page, t('giving.give.title.plain')).click();
  await submit();
  await pay('slow');
  await reach(t('giving.gift.withBank.title'), 'slow');
  await button(page, t('common.done')).click();
  await reach(t('giving.donations.pending'), 'tab-pending');

  await goOffline(page);
  await button(page, t('giving.give.title.plain')).click();
  await reach(t('giving.give.obstacle.offline'), 'give-offline');
}
