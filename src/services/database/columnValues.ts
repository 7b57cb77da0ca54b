import Big from 'big.js';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns text, which SQLite converts to an integer without passing through a float. */
export function convertToHundredths(amount: string | null): string | null {
  return amount === null ? null : new Big(amount).times(100).toFixed(0);
}

/** Removes case and accents for searching and sorting; SQLite folds only ASCII case. */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}

/** As `foldText`, and also equates typographic and plain punctuation: iOS types `'` as `’`. */
export function foldSearchText(text: string): string {
  return foldText(text)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/[\u00a0\u202f]/g, ' ');
}

/** Returns `?, ?, ?` with one placeholder for each of `values`. */
export function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}
