import { defineText } from '@asara/contract/rules/language';

export const signInText = defineText({
  en: {
    subject: (code: string) => `${code} is your Asara code`,
    heading: 'Your sign-in code',
    howTo: 'Type this code in Asara, or tap the button below. It works once, for 10 minutes.',
    open: 'Open Asara',
    notYou:
      'If you did not ask for a code, you can ignore this email. Never give the code to anyone.',
    pageTitle: 'Sign in to Asara',
    pageHint: 'Asara is on another device? Type the six digits from the email there.',
    brokenLink: 'This link is incomplete. Type the six digits from the email in Asara.',
  },
  fr: {
    subject: (code) => `${code} est votre code Asara`,
    heading: 'Votre code de connexion',
    howTo:
      'Saisissez ce code dans Asara, ou touchez le bouton ci-dessous. Il sert une fois, pendant 10 minutes.',
    open: 'Ouvrir Asara',
    notYou: 'Si vous n’avez pas demandé de code, ignorez cet e-mail. Ne donnez ce code à personne.',
    pageTitle: 'Se connecter à Asara',
    pageHint: 'Asara est sur un autre appareil ? Saisissez-y les six chiffres de l’e-mail.',
    brokenLink: 'Ce lien est incomplet. Saisissez dans Asara les six chiffres de l’e-mail.',
  },
});
