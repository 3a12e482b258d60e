import { defineText } from '@asara/contract/rules/language';
import { formatEuros } from '@asara/contract/rules/money';
import type { Db } from '../db/database';
import type { NoticeKind } from '../notices/noticeKind';
import { queueNotice } from '../notices/queueNotice';
import { getReceiptFile } from './files';
import { requireReceipt } from './findReceipt';
import { receiptNumber } from './numbering';
import type { ReceiptRow } from './tables';

type News = 'issued' | 'cancelled';

const text = defineText({
  en: {
    issued: {
      title: (year: number) => `Your receipt for ${year}`,
      body: (community: string) =>
        `${community} thanks you for your donations. Your receipt is ready.`,
      detail: (number: string) => `Receipt ${number} is attached. Keep it with your records.`,
    },
    cancelled: {
      title: (year: number) => `A receipt for ${year} was cancelled`,
      body: (community: string) => `${community} has cancelled one of your receipts.`,
      detail: (number: string) =>
        `Receipt ${number} is no longer valid. Please do not use it. The community can tell you more.`,
    },
    replaces: (numbers: string) =>
      `What it replaces is cancelled and must not be used: ${numbers}.`,
  },
  fr: {
    issued: {
      title: (year) => `Votre reçu pour ${year}`,
      body: (community) => `${community} vous remercie de vos dons. Votre reçu est prêt.`,
      detail: (number) =>
        `Vous trouverez ci-joint le reçu n°\u00a0${number}, à conserver avec vos justificatifs.`,
    },
    cancelled: {
      title: (year) => `Un reçu de ${year} a été annulé`,
      body: (community) => `${community} a annulé l’un de vos reçus.`,
      detail: (number) =>
        `Le reçu n°\u00a0${number} n’est plus valable\u00a0: merci de ne pas l’utiliser. La communauté pourra vous renseigner.`,
    },
    replaces: (numbers) =>
      `Tout reçu qu’il remplace est annulé et ne doit plus être utilisé\u00a0: ${numbers}.`,
  },
});

export const receiptNotice: NoticeKind<{ receiptId: string; news: News }> = {
  name: 'receipt',
  alwaysMailed: true,
  async prepare({ db }, { receiptId, news }, community) {
    const receipt = await requireReceipt(db, receiptId);
    if (news === 'issued' && receipt.cancelledAt) return null;
    const file = news === 'issued' && (await getReceiptFile(db, receipt));

    return ({ language }) => {
      const words = text[language];
      const title = words[news].title(receipt.year);
      const body = words[news].body(community.name);
      const paragraphs = [body, words[news].detail(receiptNumber(receipt))];
      if (receipt.replaces.length > 0) paragraphs.push(words.replaces(receipt.replaces.join(', ')));
      return {
        title,
        body,
        path: '/giving',
        mail: {
          subject: `${title} · ${community.name}`,
          paragraphs,
          ...(file && { figure: formatEuros(receipt.totalCents, language), attachments: [file] }),
        },
      };
    };
  },
};

export const queueReceiptNotice = (
  tx: Db,
  { id, communityId, personId }: Pick<ReceiptRow, 'id' | 'communityId' | 'personId'>,
  news: News,
  now: Date,
) =>
  queueNotice(tx, receiptNotice, {
    communityId,
    to: [personId],
    payload: { receiptId: id, news },
    now,
  });
