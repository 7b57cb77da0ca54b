// Hermes lacks `Intl.PluralRules`, without which i18next applies the English rule.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLocale } from '../shared/utils/locale';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = {
  en: { translation: { ...en } },
  es: { translation: { ...es } },
  fr: { translation: { ...fr } },
} satisfies Record<string, { translation: typeof en }>;

export type Language = keyof typeof resources;

/** The device's language if it is translated, otherwise English. */
export const language: Language =
  (Object.keys(resources) as Language[]).find(
    code => code === deviceLocale.split('-')[0],
  ) ?? 'en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: language,
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

type ErrorCode = keyof typeof en.errors.api;

/** The message for an API error `code`; a generic one if the code is unknown. */
export function translateErrorCode(code: string | undefined): string {
  const isKnown = code !== undefined && code in en.errors.api;
  return i18n.t(`errors.api.${isKnown ? (code as ErrorCode) : 'unknown'}`);
}

/** The message for a failed request; a generic one if `error` has no API error code. */
export function translateError(error: unknown): string {
  return translateErrorCode((error as { code?: string } | null)?.code);
}
