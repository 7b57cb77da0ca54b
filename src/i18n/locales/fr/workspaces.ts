import type { workspaces as english } from '../en/workspaces';

export const workspaces: typeof english = {
  title: 'Espace de travail',
  listTitle: 'Espaces de travail',
  switchLabel: 'Changer d’espace de travail, {{name}}',
  invitationCount_one: '{{count}} invitation',
  invitationCount_other: '{{count}} invitations',
  memberCount_one: '{{count}} membre',
  memberCount_other: '{{count}} membres',
  roles: {
    owner: 'Propriétaire',
    member: 'Membre',
  },
  you: 'Vous',
  invited: 'Invité',
  newWorkspace: 'Nouvel espace de travail',
  newWorkspaceHint:
    'Il a ses propres factures, étiquettes, membres et forfait.',
  create: 'Créer l’espace de travail',
  rename: 'Renommer l’espace de travail',
  name: 'Nom',
  nameRequired: 'Saisissez un nom pour l’espace de travail.',
  nameTooLong: 'Utilisez {{maxLength}} caractères au maximum.',
  members: 'Membres',
  membersHint:
    'Les membres voient et modifient toutes les factures de cet espace.',
  invite: 'Inviter quelqu’un',
  inviteHint:
    'La personne rejoindra l’espace après s’être connectée avec cette adresse et avoir accepté.',
  email: 'E-mail',
  emailInvalid: 'Saisissez une adresse comme nom@example.com.',
  sendInvitation: 'Envoyer l’invitation',
  invitationSent: 'Invitation envoyée à {{email}}',
  invitationTitle: 'Rejoindre {{workspaceName}} ?',
  invitationMessage: '{{email}} vous a envoyé une invitation.',
  accept: 'Rejoindre',
  decline: 'Refuser',
  joined: 'Vous avez rejoint {{name}}',
  revoke: 'Annuler l’invitation',
  remove: 'Retirer de l’espace',
  removeTitle: 'Retirer {{email}} ?',
  removeMessage:
    'Cette personne perd aussitôt son accès. Les factures qu’elle a envoyées restent ici.',
  transfer: 'Nommer propriétaire',
  transferTitle: 'Nommer {{email}} propriétaire ?',
  transferMessage:
    'Vous restez membre. Seul le nouveau propriétaire pourra gérer les membres, changer de forfait ou supprimer l’espace.',
  transferred: '{{email}} est maintenant propriétaire',
  leave: 'Quitter l’espace de travail',
  leaveTitle: 'Quitter {{name}} ?',
  leaveMessage:
    'Il vous faudra une nouvelle invitation pour revenir. Les factures que vous avez envoyées y restent.',
  left: 'Vous avez quitté {{name}}',
  delete: 'Supprimer l’espace de travail',
  deleteTitle: 'Supprimer {{name}} ?',
  deleteMessage:
    'Ses factures, fichiers et étiquettes seront supprimés pour tous les membres. Cette action est irréversible.',
  subscriptionContinues:
    'L’abonnement se renouvelle tant que vous ne le résiliez pas depuis votre compte de la boutique.',
  deleted: '{{name}} a été supprimé',
};
