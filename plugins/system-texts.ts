import { releaseSettings } from '../adapters/release-settings';
import { ANDROID_WIDGETS } from '../adapters/widgets/names';
import { type Language, LANGUAGES } from '../src/lib/languages';

/** What the system shows for the app, in the phone's language: permission prompts and the widget gallery. */
export const SYSTEM_TEXTS: Record<'localNetwork' | 'bluetooth' | 'appleHome' | 'widget', Record<Language, string>> = {
  localNetwork: {
    en: 'Domaplan finds and controls the hubs, devices and cameras on your home network.',
    fr: 'Domaplan trouve et commande les hubs, les appareils et les caméras de votre réseau local.',
    es: 'Domaplan busca y controla los hubs, dispositivos y cámaras de la red de tu casa.',
    de: 'Domaplan findet und steuert die Hubs, Geräte und Kameras in deinem Heimnetz.',
    it: 'Domaplan trova e controlla gli hub, i dispositivi e le telecamere della tua rete di casa.',
  },
  bluetooth: {
    en: 'Domaplan listens to nearby Bluetooth sensors, to show their readings on your plan.',
    fr: 'Domaplan détecte les capteurs Bluetooth à proximité pour afficher leurs mesures sur votre plan.',
    es: 'Domaplan detecta los sensores Bluetooth cercanos para mostrar sus lecturas en tu plano.',
    de: 'Domaplan empfängt Bluetooth-Sensoren in der Nähe, um ihre Messwerte in deinem Plan zu zeigen.',
    it: 'Domaplan rileva i sensori Bluetooth vicini per mostrarne le letture sulla tua pianta.',
  },
  appleHome: {
    en: 'Domaplan shows and controls your Apple Home accessories on your plan.',
    fr: 'Domaplan affiche et commande sur votre plan vos accessoires de l’app Maison.',
    es: 'Domaplan muestra y controla en tu plano tus accesorios de la app Casa.',
    de: 'Domaplan zeigt und steuert deine Geräte aus Apple Home in deinem Plan.',
    it: 'Domaplan mostra e controlla sulla tua pianta gli accessori dell’app Casa.',
  },
  widget: {
    en: 'The controls you choose, with their state.',
    fr: 'Les commandes de votre choix, avec leur état.',
    es: 'Los controles que elijas, con su estado.',
    de: 'Deine ausgewählten Funktionen mit ihrem Status.',
    it: 'I comandi che scegli, con il loro stato.',
  },
};

export function permissionTexts(language: Language): Record<string, string> {
  return {
    NSLocalNetworkUsageDescription: SYSTEM_TEXTS.localNetwork[language],
    NSBluetoothAlwaysUsageDescription: SYSTEM_TEXTS.bluetooth[language],
    ...(releaseSettings.appleHome && { NSHomeKitUsageDescription: SYSTEM_TEXTS.appleHome[language] }),
  };
}

function widgetDescriptions(language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.values(ANDROID_WIDGETS).map((name) => [
      `widget_${name.toLowerCase()}_description`,
      SYSTEM_TEXTS.widget[language],
    ]),
  );
}

export const LOCALES = Object.fromEntries(
  LANGUAGES.map((language) => [language, { ios: permissionTexts(language), android: widgetDescriptions(language) }]),
);
