import type { billing as english } from '../en/billing';

export const billing: typeof english = {
  plans: {
    free: 'Gratis',
    paid: 'De pago',
  },
  planTitles: {
    free: 'Plan gratuito',
    paid: 'Plan de pago',
  },
  upgrade: 'Mejorar',
  manage: 'Gestionar',
  manageSubscription: 'Gestionar suscripción',
  usage: '{{usedCount}} de {{limit}} lecturas usadas',
  resets: 'se reinicia el {{date}}',
  paidThrough: 'Pagado hasta el {{date}}',
  usageUnavailable: 'El uso aparecerá cuando tengas conexión.',
  activeTitle: 'Tu plan de pago está activo',
  upgradeTitle: 'Espacio para todas tus facturas',
  upgradeSubtitle:
    'El plan de pago cubre {{workspaceName}} y a todas las personas que invites.',
  exhaustedTitle: 'Has usado las {{limit}} lecturas',
  exhaustedSubtitle: 'Mejora tu plan ahora o continúa a partir del {{date}}.',
  resumeSubtitle: 'Podrás continuar a partir del {{date}}.',
  parsesPerMonth: 'lecturas al mes',
  upgradeWithPrice: 'Mejorar · {{price}} al mes',
  restore: 'Restaurar compras',
  renewalTerms:
    'Se renueva cada mes hasta que lo canceles en tu cuenta de la tienda.',
  terms: 'Condiciones de uso',
  privacy: 'Política de privacidad',
  ownerOnly:
    'Pide a quien sea propietario de {{workspaceName}} que mejore el plan. Solo esa persona puede cambiarlo.',
  offline: 'Conéctate a internet para mejorar tu plan.',
  storeUnavailable:
    'No pudimos conectar con la tienda. Tu plan no ha cambiado.',
  confirmationDelayed:
    'Aún no hemos podido confirmar tu compra. Está a salvo y lo reintentaremos automáticamente.',
  pending:
    'Tu compra está pendiente de aprobación. El plan empezará en cuanto la tienda la confirme.',
  activated: '{{workspaceName}} ya tiene el plan de pago',
  nothingToRestore:
    'Esta cuenta de la tienda no tiene ninguna suscripción activa.',
};
