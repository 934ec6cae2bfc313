import type { Language, Localized } from '@/lib/languages';
import type { FoundDevice } from '@/services/device-driver';

import { VILLA_DEVICES, type VillaDevice } from './villa-devices';

/** A handle is the id of one of the villa's devices, or `id#n` for one more of the same model. */
export function villaModelOf(handle: string): VillaDevice | undefined {
  const [id] = handle.split('#');
  return VILLA_DEVICES.find((device) => device.id === id);
}

export function fingerprintOf(handle: string): string {
  return `simulated:${handle}`;
}

/** The villa's devices and any spares, as a driver lists them. */
export function foundDevices(language: Language, spares: Record<string, Localized> = {}): FoundDevice[] {
  const names = [...VILLA_DEVICES.map(({ id, name }) => [id, name] as const), ...Object.entries(spares)];
  return names.flatMap(([handle, name]) => {
    const model = villaModelOf(handle);
    if (!model) return [];
    const { kind, capabilities, traits = {}, values } = model;
    return {
      handle,
      fingerprint: fingerprintOf(handle),
      name: name[language],
      room: null,
      reachable: true,
      kind,
      capabilities,
      traits,
      values,
    };
  });
}
