import { button, goOffline, openTab, sheet, text } from '../support/gestures';

const toCentre = (element) => element.scrollIntoView({ block: 'center' });

export async function runTour({ server, phone, see, t }) {
  const page = await phone({ as: 'member@example.org' });
  const captureWhenVisible = async (expectedText, screen) => {
    await text(page, expectedText).first().waitFor();
    await see(page, screen);
  };
  const selectOption = (name) => page.getByRole('radio', { name }).click();
  const submit = () => button(page, /€.*Beth Shalom$/).click();
  const pay = async (outcome) => {
    server.payments.choose(outcome);
    await button(sheet(page), /^Pay/).click();
  };

  await button(page, 'Aliyah').evaluate(toCentre);
  await see(page, 'home');
  await openTab(page, t('common.tabs.giving'));
  await captureWhenVisible('Ohel Sarah', 'tab');
  await text(page, 'Ohel Sarah').evaluate(toCentre);
  await see(page, 'tab-receipts');

  await button(page, 'Kiddush').click();
  await captureWhenVisible(t('giving.pledge.leftCents'), 'pledge');
  await button(page, t('giving.pledge.pay')).click();
  await selectOption(/72/);
  await selectOption(t('giving.means.transfer'));
  await see(page, 'pay-pledge');
  await submit();
  await captureWhenVisible(t('giving.transfer.details'), 'transfer');
  await button(page, t('giving.withdraw.transfer.label')).scrollIntoViewIfNeeded();
  await see(page, 'transfer-code');
  await button(page, t('giving.withdraw.transfer.label')).click();
  await captureWhenVisible(t('giving.withdraw.transfer.message'), 'withdraw');

  await page.goto('/give');
  await captureWhenVisible(t('giving.give.caption.box.whole'), 'give');
  await selectOption(t('giving.amount.other'));
  await page.getByRole('textbox').fill('0,50');
  await see(page, 'give-too-little');
  await page.getByRole('textbox').fill('3');
  await see(page, 'give-part');
  await submit();
  await captureWhenVisible(t('giving.give.restQuestion.title'), 'give-rest');
  await button(page, t('giving.give.restQuestion.yes')).click();
  await captureWhenVisible('Test card', 'payment-sheet');
  await pay('failed');
  await captureWhenVisible(t('giving.give.declined'), 'give-declined');
  await submit();
  await pay('paid');
  await captureWhenVisible(t('giving.gift.receipt.pending.title'), 'receipt-pending');

  await page.goto('/give');
  await captureWhenVisible(t('giving.give.nothing.box.title'), 'give-nothing');

  await page.goto('/giving');
  await button(page, t('giving.give.title.plain')).click();
  await submit();
  await pay('slow');
  await captureWhenVisible(t('giving.gift.withBank.title'), 'slow');
  await button(page, t('common.done')).click();
  await captureWhenVisible(t('giving.donations.pending'), 'tab-pending');

  await goOffline(page);
  await button(page, t('giving.give.title.plain')).click();
  await captureWhenVisible(t('giving.give.obstacle.offline'), 'give-offline');
}
