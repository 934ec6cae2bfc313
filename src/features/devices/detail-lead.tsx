import type { ReactElement } from 'react';

import { LiveView } from '@/components/cameras/live-view';
import { knownReadings } from '@/components/devices/readings';
import type { Described } from '@/components/devices/use-described';
import { type Controllable, offeredControls } from '@/domain/devices/capabilities';

import { DevicePicture } from './pictures/device-picture';
import { Countdown, PictureFigure } from './pictures/picture-figure';
import { ThermostatDial } from './pictures/thermostat-dial';

export function hasDial(device: Controllable): boolean {
  return device.kind === 'thermostat' && offeredControls(device).includes('targetTemperature');
}

/** The reading that the picture or dial shows itself, so that no card repeats it. */
export function leadReading({ device, live }: Described): ReturnType<typeof knownReadings>[number] | undefined {
  const { status, values } = live;
  if (status !== 'online' || device.capabilities.includes('liveView') || values.runEndsAt !== undefined)
    return undefined;
  return knownReadings(device, values).find(({ name }) =>
    hasDial(device) ? name === 'temperature' : name !== 'battery' && typeof values[name] === 'number',
  );
}

/** What the detail leads with: the dial, the live view, or the picture of the device's kind. */
export function DetailLead(described: Described): ReactElement {
  const { device, live, active } = described;
  if (hasDial(device)) return <ThermostatDial {...described} />;
  if (live.status === 'online' && device.capabilities.includes('liveView')) return <LiveView deviceId={device.id} />;
  const { runEndsAt } = live.values;
  const reading = leadReading(described);
  return (
    <DevicePicture described={described}>
      {reading && <PictureFigure {...reading} />}
      {active && runEndsAt !== undefined && <Countdown key={runEndsAt} endsAt={runEndsAt} />}
    </DevicePicture>
  );
}
