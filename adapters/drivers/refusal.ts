import { DriverFailure } from '@/services/driver-failure';

const LONGEST_REASON = 200;

/** A refusal that passes on the far end's own reason. */
export function refusedBy(who: string, message: string): DriverFailure {
  const reason = message.slice(0, LONGEST_REASON).replace(/\.$/, '');
  const advice = {
    en: `${who} refused: “${reason}”. Check the device in its app.`,
    fr: `${who} a refusé : « ${reason} ». Vérifiez l’appareil dans son application.`,
    es: `${who} lo ha rechazado: «${reason}». Revisa el dispositivo en su app.`,
    de: `${who} hat abgelehnt: „${reason}“. Prüfe das Gerät in der zugehörigen App.`,
    it: `${who} ha rifiutato: «${reason}». Controlla il dispositivo nella sua app.`,
  };
  return new DriverFailure('refused', { advice });
}
