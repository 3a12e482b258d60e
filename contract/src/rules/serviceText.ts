import { defineText, type Language } from './language';
import type { ServiceType } from './minyan';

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
