import { type Device, DEVICE_KINDS } from '@domaplan/records';
import { mdiFloorPlan, mdiMapMarkerOutline, mdiRenameOutline, mdiSwapHorizontal, mdiSwapVertical } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { GoneScreen } from '@/components/devices/gone-screen';
import { kindName, kindOf } from '@/components/devices/kinds';
import { areaOptions, useAreas } from '@/components/devices/use-areas';
import { useEdit } from '@/components/feedback/use-edit';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { NameSheet } from '@/components/ui/name-sheet';
import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { areaIdOf, moveToArea } from '@/domain/devices/areas';
import { type ScreenProps, useAppNavigation } from '@/lib/navigation';
import { useDevice, useHome } from '@/stores/hooks';

import { DeleteRow } from './delete-row';

function IdentityRows({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const edit = useEdit();
  const [asking, setAsking] = useState<'name' | 'kind' | null>(null);
  const save = (fields: Partial<Device>): boolean => edit([{ type: 'device', id: device.id, fields }]) !== null;
  const close = (): void => setAsking(null);
  const { icon, tint } = kindOf(device);
  const travels = device.capabilities.includes('position') || device.capabilities.includes('move');
  return (
    <>
      <RowGroup>
        <Row icon={mdiRenameOutline} label={t('common.name')} value={device.name} onPress={() => setAsking('name')} />
        <Row
          icon={icon}
          tint={tint}
          label={t('devices.edit.kind')}
          value={kindName(device.kind)}
          onPress={() => setAsking('kind')}
        />
        {(travels || device.inverted) && (
          <SwitchRow
            icon={mdiSwapVertical}
            tint="tintSensor"
            label={t('devices.edit.invert')}
            detail={t('devices.edit.invertHint')}
            on={device.inverted}
            onChange={(inverted) => save({ inverted })}
          />
        )}
      </RowGroup>
      <NameSheet
        visible={asking === 'name'}
        title={t('common.rename')}
        name={device.name}
        onSave={(name) => save({ name })}
        onClose={close}
      />
      <ChoiceSheet
        visible={asking === 'kind'}
        title={t('devices.edit.kind')}
        options={DEVICE_KINDS.map((kind) => ({
          value: kind,
          label: kindName(kind),
          icon: kindOf({ kind }).icon,
          tint: kindOf({ kind }).tint,
        }))}
        value={device.kind}
        onChoose={(kind) => save({ kind })}
        onClose={close}
      />
    </>
  );
}

function PlaceRows({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { records } = useHome();
  const edit = useEdit();
  const [isChoosing, setChoosing] = useState(false);
  const options = [...areaOptions(useAreas()), { value: null, label: t('devices.noArea') }];
  const areaId = areaIdOf(device);

  function move(chosenId: string | null): void {
    if (chosenId === areaId) return;
    const view = records.view.getState();
    const area = view.areaById.get(chosenId ?? '');
    const undo = edit(moveToArea(view, device, area));
    if (!undo || !area) return;
    const action = { label: t('common.undo'), onPress: () => void edit(undo) };
    showToast({ message: t('devices.edit.moved', { name: area.name }), action });
  }

  return (
    <>
      <RowGroup title={t('devices.edit.where')}>
        <Row
          icon={mdiFloorPlan}
          tint="tintIrrigation"
          label={t('devices.edit.area')}
          value={options.find(({ value }) => value === areaId)?.label}
          onPress={() => setChoosing(true)}
        />
        <Row
          icon={mdiMapMarkerOutline}
          tint="tintThermostat"
          label={t(device.position ? 'devices.edit.move' : 'devices.edit.place')}
          onPress={() => navigation.navigate('PlaceDevice', { deviceId: device.id })}
        />
      </RowGroup>
      <ChoiceSheet
        visible={isChoosing}
        title={t('devices.edit.area')}
        options={options}
        value={areaId}
        onChoose={move}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

function HardwareRows({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { connections, drivers } = useHome();
  const connection = useStore(connections.state, (state) =>
    state.connections.find(({ id }) => id === state.links.get(device.id)?.connectionId),
  );
  return (
    <RowGroup title={t('devices.edit.hardware')} note={t('devices.edit.replaceHint')}>
      {connection && (
        <Row
          icon={drivers.find(({ id }) => id === connection.driverId)?.icon}
          tint="tintMower"
          label={t('devices.edit.connection')}
          detail={connection.name}
          onPress={() => navigation.navigate('Connections')}
        />
      )}
      <Row
        icon={mdiSwapHorizontal}
        tint="tintCamera"
        label={t('devices.edit.replace')}
        onPress={() => navigation.navigate('AddDevice', { replaces: device.id })}
      />
    </RowGroup>
  );
}

/** Each row saves its own field at once, so that no other phone's edit is written over. */
export function DeviceEditScreen({ route }: ScreenProps<'DeviceEdit'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice(route.params.deviceId);
  if (!device) return <GoneScreen list="Devices" />;
  return (
    <Screen title={t('devices.edit.title')} subtitle={device.name}>
      <ScreenScroll>
        <IdentityRows device={device} />
        <PlaceRows device={device} />
        <HardwareRows device={device} />
        <RowGroup>
          <DeleteRow device={device} />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
