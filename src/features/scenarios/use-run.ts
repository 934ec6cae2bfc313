import type { Scenario } from '@domaplan/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremiumGate } from '@/components/premium/use-premium';
import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import { entranceOpenedBy } from '@/domain/scenarios/scenario';
import { haptics } from '@/lib/haptics';
import { failedDevicesMessage } from '@/stores/automation/run-message';
import { useHome, useSession } from '@/stores/hooks';

/** The props of a scenario's Run button, which tells how the run went. */
export function useRun({ id, name, actions }: Scenario): { busy: boolean; onPress: () => void } {
  const { t } = useTranslation();
  const home = useHome();
  const { automation } = useSession();
  const gate = usePremiumGate();
  const [busy, setBusy] = useState(false);

  async function run(): Promise<void> {
    const { deviceById } = home.records.view.getState();
    const entrance = entranceOpenedBy(actions, deviceById);
    const question = entrance && {
      title: t('scenarios.run.ask', { name }),
      message: t('scenarios.opensEntrance', { name: entrance.name }),
      action: t('scenarios.run.now'),
    };
    if (question && !(await confirm(question))) return;
    setBusy(true);
    const { ran, failed } = await automation.run(home, id);
    setBusy(false);
    if (!ran) return;
    const problem = failedDevicesMessage(
      failed.map(({ deviceId }) => deviceId),
      deviceById,
    );
    if (!problem) haptics.success();
    showToast({ message: problem ?? t('scenarios.run.done', { name }), isError: problem !== null });
  }

  return { busy, onPress: () => gate('scenarios', () => void run()) };
}
