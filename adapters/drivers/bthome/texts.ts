import type { Localized } from '@/lib/languages';

export const TEXTS = {
  title: {
    en: 'BTHome sensors nearby',
    fr: 'Capteurs BTHome à proximité',
    es: 'Sensores BTHome cercanos',
    de: 'BTHome-Sensoren in der Nähe',
    it: 'Sensori BTHome vicini',
  },
  description: {
    en: 'Thermometers and door, motion and leak sensors',
    fr: 'Thermomètres et capteurs d’ouverture, de mouvement et de fuite',
    es: 'Termómetros y sensores de puerta, movimiento y fugas',
    de: 'Thermometer sowie Tür-, Bewegungs- und Wassersensoren',
    it: 'Termometri e sensori di apertura, movimento e perdite',
  },
  encrypted: {
    en: 'Its data is encrypted. Turn that off in its own app, or add it through Home Assistant.',
    fr: 'Ses données sont chiffrées. Désactivez le chiffrement dans son app ou ajoutez-le via Home Assistant.',
    es: 'Sus datos van cifrados. Desactiva el cifrado en su app o añádelo mediante Home Assistant.',
    de: 'Seine Daten sind verschlüsselt. Schalte das in seiner App aus oder füge ihn über Home Assistant hinzu.',
    it: 'I suoi dati sono cifrati. Disattiva la cifratura nella sua app o aggiungilo tramite Home Assistant.',
  },
  noReadings: {
    en: 'It sends no measurement that Domaplan can show.',
    fr: 'Il n’envoie aucune mesure que Domaplan puisse afficher.',
    es: 'No envía ninguna lectura que Domaplan pueda mostrar.',
    de: 'Er sendet keinen Messwert, den Domaplan anzeigen kann.',
    it: 'Non invia letture che Domaplan possa mostrare.',
  },
  noRadio: {
    en: 'The Bluetooth search could not start. Turn Bluetooth off and on, and try again.',
    fr: 'La recherche Bluetooth n’a pas pu démarrer. Désactivez et réactivez le Bluetooth, puis réessayez.',
    es: 'No se ha podido iniciar la búsqueda. Desactiva y activa el Bluetooth y vuelve a intentarlo.',
    de: 'Die Bluetooth-Suche ließ sich nicht starten. Schalte Bluetooth aus und ein und versuche es erneut.',
    it: 'Impossibile avviare la ricerca. Spegni e riaccendi il Bluetooth, poi riprova.',
  },
} satisfies Record<string, Localized>;
