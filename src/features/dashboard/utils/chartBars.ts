import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import type { SpendingSummary } from '../../../services/data';
import {
  type DateRange,
  formatDate,
  getPeriodRange,
  parseCalendarDate,
  toCalendarDate,
} from '../../../shared/utils';

export type DashboardUnit = 'month' | 'year';

export interface ChartBar {
  range: DateRange;
  total: string;
  hasInvoices: boolean;
  /** The full name of the month or day. */
  name: string;
  /** Empty for a bar without an axis label. */
  axisLabel: string;
}

type BarPosition = Omit<ChartBar, 'total' | 'hasInvoices'> & { key: string };

const DAYS_PER_AXIS_LABEL = 7;

function describeMonth(start: Date): BarPosition {
  const range = getPeriodRange('month', start);
  return {
    key: range.from.slice(0, 'yyyy-MM'.length),
    range,
    name: formatDate(range.from, 'monthYear'),
    axisLabel: formatDate(range.from, 'monthNarrow'),
  };
}

function describeDay(start: Date, index: number): BarPosition {
  const date = toCalendarDate(start);
  return {
    key: date,
    range: { from: date, to: date },
    name: formatDate(date, 'long'),
    axisLabel: index % DAYS_PER_AXIS_LABEL === 0 ? String(index + 1) : '',
  };
}

/** Returns a bar for every month of a year or every day of a month, also those without invoices. */
export function createChartBars(
  unit: DashboardUnit,
  period: DateRange,
  intervals: SpendingSummary['intervals'],
  currency: string,
): ChartBar[] {
  const interval = {
    start: parseCalendarDate(period.from),
    end: parseCalendarDate(period.to),
  };
  const positions =
    unit === 'year'
      ? eachMonthOfInterval(interval).map(describeMonth)
      : eachDayOfInterval(interval).map(describeDay);
  return positions.map(({ key, ...position }) => {
    const sum = intervals[key]?.find(total => total.currency === currency);
    return {
      ...position,
      total: sum?.total ?? '0.00',
      hasInvoices: sum !== undefined,
    };
  });
}
