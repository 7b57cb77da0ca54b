import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  appearance: 'Apparence',
  appearances: {
    light: 'Clair',
    dark: 'Sombre',
    system: 'Système',
  },
  defaultCurrency: 'Devise par défaut',
  workspace: 'Espace et membres',
  recentlyDeleted: 'Supprimées récemment',
  exportCsv: 'Tout exporter en CSV',
  exportSubtitle: 'Toutes les factures de {{workspaceName}}, pour un tableur.',
  exportRows: {
    invoices: 'Une ligne par facture',
    line_items: 'Une ligne par article',
  },
  exportFileNames: {
    invoices: '{{workspaceName}} factures {{date}}',
    line_items: '{{workspaceName}} articles {{date}}',
  },
  export: 'Exporter',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter avant l’envoi ?',
  signOutMessage_one:
    '{{count}} fichier n’a pas été envoyé. Il reste sur ce téléphone jusqu’à votre prochaine connexion.',
  signOutMessage_other:
    '{{count}} fichiers n’ont pas été envoyés. Ils restent sur ce téléphone jusqu’à votre prochaine connexion.',
  deleteAccount: 'Supprimer le compte',
  deletion: {
    heading: 'Cette action est irréversible',
    summary:
      'Le compte {{email}} sera supprimé définitivement. Si vous avez besoin de vos données, exportez-les d’abord.',
    sharedSection: 'À transférer d’abord',
    sharedDetail: 'Nommez un membre propriétaire ou supprimez-le',
    personalSection: 'Supprimé avec votre compte',
    personalDetail: 'Toutes ses factures, ses fichiers et ses étiquettes',
    joinedSection: 'Conservé par son propriétaire',
    joinedDetail: 'Les factures que vous avez envoyées restent, sans votre nom',
    subscriptionTitle: 'Résiliez aussi votre abonnement',
    submit: 'Supprimer mon compte',
    confirmTitle: 'Supprimer votre compte ?',
    confirmMessage:
      'Vos espaces de travail et leurs factures seront supprimés définitivement. Les factures des espaces d’autres personnes restent, sans votre nom.',
    confirm: 'Supprimer définitivement',
  },
};
