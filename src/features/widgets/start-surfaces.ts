import type { Session } from '@/stores/session';

import { startCarScreen } from './car/start-car-screen';
import { createWidgetFeed } from './widget-feed';

/** Feeds the widgets and the car screen, and takes their presses. Runs with or without a screen. */
export function startSurfaces(session: Session): void {
  const { widgets, car } = session.services;
  widgets.start(createWidgetFeed(session));
  if (car) startCarScreen(session, car);
}
