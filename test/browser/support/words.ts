import { createInstance } from 'i18next';

import { TRANSLATIONS } from '@/translations';

import { escapeRegExp } from './patterns';

/** The app's own `t`, for tests that run in any language. */
export const wordsIn = (language) =>
  createInstance(
    { lng: language, resources: { [language]: { translation: TRANSLATIONS[language] } }, initAsync: false },
    () => {},
  ).t;

export const starting = (prefix) => new RegExp(`^${escapeRegExp(prefix)}`);
