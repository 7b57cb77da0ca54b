import type { upload as english } from '../en/upload';

export const upload: typeof english = {
  title: 'Ajouter des factures',
  sources: {
    camera: 'Appareil photo',
    cameraHint: 'Photographiez une ou plusieurs pages',
    cameraDenied: 'L’accès à l’appareil photo est désactivé',
    openSettings: 'Ouvrir Réglages',
    files: 'Fichiers',
    filesHint: 'PDF, JPG ou PNG, jusqu’à 15\u00a0Mo',
    photos: 'Photos',
    photosHint: 'Choisissez dans votre photothèque',
  },
  shareHint:
    'Ajoutez jusqu’à 30 factures à la fois. Vous pouvez aussi partager des fichiers avec Tallyfold depuis vos e-mails ou toute autre app.',
  readyToUpload: 'Prêt à envoyer',
  removeFile: 'Retirer {{fileName}}',
  notAdded: 'Non ajouté : {{fileNames}}',
  batchLimit: 'Vous pouvez ajouter jusqu’à {{limit}} fichiers à la fois.',
  pickerFailed: 'Impossible d’ouvrir votre sélection. Veuillez réessayer.',
  queueFailed:
    'Impossible d’enregistrer les fichiers sur ce téléphone. Libérez de l’espace et réessayez.',
  workspace: 'Espace de travail',
  hints: {
    offline:
      'Vous êtes hors ligne. L’envoi commencera au retour de la connexion.',
    noParses: 'Plus d’analyses ce mois-ci',
    parses_one: 'Utilise votre dernière analyse',
    parses_other: 'Utilise {{fileCount}} de vos {{count}} analyses restantes',
    tooFewParses_one:
      'Plus que {{count}} analyse. Les autres fichiers attendront.',
    tooFewParses_other:
      'Plus que {{count}} analyses. Les autres fichiers attendront.',
  },
  submit_one: 'Envoyer {{count}} facture',
  submit_other: 'Envoyer {{count}} factures',
  shareIntake: {
    title: 'Partagé avec Tallyfold',
    emptyTitle: 'Rien à envoyer',
    emptyMessage: 'Partagez une facture PDF, JPG ou PNG pour l’ajouter.',
  },
  camera: {
    page: 'Page {{pageNumber}}',
    photoOfPage: 'Photo de la page {{pageNumber}}',
    hint: 'Cadrez la page entière',
    takePhoto: 'Prendre la photo',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
    retake: 'Reprendre',
    addPage: 'Autre page',
    removePage: 'Retirer cette page',
    usePages_one: 'Utiliser',
    usePages_other: 'Utiliser {{count}} pages',
    captureFailed: 'La photo a échoué. Veuillez réessayer.',
    combineFailed: 'Impossible d’assembler les pages. Veuillez réessayer.',
    failedTitle: 'L’appareil photo est indisponible',
    failedMessage: 'Réessayez, ou revenez et choisissez Fichiers ou Photos.',
  },
  percent: '{{percent}} %',
  steps: {
    completed: 'terminé',
    active: 'en cours',
    pending: 'pas commencé',
  },
  chips: {
    paused: 'En pause',
    duplicate: 'Doublon',
    deleted: 'Supprimée',
  },
  stages: {
    waiting: 'En attente d’envoi',
    offline: 'En attente de connexion',
    retrying: 'Nouvel essai imminent',
    uploading: 'Envoi de votre facture',
    extracting: 'Lecture de votre facture',
    parsed: 'Facture lue',
    needs_review: 'Facture lue',
    quota_exceeded: 'Plus d’analyses',
    workspace_lost: 'Choisissez un autre espace',
    duplicate: 'Déjà envoyé',
    deleted: 'Facture supprimée',
    failed: 'Échec de l’envoi',
    extraction_failed: 'Impossible de lire ce fichier',
    unsupported_type: 'Fichier non pris en charge',
    file_too_large: 'Fichier trop volumineux',
    file_missing: 'Fichier introuvable',
  },
  messages: {
    offline:
      'Elle est enregistrée sur ce téléphone et partira au retour de la connexion.',
    retrying: 'L’envoi n’a pas abouti. Nous réessayons dans un instant.',
    unreachable:
      'Impossible de joindre Tallyfold. Le fichier reste enregistré sur ce téléphone.',
    failed:
      'Tallyfold n’a pas pu recevoir le fichier. Il reste enregistré sur ce téléphone.',
    quota_exceeded:
      'Les analyses du mois sont épuisées. Le fichier reste sur ce téléphone et partira dès que vous en aurez de nouveau.',
    workspace_lost:
      'Vous ne faites plus partie de l’espace auquel ce fichier était destiné.',
    duplicate:
      'Ce fichier se trouve déjà dans l’espace de travail. Aucune analyse n’a été décomptée.',
    file_missing:
      'Le fichier n’est plus sur ce téléphone. Veuillez l’ajouter de nouveau.',
  },
  actions: {
    continueInBackground: 'Continuer en arrière-plan',
    cancelUpload: 'Annuler l’envoi',
    enterManually: 'Saisir les informations',
    seePlans: 'Voir les offres',
    uploadTo: 'Envoyer vers {{workspace}}',
    openExisting: 'Ouvrir la facture existante',
    uploadAnyway: 'Envoyer quand même',
    skipFile: 'Ignorer ce fichier',
  },
  deleteTitle: 'Supprimer {{fileName}} ?',
  deleteUploadMessage:
    'Il n’a pas été envoyé, et la copie de Tallyfold sera supprimée de ce téléphone.',
  deleteInvoiceMessage: 'Il sera retiré de cet espace de travail.',
  batch: {
    title: 'Lecture de vos factures',
    progress: '{{finishedCount}} sur {{fileCount}} terminés',
    noneAdded: 'Aucune facture ajoutée',
    added_one: '{{count}} facture ajoutée',
    added_other: '{{count}} factures ajoutées',
    needAttention_one: '{{count}} demande votre attention',
    needAttention_other: '{{count}} demandent votre attention',
    held_one:
      '{{count}} fichier reste sur ce téléphone et partira dès que vous aurez de nouveau des analyses.',
    held_other:
      '{{count}} fichiers restent sur ce téléphone et partiront dès que vous aurez de nouveau des analyses.',
    review_one: 'Vérifier {{count}} facture',
    review_other: 'Vérifier {{count}} factures',
  },
  success: {
    saved: 'Ajoutée à vos factures',
    fieldsToCheck_one: '{{count}} champ à vérifier',
    fieldsToCheck_other: '{{count}} champs à vérifier',
    field: '{{label}} : {{value}}',
    doubtfulField: '{{label}} : {{value}}, à vérifier',
    notFound: 'Introuvable',
    possibleDuplicate:
      'Cette facture ressemble à une autre que vous avez déjà.',
    review: 'Vérifier',
    uploadAnother: 'En envoyer une autre',
  },
};
