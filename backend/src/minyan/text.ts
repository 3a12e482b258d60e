import { defineText } from '@asara/contract/rules/language';

export const minyanText = defineText({
  en: {
    retimed: (name: string, start: string) => `${name} is now ${start}`,
    relocated: (service: string) => `New place for ${service}`,
    before: (was: string) => `Before: ${was}.`,
    answerStands: 'Your answer stands. If you can no longer come, please change it.',
    cancelled: (service: string) => `Cancelled: ${service}`,
    willNotBeHeld: 'This service will not be held.',
    belowTen: (service: string) => `No longer ten for ${service}`,
    count: (confirmed: number) => `${confirmed} of 10 confirmed.`,
    pageTitle: 'Can you come?',
    pageHint:
      'Answer in Asara, so that you are counted. Open this link on the phone that has the app.',
    open: 'Open Asara',
  },
  fr: {
    retimed: (name, start) => `${name} aura lieu ${start}`,
    relocated: (service) => `Nouveau lieu pour ${service}`,
    before: (was) => `Auparavant : ${was}.`,
    answerStands:
      'Votre réponse est conservée. Si vous ne pouvez plus venir, merci de la modifier.',
    cancelled: (service) => `Annulation : ${service}`,
    willNotBeHeld: 'Cet office n’aura pas lieu.',
    belowTen: (service) => `Moins de dix pour ${service}`,
    count: (confirmed) => `Confirmés : ${confirmed} sur 10.`,
    pageTitle: 'Pouvez-vous venir ?',
    pageHint:
      'Répondez dans Asara pour être compté. Ouvrez ce lien sur le téléphone où se trouve l’application.',
    open: 'Ouvrir Asara',
  },
});
