import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  api: {
    unknown: 'Un problème est survenu. Veuillez réessayer.',
    network_error:
      'Impossible de joindre Tallyfold. Vérifiez votre connexion et réessayez.',
    unauthorized: 'Votre session a expiré. Veuillez vous reconnecter.',
    owner_required: 'Seul le propriétaire de l’espace peut le faire.',
    not_found: 'Cet élément n’existe plus ou vous n’y avez plus accès.',
    rate_limited:
      'Trop de tentatives. Patientez quelques minutes et réessayez.',
    invalid_code: 'Ce code est incorrect ou a expiré.',
    invalid_identity_token:
      'Nous n’avons pas pu confirmer cette connexion. Veuillez réessayer.',
    provider_unavailable:
      'Ce mode de connexion est indisponible. Utilisez votre e-mail.',
    quota_exceeded: 'Cet espace a utilisé toutes les analyses du mois.',
    duplicate_file: 'Vous avez déjà envoyé ce fichier.',
    file_too_large: 'Ce fichier dépasse 15 Mo.',
    unsupported_type: 'Seules les factures PDF, JPG ou PNG sont acceptées.',
    invoice_processing:
      'Cette facture est en cours de lecture. Réessayez dans un instant.',
    invoice_not_failed: 'Cette facture a déjà été lue.',
    version_conflict:
      'Quelqu’un vient de modifier cette facture. Vérifiez-la et réessayez.',
    transfer_required: 'Transférez ou supprimez d’abord vos espaces partagés.',
    workspace_limit_reached:
      'Une personne peut posséder jusqu’à 3 espaces gratuits.',
    already_member: 'Cette personne est déjà membre.',
    member_limit_reached:
      'Cet espace de travail ne peut pas avoir plus de membres.',
    tag_limit_reached:
      'Cet espace de travail ne peut pas avoir plus d’étiquettes. Supprimez-en une d’abord.',
    invalid_receipt: 'La boutique n’a pas confirmé cet achat.',
    purchase_in_use:
      'L’abonnement de votre compte de la boutique appartient déjà à un autre espace de travail.',
    tag_name_taken: 'Une étiquette porte déjà ce nom.',
  },
  failures: {
    unsupported_type: 'Seules les factures PDF, JPG ou PNG sont acceptées.',
    password_protected: 'Ce PDF est protégé par un mot de passe.',
    damaged: 'Ce fichier est endommagé et ne s’ouvre pas.',
    too_many_pages: 'Ce PDF compte plus de 20 pages.',
    too_complex: 'Ce fichier est trop complexe pour être lu.',
    not_an_invoice: 'Ce document ne ressemble pas à une facture.',
    internal: 'Un problème est survenu à la lecture de ce fichier.',
  },
};
