import type { Scenario } from '@domaplan/records';
import { z } from 'zod';

import { allows } from '@/domain/premium/gate';
import { i18n } from '@/lib/i18n';
import { type KeyValueStorage, readJson, writeCache } from '@/lib/storage';
import type { Services } from '@/services/services';

import type { Wakefulness } from '../devices/wakefulness';
import type { Entitlement } from '../entitlement/entitlement';
import type { Home } from '../home';
import type { Homes, HomesState } from '../homes';
import { failedDevicesMessage } from './run-message';
import { createRunner, NOT_RUN, type Runner, type RunnerOptions, type RunResult } from './runner';
import type { FailedAction } from './send-actions';

/** Runs the owner's scenarios with premium, and the demo's always. */
export type Automation = {
  /** Runs a scenario now, whether or not its trigger is on. Never rejects. */
  run(home: Home, scenarioId: string): Promise<RunResult>;
  runnerOf(home: Home): Pick<Runner, 'phoneId' | 'runs'>;
  /** Asks for permission to notify, once on this phone and never from the demo. */
  offerNotifications(home: Home): void;
};

type AutomationOptions = {
  services: Pick<Services, 'notifier' | 'newId' | 'secrets'>;
  wakefulness: Wakefulness;
  phoneStorage: KeyValueStorage;
  homes: Pick<Homes, 'state'>;
  entitlement: Pick<Entitlement, 'state'>;
};

const PHONE_ID_KEY = 'automation.phone-id';
const ASKED_KEY = 'automation/asked-to-notify';

export function createAutomation(options: AutomationOptions): Automation {
  const { services, wakefulness, phoneStorage, homes, entitlement } = options;
  const { notifier, newId, secrets } = services;
  const runners = new WeakMap<Home, Runner>();
  const notificationIds = new Map<string, string>();
  const storedPhoneId = readJson(phoneStorage, PHONE_ID_KEY, z.string());
  let phoneId = storedPhoneId ?? newId();

  /** A system backup carries the storage to a new phone, but not the secure store. Two phones of one id would both water. */
  async function claimPhoneId(): Promise<void> {
    if (storedPhoneId !== undefined) {
      if ((await secrets.get(PHONE_ID_KEY)) === storedPhoneId) return;
      phoneId = newId();
      for (const home of homesOf(homes.state.getState())) {
        runners.get(home)?.dispose();
        runners.delete(home);
        runnerOf(home);
      }
    }
    writeCache(phoneStorage, PHONE_ID_KEY, phoneId);
    await secrets.set(PHONE_ID_KEY, phoneId);
  }

  /** Replaces the scenario's previous notification, so that a busy door does not fill the list. */
  async function notify({ records }: Home, { id, name }: Scenario, failed: FailedAction[]): Promise<void> {
    const failedIds = failed.map(({ deviceId }) => deviceId);
    const body =
      failedDevicesMessage(failedIds, records.view.getState().deviceById) ?? i18n.t('scenarios.run.triggered');
    const previous = notificationIds.get(id);
    if (previous) await notifier.cancel(previous);
    const raised = await notifier.schedule(name, body, new Date());
    if (raised) notificationIds.set(id, raised);
  }

  function optionsFor(home: Home): RunnerOptions {
    const isDemo = home === homes.state.getState().demo;
    return {
      phoneId,
      isAllowed: () => allows('scenarios', { premium: entitlement.state.getState().premium, isDemo, deviceCount: 0 }),
      onTriggeredRun: isDemo ? undefined : (scenario, failed) => void notify(home, scenario, failed),
    };
  }

  function runnerOf(home: Home): Runner {
    const runner = runners.get(home) ?? createRunner(home, wakefulness, optionsFor(home));
    runners.set(home, runner);
    return runner;
  }

  const homesOf = ({ owner, demo }: HomesState): Home[] => (demo ? [owner, demo] : [owner]);
  const isOpen = (home: Home): boolean => homesOf(homes.state.getState()).includes(home);

  homesOf(homes.state.getState()).forEach(runnerOf);
  // The secure store is closed until the phone's first unlock; the next launch tries again.
  claimPhoneId().catch(() => undefined);
  homes.state.subscribe((current, previous) => {
    for (const home of homesOf(previous)) if (!isOpen(home)) runners.get(home)?.dispose();
    homesOf(current).forEach(runnerOf);
  });

  return {
    runnerOf,
    run: async (home, scenarioId) => (isOpen(home) ? runnerOf(home).run(scenarioId) : NOT_RUN),
    offerNotifications: (home) => {
      if (home !== homes.state.getState().owner || phoneStorage.getString(ASKED_KEY)) return;
      writeCache(phoneStorage, ASKED_KEY, true);
      void notifier.askPermission();
    },
  };
}
