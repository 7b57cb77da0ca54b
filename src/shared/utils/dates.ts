import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { deviceLocale } from './locale';

/** `YYYY-MM-DD`. It has no time zone and never shifts. */
export type CalendarDate = string;

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthLong: { day: 'numeric', month: 'long' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthNarrow: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** The calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The start of `date` in the device's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function formatDate(
  date: CalendarDate,
  style: DateStyle = 'medium',
  locale = deviceLocale,
): string {
  const key = `${locale} ${style}`;
  const dateFormat =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, dateFormat);
  return dateFormat.format(parseISO(`${date}T12:00:00Z`));
}

export function isInCurrentYear(date: CalendarDate): boolean {
  return parseCalendarDate(date).getFullYear() === new Date().getFullYear();
}

/** Omits the year if it is the current one. */
export function formatShortDate(date: CalendarDate): string {
  return formatDate(date, isInCurrentYear(date) ? 'dayMonth' : 'medium');
}
