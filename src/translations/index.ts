import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';

/** The type asks every language for every English key. */
export const TRANSLATIONS = { en, fr, es, de, it } satisfies Record<string, typeof en>;
