import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  period: 'Période',
  units: {
    month: 'Mois',
    year: 'Année',
  },
  spentIn: 'Dépensé en {{period}}',
  previous: {
    month: 'Mois précédent',
    year: 'Année précédente',
  },
  next: {
    month: 'Mois suivant',
    year: 'Année suivante',
  },
  chartTitle: {
    month: 'Par jour',
    year: 'Par mois',
  },
  taxPaid: 'Taxes payées',
  topVendors: 'Principaux fournisseurs',
  parsesUsed: '{{used}} analyses sur {{limit}}',
  upgrade: 'S’abonner',
  noInvoices: {
    title: 'Aucune facture pour l’instant',
    message: 'Ajoutez votre première facture pour voir vos dépenses ici.',
    action: 'Importer',
  },
  nothingSummed: {
    title: 'Aucun total pour l’instant',
    message: 'Vos dépenses s’afficheront dès qu’une facture aura été lue.',
    action: 'Voir les factures',
  },
  emptyPeriod: {
    title: 'Aucune dépense en {{period}}',
    message: 'Aucune de vos factures n’est datée de cette période.',
    action: 'Voir les dernières dépenses',
  },
};
