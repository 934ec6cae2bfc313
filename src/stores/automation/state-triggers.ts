import type { Scenario } from '@domaplan/records';

import type { DeviceValues } from '@/domain/devices/capabilities';
import type { Wish } from '@/domain/devices/wish';
import { affects, echoTime, isObeying } from '@/domain/scenarios/echo';
import { holds, readTrigger, type StateTrigger, type Subject, subjectValue } from '@/domain/scenarios/trigger';
import type { Unsubscribe } from '@/lib/emitter';

import type { Home } from '../home';

type Watcher = { scenarioId: string; trigger: StateTrigger };

/** `values` is null until a reading has set the baseline. */
type Watch = { bySubject: Map<Subject, Watcher[]>; values: DeviceValues | null };

/** A command of this phone's own scenarios, whose effects fire nothing. */
type Expected = { wish: Wish; until: number };

/** Calls `onMet` when a condition turns from false to true. A change costs only as much as the triggers that watch it. */
export function watchStateTriggers(
  { records, states, commands }: Home,
  onMet: (scenarioId: string) => void,
): Unsubscribe {
  const watches = new Map<string, Watch>();
  const expected = new Map<string, Expected[]>();

  function freshValues(deviceId: string): DeviceValues | null {
    const { fresh, reported } = states.get(deviceId);
    return fresh ? reported : null;
  }

  function stillExpected(deviceId: string): Expected[] {
    return expected.get(deviceId)?.filter(({ until }) => Date.now() < until) ?? [];
  }

  function index(scenarios: readonly Scenario[]): void {
    watches.clear();
    for (const scenario of scenarios) {
      const trigger = readTrigger(scenario.trigger);
      if (trigger?.type !== 'state') continue;
      const { deviceId, control } = trigger;
      const watch: Watch = watches.get(deviceId) ?? { bySubject: new Map(), values: freshValues(deviceId) };
      const watchers = watch.bySubject.get(control) ?? [];
      watchers.push({ scenarioId: scenario.id, trigger });
      watch.bySubject.set(control, watchers);
      watches.set(deviceId, watch);
    }
  }

  function compare(deviceId: string): void {
    const watch = watches.get(deviceId);
    if (!watch) return;
    const before = watch.values;
    const after = freshValues(deviceId);
    watch.values = after;
    if (!before || !after) return;
    for (const [subject, watchers] of watch.bySubject) {
      const was = subjectValue(before, subject);
      const is = subjectValue(after, subject);
      if (was === is || was === undefined || is === undefined) continue;
      if (stillExpected(deviceId).some(({ wish }) => affects(wish, subject) && isObeying(wish, before, after)))
        continue;
      for (const { scenarioId, trigger } of watchers) if (holds(trigger, is) && !holds(trigger, was)) onMet(scenarioId);
    }
  }

  index(records.view.getState().scenarios);
  const subscriptions = [
    records.view.subscribe(({ scenarios }, previous) => scenarios !== previous.scenarios && index(scenarios)),
    states.subscribeAll(compare),
    commands.onSent(({ deviceId, origin, ...wish }) => {
      // Once a person has taken over, what the device does is their doing.
      if (origin !== 'scenario') expected.delete(deviceId);
      else expected.set(deviceId, [...stillExpected(deviceId), { wish, until: Date.now() + echoTime(wish) }]);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
