import { mdiHubOutline, mdiPlus } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useHomeView } from '@/stores/hooks';

import { PairingFlow } from './flow/pairing-flow';
import { repairStep, type Step } from './flow/steps';
import { usePermitted } from './flow/use-permitted';
import { HubActions } from './hubs/hub-actions';
import { HubCard } from './hubs/hub-card';
import { HaloDisc } from './parts/disc';
import { Headline } from './parts/headline';
import { type Hub, useHubs } from './parts/use-hubs';

export function ConnectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const hubs = useHubs();
  const permitted = usePermitted();
  const [selected, setSelected] = useState<Hub>();
  const [step, setStep] = useState<Step>();
  const linked = hubs.reduce((sum, { deviceCount }) => sum + deviceCount, 0);
  const waiting = useHomeView((view) => view.devices.length) - linked;
  const closeSheet = (): void => setSelected(undefined);

  function start({ definition }: Hub, first: Step): void {
    closeSheet();
    void permitted(definition.integration, first).then(setStep);
  }

  const list = (
    <Screen
      title={t('pairing.connections.title')}
      footer={
        <Button icon={mdiPlus} label={t('pairing.connections.add')} onPress={() => setStep({ name: 'integration' })} />
      }
    >
      <ScreenScroll className={hubs.length > 0 ? 'gap-3' : 'pt-12'}>
        {hubs.length === 0 && (
          <Headline title={t('pairing.connections.empty')} message={t('pairing.connections.emptyMessage')}>
            <HaloDisc icon={mdiHubOutline} tint="accent" />
          </Headline>
        )}
        {waiting > 0 && <Notice level="warning" message={t('pairing.connections.waiting', { count: waiting })} />}
        {hubs.map((hub) => (
          <HubCard
            key={hub.connection.id}
            hub={hub}
            onPress={() => setSelected(hub)}
            onRepair={() => start(hub, repairStep(hub.definition, hub.connection))}
          />
        ))}
        {hubs.length > 0 && (
          <Text variant="caption" className="px-1">
            {t('pairing.signIn.private')}
          </Text>
        )}
      </ScreenScroll>
    </Screen>
  );

  return (
    <>
      {step ? <PairingFlow goal={{ type: 'connect' }} first={step} onExit={() => setStep(undefined)} /> : list}
      <Sheet visible={selected !== undefined} title={selected?.connection.name ?? ''} onClose={closeSheet}>
        {selected && <HubActions hub={selected} onStep={(first) => start(selected, first)} onClose={closeSheet} />}
      </Sheet>
    </>
  );
}
