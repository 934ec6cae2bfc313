import { mdiPlus } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '@/components/illustrations/illustration';
import { Button } from '@/components/ui/button';
import { Column, Columns } from '@/components/ui/columns';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useHasTwoColumns } from '@/lib/layout';
import type { DriverDefinition } from '@/services/device-driver';
import { useHome, useHomeView } from '@/stores/hooks';

import { PairingFlow } from './flow/pairing-flow';
import { integrationStep, repairStep, type Step } from './flow/steps';
import { usePermitted } from './flow/use-permitted';
import { HubActions } from './hubs/hub-actions';
import { HubCard } from './hubs/hub-card';
import { DriverRows } from './parts/driver-rows';
import { Headline } from './parts/headline';
import { PrivacyNote } from './parts/privacy-note';
import { type Hub, useHubs } from './parts/use-hubs';

export function ConnectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useHasTwoColumns();
  const hubs = useHubs();
  const unusedDrivers = useHome().drivers.filter((driver) => hubs.every(({ definition }) => definition !== driver));
  const permitted = usePermitted();
  const [selected, setSelected] = useState<Hub>();
  const [step, setStep] = useState<Step>();
  const linked = hubs.reduce((sum, { devices }) => sum + devices.length, 0);
  const waiting = useHomeView((view) => view.devices.length) - linked;
  const closeSheet = (): void => setSelected(undefined);

  function start(definition: DriverDefinition, first: Step): void {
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
      <ScreenScroll className={hasTwoColumns && unusedDrivers.length > 0 ? 'max-w-[1040px]' : undefined}>
        <Columns>
          <Column>
            {hubs.length === 0 && (
              <Headline title={t('pairing.connections.empty')} message={t('pairing.connections.emptyMessage')}>
                <Illustration name="hub" />
              </Headline>
            )}
            <View className="gap-3">
              {waiting > 0 && <Notice level="warning" message={t('pairing.connections.waiting', { count: waiting })} />}
              {hubs.map((hub) => (
                <HubCard
                  key={hub.connection.id}
                  hub={hub}
                  onPress={() => setSelected(hub)}
                  onRepair={() => start(hub.definition, repairStep(hub.definition, hub.connection))}
                />
              ))}
              <PrivacyNote />
            </View>
          </Column>
          {unusedDrivers.length > 0 && (
            <Column>
              <DriverRows
                title={t('pairing.connections.available')}
                definitions={unusedDrivers}
                onSelect={(driver) => start(driver, integrationStep([driver], driver.integration))}
              />
            </Column>
          )}
        </Columns>
      </ScreenScroll>
    </Screen>
  );

  return (
    <>
      {step ? <PairingFlow goal={{ type: 'connect' }} first={step} onExit={() => setStep(undefined)} /> : list}
      <Sheet visible={selected !== undefined} title={selected?.connection.name ?? ''} onClose={closeSheet}>
        {selected && (
          <HubActions hub={selected} onStep={(first) => start(selected.definition, first)} onClose={closeSheet} />
        )}
      </Sheet>
    </>
  );
}
