import { dataSchemas, type RecordData } from '@domaplan/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEdit } from '@/components/feedback/use-edit';
import { showToast } from '@/components/ui/toast';
import type { HomeView } from '@/domain/records/home-view';
import { cleanName } from '@/domain/records/name';
import { type Draft, editedFields, withActions, withPhone } from '@/domain/scenarios/draft';
import { IDEAS, sketchOf } from '@/domain/scenarios/ideas';
import type { Action } from '@/domain/scenarios/scenario';
import { i18n } from '@/lib/i18n';
import type { RootRoutes } from '@/lib/navigation';
import { useHome, useSession } from '@/stores/hooks';
import type { Records } from '@/stores/records/records';

type Params = RootRoutes['ScenarioEditor'];

const BLANK: Draft = { name: '', actions: [], trigger: null, enabled: true, runsOn: null };

function open({ scenarios, devices }: HomeView, params: Params): { id?: string; opened: Draft } {
  const scenario = scenarios.find(({ id }) => id === params?.scenarioId);
  if (scenario) {
    const { id, name, actions, trigger, enabled, runsOn } = scenario;
    return { id, opened: { name, actions: withActions([], actions), trigger, enabled, runsOn } };
  }
  const idea = IDEAS.find((each) => each === params?.idea);
  return {
    opened: idea ? { ...BLANK, name: i18n.t(`scenarios.ideas.${idea}.name`), ...sketchOf(idea, devices) } : BLANK,
  };
}

/** The view hides these, but their device may yet arrive by sync, or come back by an undo. */
function hiddenActions(records: Records, scenarioId: string): Action[] {
  const stored = records.live().find(({ type, id }) => type === 'scenario' && id === scenarioId);
  const { deviceById } = records.view.getState();
  return (
    dataSchemas.scenario.safeParse(stored?.data).data?.actions.filter(({ deviceId }) => !deviceById.has(deviceId)) ?? []
  );
}

/** `save` and `remove` return whether they succeeded, and say why when they did not. */
type ScenarioRecord = { opened: Draft; isNew: boolean; save(draft: Draft): boolean; remove(): boolean };

export function useScenarioRecord(params: Params): ScenarioRecord {
  const { t } = useTranslation();
  const home = useHome();
  const { automation } = useSession();
  const edit = useEdit();
  const [{ id, opened }] = useState(() => open(home.records.view.getState(), params));

  function fieldsOf(typed: Draft): Partial<RecordData<'scenario'>> {
    const { property, deviceById, scenarios } = home.records.view.getState();
    const tidied = { ...typed, name: cleanName(typed.name), enabled: typed.enabled || typed.trigger === null };
    const draft = withPhone(tidied, deviceById, automation.runnerOf(home).phoneId);
    // One that another phone deleted meanwhile is saved whole, so that the owner's work is not lost.
    if (id === undefined || !scenarios.some((each) => each.id === id)) return { ...draft, propertyId: property?.id };
    return editedFields(opened, draft, hiddenActions(home.records, id));
  }

  return {
    opened,
    isNew: id === undefined,
    save: (draft) => {
      const isSaved = edit([{ type: 'scenario', id: id ?? home.newId(), fields: fieldsOf(draft) }]) !== null;
      if (isSaved && draft.trigger) automation.offerNotifications(home);
      return isSaved;
    },
    remove: () => {
      const undo = id === undefined ? null : edit([{ type: 'scenario', id, fields: null }]);
      if (!undo) return false;
      showToast({
        message: t('scenarios.editor.deleted', { name: opened.name }),
        action: { label: t('common.undo'), onPress: () => edit(undo) },
      });
      return true;
    },
  };
}
