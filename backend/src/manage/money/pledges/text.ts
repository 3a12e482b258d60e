import { defineText } from '@asara/contract/rules/language';

export const pledgeText = defineText({
  en: {
    title: 'Pledges',
    fileName: 'pledges',
    views: { open: 'Open', overdue: 'Overdue', all: 'All' },
    statuses: { open: 'Open', overdue: 'Overdue', paid: 'Paid', cancelled: 'Cancelled' },
    searchLabel: 'Name or occasion',
    empty: {
      open: 'No pledge is waiting to be paid.',
      overdue: 'No pledge is past its due date.',
      all: 'No pledge has been recorded yet.',
    },
    pledge: 'Pledge',
    occasion: 'Occasion',
    pledgedOn: 'Pledged on',
    dueDate: 'Due date',
    paid: 'Paid',
    pending: 'On its way',
    left: (amount: string) => `${amount} left`,
    formLead:
      'One line for each pledge. Untick “Tax receipt” for dues and seats. Everyone with an email address is told.',
    line: (number: number) => `Pledge ${number}`,
    receipt: 'Tax receipt',
    submit: 'Record pledges',
    addLines: 'Add more lines',
    noLines: 'Fill in at least one line.',
    occasions: ['Aliyah', 'Maftir', 'Hagbaha', 'Petiha', 'Kiddush', 'Yahrzeit', 'Seat', 'Dues'],
    recorded: (count: number, total: string) =>
      count === 1
        ? `1 pledge of ${total} recorded.`
        : `${count} pledges recorded, ${total} in all.`,
    detailTitle: (amount: string) => `Pledge of ${amount}`,
    payments: 'Payments',
    noPayments: 'Nothing has been paid yet.',
    remind: 'Send a reminder',
    reminded: 'The reminder is on its way.',
    lastReminder: 'Last reminder',
    cancel: 'Cancel the pledge',
    cancelEffect: (amount: string) =>
      `The ${amount} left will no longer be asked for. What was paid stays a donation. This cannot be undone.`,
    confirmCancel: 'Yes, cancel it',
    cancelled: 'The pledge is cancelled.',
  },
  fr: {
    title: 'Promesses',
    fileName: 'promesses',
    views: { open: 'À régler', overdue: 'En retard', all: 'Toutes' },
    statuses: { open: 'À régler', overdue: 'En retard', paid: 'Réglée', cancelled: 'Annulée' },
    searchLabel: 'Nom ou occasion',
    empty: {
      open: 'Aucune promesse n’attend de règlement.',
      overdue: 'Aucune promesse n’a dépassé son échéance.',
      all: 'Aucune promesse n’a encore été saisie.',
    },
    pledge: 'Promesse',
    occasion: 'Occasion',
    pledgedOn: 'Promesse du',
    dueDate: 'Échéance',
    paid: 'Réglé',
    pending: 'En route',
    left: (amount) => `reste ${amount}`,
    formLead:
      'Une ligne par promesse. Décochez «\u00a0Reçu fiscal\u00a0» pour les cotisations et les places. Chaque personne qui a une adresse e-mail est prévenue.',
    line: (number) => `Promesse ${number}`,
    receipt: 'Reçu fiscal',
    submit: 'Enregistrer les promesses',
    addLines: 'Ajouter des lignes',
    noLines: 'Remplissez au moins une ligne.',
    occasions: [
      'Montée',
      'Maftir',
      'Hagbaha',
      'Ouverture',
      'Kiddouch',
      'Azkara',
      'Place',
      'Cotisation',
    ],
    recorded: (count, total) =>
      count === 1
        ? `1 promesse de ${total} enregistrée.`
        : `${count} promesses enregistrées, pour un total de ${total}.`,
    detailTitle: (amount) => `Promesse de ${amount}`,
    payments: 'Règlements',
    noPayments: 'Rien n’a encore été réglé.',
    remind: 'Envoyer un rappel',
    reminded: 'Le rappel est en route.',
    lastReminder: 'Dernier rappel',
    cancel: 'Annuler la promesse',
    cancelEffect: (amount) =>
      `Le solde de ${amount} ne sera plus demandé. Ce qui a été réglé reste un don. L’annulation est définitive.`,
    confirmCancel: 'Oui, l’annuler',
    cancelled: 'La promesse est annulée.',
  },
});
