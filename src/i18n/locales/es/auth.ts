import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline:
    'Fotografía una factura. Obtén el proveedor, los totales y cada línea.',
  email: 'Correo electrónico',
  emailPlaceholder: 'tu@ejemplo.com',
  invalidEmail: 'Escribe un correo, como tu@ejemplo.com.',
  sendCode: 'Enviarme un código',
  or: 'o',
  continueWith: 'Continuar con {{provider}}',
  providers: {
    apple: 'Apple',
    google: 'Google',
  },
  confirmIdentity:
    'Para terminar de iniciar sesión con {{provider}}, confirma tu correo con un código.',
  sessionExpired:
    'Tu sesión ha terminado. Vuelve a iniciar sesión y las subidas pendientes continuarán.',
  privacyNote: 'Tus facturas no se envían a terceros.',
  checkEmail: 'Revisa tu correo',
  codeSent:
    'Enviamos un código de 6 dígitos a {{email}}. Vale durante 10 minutos.',
  codeResent: 'Enviamos un código nuevo a {{email}}. Vale durante 10 minutos.',
  code: 'Código',
  signIn: 'Iniciar sesión',
  resend: 'Enviar un código nuevo',
  resendIn: 'Enviar un código nuevo en {{seconds}} s',
  changeEmail: 'Usar otro correo',
};
