import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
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

/** The user can page through the periods that `invoiceDates` and today span. */
export function useDashboardPeriod(
  invoiceDates: DateRange | null,
): DashboardPeriod {
  const [unit, setUnit] = useState<DashboardUnit>('year');
  // Null follows today, also when the app stays open into a new month.
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const date = selectedDate ?? new Date();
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
