import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  period: 'Periodo',
  units: {
    month: 'Mes',
    year: 'Año',
  },
  spentIn: 'Gastado en {{period}}',
  previous: {
    month: 'Mes anterior',
    year: 'Año anterior',
  },
  next: {
    month: 'Mes siguiente',
    year: 'Año siguiente',
  },
  chartTitle: {
    month: 'Por día',
    year: 'Por mes',
  },
  previousBar: {
    month: 'Día anterior con facturas',
    year: 'Mes anterior con facturas',
  },
  nextBar: {
    month: 'Día siguiente con facturas',
    year: 'Mes siguiente con facturas',
  },
  openBar: 'Ver facturas: {{name}}, {{amount}}',
  taxPaid: 'Impuestos',
  topVendors: 'Principales proveedores',
  parsesUsed: '{{used}} de {{limit}} lecturas usadas',
  upgrade: 'Mejorar',
  noInvoices: {
    title: 'Aún no hay facturas',
    message: 'Añade tu primera factura y verás aquí tus gastos.',
    action: 'Subir',
  },
  nothingSummed: {
    title: 'Aún no hay totales',
    message: 'Verás aquí tus gastos cuando se haya leído una factura.',
    action: 'Ver facturas',
  },
  emptyPeriod: {
    title: 'Sin gastos en {{period}}',
    message: 'Ninguna de tus facturas tiene fecha en este periodo.',
    action: 'Ver los últimos gastos',
  },
};
