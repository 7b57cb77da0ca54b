import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline:
    'Photographiez une facture. Obtenez le fournisseur, les totaux et chaque ligne.',
  email: 'E-mail',
  emailPlaceholder: 'vous@exemple.com',
  invalidEmail: 'Saisissez une adresse e-mail, comme vous@exemple.com.',
  sendCode: 'Recevoir un code',
  or: 'ou',
  continueWith: 'Continuer avec {{provider}}',
  providers: {
    apple: 'Apple',
    google: 'Google',
  },
  confirmIdentity:
    'Pour terminer la connexion avec {{provider}}, confirmez votre e-mail avec un code.',
  sessionExpired:
    'Votre session a pris fin. Reconnectez-vous et les envois en attente reprendront.',
  privacyNote: 'Vos factures ne sont transmises à aucun tiers.',
  checkEmail: 'Consultez vos e-mails',
  codeSent:
    'Nous avons envoyé un code à 6 chiffres à {{email}}. Il est valable 10 minutes.',
  codeResent:
    'Nous avons envoyé un nouveau code à {{email}}. Il est valable 10 minutes.',
  code: 'Code',
  signIn: 'Se connecter',
  resend: 'Envoyer un nouveau code',
  resendIn: 'Envoyer un nouveau code dans {{seconds}} s',
  changeEmail: 'Utiliser un autre e-mail',
};
