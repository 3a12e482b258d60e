import { defineText } from '@asara/contract/rules/language';

export const importPagesText = defineText({
  en: {
    title: 'Import people',
    lead: 'Bring the list that you already have. You will see what it changes before anything is saved.',
    file: 'Your list',
    fileHint: (megabytes: number, rows: string) =>
      `Excel (.xlsx) or CSV, up to ${megabytes} MB and ${rows} rows.`,
    noFile: 'Choose a file.',
    showPreview: 'Show the preview',
    guideTitle: 'Good to know',
    guide: [
      'One row for each person. Only the name is needed; with an email, they can sign in to the app.',
      'Lists from HelloAsso, Paheko, ShulCloud, ChurchCRM and Google Contacts are read as they are.',
      'An import never removes anyone, empties a field or takes a role away.',
      'Importing the same file again changes nothing. Nobody is emailed.',
    ],
    gone: 'That file was already imported, or was sent more than a day ago.',

    previewTitle: 'Check the import',
    notSavedYet: (file: string) => `${file} · Nothing is saved until you confirm.`,
    shows: {
      all: 'All rows',
      remarks: 'To check',
      added: 'To add',
      changed: 'To change',
      unchanged: 'Unchanged',
      skipped: 'Skipped',
    },
    outcomes: { added: 'New', changed: 'Changed', unchanged: 'Unchanged', skipped: 'Skipped' },
    confirm: 'Confirm the import',
    otherFile: 'Choose another file',
    nothingToDo: 'This file would change nothing.',
    toCheck: (count: number): string =>
      count === 1 ? '1 row has a remark.' : `${count} rows have a remark.`,
    rows: 'Rows of the file',
    row: (number: number) => `Row ${number}`,
    details: 'Details',
    outcome: 'Outcome',

    sheets: 'Sheet to import',
    sheetsHint: 'One sheet is imported at a time. For another, send the file again afterwards.',
    columns: 'Columns',
    leftOut: (titles: string) => `Left out: ${titles}`,
    correct: 'Correct the columns',
    column: (letter: string) => `Column ${letter}`,
    leaveOut: 'Leave out',
    titleRow: 'The column titles are on',
    noTitles: 'No row: the file has no titles',
    useRow: 'Use this row',
    update: 'Update the preview',
    problems: {
      roster_changed:
        'Someone changed the people meanwhile, so nothing was saved. Check this new preview.',
    },
  },
  fr: {
    title: 'Importer des personnes',
    lead: 'Partez de la liste que vous avez déjà. Vous verrez ce qu’elle change avant tout enregistrement.',
    file: 'Votre liste',
    fileHint: (megabytes, rows) =>
      `Excel (.xlsx) ou CSV, jusqu’à ${megabytes} Mo et ${rows} lignes.`,
    noFile: 'Choisissez un fichier.',
    showPreview: 'Voir l’aperçu',
    guideTitle: 'Bon à savoir',
    guide: [
      'Une ligne par personne. Seul le nom est nécessaire ; avec un e-mail, elle peut se connecter à l’application.',
      'Les listes de HelloAsso, Paheko, ShulCloud, ChurchCRM et Google Contacts sont lues telles quelles.',
      'Un import ne retire personne, ne vide aucun champ et n’enlève aucun rôle.',
      'Importer deux fois le même fichier ne change rien. Aucun e-mail n’est envoyé.',
    ],
    gone: 'Ce fichier a déjà été importé, ou a été envoyé il y a plus d’un jour.',

    previewTitle: 'Vérifier l’import',
    notSavedYet: (file) => `${file} · Rien n’est enregistré avant votre confirmation.`,
    shows: {
      all: 'Toutes',
      remarks: 'À vérifier',
      added: 'À ajouter',
      changed: 'À modifier',
      unchanged: 'Inchangées',
      skipped: 'Ignorées',
    },
    outcomes: {
      added: 'Nouvelle',
      changed: 'Modifiée',
      unchanged: 'Inchangée',
      skipped: 'Ignorée',
    },
    confirm: 'Confirmer l’import',
    otherFile: 'Choisir un autre fichier',
    nothingToDo: 'Ce fichier ne changerait rien.',
    toCheck: (count) =>
      count === 1 ? '1 ligne porte une remarque.' : `${count} lignes portent une remarque.`,
    rows: 'Lignes du fichier',
    row: (number) => `Ligne ${number}`,
    details: 'Détails',
    outcome: 'Résultat',

    sheets: 'Feuille à importer',
    sheetsHint:
      'Une seule feuille est importée à la fois. Pour une autre, renvoyez ensuite le fichier.',
    columns: 'Colonnes',
    leftOut: (titles) => `Non reprises : ${titles}`,
    correct: 'Corriger les colonnes',
    column: (letter) => `Colonne ${letter}`,
    leaveOut: 'Ne pas reprendre',
    titleRow: 'Ligne des titres de colonnes',
    noTitles: 'Aucune : le fichier n’a pas de titres',
    useRow: 'Utiliser cette ligne',
    update: 'Actualiser l’aperçu',
    problems: {
      roster_changed:
        'Quelqu’un a modifié les personnes entre-temps : rien n’a été enregistré. Vérifiez ce nouvel aperçu.',
    },
  },
});
