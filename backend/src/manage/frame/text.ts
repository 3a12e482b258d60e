import { defineText } from '@asara/contract/rules/language';

export const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };

export const frameText = defineText({
  en: {
    area: 'Management area',
    skip: 'Skip to the page',
    switchCommunity: 'Change community',
    signOut: 'Sign out',
    save: 'Save',
    cancel: 'Cancel',
    optional: 'optional',
    pages: 'Pages of this list',
    previous: 'Previous',
    next: 'Next',
    page: (number: number) => `Page ${number}`,
    retry: 'Try again',
    backToStart: 'Back to the start',
    notSaved: 'Nothing was saved. Check what is marked below.',
    problems: {
      required: 'Fill this in.',
      invalid: 'This is not valid.',
      email: 'Type an address such as name@example.org.',
      date: 'Choose a date.',
      number: 'Type a number.',
      amount: 'Type an amount such as 18 or 52.50.',
      refused: 'This could not be done. Reload the page to see how things stand.',
      unavailable:
        'Asara is briefly unavailable. What you typed is still here: try again in a moment.',
      server_error:
        'Something went wrong on our side. What you typed is still here: please try again.',
    },
    tooLong: (limit: number) => `Use at most ${limit} characters.`,
    atMost: (limit: number) => `This can be at most ${limit}.`,
    atLeast: (limit: number) => `This must be at least ${limit}.`,
    errors: {
      not_found: {
        title: 'This page does not exist',
        message: 'The link may be old or incomplete.',
      },
      forbidden: {
        title: 'This page is not open to you',
        message: 'Your role in this community does not allow it. An admin can change that.',
      },
      other_site: {
        title: 'This came from another site',
        message: 'Nothing was changed. Asara only accepts what is sent from its own pages.',
      },
      ticket_spent: {
        title: 'This link no longer works',
        message: 'Close this screen, then open the management area again from the app.',
      },
      invalid_request: {
        title: 'This could not be done',
        message: 'Nothing was changed. Go back, reload the page and try again.',
      },
      too_large: {
        title: 'This is too large',
        message: 'Nothing was changed. Go back and send less at a time.',
      },
      unavailable: { title: 'Asara is briefly unavailable', message: 'Try again in a moment.' },
      server_error: {
        title: 'Something went wrong',
        message: 'The fault is on our side. Please try again.',
      },
    },
  },
  fr: {
    area: 'Espace de gestion',
    skip: 'Aller au contenu',
    switchCommunity: 'Changer de communauté',
    signOut: 'Se déconnecter',
    save: 'Enregistrer',
    cancel: 'Annuler',
    optional: 'facultatif',
    pages: 'Pages de cette liste',
    previous: 'Précédente',
    next: 'Suivante',
    page: (number) => `Page ${number}`,
    retry: 'Réessayer',
    backToStart: 'Revenir à l’accueil',
    notSaved: 'Rien n’a été enregistré. Vérifiez ce qui est signalé ci-dessous.',
    problems: {
      required: 'Remplissez ce champ.',
      invalid: 'Cette valeur n’est pas valide.',
      email: 'Saisissez une adresse comme nom@exemple.fr.',
      date: 'Choisissez une date.',
      number: 'Saisissez un nombre.',
      amount: 'Saisissez un montant comme 18 ou 52,50.',
      refused: 'L’opération n’a pas abouti. Rechargez la page pour voir où en sont les choses.',
      unavailable:
        'Asara est momentanément indisponible. Votre saisie est conservée : réessayez dans un instant.',
      server_error:
        'Un problème est survenu de notre côté. Votre saisie est conservée : veuillez réessayer.',
    },
    tooLong: (limit) => `${limit} caractères au maximum.`,
    atMost: (limit) => `Le maximum est ${limit}.`,
    atLeast: (limit) => `Le minimum est ${limit}.`,
    errors: {
      not_found: {
        title: 'Cette page n’existe pas',
        message: 'Le lien est peut-être ancien ou incomplet.',
      },
      forbidden: {
        title: 'Vous n’avez pas accès à cette page',
        message:
          'Votre rôle dans cette communauté ne le permet pas. Un administrateur peut le changer.',
      },
      other_site: {
        title: 'Cette demande vient d’un autre site',
        message: 'Rien n’a été modifié. Asara n’accepte que ce qui vient de ses propres pages.',
      },
      ticket_spent: {
        title: 'Ce lien ne fonctionne plus',
        message: 'Fermez cet écran, puis rouvrez l’espace de gestion depuis l’application.',
      },
      invalid_request: {
        title: 'L’opération n’a pas abouti',
        message: 'Rien n’a été modifié. Revenez en arrière, rechargez la page et réessayez.',
      },
      too_large: {
        title: 'L’envoi est trop volumineux',
        message: 'Rien n’a été modifié. Revenez en arrière et envoyez moins à la fois.',
      },
      unavailable: {
        title: 'Asara est momentanément indisponible',
        message: 'Réessayez dans un instant.',
      },
      server_error: {
        title: 'Un problème est survenu',
        message: 'Il vient de chez nous. Veuillez réessayer.',
      },
    },
  },
});
