import type { Controllable } from '@/domain/devices/capabilities';
import { type DeviceLook, isActive, lookOf } from '@/domain/devices/condition';
import type { LiveDevice } from '@/domain/devices/live-device';
import { i18n } from '@/lib/i18n';
import type { ColorRole } from '@/lib/theme/palette';

import { kindOf } from './kind-table';
import { statusWords, type StatusWords } from './status-words';

export type DeviceDescription = StatusWords & {
  look: DeviceLook;
  /** Whether it is drawn in its tint. While pending, this is what the owner asked for. */
  active: boolean;
  icon: string;
  tint: ColorRole;
};

const described = new WeakMap<Controllable, { live: LiveDevice; language: string; description: DeviceDescription }>();

/** What a device is doing, in the current language. The same object until the device, its state or the language changes. */
export function describeDevice(device: Controllable, live: LiveDevice): DeviceDescription {
  const last = described.get(device);
  if (last?.live === live && last.language === i18n.language) return last.description;

  const { icon, activeIcon = icon, tint } = kindOf(device);
  const look = lookOf(device, live);
  const active = live.status === 'online' && isActive(live.values);
  const description: DeviceDescription = {
    ...statusWords(device, live),
    look,
    active,
    icon: active ? activeIcon : icon,
    tint: look === 'alarm' ? 'alarm' : tint,
  };
  described.set(device, { live, language: i18n.language, description });
  return description;
}
