import { defineText } from '@asara/contract/rules/language';

export const peopleText = defineText({
  en: {
    title: 'People',
    add: 'Add a person',
    import: 'Import',
    export: 'Export',
    fileName: 'people',
    search: 'Search',
    searchLabel: 'Name, email or phone',
    filter: 'Who is shown',
    shows: {
      all: 'Everyone',
      member: 'Members',
      donor: 'Donors',
      official: 'Officials',
      admin: 'Admins',
      removed: 'Removed',
    },
    noEmail: 'No email',
    nobody: 'Nobody found',
    nobodyHint: 'Try part of the name, or look among everyone.',
    showEveryone: 'Show everyone',

    contact: 'Contact details',
    fullName: 'First and last name',
    emailHint: 'They sign in to the app with it.',
    address: 'Postal address',
    addressHint: 'Optional, but a tax receipt needs it.',
    street: 'Number and street',
    place: 'In the community',
    roleHints: {
      member: 'Answers for services and receives call-outs',
      donor: 'Sees services and their own giving, with no call-outs',
      official: 'Runs the minyan: services, names and call-outs',
      admin: 'Runs everything, people and money included',
    },
    countsHint: 'Their "I\'ll be there" is one of the ten.',
    saveAndAdd: 'Save and add another',
    edit: 'Edit',
    editTitle: 'Edit a person',
    added: (name: string) => `${name} was added.`,
    saved: 'The changes were saved.',

    canSignIn: 'Can sign in to the app',
    sharedWith: (email: string, name: string) =>
      `${email} signs in as ${name}. An address opens the app for one person only.`,
    heldByRemoved: (email: string, name: string) =>
      `${email} signed in as ${name}, who was removed. It now opens the app for nobody.`,
    heldByNobody: (email: string) => `${email} was shared, and now opens the app for nobody.`,
    giveSignIn: (name: string) => `Let ${name} sign in with it`,
    gaveSignIn: (name: string) => `${name} now signs in with this address.`,

    remove: 'Remove from the community',
    removeTitle: (name: string) => `Remove ${name}?`,
    removeEffects: [
      'The community disappears from their app, and their answers for coming services are withdrawn.',
      'Their pledges, donations and receipts stay in your records. You can bring them back later.',
    ],
    removed: (name: string) => `${name} was removed.`,
    removedOn: (date: string) => `Removed from the community on ${date}.`,
    restore: 'Bring back',
    restored: (name: string) => `${name} is back in the community.`,
    problems: {
      no_role: 'Choose at least one role.',
      last_admin:
        'A community must keep one admin who can sign in. Make someone else an admin first.',
    },
  },
  fr: {
    title: 'Personnes',
    add: 'Ajouter une personne',
    import: 'Importer',
    export: 'Exporter',
    fileName: 'personnes',
    search: 'Rechercher',
    searchLabel: 'Nom, e-mail ou téléphone',
    filter: 'Personnes affichées',
    shows: {
      all: 'Tout le monde',
      member: 'Membres',
      donor: 'Donateurs',
      official: 'Responsables',
      admin: 'Admins',
      removed: 'Retirés',
    },
    noEmail: 'Sans e-mail',
    nobody: 'Aucun résultat',
    nobodyHint: 'Essayez une partie du nom, ou cherchez parmi tout le monde.',
    showEveryone: 'Afficher tout le monde',

    contact: 'Coordonnées',
    fullName: 'Prénom et nom',
    emailHint: 'Il sert à se connecter à l’application.',
    address: 'Adresse postale',
    addressHint: 'Facultative, mais nécessaire au reçu fiscal.',
    street: 'Numéro et rue',
    place: 'Dans la communauté',
    roleHints: {
      member: 'Répond pour les offices et reçoit les appels',
      donor: 'Voit les offices et ses propres dons, sans recevoir d’appels',
      official: 'Gère le minyan : offices, noms et appels',
      admin: 'Gère tout, y compris les personnes et les finances',
    },
    countsHint: 'Sa présence compte parmi les dix.',
    saveAndAdd: 'Enregistrer et continuer d’ajouter',
    edit: 'Modifier',
    editTitle: 'Modifier la fiche',
    added: (name) => `${name} fait maintenant partie de la communauté.`,
    saved: 'Les modifications sont enregistrées.',

    canSignIn: 'Peut se connecter à l’application',
    sharedWith: (email, name) =>
      `C’est ${name} qui se connecte avec ${email}. Une adresse n’ouvre l’application que pour une personne.`,
    heldByRemoved: (email, name) =>
      `${email} servait à ${name}, qui a quitté la communauté. Plus personne ne se connecte avec cette adresse.`,
    heldByNobody: (email) =>
      `L’adresse ${email} était partagée. Plus personne ne se connecte avec elle.`,
    giveSignIn: (name) => `Attribuer la connexion à ${name}`,
    gaveSignIn: (name) => `${name} se connecte désormais avec cette adresse.`,

    remove: 'Retirer de la communauté',
    removeTitle: (name) => `Retirer ${name} ?`,
    removeEffects: [
      'La communauté disparaît de son application, et ses réponses aux prochains offices sont annulées.',
      'Ses promesses, dons et reçus restent dans vos registres. Vous pourrez réintégrer cette personne plus tard.',
    ],
    removed: (name) => `${name} ne fait plus partie de la communauté.`,
    removedOn: (date) => `Cette personne a été retirée de la communauté le ${date}.`,
    restore: 'Réintégrer',
    restored: (name) => `${name} fait de nouveau partie de la communauté.`,
    problems: {
      no_role: 'Choisissez au moins un rôle.',
      last_admin:
        'Une communauté doit garder un administrateur qui peut se connecter. Nommez-en d’abord un autre.',
    },
  },
});
