import { i18n } from '../../../i18n';
import type { InvoiceStatus } from '../../../services/api';
import type { InvoiceFilter, InvoiceSort } from '../../../services/data';
import { formatDateRange, getPeriodRange } from '../../../shared/utils';
import type { DateRange, PeriodUnit } from '../../../shared/utils';

export const SORT_ORDERS = {
  newest: { field: 'date', direction: 'desc' },
  oldest: { field: 'date', direction: 'asc' },
  highest: { field: 'total', direction: 'desc' },
  lowest: { field: 'total', direction: 'asc' },
  vendorAscending: { field: 'vendor', direction: 'asc' },
  vendorDescending: { field: 'vendor', direction: 'desc' },
} as const satisfies Record<string, InvoiceSort>;

export const PERIOD_PRESETS = {
  thisMonth: { unit: 'month', offset: 0 },
  lastMonth: { unit: 'month', offset: -1 },
  thisQuarter: { unit: 'quarter', offset: 0 },
  lastQuarter: { unit: 'quarter', offset: -1 },
  thisYear: { unit: 'year', offset: 0 },
  lastYear: { unit: 'year', offset: -1 },
} as const satisfies Record<string, { unit: PeriodUnit; offset: number }>;

export const STATUS_GROUPS = {
  needs_review: ['needs_review'],
  parsed: ['parsed'],
  processing: ['queued', 'extracting'],
  failed: ['failed'],
} satisfies Record<string, InvoiceStatus[]>;

export type SortOrder = keyof typeof SORT_ORDERS;
export type PeriodPreset = keyof typeof PERIOD_PRESETS;
export type StatusGroup = keyof typeof STATUS_GROUPS;
export type Period = PeriodPreset | DateRange;

/** What the chips above the list hold. An absent value does not filter. */
export interface ListFilters {
  period?: Period;
  status?: StatusGroup;
  uploadedBy?: string;
  tagIds: string[];
}

export function resolvePeriod(period: Period, today = new Date()): DateRange {
  if (typeof period !== 'string') {
    return period;
  }
  const { unit, offset } = PERIOD_PRESETS[period];
  return getPeriodRange(unit, today, offset);
}

export function getPeriodLabel(period: Period | undefined): string {
  return typeof period === 'object'
    ? formatDateRange(period)
    : i18n.t(`invoices.periods.${period ?? 'allTime'}`);
}

export function getStatusLabel(status: StatusGroup): string {
  return status === 'processing'
    ? i18n.t('invoices.filters.processing')
    : i18n.t(`common.statuses.${status}`);
}

export function buildInvoiceFilter(
  { period, status, uploadedBy, tagIds }: ListFilters,
  search: string,
): InvoiceFilter {
  return {
    search: search.trim() || undefined,
    period: period && resolvePeriod(period),
    statuses: status && STATUS_GROUPS[status],
    uploadedBy,
    tagIds: tagIds.length > 0 ? tagIds : undefined,
  };
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
