import type { Device, Value } from '@domaplan/records';
import { mdiStop, mdiWater } from '@mdi/js';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type Activity,
  type Control,
  controlRange,
  fitToRange,
  offeredControls,
  switchControl,
  valueOf,
} from '@/domain/devices/capabilities';
import { isTravelling } from '@/domain/devices/condition';
import type { LiveDevice } from '@/domain/devices/live-device';
import { useHome } from '@/stores/hooks';

import { Button } from '../ui/button';
import { ChoiceInput } from './choice-input';
import { ControlInput } from './control-input';
import type { InputProps } from './input-props';
import { useSend } from './use-send';
import { describeValue } from './words';

const USUAL_WATERING_MINUTES = 10;

const ORDER_UNDER_WAY: Partial<Record<Activity, string>> = {
  opening: 'open',
  closing: 'close',
  mowing: 'start',
  paused: 'pause',
  returning: 'dock',
};

type LiveProps = { device: Device; live: LiveDevice };
type LiveInputProps = LiveProps & InputProps;

/** Choosing a time starts nothing. The device counts it down, so the valve closes with the app gone. */
function Watering({ live, onChange, ...input }: LiveInputProps): ReactElement {
  const { t } = useTranslation();
  const send = useSend();
  const { device, disabled } = input;
  const [minutes, setMinutes] = useState<Value>(fitToRange(USUAL_WATERING_MINUTES, controlRange(device, 'runMinutes')));
  return (
    <View className="gap-3">
      <ControlInput {...input} value={minutes} onChange={setMinutes} />
      <View className="flex-row gap-2">
        <Button
          icon={mdiWater}
          label={t('devices.waterFor', { time: describeValue(device, 'runMinutes', minutes) })}
          busy={live.pending.includes('runMinutes')}
          disabled={disabled}
          className="flex-1 px-3"
          onPress={() => onChange(minutes)}
        />
        {live.values.on && device.capabilities.includes('on') && (
          <Button
            tone="ink"
            icon={mdiStop}
            label={t('devices.value.move.stop')}
            disabled={disabled}
            className="px-4"
            onPress={() => send(device, 'on', false)}
          />
        )}
      </View>
    </View>
  );
}

/** Stays where the owner put it while the shutter travels there. */
function Position({ live, value, ...input }: LiveInputProps): ReactElement {
  const { commands, states } = useHome();
  const deviceId = input.device.id;
  const [target, setTarget] = useState<Value>();
  useEffect(() => {
    const stops = [
      commands.onSent((command) => {
        if (command.deviceId === deviceId) setTarget(command.control === 'position' ? command.value : undefined);
      }),
      states.subscribe(deviceId, () => {
        const { pending, reported } = states.get(deviceId);
        if (pending.length === 0 && !isTravelling(reported)) setTarget(undefined);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [commands, states, deviceId]);
  return <ControlInput {...input} value={live.pending.includes('position') ? value : (target ?? value)} />;
}

function LiveControl({ device, live, control }: LiveProps & { control: Control }): ReactElement {
  const send = useSend();
  const { values } = live;
  const input = {
    device,
    control,
    value: control === 'brightness' && values.on === false ? 0 : valueOf(values, control),
    disabled: live.status !== 'online',
    onChange: (value: Value): void => send(device, control, value),
  };
  if (control === 'runMinutes') return <Watering {...input} live={live} />;
  if (control === 'position') return <Position {...input} live={live} />;
  if (control !== 'move' && control !== 'mow') return <ControlInput {...input} />;
  return <ChoiceInput {...input} acts control={control} value={ORDER_UNDER_WAY[values.activity ?? 'idle']} />;
}

/** The controls that a device offers besides its power button, which sits in the heading above them. */
export function DeviceControls({ except, ...props }: LiveProps & { except?: Control }): ReactElement | null {
  const { device, live } = props;
  const controls = offeredControls(device).filter((each) => each !== switchControl(device) && each !== except);
  if (controls.length === 0 || live.status === 'unlinked') return null;
  return (
    <View className="gap-3">
      {controls.map((control) => (
        <LiveControl key={control} {...props} control={control} />
      ))}
    </View>
  );
}
