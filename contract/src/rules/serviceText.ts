import type { Service } from '../schemas/minyan';
import { defineText, LOCALES, type Language } from './language';
import { stillNeeded, type ServiceType } from './minyan';
import { daysBetween } from './time';

const TYPE_NAMES = defineText<Record<ServiceType, string>>({
  en: { shacharit: 'Shacharit', mincha: 'Mincha', maariv: 'Maariv', other: 'Service' },
  fr: { shacharit: 'Chaharit', mincha: 'Minha', maariv: 'Arvit', other: 'Office' },
});

export function serviceName(
  { type, name }: { type: ServiceType; name?: string },
  language: Language,
): string {
  return (type === 'other' && name) || TYPE_NAMES[language][type];
}

const TEXT = defineText({
  en: {
    nearDays: ['', 'tomorrow'],
    onDay: (date: string) => `on ${date}`,
    at: 'at',
    needed: (count: number, service: string) => `${count} more for ${service}`,
    kaddish: 'Someone is saying Kaddish.',
    canYouCome: 'Can you come?',
  },
  fr: {
    nearDays: ['', 'demain'],
    onDay: (date) => `le ${date.replace(' 1 ', ' 1er ')}`,
    at: 'à',
    needed: (count, service) => `Il en manque ${count} pour ${service}`,
    kaddish: 'Quelqu’un dit le Kaddich.',
    canYouCome: 'Pouvez-vous venir ?',
  },
});

export type LocalStart = Pick<Service, 'localDate' | 'localTime'>;

/** "at 16:45" for today, "tomorrow at 07:45", "on Friday 15 January at 07:45". */
export function startInWords(
  { localDate, localTime }: LocalStart,
  today: string,
  language: Language,
): string {
  const text = TEXT[language];
  const day =
    text.nearDays[daysBetween(today, localDate)] ??
    text.onDay(
      new Date(localDate).toLocaleDateString(LOCALES[language], {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        timeZone: 'UTC',
      }),
    );
  return `${day} ${text.at} ${localTime}`.trim();
}

export type NamedStart = LocalStart & Pick<Service, 'type' | 'name'>;

/** "Shacharit tomorrow at 07:45" */
export const serviceInWords = (service: NamedStart, today: string, language: Language) =>
  `${serviceName(service, language)} ${startInWords(service, today, language)}`;

interface CallOutFacts {
  service: NamedStart & Pick<Service, 'location' | 'confirmedCount' | 'kaddishCount'>;
  communityName: string;
  today: string;
  words: string;
}

/** What members receive, and so what the preview shows. */
export function callOutMessage(
  { service, communityName, today, words }: CallOutFacts,
  language: Language,
) {
  const text = TEXT[language];
  const sentences = [
    `${communityName}, ${service.location}.`,
    service.kaddishCount > 0 && text.kaddish,
    text.canYouCome,
    words.trim(),
  ];
  return {
    title: text.needed(
      stillNeeded(service.confirmedCount),
      serviceInWords(service, today, language),
    ),
    body: sentences.filter(Boolean).join(' '),
  };
}
