/** The BCP 47 tag that formats numbers and dates. */
export const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;

export type DecimalSeparator = 'point' | 'comma';

export function getDecimalSeparator(locale = deviceLocale): DecimalSeparator {
  return (0.5).toLocaleString(locale).includes(',') ? 'comma' : 'point';
}
