import { dequal } from 'dequal';

import type { Unsubscribe } from '@/lib/emitter';
import type { CarScreen, CarView } from '@/services/car-screen';
import type { Session } from '@/stores/session';

import { followOwnerHome, ownerHome, ownerMayUse } from '../owner-home';
import { areOutOfReach, carEntries, type CarEntry, carView, idOf } from './car-grid';
import { pressFavorite, pressScenario, tellOutOfReach } from './car-presses';

/** Serves one car for as long as it is connected. */
function serve(session: Session, car: CarScreen): Unsubscribe {
  const isAllowed = (): boolean => ownerMayUse(session, 'car');
  const currentEntries = (): CarEntry[] => (isAllowed() ? carEntries(ownerHome(session), car.maxItems) : []);
  let shown: CarView | undefined;
  let wasOutOfReach = false;

  function redraw(): void {
    const home = ownerHome(session);
    const entries = currentEntries();
    const view = carView(home, isAllowed() ? entries : 'locked');
    if (!dequal(view, shown)) car.show(view);
    shown = view;
    const isOutOfReach = areOutOfReach(home, entries);
    if (isOutOfReach && !wasOutOfReach) tellOutOfReach(car);
    wasOutOfReach = isOutOfReach;
  }

  function press(itemId: string): void {
    const entry = currentEntries().find((each) => idOf(each) === itemId);
    if (entry) void ('device' in entry ? pressFavorite(session, car, entry) : pressScenario(session, car, entry));
  }

  const stops = [session.wakefulness.hold(), followOwnerHome(session, redraw), car.onPress(press)];
  redraw();
  return () => stops.forEach((stop) => stop());
}

export function startCarScreen(session: Session, car: CarScreen): void {
  let stopServing: Unsubscribe | undefined;
  car.onConnection((connected) => {
    stopServing?.();
    stopServing = connected ? serve(session, car) : undefined;
  });
}
