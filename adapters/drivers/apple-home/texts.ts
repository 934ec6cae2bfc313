import type { Localized } from '@/lib/languages';

export const TEXTS = {
  title: { en: 'Apple Home', fr: 'Apple Maison', es: 'Casa de Apple', de: 'Apple Home', it: 'Apple Casa' },
  description: {
    en: 'The accessories of your Home app',
    fr: 'Les accessoires de votre app Maison',
    es: 'Los accesorios de tu app Casa',
    de: 'Die Geräte deiner Home-App',
    it: 'Gli accessori della tua app Casa',
  },
  unsupported: {
    en: 'Use the Home app for this kind of accessory.',
    fr: 'Utilisez l’app Maison pour ce type d’accessoire.',
    es: 'Usa la app Casa para este tipo de accesorio.',
    de: 'Nutze für diese Geräteart die Home-App.',
    it: 'Usa l’app Casa per questo tipo di accessorio.',
  },
} satisfies Record<string, Localized>;
