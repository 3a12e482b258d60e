import { defineText } from '@asara/contract/rules/language';
import { rosterText } from '../text';

type Counts = Record<'added' | 'changed' | 'unchanged' | 'skipped', number>;

export const importText = defineText({
  en: {
    kinds: {
      ...rosterText.en.fields,
      firstName: 'First name',
      lastName: 'Last name',
      spareEmail: 'Email, if the first is blank',
      deceased: 'Deceased',
      status: 'Status (only “deceased” is read)',
      payerFirstName: "Payer's first name",
      payerLastName: "Payer's last name",
      payerEmail: "Payer's email",
    },
    imported: (file: string, { added, changed, unchanged, skipped }: Counts) =>
      `Imported ${file}: ${added} added, ${changed} changed, ${unchanged} unchanged, ${skipped} skipped`,

    tooLarge: (megabytes: number) =>
      `The file is larger than ${megabytes} MB. Split it in several.`,
    tooManyRows: (rows: number) =>
      `The file has more than ${rows.toLocaleString('en')} rows. Split it in several.`,
    unpacksTooFar:
      'This workbook is far too large once unpacked. Save its list of people as a CSV file.',
    otherFormat:
      'This is not a CSV or .xlsx file, or it is damaged or has a password. Open it and save it as .xlsx or CSV.',
    nobody: 'The file lists nobody: it has no rows under its column titles.',
    misdecodedTitle: (title: string) =>
      `The file's accents are unreadable (“${title}”). Open it, check them, and save it as .xlsx or “CSV UTF-8”.`,
    openQuote: (row: number) =>
      `Row ${row} has a quotation mark (") that is not closed where its cell ends.`,
    noNameColumn:
      'No column was recognised as the name. It can be titled Name, or First name and Last name.',
    twoColumns: (columns: string, kind: string) =>
      `Columns ${columns} are each read as “${kind}”. Keep only one.`,

    noName: 'No name.',
    deceased: 'Marked as deceased.',
    removed: 'Was removed from the community, and can be brought back from their page.',
    repeated: (row: number) => `The same person as row ${row}.`,
    ambiguous: 'Several people here have this name and email, so it is not clear who is meant.',
    shifted:
      'More cells than column titles. A comma or semicolon in the text may have shifted them.',
    garbled: 'Some letters are unreadable. Correct them and save the file as .xlsx.',
    notAnEmail: (cell: string) => `“${cell}” is not an email address.`,
    tooLong: (kind: string, limit: number) => `${kind} is longer than ${limit} characters.`,

    sharesEmail: (name: string) => `Shares an email with ${name}. Only ${name} signs in with it.`,
    closedEmail: "This email was someone else's. Allow its sign-in from this person's page.",
    namesake: (email: string | null) =>
      `Someone else has the same name (${email ?? 'no email'}). Check that they are two people.`,
    payerEmail: "The payer is someone else, so the payer's email was left out.",
    severalEmails: 'Several emails are given. The first is used.',
    unknownRole: (cell: string) =>
      `“${cell}” is not member, donor, official or admin, and was left out.`,
    notYesOrNo: (cell: string) => `“${cell}” is neither yes nor no, and was left out.`,
    keepsRoles: 'Keeps their present roles: an import never takes one away.',
    rounded: (kind: string, cell: string) =>
      `${kind}: the spreadsheet rounded it to ${cell}, so it was left out.`,
    zeroRestored: (kind: string, cell: string) =>
      `${kind}: ${cell} is read as 0${cell}, since spreadsheets drop the first zero.`,
    zeroMissing: (kind: string, cell: string) => `${kind}: ${cell} may have lost its first zero.`,
  },
  fr: {
    kinds: {
      ...rosterText.fr.fields,
      firstName: 'Prénom',
      lastName: 'Nom de famille',
      spareEmail: 'E-mail, à défaut du premier',
      deceased: 'Décès',
      status: 'Statut (seul « décédé » est lu)',
      payerFirstName: 'Prénom du payeur',
      payerLastName: 'Nom du payeur',
      payerEmail: 'E-mail du payeur',
    },
    imported: (file, { added, changed, unchanged, skipped }) =>
      `Import de ${file} (ajouts : ${added}, modifications : ${changed}, sans changement : ${unchanged}, lignes ignorées : ${skipped})`,

    tooLarge: (megabytes) => `Le fichier dépasse ${megabytes} Mo. Divisez-le en plusieurs.`,
    tooManyRows: (rows) =>
      `Le fichier a plus de ${rows.toLocaleString('fr')} lignes. Divisez-le en plusieurs.`,
    unpacksTooFar:
      'Ce classeur est bien trop gros une fois décompressé. Enregistrez sa liste de personnes en CSV.',
    otherFormat:
      'Ce n’est pas un fichier CSV ou .xlsx, ou bien il est abîmé ou protégé par un mot de passe. Ouvrez-le et enregistrez-le en .xlsx ou en CSV.',
    nobody: 'Le fichier ne contient personne : il n’a aucune ligne sous ses titres de colonnes.',
    misdecodedTitle: (title) =>
      `Les accents du fichier sont illisibles (« ${title} »). Ouvrez-le, vérifiez-les et enregistrez-le en .xlsx ou en « CSV UTF-8 ».`,
    openQuote: (row) => `À la ligne ${row}, un guillemet (") n’est pas refermé en fin de cellule.`,
    noNameColumn:
      'Aucune colonne n’a été reconnue comme le nom. Elle peut s’intituler Nom, avec ou sans colonne Prénom.',
    twoColumns: (columns, kind) =>
      `Les colonnes ${columns} sont chacune lues comme « ${kind} ». N’en gardez qu’une.`,

    noName: 'Pas de nom.',
    deceased: 'Personne indiquée comme décédée.',
    removed: 'Cette personne a été retirée de la communauté. Sa fiche permet de la réintégrer.',
    repeated: (row) => `Même personne qu’à la ligne ${row}.`,
    ambiguous:
      'Plusieurs personnes ont ici ce nom et cet e-mail : impossible de savoir de qui il s’agit.',
    shifted:
      'Plus de cellules que de titres de colonnes. Une virgule ou un point-virgule les a peut-être décalées.',
    garbled: 'Certaines lettres sont illisibles. Corrigez-les et enregistrez le fichier en .xlsx.',
    notAnEmail: (cell) => `« ${cell} » n’est pas une adresse e-mail.`,
    tooLong: (kind, limit) => `${kind} : plus de ${limit} caractères.`,

    sharesEmail: (name) =>
      `Partage son e-mail avec ${name}. C’est ${name} qui se connecte avec cette adresse.`,
    closedEmail:
      'Cet e-mail était celui d’une autre personne. Autorisez la connexion depuis la fiche.',
    namesake: (email) =>
      `Une autre personne porte ce nom (${email ?? 'sans e-mail'}). Vérifiez qu’il ne s’agit pas d’un doublon.`,
    payerEmail: 'Le payeur est une autre personne : son e-mail n’est pas repris.',
    severalEmails: 'Plusieurs e-mails sont indiqués. Le premier est retenu.',
    unknownRole: (cell) =>
      `« ${cell} » n’est ni membre, ni donateur, ni responsable, ni admin, et n’est pas repris.`,
    notYesOrNo: (cell) => `« ${cell} » n’est ni oui ni non, et n’est pas repris.`,
    keepsRoles: 'Garde ses rôles actuels : un import n’en retire jamais.',
    rounded: (kind, cell) =>
      `${kind} : le tableur l’a arrondi à ${cell}, il n’est donc pas repris.`,
    zeroRestored: (kind, cell) =>
      `${kind} : ${cell} est lu 0${cell}, car les tableurs suppriment le premier zéro.`,
    zeroMissing: (kind, cell) => `${kind} : ${cell} a peut-être perdu son premier zéro.`,
  },
});

/** Something to tell the user, in whichever language is theirs. */
export type ImportMessage = (text: (typeof importText)['en']) => string;
