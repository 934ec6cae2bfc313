import type { Localized } from '@/lib/languages';

export const TEXTS = {
  title: {
    en: 'Home Assistant',
    fr: 'Home Assistant',
    es: 'Home Assistant',
    de: 'Home Assistant',
    it: 'Home Assistant',
  },
  description: {
    en: 'Every device on your hub, whatever its brand',
    fr: 'Tous les appareils de votre hub, toutes marques',
    es: 'Todos los dispositivos de tu hub, de cualquier marca',
    de: 'Alle Geräte deines Hubs, egal welcher Marke',
    it: 'Tutti i dispositivi del tuo hub, di ogni marca',
  },
  address: { en: 'Address', fr: 'Adresse', es: 'Dirección', de: 'Adresse', it: 'Indirizzo' },
  token: {
    en: 'Access token',
    fr: 'Jeton d’accès',
    es: 'Token de acceso',
    de: 'Zugriffstoken',
    it: 'Token di accesso',
  },
  tokenHelp: {
    en: 'In Home Assistant, open your profile, then Security, and create a long-lived access token.',
    fr: 'Dans Home Assistant, ouvrez votre profil, puis Sécurité, et créez un jeton d’accès longue durée.',
    es: 'En Home Assistant, abre tu perfil, luego Seguridad, y crea un token de acceso de larga duración.',
    de: 'Öffne in Home Assistant dein Profil, dann Sicherheit, und erstelle ein langlebiges Zugriffstoken.',
    it: 'In Home Assistant apri il tuo profilo, poi Sicurezza, e crea un token di accesso a lunga durata.',
  },
  remoteAddress: {
    en: 'Away from home',
    fr: 'Hors de chez vous',
    es: 'Fuera de casa',
    de: 'Von unterwegs',
    it: 'Fuori casa',
  },
  remoteAddressHelp: {
    en: 'The https address at which your hub answers from outside, if it has one.',
    fr: 'L’adresse https à laquelle votre hub répond depuis l’extérieur, s’il en a une.',
    es: 'La dirección https en la que tu hub responde desde fuera, si tiene una.',
    de: 'Die https-Adresse, unter der dein Hub von außen erreichbar ist, falls er eine hat.',
    it: 'L’indirizzo https a cui il tuo hub risponde dall’esterno, se ne ha uno.',
  },
  noHub: {
    en: 'No Home Assistant answers at this address. Use the one in your browser, with its port (usually 8123), on the same network.',
    fr: 'Aucun Home Assistant ne répond à cette adresse. Utilisez celle de votre navigateur, avec son port (souvent 8123), sur le même réseau.',
    es: 'Ningún Home Assistant responde en esta dirección. Usa la de tu navegador, con su puerto (normalmente 8123), en la misma red.',
    de: 'Unter dieser Adresse antwortet kein Home Assistant. Nimm die aus deinem Browser, samt Port (meist 8123), im selben Netzwerk.',
    it: 'Nessun Home Assistant risponde a questo indirizzo. Usa quello del browser, con la sua porta (di solito 8123), sulla stessa rete.',
  },
  noRemoteHub: {
    en: 'Your hub does not answer at this address. Check it in a browser, or leave it empty.',
    fr: 'Votre hub ne répond pas à cette adresse. Vérifiez-la dans un navigateur ou laissez ce champ vide.',
    es: 'Tu hub no responde en esta dirección. Compruébala en un navegador o deja el campo vacío.',
    de: 'Dein Hub antwortet nicht unter dieser Adresse. Prüfe sie im Browser oder lass das Feld leer.',
    it: 'Il tuo hub non risponde a questo indirizzo. Provalo in un browser o lascia il campo vuoto.',
  },
  otherHub: {
    en: 'Another Home Assistant has your hub’s address on this network, so your token was not sent.',
    fr: 'Sur ce réseau, un autre Home Assistant a l’adresse de votre hub. Votre jeton n’a donc pas été envoyé.',
    es: 'En esta red, otro Home Assistant tiene la dirección de tu hub, así que no se ha enviado tu token.',
    de: 'In diesem Netzwerk hat ein anderer Home Assistant die Adresse deines Hubs. Dein Token wurde nicht gesendet.',
    it: 'Su questa rete un altro Home Assistant ha l’indirizzo del tuo hub, quindi il token non è stato inviato.',
  },
  wrongToken: {
    en: 'Home Assistant refused this token. Paste all of it, or create a new one in your profile.',
    fr: 'Home Assistant a refusé ce jeton. Collez-le en entier ou créez-en un autre dans votre profil.',
    es: 'Home Assistant ha rechazado este token. Pégalo entero o crea uno nuevo en tu perfil.',
    de: 'Home Assistant hat dieses Token abgelehnt. Füge es vollständig ein oder erstelle im Profil ein neues.',
    it: 'Home Assistant ha rifiutato questo token. Incollalo per intero o creane uno nuovo nel tuo profilo.',
  },
  revokedToken: {
    en: 'Home Assistant no longer accepts the token. Create a new one, and enter it under Hubs and accounts.',
    fr: 'Home Assistant n’accepte plus le jeton. Créez-en un autre et saisissez-le dans Hubs et comptes.',
    es: 'Home Assistant ya no acepta el token. Crea uno nuevo e introdúcelo en Hubs y cuentas.',
    de: 'Home Assistant nimmt das Token nicht mehr an. Erstelle ein neues und gib es unter Hubs und Konten ein.',
    it: 'Home Assistant non accetta più il token. Creane uno nuovo e inseriscilo in Hub e account.',
  },
  readOnly: {
    en: 'This Home Assistant user may not do that. Connect with the token of a user who may.',
    fr: 'Cet utilisateur Home Assistant n’a pas ce droit. Utilisez le jeton d’un utilisateur autorisé.',
    es: 'Este usuario de Home Assistant no tiene permiso. Usa el token de un usuario que lo tenga.',
    de: 'Dieser Home-Assistant-Benutzer darf das nicht. Nimm das Token eines berechtigten Benutzers.',
    it: 'Questo utente di Home Assistant non ha il permesso. Usa il token di un utente autorizzato.',
  },
  unavailable: {
    en: 'Home Assistant can’t reach this device. Check that it has power.',
    fr: 'Home Assistant ne parvient pas à joindre cet appareil. Vérifiez qu’il est alimenté.',
    es: 'Home Assistant no llega a este dispositivo. Comprueba que tiene corriente.',
    de: 'Home Assistant erreicht dieses Gerät nicht. Prüfe, ob es Strom hat.',
    it: 'Home Assistant non raggiunge questo dispositivo. Controlla che sia alimentato.',
  },
} satisfies Record<string, Localized>;

export function refusedBecause(reason: string): Localized {
  return {
    en: `Home Assistant refused: “${reason}”. Check the device there.`,
    fr: `Home Assistant a refusé : « ${reason} ». Vérifiez-y l’appareil.`,
    es: `Home Assistant lo ha rechazado: «${reason}». Revisa allí el dispositivo.`,
    de: `Home Assistant hat abgelehnt: „${reason}“. Prüfe das Gerät dort.`,
    it: `Home Assistant ha rifiutato: «${reason}». Controlla lì il dispositivo.`,
  };
}
