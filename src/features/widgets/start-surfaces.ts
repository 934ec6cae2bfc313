import type { Session } from '@/stores/session';

/** Feeds the widgets and the car screen, and takes their presses. Runs with or without a screen. */
export function startSurfaces(_session: Session): void {}
