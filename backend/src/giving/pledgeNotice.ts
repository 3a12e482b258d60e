import { payableCents } from '@asara/contract/rules/giving';
import { defineText, LOCALES } from '@asara/contract/rules/language';
import { formatEuros } from '@asara/contract/rules/money';
import type { NoticeKind } from '../notices/noticeKind';
import { requirePledge } from './pledgeBalance';

const text = defineText({
  en: {
    recorded: {
      title: 'A pledge was recorded',
      body: (community: string) => `${community} has recorded a pledge in your name. Thank you.`,
    },
    reminder: {
      title: 'A reminder of your pledge',
      body: (community: string) => `Your pledge to ${community} is still open.`,
    },
    pledgedOn: (date: string) => `Pledged on ${date}`,
    due: (date: string) => `Due on ${date}`,
    howToPay: 'You can settle it in Asara or with the community, at once or in parts. Left to pay:',
  },
  fr: {
    recorded: {
      title: 'Promesse de don enregistrée',
      body: (community) => `${community} a enregistré une promesse de don à votre nom. Merci.`,
    },
    reminder: {
      title: 'Rappel de votre promesse de don',
      body: (community) => `Votre promesse de don à ${community} reste à régler.`,
    },
    pledgedOn: (date) => `Promesse du ${date}`,
    due: (date) => `Échéance le ${date}`,
    howToPay:
      'Vous pouvez la régler dans Asara ou auprès de la communauté, en une ou plusieurs fois. Reste à régler\u00a0:',
  },
});

export const pledgeNotice: NoticeKind<{ pledgeId: string; reason: 'recorded' | 'reminder' }> = {
  name: 'pledge',
  async prepare({ db }, { pledgeId, reason }, community) {
    const pledge = await requirePledge(db, pledgeId);
    if (pledge.status === 'cancelled' || (reason === 'reminder' && !payableCents(pledge)))
      return null;

    return ({ language }) => {
      const words = text[language];
      const inWords = (date: string) =>
        new Date(date).toLocaleDateString(LOCALES[language], {
          dateStyle: 'long',
          timeZone: 'UTC',
        });
      const body = words[reason].body(community.name);
      const facts = [
        pledge.occasion,
        words.pledgedOn(inWords(pledge.pledgedOn)),
        pledge.dueDate && words.due(inWords(pledge.dueDate)),
      ];
      const isOpen = pledge.status === 'open';
      return {
        title: words[reason].title,
        body,
        path: `/pledge/${pledgeId}`,
        mail: {
          paragraphs: [
            body,
            facts.filter(Boolean).join(' · '),
            ...(isOpen ? [words.howToPay] : []),
          ],
          figure: formatEuros(isOpen ? pledge.leftCents : pledge.amountCents, language),
        },
      };
    };
  },
};
