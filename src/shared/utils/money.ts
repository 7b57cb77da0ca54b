import Big from 'big.js';
import { deviceLocale } from './locale';

export const AMOUNT_PLACES = 2;
const MINUS_SIGN = '−';
const ZERO_DECIMAL_CURRENCIES = new Set([
  'CLP',
  'ISK',
  'JPY',
  'KRW',
  'PYG',
  'UGX',
  'VND',
  'XAF',
  'XOF',
]);

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Constructing an `Intl.NumberFormat` is slow on Hermes, and every list row needs one. */
function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const key = JSON.stringify([locale, options]);
  const numberFormat =
    numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

function countPlaces(value: Big): number {
  return value.toFixed().split('.')[1]?.length ?? 0;
}

/** A formatted amount, split so that a headline can set `fraction` smaller. */
export interface MoneyParts {
  /** The sign, a leading symbol and the integer digits. */
  whole: string;
  /** The decimal separator and the digits after it; empty without decimals. */
  fraction: string;
  /** A trailing symbol. */
  suffix: string;
}

/**
 * `Intl` on Hermes accepts only floating-point numbers, so it formats the integer part, which is
 * exact, and the fraction's digits then replace the zeros.
 */
function formatParts(
  value: Big,
  minimumPlaces: number,
  currency: string | null,
  locale: string,
): MoneyParts {
  const places = Math.max(minimumPlaces, countPlaces(value));
  const [integerDigits, fractionDigits] = value
    .abs()
    .toFixed(places)
    .split('.');
  const sign = value.lt(0) ? MINUS_SIGN : '';
  const text = getNumberFormat(locale, {
    ...(currency ? { style: 'currency', currency } : {}),
    minimumFractionDigits: places,
    maximumFractionDigits: places,
  }).format(Number(integerDigits));
  if (places === 0) {
    return { whole: sign + text, fraction: '', suffix: '' };
  }
  const digitFormat = getNumberFormat(locale, {
    minimumIntegerDigits: places,
    useGrouping: false,
  });
  const fractionIndex = text.lastIndexOf(digitFormat.format(0));
  return {
    whole: sign + text.slice(0, fractionIndex - 1),
    fraction:
      text.charAt(fractionIndex - 1) +
      digitFormat.format(Number(fractionDigits)),
    suffix: text.slice(fractionIndex + places),
  };
}

function joinParts({ whole, fraction, suffix }: MoneyParts): string {
  return whole + fraction + suffix;
}

export function formatMoneyParts(
  amount: string,
  currency: string | null,
  locale = deviceLocale,
): MoneyParts {
  const minimumPlaces =
    currency && ZERO_DECIMAL_CURRENCIES.has(currency) ? 0 : AMOUNT_PLACES;
  return formatParts(new Big(amount), minimumPlaces, currency, locale);
}

/** Formats the decimal string `amount` without rounding it. A null `currency` omits the symbol. */
export function formatMoney(
  amount: string,
  currency: string | null,
  locale = deviceLocale,
): string {
  return joinParts(formatMoneyParts(amount, currency, locale));
}

/** Formats a quantity or a rate, without trailing zeros. */
export function formatDecimal(value: string, locale = deviceLocale): string {
  return joinParts(formatParts(new Big(value), 0, null, locale));
}

export function sumAmounts(amounts: readonly string[]): string {
  return amounts
    .reduce((sum, amount) => sum.plus(amount), new Big(0))
    .toFixed(AMOUNT_PLACES);
}

export function fromHundredths(hundredths: number | string): string {
  return new Big(hundredths).div(100).toFixed(AMOUNT_PLACES);
}
