import type { review as english } from '../en/review';

export const review: typeof english = {
  waiting_one: '{{count}} facture demande un coup d’œil',
  waiting_other: '{{count}} factures demandent un coup d’œil',
  hint: 'Vos corrections apprennent à Tallyfold comment facture chaque fournisseur.',
  start: 'Commencer',
  emptyTitle: 'Tout est à jour',
  emptyMessage: 'Les factures qui nous laissent un doute vous attendront ici.',
  seeInvoices: 'Voir vos factures',
  reasons: {
    possible_duplicate: 'Doublon ?',
    missing_total: 'Sans total',
    line_sum_mismatch: 'Lignes à vérifier',
    total_mismatch: 'Sommes à vérifier',
    vendorName: 'Fournisseur à vérifier',
    invoiceDate: 'Date à vérifier',
    currency: 'Devise à vérifier',
    tax: 'Taxes à vérifier',
    total: 'Total à vérifier',
    low_confidence: 'Lecture incertaine',
  },
  duplicate: {
    title: 'Doublon possible',
    question: 'Est-ce deux fois la même facture ?',
    explanation:
      'Les deux comptent dans vos totaux tant que vous n’en supprimez pas une.',
    earlier: 'Ancienne',
    newer: 'Nouvelle',
    deleteEarlier: 'Supprimer l’ancienne facture',
    deleteNewer: 'Supprimer la nouvelle facture',
    keepBoth: 'Garder les deux',
    kept: 'Les deux factures sont conservées',
    file: 'Fichier',
    added: 'Ajoutée le',
    differs: 'diffère',
    resolvedTitle: 'Plus rien à comparer',
    resolvedMessage:
      'L’une des deux a été supprimée, ou les deux ont été conservées.',
    continue: 'Continuer',
  },
};
