import type { Device } from '@domaplan/records';
import { mdiCheck, mdiPlus } from '@mdi/js';
import { dequal } from 'dequal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ControlInput } from '@/components/controls/control-input';
import { controlName } from '@/components/controls/words';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { useDismissGuard } from '@/components/ui/dismiss-guard';
import { Text } from '@/components/ui/text';
import { type Control, isControl, offeredControls } from '@/domain/devices/capabilities';
import { isEntrance } from '@/domain/devices/condition';
import { fitWish, type Wish } from '@/domain/devices/wish';
import { startingValue } from '@/domain/scenarios/draft';
import type { Action } from '@/domain/scenarios/scenario';
import { useHome, useHomeView } from '@/stores/hooks';

import { ChipChoice } from './chip-choice';

const PEERS_OFFERED = 12;

/** Devices like this one that take the same wish, those in its room first. */
function peersOf(device: Device, wish: Wish, devices: readonly Device[]): Device[] {
  const isNear = ({ roomId }: Device): number => Number(roomId === device.roomId);
  return devices
    .filter((each) => each !== device && each.kind === device.kind && isEntrance(each) === isEntrance(device))
    .filter((each) => fitWish(each, wish)?.value === wish.value)
    .sort((a, b) => isNear(b) - isNear(a))
    .slice(0, PEERS_OFFERED);
}

type ActionFormProps = { device: Device; action?: Action; onDone: (actions: Action[]) => void };

export function ActionForm({ device, action, onDone }: ActionFormProps): ReactElement {
  const { t } = useTranslation();
  const { states } = useHome();
  const devices = useHomeView((view) => view.devices);
  const controls = offeredControls(device);
  const startingWish = (control: Control): Wish => ({
    control,
    value: startingValue(device, control, states.get(device.id).values),
  });
  const [initialWish] = useState(
    () =>
      (action && isControl(action.control) && fitWish(device, { control: action.control, value: action.value })) ||
      startingWish(controls[0] ?? 'on'),
  );
  const [wish, setWish] = useState(initialWish);
  const [alsoIds, setAlsoIds] = useState<string[]>([]);
  const peers = action ? [] : peersOf(device, wish, devices);
  const targets = [device, ...peers.filter(({ id }) => alsoIds.includes(id))];
  useDismissGuard(!dequal(wish, initialWish) || targets.length > 1);

  return (
    <>
      <ChipChoice
        label={t('scenarios.action.control')}
        options={controls}
        value={wish.control}
        nameOf={controlName}
        onChange={(control) => setWish(startingWish(control))}
      />
      <ControlInput key={wish.control} device={device} {...wish} onChange={(value) => setWish({ ...wish, value })} />
      {peers.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <Text variant="overline" className="w-full">
            {t('scenarios.action.also')}
          </Text>
          {peers.map(({ id, name }) => {
            const isChosen = alsoIds.includes(id);
            return (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                icon={isChosen ? mdiCheck : mdiPlus}
                selected={isChosen}
                className="max-w-full pl-3"
                onPress={() => setAlsoIds(isChosen ? alsoIds.filter((each) => each !== id) : [...alsoIds, id])}
              />
            );
          })}
        </View>
      )}
      <Button
        label={t('common.done')}
        onPress={() => onDone(targets.map(({ id }) => ({ ...action, deviceId: id, ...wish })))}
      />
    </>
  );
}
