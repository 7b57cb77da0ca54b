import type { billing as english } from '../en/billing';

export const billing: typeof english = {
  plans: {
    free: 'Gratuit',
    paid: 'Payant',
  },
  planTitles: {
    free: 'Forfait gratuit',
    paid: 'Forfait payant',
  },
  upgrade: 'Améliorer',
  manage: 'Gérer',
  manageSubscription: 'Gérer l’abonnement',
  usage: '{{usedCount}} lectures utilisées sur {{limit}}',
  resets: 'remise à zéro le {{date}}',
  paidThrough: 'Payé jusqu’au {{date}}',
  usageUnavailable: 'L’utilisation s’affichera une fois la connexion établie.',
  activeTitle: 'Votre forfait payant est actif',
  upgradeTitle: 'De la place pour chaque facture',
  upgradeSubtitle:
    'Le forfait payant couvre {{workspaceName}} et toutes les personnes que vous y invitez.',
  exhaustedTitle: 'Vous avez utilisé vos {{limit}} lectures',
  exhaustedSubtitle: 'Passez au forfait payant ou reprenez le {{date}}.',
  resumeSubtitle: 'Vous pourrez reprendre le {{date}}.',
  parsesPerMonth: 'lectures par mois',
  upgradeWithPrice: 'S’abonner · {{price}} par mois',
  restore: 'Restaurer les achats',
  renewalTerms:
    'Renouvelé chaque mois jusqu’à résiliation depuis votre compte de la boutique.',
  terms: 'Conditions d’utilisation',
  privacy: 'Politique de confidentialité',
  ownerOnly:
    'Demandez au propriétaire de {{workspaceName}} de changer de forfait. Lui seul peut le faire.',
  offline: 'Connectez-vous à Internet pour changer de forfait.',
  storeUnavailable:
    'La boutique est injoignable. Votre forfait n’a pas changé.',
  confirmationDelayed:
    'Nous n’avons pas encore pu confirmer votre achat. Il est conservé et nous réessaierons automatiquement.',
  pending:
    'Votre achat attend une approbation. Le forfait commencera dès sa confirmation par la boutique.',
  activated: '{{workspaceName}} bénéficie du forfait payant',
  nothingToRestore: 'Ce compte de la boutique n’a aucun abonnement actif.',
};
