import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { min } from 'date-fns/min';
import { useState } from 'react';

import {
  type DateRange,
  formatDate,
  getPeriodRange,
  parseCalendarDate,
  toCalendarDate,
} from '../../../shared/utils';
import type { DashboardUnit } from '../utils/chartBars';

export interface DashboardPeriod {
  unit: DashboardUnit;
  range: DateRange;
  name: string;
  hasPrevious: boolean;
  hasNext: boolean;
  setUnit(unit: DashboardUnit): void;
  /** Moves by `offset` months or years. */
  shiftPeriod(offset: number): void;
  showDate(date: string): void;
}

/** The latest invoice's date, so that the dashboard does not open empty, but no later than today. */
function getDefaultDate(invoiceDates: DateRange | null): Date {
  const today = new Date();
  return invoiceDates
    ? min([today, parseCalendarDate(invoiceDates.to)])
    : today;
}

/** The user can page through the periods that `invoiceDates` and today span. */
export function useDashboardPeriod(
  invoiceDates: DateRange | null,
): DashboardPeriod {
  const [unit, setUnit] = useState<DashboardUnit>('year');
  // Null follows the default date, also when new invoices arrive.
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const date = selectedDate ?? getDefaultDate(invoiceDates);
  const range = getPeriodRange(unit, date);
  const boundaryDates = [
    toCalendarDate(new Date()),
    ...(invoiceDates ? [invoiceDates.from, invoiceDates.to] : []),
  ];

  return {
    unit,
    range,
    name:
      unit === 'year'
        ? String(date.getFullYear())
        : formatDate(range.from, 'monthYear'),
    hasPrevious: boundaryDates.some(boundary => boundary < range.from),
    hasNext: boundaryDates.some(boundary => boundary > range.to),
    setUnit,
    shiftPeriod: offset =>
      setSelectedDate((unit === 'year' ? addYears : addMonths)(date, offset)),
    showDate: newDate => setSelectedDate(parseCalendarDate(newDate)),
  };
}
