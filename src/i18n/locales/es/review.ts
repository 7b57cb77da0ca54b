import type { review as english } from '../en/review';

export const review: typeof english = {
  waiting_one: '{{count}} factura necesita un vistazo',
  waiting_other: '{{count}} facturas necesitan un vistazo',
  hint: 'Tus correcciones enseñan a Tallyfold cómo factura cada proveedor.',
  start: 'Empezar a revisar',
  emptyTitle: 'Todo al día',
  emptyMessage: 'Las facturas que nos generen dudas te esperarán aquí.',
  seeInvoices: 'Ver tus facturas',
  reasons: {
    possible_duplicate: '¿Duplicada?',
    missing_total: 'Sin total',
    line_sum_mismatch: 'Revisa las líneas',
    total_mismatch: 'Revisa el total',
    low_confidence: 'Difícil de leer',
  },
  duplicate: {
    title: 'Posible duplicado',
    question: '¿Es la misma factura dos veces?',
    explanation: 'Las dos cuentan en tus totales hasta que elimines una.',
    earlier: 'Anterior',
    newer: 'Nueva',
    deleteEarlier: 'Eliminar la factura anterior',
    deleteNewer: 'Eliminar la factura nueva',
    keepBoth: 'Conservar las dos',
    kept: 'Se conservan las dos facturas',
    file: 'Archivo',
    added: 'Añadida',
    differs: 'distinto',
    resolvedTitle: 'Ya no hay nada que comparar',
    resolvedMessage:
      'Se ha eliminado una de las dos o se han conservado ambas.',
    continue: 'Continuar',
  },
};
