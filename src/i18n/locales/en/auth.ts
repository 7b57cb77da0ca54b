export const auth = {
  tagline: 'Snap an invoice. Get the vendor, totals and every line item.',
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  invalidEmail: 'Enter an email address, like you@example.com.',
  sendCode: 'Send me a code',
  or: 'or',
  continueWith: 'Continue with {{provider}}',
  providers: {
    apple: 'Apple',
    google: 'Google',
  },
  confirmIdentity:
    'To finish signing in with {{provider}}, confirm your email with a code.',
  sessionExpired:
    'Your session has ended. Sign in again, and any waiting uploads will carry on.',
  privacyNote: 'Your invoices go to no other party.',
  checkEmail: 'Check your email',
  codeSent: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
  codeResent: 'We sent a new code to {{email}}. It works for 10 minutes.',
  code: 'Code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  changeEmail: 'Use a different email',
};
