import type { tags as english } from '../en/tags';

export const tags: typeof english = {
  title: 'Etiquetas',
  newTag: 'Nueva etiqueta',
  editTag: 'Editar etiqueta',
  createTag: 'Crear etiqueta',
  deleteTag: 'Eliminar etiqueta',
  name: 'Nombre',
  namePlaceholder: 'Viajes, Software, un cliente…',
  color: 'Color',
  nameRequired: 'Escribe un nombre para la etiqueta.',
  nameTooLong: 'Usa {{maxLength}} caracteres como máximo.',
  emptyTitle: 'Aún no hay etiquetas',
  emptyMessage:
    'Las etiquetas agrupan facturas por cliente, proyecto o tipo de gasto.',
  sharedHint: 'Todo {{workspaceName}} usa estas etiquetas.',
  deleteTitle: '¿Eliminar «{{name}}»?',
  deleteMessage:
    'La etiqueta se quitará de todas las facturas. Las facturas se conservan.',
  colors: {
    blue: 'Azul',
    purple: 'Morado',
    orange: 'Naranja',
    green: 'Verde',
    pink: 'Rosa',
    yellow: 'Amarillo',
    teal: 'Turquesa',
    red: 'Rojo',
    brown: 'Marrón',
    gray: 'Gris',
  },
};
