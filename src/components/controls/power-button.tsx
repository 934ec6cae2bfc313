import type { Device } from '@domaplan/records';
import { mdiFire, mdiPower } from '@mdi/js';
import type { ReactElement } from 'react';

import type { LiveDevice } from '@/domain/devices/live-device';

import { RoundButton } from '../ui/round-button';
import { useSend } from './use-send';
import { controlName } from './words';

type PowerButtonProps = { device: Device; live: LiveDevice; control: 'on' | 'heat'; className?: string };

/** The one toggle of a device. It shows the last known state, and a spinner until the device confirms. */
export function PowerButton({ device, live, control, className }: PowerButtonProps): ReactElement {
  const send = useSend();
  const isOnline = live.status === 'online';
  const isOn = live.values[control] === true;
  return (
    <RoundButton
      role="switch"
      aria-checked={isOn}
      label={control === 'on' ? device.name : `${device.name}, ${controlName(control)}`}
      icon={control === 'on' ? mdiPower : mdiFire}
      tone={isOn && isOnline ? 'accent' : 'sunken'}
      busy={live.pending.includes(control)}
      disabled={!isOnline}
      className={className}
      onPress={() => send(device, control, !isOn)}
    />
  );
}
