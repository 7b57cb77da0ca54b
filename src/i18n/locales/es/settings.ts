import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  appearance: 'Apariencia',
  appearances: {
    light: 'Claro',
    dark: 'Oscuro',
    system: 'Sistema',
  },
  defaultCurrency: 'Moneda predeterminada',
  workspace: 'Espacio y miembros',
  recentlyDeleted: 'Eliminadas recientemente',
  exportCsv: 'Exportar todo como CSV',
  exportSubtitle:
    'Todas las facturas de {{workspaceName}}, para una hoja de cálculo.',
  exportRows: {
    invoices: 'Una fila por factura',
    line_items: 'Una fila por concepto',
  },
  exportFileNames: {
    invoices: '{{workspaceName}} facturas {{date}}',
    line_items: '{{workspaceName}} conceptos {{date}}',
  },
  export: 'Exportar',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión sin subir?',
  signOutMessage_one:
    'Queda {{count}} archivo por subir. Seguirá en este teléfono hasta que vuelvas a iniciar sesión.',
  signOutMessage_other:
    'Quedan {{count}} archivos por subir. Seguirán en este teléfono hasta que vuelvas a iniciar sesión.',
  deleteAccount: 'Eliminar cuenta',
  deletion: {
    heading: 'No se puede deshacer',
    summary:
      'La cuenta {{email}} se eliminará para siempre. Si necesitas tus datos, expórtalos antes.',
    sharedSection: 'Transfiere primero',
    sharedDetail: 'Haz propietario a un miembro o elimínalo',
    personalSection: 'Se elimina con tu cuenta',
    personalDetail: 'Todas sus facturas, archivos y etiquetas',
    joinedSection: 'Se queda con su propietario',
    joinedDetail: 'Las facturas que subiste se quedan, sin tu nombre',
    subscriptionTitle: 'Cancela también tu suscripción',
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage:
      'Tus espacios de trabajo y sus facturas se eliminarán para siempre. Las facturas en espacios de otras personas se quedan, sin tu nombre.',
    confirm: 'Eliminar para siempre',
  },
};
