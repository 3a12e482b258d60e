import { defineText } from '@asara/contract/rules/language';

export const bankText = defineText({
  en: {
    title: 'Bank account',
    lead: 'Donors see this account in the app, with a reference that tells you who sent what.',
    setUp: 'Enter the bank account',
    setUpWhy: 'Donors can then give by transfer from the app.',
    edit: 'Change',
    holder: 'Account holder',
    holderHint: "Exactly as the bank knows it. The donor's bank may check the name.",
    iban: 'IBAN',
    bic: 'BIC',
    saved: 'The bank account is saved.',
    remove: 'Stop taking transfers',
    removeEffect:
      'The app will no longer offer transfers to this community. Those already announced can still be confirmed.',
    confirmRemove: 'Remove the account',
    removed: 'The bank account is removed.',
    problems: {
      invalid_iban: "This is not a valid IBAN. Check each character against the bank's document.",
      invalid_bic: 'This is not a valid BIC. It has 8 or 11 characters.',
    },
  },
  fr: {
    title: 'Compte bancaire',
    lead: 'Les donateurs voient ce compte dans l’application, avec une référence qui vous indique qui a envoyé quoi.',
    setUp: 'Saisir le compte bancaire',
    setUpWhy: 'Les donateurs pourront alors donner par virement depuis l’application.',
    edit: 'Modifier',
    holder: 'Titulaire du compte',
    holderHint: 'Exactement comme sur le RIB. La banque du donateur peut vérifier ce nom.',
    iban: 'IBAN',
    bic: 'BIC',
    saved: 'Le compte bancaire est enregistré.',
    remove: 'Ne plus accepter de virements',
    removeEffect:
      'L’application ne proposera plus de virement vers cette communauté. Ceux déjà annoncés pourront encore être confirmés.',
    confirmRemove: 'Retirer le compte',
    removed: 'Le compte bancaire est retiré.',
    problems: {
      invalid_iban: 'Cet IBAN n’est pas valide. Vérifiez chaque caractère sur le RIB.',
      invalid_bic: 'Ce BIC n’est pas valide. Il compte 8 ou 11 caractères.',
    },
  },
});
