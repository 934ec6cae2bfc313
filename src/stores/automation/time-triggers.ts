import { type Day, dayOf } from '@/domain/energy/calendar';
import type { HomeView } from '@/domain/records/home-view';
import { isOpen, readTrigger, type Slot, slotsOn } from '@/domain/scenarios/trigger';
import type { Unsubscribe } from '@/lib/emitter';

import type { Wakefulness } from '../devices/wakefulness';
import type { Home } from '../home';

/** The clock is read again and again, since one long timer would miss its being set. */
const CHECK_EVERY_MS = 3_000;

type Agenda = { day: Day; view: HomeView; entries: { scenarioId: string; slot: Slot }[] };

function agendaFor(day: Day, view: HomeView, timeZone: string): Agenda {
  const entries = view.scenarios.flatMap(({ id, trigger: stored }) => {
    const trigger = readTrigger(stored);
    return trigger?.type === 'time' ? slotsOn(day, trigger, timeZone).map((slot) => ({ scenarioId: id, slot })) : [];
  });
  return { day, view, entries };
}

/** Calls `onDue` for as long as a slot is open. The first check after waking comes late enough for hubs to connect. */
export function watchTimeTriggers(
  { records }: Home,
  wakefulness: Wakefulness,
  onDue: (scenarioId: string, slotKey: string) => void,
): Unsubscribe {
  let agenda: Agenda | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  function check(): void {
    const view = records.view.getState();
    if (!view.property || view.scenarios.length === 0) return;
    const now = Date.now();
    const day = dayOf(now, view.property.timeZone);
    if (agenda?.day !== day || agenda.view.scenarios !== view.scenarios || agenda.view.property !== view.property) {
      agenda = agendaFor(day, view, view.property.timeZone);
    }
    for (const { scenarioId, slot } of agenda.entries) if (isOpen(slot, now)) onDue(scenarioId, slot.key);
  }

  function follow(awake: boolean): void {
    clearInterval(timer);
    if (awake) timer = setInterval(check, CHECK_EVERY_MS);
  }

  follow(wakefulness.isAwake());
  const unsubscribe = wakefulness.subscribe(follow);
  return () => {
    unsubscribe();
    follow(false);
  };
}
