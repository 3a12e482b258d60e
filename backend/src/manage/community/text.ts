import { defineText } from '@asara/contract/rules/language';

export const communityText = defineText({
  en: {
    title: 'Community',
    identity: 'Name and language',
    languageHint: 'For people who have not chosen their own in the app.',
    place: 'Where it is',
    placeHint:
      'The times of the day are worked out from this. In a maps app, press and hold the synagogue to see its coordinates.',
    example: (figure: string) => `Such as ${figure}`,
    israelHint: 'Festivals last one day, and the weekly reading follows Israel.',
    customs: 'Customs',
    tefillinHint: 'How far the sun is below the horizon. Ask your rabbi if unsure.',
    timeToday: (time: string) => `Today, ${time}`,
    candlesHint: 'Usually 18. Jerusalem keeps 40.',
    saved: "Saved. Check today's times against your own calendar.",
    check: "Today's times",
    checkHint: 'They should agree with your own calendar, within a minute or two.',
    noTimes:
      'Enter the latitude and longitude below, and the times of the day will appear here and in the app.',
    oddNoon: (time: string) =>
      `With these settings the sun is highest at ${time}. Check the time zone, and that latitude and longitude are not swapped.`,
    times: {
      tefillinTime: 'Tefillin from',
      sunrise: 'Sunrise',
      sunset: 'Sunset',
      nightfall: 'Nightfall',
    },
    fridayCandles: 'Friday candles',
    problems: { both_or_neither: 'Give both latitude and longitude, or neither.' },
  },
  fr: {
    title: 'Communauté',
    identity: 'Nom et langue',
    languageHint: 'Pour les personnes qui n’ont pas choisi la leur dans l’application.',
    place: 'Emplacement',
    placeHint:
      'Les horaires du jour en découlent. Dans une application de cartes, appuyez longuement sur la synagogue pour voir ses coordonnées.',
    example: (figure) => `Par exemple ${figure.replace('.', ',')}`,
    israelHint: 'Les fêtes durent un jour, et la paracha suit le cycle d’Israël.',
    customs: 'Coutumes',
    tefillinHint: 'Position du soleil sous l’horizon. Dans le doute, demandez à votre rabbin.',
    timeToday: (time) => `Aujourd’hui, ${time}`,
    candlesHint: 'Le plus souvent 18. À Jérusalem, 40.',
    saved: 'C’est enregistré. Comparez les horaires du jour à votre calendrier.',
    check: 'Horaires du jour',
    checkHint: 'Ils doivent correspondre à votre calendrier, à une ou deux minutes près.',
    noTimes:
      'Indiquez ci-dessous la latitude et la longitude : les horaires du jour s’afficheront ici et dans l’application.',
    oddNoon: (time) =>
      `Avec ces réglages, le soleil culmine à ${time}. Vérifiez le fuseau horaire, et que latitude et longitude ne sont pas inversées.`,
    times: {
      tefillinTime: 'Téfilines dès',
      sunrise: 'Lever',
      sunset: 'Coucher',
      nightfall: 'Nuit',
    },
    fridayCandles: 'Bougies vendredi',
    problems: { both_or_neither: 'Indiquez la latitude et la longitude, ou aucune des deux.' },
  },
});
