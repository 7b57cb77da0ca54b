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
  previousBar: {
    month: 'Jour précédent avec des factures',
    year: 'Mois précédent avec des factures',
  },
  nextBar: {
    month: 'Jour suivant avec des factures',
    year: 'Mois suivant avec des factures',
  },
  openBar: 'Voir les factures : {{name}}, {{amount}}',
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
