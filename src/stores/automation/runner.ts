import type { Scenario } from '@domaplan/records';

import { HOURLY_CAP, isCapped, isTooSoon } from '@/domain/scenarios/pace';
import { obstacleOf } from '@/domain/scenarios/scenario';

import type { Wakefulness } from '../devices/wakefulness';
import type { Home } from '../home';
import { openRunLog, type RunLog } from './run-log';
import { type FailedAction, sendActions } from './send-actions';
import { watchStateTriggers } from './state-triggers';
import { watchTimeTriggers } from './time-triggers';

/** A week's worth, in case the clock is set back by days. */
const SLOTS_KEPT = 8;

/** `ran` is false for a scenario that is gone, has no actions or is locked. */
export type RunResult = { ran: boolean; failed: FailedAction[] };

/** Runs the scenarios of one home, by hand and by their triggers. */
export type Runner = {
  /** What a scenario's `runsOn` calls this phone. */
  phoneId: string;
  runs: RunLog['state'];
  run(scenarioId: string): Promise<RunResult>;
  dispose(): void;
};

export type RunnerOptions = {
  phoneId: string;
  isAllowed(): boolean;
  onTriggeredRun?(scenario: Scenario, failed: FailedAction[]): void;
};

export const NOT_RUN: RunResult = { ran: false, failed: [] };

export function createRunner(home: Home, wakefulness: Wakefulness, options: RunnerOptions): Runner {
  const { phoneId, isAllowed, onTriggeredRun } = options;
  const log = openRunLog(home.storage);
  const underWay = new Map<string, Promise<RunResult>>();
  const find = (id: string): Scenario | undefined =>
    home.records.view.getState().scenarios.find((each) => each.id === id);

  async function perform({ id, actions }: Scenario): Promise<RunResult> {
    log.note(id, { lastRunAt: Date.now(), failedIds: [] });
    const release = wakefulness.hold();
    const failed = await sendActions(home.commands, actions);
    release();
    underWay.delete(id);
    log.note(id, { failedIds: failed.map(({ deviceId }) => deviceId) });
    return { ran: true, failed };
  }

  async function run(scenarioId: string): Promise<RunResult> {
    const scenario = find(scenarioId);
    if (!scenario?.actions.length || !isAllowed()) return NOT_RUN;
    // A second press joins the run that is under way.
    const running = underWay.get(scenarioId) ?? perform(scenario);
    underWay.set(scenarioId, running);
    return running;
  }

  function isArmed(scenario: Scenario): boolean {
    const { links } = home.connections.state.getState();
    return (
      scenario.enabled &&
      isAllowed() &&
      obstacleOf(scenario, home.records.view.getState().deviceById, phoneId) === null &&
      // A phone on which none of the devices is set up leaves the scenario to the others.
      scenario.actions.some(({ deviceId }) => links.has(deviceId))
    );
  }

  function fire(scenarioId: string, slotKey?: string): void {
    const scenario = find(scenarioId);
    if (!scenario || !isArmed(scenario)) return;
    const now = Date.now();
    const { lastRunAt = 0, triggeredAt = [], slots = [] } = log.state.getState()[scenarioId] ?? {};
    if (isTooSoon(lastRunAt, now) || isCapped(triggeredAt, now) || (slotKey && slots.includes(slotKey))) return;
    // Noted before anything is sent, so that a restart cannot fire it again.
    log.note(scenarioId, {
      triggeredAt: [...triggeredAt, now].slice(-HOURLY_CAP),
      slots: slotKey ? [...slots, slotKey].slice(-SLOTS_KEPT) : slots,
    });
    void run(scenarioId).then(({ failed }) => onTriggeredRun?.(scenario, failed));
  }

  const watches = [watchTimeTriggers(home, wakefulness, fire), watchStateTriggers(home, fire)];
  return { phoneId, run, runs: log.state, dispose: () => watches.forEach((stop) => stop()) };
}
