import type { Localized } from '@/lib/languages';

export const TEXTS = {
  title: {
    en: 'Camera by address',
    fr: 'Caméra par adresse',
    es: 'Cámara por dirección',
    de: 'Kamera per Adresse',
    it: 'Telecamera tramite indirizzo',
  },
  description: {
    en: 'Snapshot, MJPEG or HLS',
    fr: 'Instantané, MJPEG ou HLS',
    es: 'Instantánea, MJPEG o HLS',
    de: 'Einzelbild, MJPEG oder HLS',
    it: 'Istantanea, MJPEG o HLS',
  },
  address: { en: 'Address', fr: 'Adresse', es: 'Dirección', de: 'Adresse', it: 'Indirizzo' },
  addressHelp: {
    en: 'The camera’s manual gives the address of its snapshot or stream.',
    fr: 'Le manuel de la caméra indique l’adresse de son instantané ou de son flux.',
    es: 'El manual de la cámara indica la dirección de su instantánea o de su vídeo.',
    de: 'Die Adresse von Einzelbild oder Stream steht im Handbuch der Kamera.',
    it: 'Il manuale della telecamera indica l’indirizzo dell’istantanea o del flusso.',
  },
  username: { en: 'User name', fr: 'Identifiant', es: 'Usuario', de: 'Benutzername', it: 'Nome utente' },
  password: { en: 'Password', fr: 'Mot de passe', es: 'Contraseña', de: 'Passwort', it: 'Password' },
  rtsp: {
    en: 'Domaplan does not play RTSP. Add this camera through Home Assistant.',
    fr: 'Domaplan ne lit pas le RTSP. Ajoutez cette caméra via Home Assistant.',
    es: 'Domaplan no reproduce RTSP. Añade esta cámara a través de Home Assistant.',
    de: 'Domaplan spielt kein RTSP ab. Füge diese Kamera über Home Assistant hinzu.',
    it: 'Domaplan non riproduce RTSP. Aggiungi questa telecamera tramite Home Assistant.',
  },
  noPicture: {
    en: 'This address gives no picture. Enter that of the snapshot or stream, not of the camera’s web page.',
    fr: 'Cette adresse ne donne pas d’image. Saisissez celle de l’instantané ou du flux, pas celle de la page web.',
    es: 'Esta dirección no da imagen. Escribe la de la instantánea o el vídeo, no la de la página web.',
    de: 'Diese Adresse liefert kein Bild. Gib die Adresse des Einzelbilds oder Streams ein, nicht die der Webseite.',
    it: 'Questo indirizzo non fornisce immagini. Inserisci quello dell’istantanea o del flusso, non della pagina web.',
  },
  wrongLogin: {
    en: 'The camera refused the login. Check its user name and password.',
    fr: 'La caméra a refusé l’accès. Vérifiez l’identifiant et le mot de passe.',
    es: 'La cámara ha rechazado el acceso. Revisa el usuario y la contraseña.',
    de: 'Die Kamera hat die Anmeldung abgelehnt. Prüfe Benutzername und Passwort.',
    it: 'La telecamera ha rifiutato l’accesso. Controlla nome utente e password.',
  },
  digestStream: {
    en: 'This stream needs a Digest login, which the player doesn’t support. Use the camera’s snapshot or MJPEG address.',
    fr: 'Ce flux exige une authentification Digest, que le lecteur ne gère pas. Utilisez l’adresse de l’instantané ou du MJPEG.',
    es: 'Este vídeo exige autenticación Digest, que el reproductor no admite. Usa la dirección de la instantánea o del MJPEG.',
    de: 'Dieser Stream verlangt eine Digest-Anmeldung, die der Player nicht unterstützt. Nimm die Einzelbild- oder MJPEG-Adresse.',
    it: 'Questo flusso richiede l’autenticazione Digest, che il lettore non gestisce. Usa l’indirizzo dell’istantanea o MJPEG.',
  },
} satisfies Record<string, Localized>;
