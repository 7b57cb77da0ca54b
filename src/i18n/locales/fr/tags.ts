import type { tags as english } from '../en/tags';

export const tags: typeof english = {
  title: 'Étiquettes',
  newTag: 'Nouvelle étiquette',
  editTag: 'Modifier l’étiquette',
  createTag: 'Créer l’étiquette',
  deleteTag: 'Supprimer l’étiquette',
  name: 'Nom',
  namePlaceholder: 'Voyages, Logiciels, un client…',
  color: 'Couleur',
  nameRequired: 'Saisissez un nom pour l’étiquette.',
  nameTooLong: 'Utilisez {{maxLength}} caractères au maximum.',
  emptyTitle: 'Aucune étiquette',
  emptyMessage:
    'Les étiquettes regroupent les factures par client, projet ou type de dépense.',
  sharedHint: 'Tous les membres de {{workspaceName}} utilisent ces étiquettes.',
  deleteTitle: 'Supprimer « {{name}} » ?',
  deleteMessage:
    'L’étiquette sera retirée de toutes les factures. Les factures sont conservées.',
  colors: {
    blue: 'Bleu',
    purple: 'Violet',
    orange: 'Orange',
    green: 'Vert',
    pink: 'Rose',
    yellow: 'Jaune',
    teal: 'Turquoise',
    red: 'Rouge',
    brown: 'Marron',
    gray: 'Gris',
  },
};
