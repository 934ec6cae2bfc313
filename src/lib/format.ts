import { useLanguage } from './i18n';
import { type Language, LANGUAGES } from './languages';

/** Numbers and dates as the chosen language writes them. */
export type Format = {
  /** With exactly `digits` decimals, or with up to `maxDigits`. */
  number(value: number, digits?: number, maxDigits?: number): string;
  /** From 0 to 100. */
  percent(value: number): string;
  /** A number and its unit, which never part at the end of a line. */
  measure(value: number, unit: string, digits?: number, maxDigits?: number): string;
  date(when: Date | number, options: Intl.DateTimeFormatOptions): string;
};

const LOCALES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB', es: 'es-ES', de: 'de-DE', it: 'it-IT' };

/** Making an Intl formatter costs far more than using one. */
function cached<Options, Formatter>(create: (options: Options) => Formatter): (options: Options) => Formatter {
  const made = new Map<string, Formatter>();
  return (options) => {
    const key = JSON.stringify(options);
    const formatter = made.get(key) ?? create(options);
    made.set(key, formatter);
    return formatter;
  };
}

function createFormat(locale: string): Format {
  const numbers = cached((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options));
  const dates = cached((options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options));
  const number: Format['number'] = (value, digits = 0, maxDigits = digits) => {
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** maxDigits;
    return numbers({ minimumFractionDigits: digits, maximumFractionDigits: maxDigits }).format(
      roundsToZero ? 0 : value,
    );
  };
  return {
    number,
    percent: (value) => numbers({ style: 'percent' }).format(value / 100),
    measure: (value, unit, digits, maxDigits) => `${number(value, digits, maxDigits)}\u00A0${unit}`,
    date: (when, options) => dates(options).format(when),
  };
}

const FORMATS = Object.fromEntries(LANGUAGES.map((each) => [each, createFormat(LOCALES[each])])) as Record<
  Language,
  Format
>;

export function formatFor(language: Language): Format {
  return FORMATS[language];
}

export function useFormat(): Format {
  return formatFor(useLanguage());
}
