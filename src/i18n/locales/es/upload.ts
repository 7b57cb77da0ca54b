import type { upload as english } from '../en/upload';

export const upload: typeof english = {
  title: 'Añadir facturas',
  sources: {
    camera: 'Cámara',
    cameraHint: 'Fotografía una o varias páginas',
    cameraDenied: 'El acceso a la cámara está desactivado',
    openSettings: 'Abrir Ajustes',
    files: 'Archivos',
    filesHint: 'PDF, JPG o PNG, hasta 15\u00a0MB',
    photos: 'Fotos',
    photosHint: 'Elige de tu galería',
  },
  shareHint:
    'Añade hasta 30 facturas a la vez. También puedes compartir archivos con Tallyfold desde tu correo o cualquier otra app.',
  readyToUpload: 'Listo para subir',
  removeFile: 'Quitar {{fileName}}',
  notAdded: 'No se añadió: {{fileNames}}',
  batchLimit: 'Puedes añadir hasta {{limit}} archivos a la vez.',
  pickerFailed: 'No pudimos abrir lo que elegiste. Inténtalo de nuevo.',
  queueFailed:
    'No pudimos guardar los archivos en este teléfono. Libera espacio e inténtalo de nuevo.',
  workspace: 'Espacio de trabajo',
  hints: {
    offline: 'Estás sin conexión. La subida empezará cuando vuelva.',
    noParses: 'No quedan lecturas este mes',
    parses_one: 'Usa tu última lectura disponible',
    parses_other: 'Usa {{fileCount}} de tus {{count}} lecturas disponibles',
    tooFewParses_one:
      'Solo queda {{count}} lectura. Los demás archivos esperarán.',
    tooFewParses_other:
      'Solo quedan {{count}} lecturas. Los demás archivos esperarán.',
  },
  submit_one: 'Subir {{count}} factura',
  submit_other: 'Subir {{count}} facturas',
  shareIntake: {
    title: 'Compartido con Tallyfold',
    emptyTitle: 'Nada que subir',
    emptyMessage: 'Comparte una factura en PDF, JPG o PNG para añadirla.',
  },
  camera: {
    page: 'Página {{pageNumber}}',
    photoOfPage: 'Foto de la página {{pageNumber}}',
    hint: 'Encuadra la página entera',
    takePhoto: 'Hacer foto',
    torchOn: 'Encender la luz',
    torchOff: 'Apagar la luz',
    retake: 'Repetir',
    addPage: 'Otra página',
    removePage: 'Quitar esta página',
    usePages_one: 'Usar foto',
    usePages_other: 'Usar {{count}} páginas',
    captureFailed: 'No se pudo hacer la foto. Inténtalo de nuevo.',
    combineFailed: 'No pudimos unir las páginas. Inténtalo de nuevo.',
    failedTitle: 'La cámara no está disponible',
    failedMessage: 'Inténtalo de nuevo, o vuelve y elige Archivos o Fotos.',
  },
  percent: '{{percent}} %',
  steps: {
    completed: 'terminado',
    active: 'en curso',
    pending: 'sin empezar',
  },
  chips: {
    paused: 'En pausa',
    duplicate: 'Duplicada',
    deleted: 'Eliminada',
  },
  stages: {
    waiting: 'Esperando para subir',
    offline: 'Esperando conexión',
    retrying: 'Se reintentará en breve',
    uploading: 'Subiendo tu factura',
    extracting: 'Leyendo tu factura',
    parsed: 'Factura leída',
    needs_review: 'Factura leída',
    quota_exceeded: 'No quedan lecturas',
    workspace_lost: 'Elige otro espacio de trabajo',
    duplicate: 'Ya se subió',
    deleted: 'Factura eliminada',
    failed: 'Error al subir',
    extraction_failed: 'No pudimos leer este archivo',
    unsupported_type: 'Archivo no admitido',
    file_too_large: 'Archivo demasiado grande',
    file_missing: 'Archivo no encontrado',
  },
  messages: {
    offline:
      'Está guardada en este teléfono y se subirá cuando vuelva la conexión.',
    retrying:
      'La subida no se completó. Lo intentaremos de nuevo en un momento.',
    unreachable:
      'No pudimos conectar con Tallyfold. El archivo sigue guardado en este teléfono.',
    failed:
      'Tallyfold no pudo recibir el archivo. Sigue guardado en este teléfono.',
    quota_exceeded:
      'Se agotaron las lecturas de este mes. El archivo queda en este teléfono y se subirá cuando tengas más.',
    workspace_lost:
      'Ya no perteneces al espacio de trabajo al que iba este archivo.',
    duplicate:
      'Este mismo archivo ya está en el espacio de trabajo. No se usó ninguna lectura.',
    file_missing: 'El archivo ya no está en este teléfono. Añádelo de nuevo.',
  },
  actions: {
    continueInBackground: 'Continuar en segundo plano',
    cancelUpload: 'Cancelar la subida',
    enterManually: 'Introducir los datos',
    seePlans: 'Ver planes',
    uploadTo: 'Subir a {{workspace}}',
    openExisting: 'Abrir la factura existente',
    uploadAnyway: 'Subir de todos modos',
    skipFile: 'Omitir este archivo',
  },
  deleteTitle: '¿Eliminar {{fileName}}?',
  deleteUploadMessage:
    'No se ha subido, y la copia de Tallyfold se eliminará de este teléfono.',
  deleteInvoiceMessage: 'Se eliminará de este espacio de trabajo.',
  batch: {
    title: 'Leyendo tus facturas',
    progress: '{{finishedCount}} de {{fileCount}} terminados',
    noneAdded: 'Aún no se añadió ninguna factura',
    added_one: '{{count}} factura añadida',
    added_other: '{{count}} facturas añadidas',
    needAttention_one: '{{count}} requiere tu atención',
    needAttention_other: '{{count}} requieren tu atención',
    held_one:
      '{{count}} archivo queda en este teléfono y se subirá cuando tengas más lecturas.',
    held_other:
      '{{count}} archivos quedan en este teléfono y se subirán cuando tengas más lecturas.',
    review_one: 'Revisar {{count}} factura',
    review_other: 'Revisar {{count}} facturas',
  },
  success: {
    saved: 'Guardada en tus facturas',
    fieldsToCheck_one: '{{count}} campo por revisar',
    fieldsToCheck_other: '{{count}} campos por revisar',
    field: '{{label}}: {{value}}',
    doubtfulField: '{{label}}: {{value}}, por revisar',
    notFound: 'No encontrado',
    possibleDuplicate: 'Parece una factura que ya tienes.',
    review: 'Revisar',
    uploadAnother: 'Subir otra',
  },
};
