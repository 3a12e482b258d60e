import { defineText } from '@asara/contract/rules/language';

export const accessText = defineText({
  en: {
    lead: 'For the admins and officials of a community.',
    email: 'The email your community knows',
    sendCode: 'Send me a code',
    checkMail: 'Check your email',
    sentTo: (email: string) => `We sent a code to ${email}. It works for 10 minutes.`,
    code: 'Six-digit code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    otherAddress: 'Use another address',
    choose: 'Choose a community',
    noCommunity:
      'You are not an admin or official of any community. An admin of your community can give you that role.',
    problems: {
      unknown_email: "This address isn't registered with any community yet",
      resend_too_soon: 'A code was sent less than a minute ago. Use that one, or wait a moment.',
      too_many_requests: 'Too many addresses were tried from this network. Try again in an hour.',
      mail_unavailable: 'The email could not be sent. Try again in a moment.',
      six_digits: 'Type the six digits from the email.',
      wrong_code: 'This is not the code that was sent.',
      wrong_link: 'A newer email has replaced this link.',
      no_live_code: 'This code was already used. Ask for a new one.',
      code_expired: 'This code has expired. Ask for a new one.',
      code_locked: 'Too many wrong tries. Ask for a new code.',
      too_many_tries_today: 'Too many wrong codes today. Use the button in the email.',
    },
  },
  fr: {
    lead: 'Pour les administrateurs et les responsables d’une communauté.',
    email: 'L’e-mail connu de votre communauté',
    sendCode: 'Recevoir un code',
    checkMail: 'Consultez vos e-mails',
    sentTo: (email) => `Nous avons envoyé un code à ${email}. Il est valable 10 minutes.`,
    code: 'Code à six chiffres',
    signIn: 'Se connecter',
    resend: 'Envoyer un nouveau code',
    otherAddress: 'Utiliser une autre adresse',
    choose: 'Choisissez une communauté',
    noCommunity:
      'Vous n’êtes administrateur ou responsable d’aucune communauté. Un administrateur de la vôtre peut vous donner ce rôle.',
    problems: {
      unknown_email: 'Cette adresse n’est encore enregistrée dans aucune communauté',
      resend_too_soon:
        'Un code est parti il y a moins d’une minute. Utilisez-le, ou patientez un instant.',
      too_many_requests:
        'Trop d’adresses ont été essayées depuis ce réseau. Réessayez dans une heure.',
      mail_unavailable: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
      six_digits: 'Saisissez les six chiffres de l’e-mail.',
      wrong_code: 'Ce n’est pas le code envoyé.',
      wrong_link: 'Un e-mail plus récent a remplacé ce lien.',
      no_live_code: 'Ce code a déjà servi. Demandez-en un nouveau.',
      code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
      code_locked: 'Trop d’essais. Demandez un nouveau code.',
      too_many_tries_today: 'Trop de codes erronés aujourd’hui. Utilisez le bouton de l’e-mail.',
    },
  },
});
