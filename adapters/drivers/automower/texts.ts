import type { Localized } from '@/lib/languages';

const TITLE = 'Husqvarna Automower';
const PORTAL = 'developer.husqvarnagroup.cloud';

export const TEXTS = {
  title: { en: TITLE, fr: TITLE, es: TITLE, de: TITLE, it: TITLE },
  description: {
    en: 'Robot mowers with Automower Connect',
    fr: 'Robots tondeuses avec Automower Connect',
    es: 'Robots cortacésped con Automower Connect',
    de: 'Mähroboter mit Automower Connect',
    it: 'Robot tosaerba con Automower Connect',
  },
  key: {
    en: 'Application key',
    fr: 'Clé d’application',
    es: 'Clave de aplicación',
    de: 'Anwendungsschlüssel',
    it: 'Chiave dell’applicazione',
  },
  keyHelp: {
    en: `Sign in at ${PORTAL} with your Automower account, create an application, and connect the Authentication and Automower Connect APIs to it.`,
    fr: `Connectez-vous sur ${PORTAL} avec votre compte Automower, créez une application et reliez-y les API Authentication et Automower Connect.`,
    es: `Entra en ${PORTAL} con tu cuenta de Automower, crea una aplicación y conéctale las API Authentication y Automower Connect.`,
    de: `Melde dich auf ${PORTAL} mit deinem Automower-Konto an, erstelle eine Anwendung und verbinde sie mit den APIs Authentication und Automower Connect.`,
    it: `Accedi a ${PORTAL} con il tuo account Automower, crea un’applicazione e collegala alle API Authentication e Automower Connect.`,
  },
  secret: {
    en: 'Application secret',
    fr: 'Secret d’application',
    es: 'Secreto de aplicación',
    de: 'Geheimer Schlüssel',
    it: 'Segreto dell’applicazione',
  },
  wrongLogin: {
    en: `Husqvarna refused the key or the secret. Copy both again from ${PORTAL}.`,
    fr: `Husqvarna a refusé la clé ou le secret. Recopiez les deux depuis ${PORTAL}.`,
    es: `Husqvarna ha rechazado la clave o el secreto. Copia ambos de nuevo desde ${PORTAL}.`,
    de: `Husqvarna hat einen der Schlüssel abgelehnt. Kopiere beide erneut von ${PORTAL}.`,
    it: `Husqvarna ha rifiutato la chiave o il segreto. Copiali di nuovo da ${PORTAL}.`,
  },
  apiNotConnected: {
    en: `This key has no access to mowers. Connect the Automower Connect API to it at ${PORTAL}.`,
    fr: `Cette clé n’a pas accès aux tondeuses. Reliez-y l’API Automower Connect sur ${PORTAL}.`,
    es: `Esta clave no tiene acceso a los cortacéspedes. Conéctale la API Automower Connect en ${PORTAL}.`,
    de: `Dieser Schlüssel hat keinen Zugriff auf Mähroboter. Verbinde ihn auf ${PORTAL} mit der Automower Connect API.`,
    it: `Questa chiave non ha accesso ai tosaerba. Collegala all’API Automower Connect su ${PORTAL}.`,
  },
} satisfies Record<string, Localized>;
