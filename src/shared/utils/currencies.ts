import { deviceLocale } from './locale';

const FALLBACK_CURRENCY = 'USD';

/** The ISO 4217 currencies on offer, each with the ISO 3166 regions that use it. */
const CURRENCY_REGIONS: Record<string, string> = {
  AED: 'AE',
  ARS: 'AR',
  AUD: 'AU',
  BDT: 'BD',
  BHD: 'BH',
  BOB: 'BO',
  BRL: 'BR',
  CAD: 'CA',
  CHF: 'CH LI',
  CLP: 'CL',
  CNY: 'CN',
  COP: 'CO',
  CRC: 'CR',
  CZK: 'CZ',
  DKK: 'DK',
  DOP: 'DO',
  DZD: 'DZ',
  EGP: 'EG',
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK',
  GBP: 'GB',
  GHS: 'GH',
  GTQ: 'GT',
  HKD: 'HK',
  HUF: 'HU',
  IDR: 'ID',
  ILS: 'IL',
  INR: 'IN',
  ISK: 'IS',
  JOD: 'JO',
  JPY: 'JP',
  KES: 'KE',
  KRW: 'KR',
  KWD: 'KW',
  LKR: 'LK',
  MAD: 'MA',
  MXN: 'MX',
  MYR: 'MY',
  NGN: 'NG',
  NOK: 'NO',
  NZD: 'NZ',
  OMR: 'OM',
  PEN: 'PE',
  PHP: 'PH',
  PKR: 'PK',
  PLN: 'PL',
  PYG: 'PY',
  QAR: 'QA',
  RON: 'RO',
  RSD: 'RS',
  RUB: 'RU',
  SAR: 'SA',
  SEK: 'SE',
  SGD: 'SG',
  THB: 'TH',
  TND: 'TN',
  TRY: 'TR',
  TWD: 'TW',
  UAH: 'UA',
  UGX: 'UG',
  USD: 'US EC PA PR SV',
  UYU: 'UY',
  VND: 'VN',
  XAF: 'CM CG GA TD',
  XOF: 'BF BJ CI ML NE SN TG',
  ZAR: 'ZA',
};

/** Picker options in alphabetical order, including `currentCurrency` even if it is not on offer. */
export function getCurrencyOptions(
  currentCurrency: string,
): { label: string; value: string }[] {
  const codes = new Set([...Object.keys(CURRENCY_REGIONS), currentCurrency]);
  return [...codes].sort().map(code => ({ label: code, value: code }));
}

/** The currency of the region in `locale`, as the default of a new account. */
export function getLocaleCurrency(locale = deviceLocale): string {
  const region = locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  const entry = Object.entries(CURRENCY_REGIONS).find(
    ([, regions]) => region !== undefined && regions.includes(region),
  );
  return entry?.[0] ?? FALLBACK_CURRENCY;
}
