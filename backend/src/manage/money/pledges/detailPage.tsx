import { z } from 'zod';
import { cancelPledge, remindOfPledge } from '../../../giving/followUpPledge';
import { queryGifts, queryTransfers } from '../../../giving/ledger/gifts';
import { readLedgerPledge, type LedgerPledge } from '../../../giving/ledger/pledges';
import { submit } from '../../frame/form';
import { useVisit, type Visit } from '../../frame/visit';
import { Actions, Submit } from '../../ui/buttons';
import { Card, Columns } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { Figure, Figures } from '../../ui/Figures';
import { Form } from '../../ui/Form';
import { Note } from '../../ui/Note';
import { Page } from '../../ui/Page';
import { GiftTable } from '../gifts/GiftTable';
import { PendingTransfersCard } from '../gifts/TransferTable';
import { PaymentLink, StatementLink } from '../links';
import { moneyText } from '../text';
import { PledgeBadge } from './PledgeTable';
import { pledgeText } from './text';

const PledgeFacts = ({ pledge }: { pledge: LedgerPledge }) => {
  const { language, format, href } = useVisit();
  const text = pledgeText[language];
  const common = moneyText[language];
  const isOpen = pledge.status === 'open';
  return (
    <Card>
      <Facts
        facts={[
          [common.person, <StatementLink key="person" {...pledge} />],
          [common.status, <PledgeBadge key="status" pledge={pledge} />],
          [text.occasion, pledge.occasion],
          [text.pledgedOn, format.date(pledge.pledgedOn)],
          [text.dueDate, pledge.dueDate && format.date(pledge.dueDate)],
          [common.earnsReceipt, pledge.eligible ? common.yes : common.no],
          [text.lastReminder, pledge.remindedAt && format.dateOf(pledge.remindedAt)],
        ]}
      />
      {isOpen && pledge.email && (
        <Form action={href(`/money/pledges/${pledge.id}/remind`)}>
          <Submit look="soft" icon="mail" label={text.remind} />
        </Form>
      )}
      {isOpen && !pledge.email && <small>{common.problems.no_email}</small>}
    </Card>
  );
};

const CancelForm = ({ pledge }: { pledge: LedgerPledge }) => {
  const { language, format, href } = useVisit();
  const text = pledgeText[language];
  return (
    <details>
      <summary>{text.cancel}</summary>
      <Form action={href(`/money/pledges/${pledge.id}/cancel`)}>
        <p>{text.cancelEffect(format.euros(pledge.leftCents))}</p>
        <Actions>
          <Submit look="danger" label={text.confirmCancel} />
        </Actions>
      </Form>
    </details>
  );
};

const readRequestedPledge = ({ context, caller, community, idParam }: Visit) =>
  readLedgerPledge(context, caller, community.id, idParam('pledgeId'));

export async function showPledge(visit: Visit, errorMessage?: string) {
  const { context, caller, language, format } = visit;
  const text = pledgeText[language];
  const pledge = await readRequestedPledge(visit);
  const { id: pledgeId, communityId, personId } = pledge;
  const [gifts, transfers] = await Promise.all([
    queryGifts(context, caller, { communityId, pledgeId }),
    queryTransfers(context, caller, { communityId, personId, view: 'pending' }),
  ]);
  const isOpen = pledge.status === 'open';
  return (
    <Page
      title={text.detailTitle(format.euros(pledge.amountCents))}
      back={{ path: '/money/pledges', label: text.title }}
      actions={isOpen && <PaymentLink personId={personId} pledgeId={pledgeId} />}
    >
      {errorMessage && <Note tone="problem">{errorMessage}</Note>}
      <Figures>
        <Figure label={moneyText[language].leftToPay} value={format.euros(pledge.leftCents)} />
        <Figure label={text.paid} value={format.euros(pledge.paidCents)} />
        {pledge.pendingCents > 0 && (
          <Figure label={text.pending} value={format.euros(pledge.pendingCents)} />
        )}
      </Figures>
      <PendingTransfersCard rows={transfers.filter((gift) => gift.pledgeId === pledgeId)} />
      <Columns>
        <PledgeFacts pledge={pledge} />
        <Card title={text.payments} lead={gifts.length === 0 ? text.noPayments : undefined}>
          {gifts.length > 0 && <GiftTable rows={gifts} scope="pledge" />}
        </Card>
      </Columns>
      {isOpen && <CancelForm pledge={pledge} />}
    </Page>
  );
}

async function submitAction(visit: Visit, operation: typeof cancelPledge, message: string) {
  const { id } = await readRequestedPledge(visit);
  return submit(visit, {
    schema: z.object(),
    problems: moneyText[visit.language].problems,
    async save() {
      await operation(visit.context, visit.caller, id);
      return visit.redirect(`/money/pledges/${id}`, message);
    },
    redraw: ({ problem }) => showPledge(visit, problem),
  });
}

export const submitReminder = (visit: Visit) =>
  submitAction(visit, remindOfPledge, pledgeText[visit.language].reminded);

export const submitCancellation = (visit: Visit) =>
  submitAction(visit, cancelPledge, pledgeText[visit.language].cancelled);
