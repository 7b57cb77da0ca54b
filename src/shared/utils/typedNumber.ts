import Big from 'big.js';
import { getDecimalSeparator } from './locale';

const SEPARATOR_CHARACTERS = { point: '.', comma: ',' } as const;
const IGNORED_CHARACTERS = /[\s'’$€£¥₹]/g;
/** `12€50` and `12 50` end in cents, and must not be read as 1250. */
const DETACHED_CENTS = /\d[\s'’$€£¥₹]+\d{1,2}\D*$/;
/** `-12`, `12-` and `(12)`. One group holds the digits. */
const NEGATIVE_NUMBER = /^(?:[-−–](.*)|(.*)[-−–]|\((.*)\))$/;
/** Digits with optional Western (1,234,567) or Indian (12,34,567) grouping, then the fraction. */
const NUMBER_PATTERNS = {
  point: /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/**
 * Reads `1.234,50` and `1,234.50` alike and returns a decimal string, or null if `text` is not a
 * number of at most `maxPlaces` decimals. Where both readings are possible, `preferredSeparator`
 * decides: with a decimal point, `12.345` has three decimals and is never 12345.
 */
export function parseTypedNumber(
  text: string,
  maxPlaces: number,
  preferredSeparator = getDecimalSeparator(),
): string | null {
  // NFKC converts full-width digits.
  const normalizedText = text.normalize('NFKC');
  if (DETACHED_CENTS.test(normalizedText)) {
    return null;
  }
  const signedText = normalizedText.replace(IGNORED_CHARACTERS, '');
  const isNegative = NEGATIVE_NUMBER.test(signedText);
  const unsignedText = isNegative
    ? signedText.replace(NEGATIVE_NUMBER, '$1$2$3')
    : signedText.replace(/^\+/, '');
  const otherSeparator = preferredSeparator === 'point' ? 'comma' : 'point';
  const match =
    NUMBER_PATTERNS[preferredSeparator].exec(unsignedText) ??
    NUMBER_PATTERNS[otherSeparator].exec(unsignedText);
  const [, integerDigits = '', fractionDigits = ''] = match ?? [];
  if (
    integerDigits + fractionDigits === '' ||
    fractionDigits.length > maxPlaces
  ) {
    return null;
  }
  const value = new Big(
    `0${integerDigits.replace(/\D/g, '')}.${fractionDigits}0`,
  );
  return (isNegative ? value.neg() : value).toFixed();
}

/** Writes a decimal string without grouping, as an input field or a CSV cell holds it. */
export function formatPlainNumber(
  value: string,
  separator = getDecimalSeparator(),
): string {
  return value.replace('.', SEPARATOR_CHARACTERS[separator]);
}
