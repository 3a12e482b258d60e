import { defineText } from '@asara/contract/rules/language';

export const logText = defineText({
  en: {
    title: 'Log',
    lead: 'Who changed roles, people and money, and when. Nobody can edit it.',
    filter: 'Kind of change',
    topics: {
      all: 'All',
      people: 'People',
      roles: 'Roles',
      money: 'Money',
      community: 'Community',
    },
    change: 'Change',
    by: 'By',
    when: 'When',
    server: 'The server',
    emptyTitle: 'Nothing here yet',
    empty: 'Each change will be listed as it is made.',
    history: 'Latest changes',
  },
  fr: {
    title: 'Journal',
    lead: 'Qui a modifié les rôles, les personnes et les finances, et quand. Nul ne peut le retoucher.',
    filter: 'Type de modification',
    topics: {
      all: 'Tout',
      people: 'Personnes',
      roles: 'Rôles',
      money: 'Finances',
      community: 'Communauté',
    },
    change: 'Modification',
    by: 'Par',
    when: 'Date',
    server: 'Le serveur',
    emptyTitle: 'Rien pour l’instant',
    empty: 'Chaque modification s’inscrira ici.',
    history: 'Dernières modifications',
  },
});
