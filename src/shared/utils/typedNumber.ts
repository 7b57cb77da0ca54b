import Big from 'big.js';
import { getDecimalSeparator } from './locale';
import type { DecimalSeparator } from './locale';

const SEPARATOR_CHARACTERS = { point: '.', comma: ',' } as const;
const IGNORED_CHARACTERS = /[\s'’$€£¥₹]/g;
/** Digits with optional Western (1,234,567) or Indian (12,34,567) grouping, then the fraction. */
const NUMBER_PATTERNS = {
  point: /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

function readNumber(
  text: string,
  separator: DecimalSeparator,
  maxPlaces: number,
): Big | null {
  const match = NUMBER_PATTERNS[separator].exec(text);
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, integerDigits = '', fractionDigits = ''] = match;
  return fractionDigits.length > maxPlaces
    ? null
    : new Big(`0${integerDigits.replace(/\D/g, '')}.${fractionDigits}0`);
}

/**
 * Reads `1.234,50` and `1,234.50` alike and returns a decimal string, or null if `text` is not a
 * number of at most `maxPlaces` decimals. Where both readings are valid, as in `1,789` with
 * `maxPlaces` 6, `preferredSeparator` decides.
 */
export function parseTypedNumber(
  text: string,
  maxPlaces: number,
  preferredSeparator = getDecimalSeparator(),
): string | null {
  const signedText = text.replace(IGNORED_CHARACTERS, '');
  const unsignedText = signedText.replace(/^[-−–+]/, '');
  const otherSeparator = preferredSeparator === 'point' ? 'comma' : 'point';
  const value =
    readNumber(unsignedText, preferredSeparator, maxPlaces) ??
    readNumber(unsignedText, otherSeparator, maxPlaces);
  if (value === null) {
    return null;
  }
  return (/^[-−–]/.test(signedText) ? value.neg() : value).toFixed();
}

/** Writes a decimal string without grouping, as an input field or a CSV cell holds it. */
export function formatPlainNumber(
  value: string,
  separator = getDecimalSeparator(),
): string {
  return value.replace('.', SEPARATOR_CHARACTERS[separator]);
}
