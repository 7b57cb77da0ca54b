import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import {
  formatDate,
  formatShortDate,
  parseCalendarDate,
  toCalendarDate,
} from './dates';
import type { CalendarDate } from './dates';

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

const PERIOD_UNITS = {
  month: { getStart: startOfMonth, monthCount: 1 },
  quarter: { getStart: startOfQuarter, monthCount: 3 },
  year: { getStart: startOfYear, monthCount: 12 },
};

export type PeriodUnit = keyof typeof PERIOD_UNITS;

/** The month, quarter or year that lies `offset` such periods after the one containing `date`. */
export function getPeriodRange(
  unit: PeriodUnit,
  date: Date,
  offset = 0,
): DateRange {
  const { getStart, monthCount } = PERIOD_UNITS[unit];
  const start = addMonths(getStart(date), offset * monthCount);
  return {
    from: toCalendarDate(start),
    to: toCalendarDate(addDays(addMonths(start, monthCount), -1)),
  };
}

export function formatDateRange({ from, to }: DateRange): string {
  const month = getPeriodRange('month', parseCalendarDate(from));
  if (from === month.from && to === month.to) {
    return formatDate(from, 'monthYear');
  }
  return from === to
    ? formatShortDate(from)
    : `${formatShortDate(from)} – ${formatShortDate(to)}`;
}
