import { defineText, type Language } from '@asara/contract/rules/language';
import type { PersonField, PersonFields } from './person';

export const rosterText = defineText({
  en: {
    fields: {
      name: 'Name',
      email: 'Email',
      phone: 'Phone',
      street: 'Address',
      postalCode: 'Postal code',
      city: 'City',
      country: 'Country',
      roles: 'Roles',
      countsTowardMinyan: 'Counts toward the minyan',
      id: 'Asara ID',
    },
    roles: { donor: 'Donor', member: 'Member', official: 'Official', admin: 'Admin' },
    yes: 'Yes',
    no: 'No',
    change: (label: string, before: string, after: string) =>
      `${label}: ${before ? `${before} → ` : ''}${after || 'none'}`,
    added: (roles: string) => `Added to the community (${roles})`,
    removed: 'Removed from the community',
    restored: 'Brought back into the community',
    gotSignIn: (email: string) => `Now signs in with ${email}`,
    lostSignIn: (email: string) => `No longer signs in with ${email}`,
  },
  fr: {
    fields: {
      name: 'Nom',
      email: 'E-mail',
      phone: 'Téléphone',
      street: 'Adresse',
      postalCode: 'Code postal',
      city: 'Ville',
      country: 'Pays',
      roles: 'Rôles',
      countsTowardMinyan: 'Compte pour le minyan',
      id: 'Identifiant Asara',
    },
    roles: { donor: 'Donateur', member: 'Membre', official: 'Responsable', admin: 'Admin' },
    yes: 'Oui',
    no: 'Non',
    change: (label, before, after) =>
      `${label} : ${before ? `${before} → ` : ''}${after || 'vide'}`,
    added: (roles) => `Ajout à la communauté (${roles})`,
    removed: 'Retrait de la communauté',
    restored: 'Retour dans la communauté',
    gotSignIn: (email) => `Se connecte désormais avec ${email}`,
    lostSignIn: (email) => `Ne se connecte plus avec ${email}`,
  },
});

export function fieldInWords(person: PersonFields, field: PersonField, language: Language): string {
  const text = rosterText[language];
  const value = person[field];
  if (typeof value === 'boolean') return value ? text.yes : text.no;
  return Array.isArray(value) ? value.map((role) => text.roles[role]).join(', ') : (value ?? '');
}

export function changesInWords(
  before: PersonFields,
  after: PersonFields,
  fields: PersonField[],
  language: Language,
) {
  const text = rosterText[language];
  return fields.map((field) =>
    text.change(
      text.fields[field],
      fieldInWords(before, field, language),
      fieldInWords(after, field, language),
    ),
  );
}
