import { defineText } from '@asara/contract/rules/language';

export const settingLabels = defineText({
  en: {
    name: 'Name',
    city: 'City',
    language: 'Language of emails',
    timezone: 'Time zone',
    latitude: 'Latitude',
    longitude: 'Longitude',
    inIsrael: 'In Israel',
    tefillinDegrees: 'Earliest tefillin',
    candleLightingMinutes: 'Candle lighting, in minutes before sunset',
  },
  fr: {
    name: 'Nom',
    city: 'Ville',
    language: 'Langue des e-mails',
    timezone: 'Fuseau horaire',
    latitude: 'Latitude',
    longitude: 'Longitude',
    inIsrael: 'En Israël',
    tefillinDegrees: 'Début des téfilines',
    candleLightingMinutes: 'Allumage des bougies, en minutes avant le coucher du soleil',
  },
});
