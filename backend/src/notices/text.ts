import { defineText } from '@asara/contract/rules/language';

export const noticeText = defineText({
  en: {
    answers: { confirmed: "I'll be there", onTheWay: 'On my way', declined: "Can't come" },
    mine: {
      confirmed: "You're coming",
      onTheWay: "You're on your way",
      declined: "You can't come",
    },
    undo: 'Undo',
    question: 'Confirm your answer',
    change: 'Change my answer',
    currentAnswer: (answer: string) => `Your answer so far: “${answer}”.`,
    when: (service: string, day: string, time: string) => `${service}, ${day} at ${time}`,
    count: (confirmed: number) => `${confirmed} of 10 confirmed`,
    tapToAnswer: (name: string) => `${name}, one more tap sends your answer.`,
    recorded: (name: string) => `Thank you, ${name}. Your answer is recorded.`,
    stayCounted:
      'People on the way do not count toward the ten. Keep your answer as it is, and the minyan stays secured.',
    closed: { cancelled: 'This service was cancelled', past: 'Answers are closed' },
    sentTo: (name: string, community: string) => `Sent to ${name} by ${community}.`,
    open: 'Open Asara',
    openHint: 'Tap the button on the phone where Asara is installed.',
    turnOff: 'Turn call-outs off',
    turnOn: 'Turn call-outs back on',
    areOn: 'Call-outs are on',
    areOff: 'Call-outs are off',
    whileOn: (name: string, community: string) =>
      `${name}, you are told when ${community} is short of ten.`,
    whileOff: (name: string, community: string) =>
      `${name}, you get no more call-outs from ${community}. You are still told if a service that you are coming to changes.`,
    brokenLink: 'This link does not work',
    brokenLinkHint: 'It is incomplete, or no longer valid. Use the latest email, or open Asara.',
    trouble: 'That did not work',
    troubleHint: 'The fault is on our side. Please try again in a moment.',
  },
  fr: {
    answers: { confirmed: 'Je serai là', onTheWay: 'J’arrive', declined: 'Je ne peux pas' },
    mine: {
      confirmed: 'Vous venez',
      onTheWay: 'Vous êtes en route',
      declined: 'Vous ne venez pas',
    },
    undo: 'Annuler ma réponse',
    question: 'Confirmez votre réponse',
    change: 'Modifier ma réponse',
    currentAnswer: (answer) => `Votre réponse actuelle : « ${answer} ».`,
    when: (service, day, time) => `${service}, ${day} à ${time}`,
    count: (confirmed) => `${confirmed} sur 10 ${confirmed > 1 ? 'ont' : 'a'} confirmé`,
    tapToAnswer: (name) => `${name}, touchez encore une fois votre réponse pour l’envoyer.`,
    recorded: (name) => `Merci, ${name}. Votre réponse est enregistrée.`,
    stayCounted:
      'Les personnes en route ne comptent pas parmi les dix. Gardez votre réponse, et le minyan reste assuré.',
    closed: { cancelled: 'Cet office a été annulé', past: 'Les réponses sont closes' },
    sentTo: (name, community) => `Envoyé à ${name} par ${community}.`,
    open: 'Ouvrir Asara',
    openHint: 'Touchez le bouton sur le téléphone où Asara est installé.',
    turnOff: 'Ne plus recevoir les appels',
    turnOn: 'Recevoir à nouveau les appels',
    areOn: 'Vous recevez les appels',
    areOff: 'Vous ne recevez plus les appels',
    whileOn: (name, community) =>
      `${name}, ${community} vous prévient quand il manque du monde pour le minyan.`,
    whileOff: (name, community) =>
      `${name}, ${community} ne vous enverra plus d’appels. Nous vous préviendrons toujours si un office auquel vous venez change.`,
    brokenLink: 'Ce lien ne fonctionne pas',
    brokenLinkHint:
      'Il est incomplet ou n’est plus valable. Utilisez le dernier e-mail reçu, ou ouvrez Asara.',
    trouble: 'Cela n’a pas fonctionné',
    troubleHint: 'Le problème vient de chez nous. Veuillez réessayer dans un instant.',
  },
});
