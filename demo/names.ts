import type { Localized } from '@/lib/languages';

export function named(en: string, fr: string, es: string, de: string, it: string): Localized {
  return { en, fr, es, de, it };
}
