import { defineText } from '@asara/contract/rules/language';

export const overviewText = defineText({
  en: {
    menu: 'Overview',
    title: 'Overview',
    members: 'Members',
    reachable: (count: string) => `${count} with an email to sign in`,
    reached: 'Reached ten',
    outOf: (reached: number, held: number) => `${reached} of ${held} services`,
    noneHeld: 'No past service yet',
    chart: 'How often each service reached ten',
    chartLead: (weeks: number) =>
      `By answers in the app, over the last ${weeks} weeks. Gold marks a service that reached ten less than half the time.`,
    chartEmpty: 'Once services have been held, this shows which days need help.',
    setup: 'Set up your community',
    progress: (done: number, all: number) => `${done} of ${all} steps done`,
    steps: {
      people: {
        title: 'Add your members',
        why: 'Import your list. Everyone with an email can then sign in to the app.',
      },
      place: {
        title: 'Say where the community is',
        why: 'The times for tefillin and candle lighting come from it.',
      },
      services: { title: 'Create the first service', why: 'In the app, on the Admin tab.' },
      helper: {
        title: 'Name an official or a second admin',
        why: 'So that call-outs go out when you are away.',
      },
    },
  },
  fr: {
    menu: 'Accueil',
    title: 'Vue d’ensemble',
    members: 'Membres',
    reachable: (count) => `dont ${count} avec e-mail`,
    reached: 'Minyan atteint',
    outOf: (reached, held) => `${reached} ${reached > 1 ? 'offices' : 'office'} sur ${held}`,
    noneHeld: 'Aucun office passé',
    chart: 'Le minyan, office par office',
    chartLead: (weeks) =>
      `Combien de fois on a été dix en ${weeks} semaines, d’après les réponses dans l’application. En doré : moins d’une fois sur deux.`,
    chartEmpty: 'Après les premiers offices, vous verrez ici quels jours ont besoin de renfort.',
    setup: 'Préparez votre communauté',
    progress: (done, all) => `${done} ${done > 1 ? 'étapes faites' : 'étape faite'} sur ${all}`,
    steps: {
      people: {
        title: 'Ajouter vos membres',
        why: 'Importez votre liste. Chaque personne qui a un e-mail pourra se connecter à l’application.',
      },
      place: {
        title: 'Indiquer où se trouve la communauté',
        why: 'Les heures des téfilines et de l’allumage en dépendent.',
      },
      services: { title: 'Créer le premier office', why: 'Dans l’application, onglet Admin.' },
      helper: {
        title: 'Nommer un responsable ou un second administrateur',
        why: 'Pour que les appels partent même en votre absence.',
      },
    },
  },
});
