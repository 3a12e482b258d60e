import { calendarDate } from '@asara/contract/schemas/fields';
import { giftEdit, reversal } from '@asara/contract/schemas/giving';
import { z } from 'zod';
import { editGift, reverseGift } from '../../../giving/correctGift';
import { readLedgerGift, type LedgerGift } from '../../../giving/ledger/gifts';
import { dropTransfer, receiveTransfer } from '../../../giving/transfers';
import { submit } from '../../frame/form';
import type { Outcome } from '../../frame/section';
import { formFields } from '../../frame/formFields';
import type { Visit } from '../../frame/visit';
import { moneyText } from '../text';
import { GiftPage, type GiftFormName } from './GiftPage';
import { giftText } from './text';

const editForm = giftEdit.extend({ eligible: formFields.checkbox });
const transferForm = z.object({ receivedOn: calendarDate });

const readRequestedGift = ({ context, caller, community, idParam }: Visit) =>
  readLedgerGift(context, caller, community.id, idParam('giftId'));

export const showGift = async (visit: Visit) => <GiftPage {...await readRequestedGift(visit)} />;

async function submitGiftForm<Schema extends z.ZodType>(
  visit: Visit,
  formName: GiftFormName,
  schema: Schema,
  save: (gift: LedgerGift, fields: z.output<Schema>) => Promise<Outcome>,
) {
  const payment = await readRequestedGift(visit);
  return submit(visit, {
    schema,
    problems: moneyText[visit.language].problems,
    save: (fields) => save(payment.gift, fields),
    redraw: ({ problem, ...form }) => (
      <GiftPage {...payment} forms={{ [formName]: form }} errorMessage={problem} />
    ),
  });
}

export const submitEdit = (visit: Visit) =>
  submitGiftForm(visit, 'edit', editForm, async ({ id }, edit) => {
    await editGift(visit.context, visit.caller, id, edit);
    return visit.redirect(`/money/gifts/${id}`, giftText[visit.language].detail.saved);
  });

export const submitReversal = (visit: Visit) =>
  submitGiftForm(visit, 'reversal', reversal, async ({ id }, { reason }) => {
    await reverseGift(visit.context, visit.caller, id, reason);
    return visit.redirect(`/money/gifts/${id}`);
  });

export const submitTransferReceived = (visit: Visit) =>
  submitGiftForm(visit, 'transfer', transferForm, async ({ id, amountCents, name }, arrival) => {
    await receiveTransfer(visit.context, visit.caller, id, arrival);
    const { received } = giftText[visit.language].transfers;
    return visit.redirect('/money/transfers', received(visit.format.euros(amountCents), name));
  });

export const submitTransferDropped = (visit: Visit) =>
  submitGiftForm(visit, 'transfer', z.object(), async ({ id }) => {
    await dropTransfer(visit.context, visit.caller, id);
    return visit.redirect('/money/transfers', giftText[visit.language].transfers.dropped);
  });
