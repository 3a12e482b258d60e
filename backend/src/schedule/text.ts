import { defineText } from '@asara/contract/rules/language';

export const scheduleText = defineText({
  en: {
    title: 'The weekly schedule has changed',
    prayerTitle: (name: string) => `${name}: the schedule has changed`,
    moved: (services: string) => `Now: ${services}.`,
    restored: (services: string) => `Held after all: ${services}.`,
    cancelled: (services: string) => `Cancelled: ${services}.`,
    laterDates: (count: number) => (count === 1 ? 'and 1 later date' : `and ${count} later dates`),
  },
  fr: {
    title: 'Les horaires de la semaine ont changé',
    prayerTitle: (name) => `${name} : les horaires ont changé`,
    moved: (services) => `Désormais : ${services}.`,
    restored: (services) => `Aura finalement lieu : ${services}.`,
    cancelled: (services) => `Annulation : ${services}.`,
    laterDates: (count) => (count === 1 ? 'et 1 autre date' : `et ${count} autres dates`),
  },
});
