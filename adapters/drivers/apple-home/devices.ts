import type { DeviceReport, FoundDevice } from '@/services/device-driver';

import { offered, plausible } from '../description';
import type { Accessory, Service } from './home-kit';
import { PROFILES } from './profiles';
import type { Parts, Profile } from './profiles/profile';
import { sensor } from './profiles/sensors';
import { TEXTS } from './texts';
import { characteristicName, serviceName } from './types';

/** What an owner would call one device. Its handle is the id of its leading service. */
export type HomeDevice = { accessory: Accessory; service: Service; profile: Profile; parts: Parts };

function partsOf({ characteristics }: Service): Parts {
  return Object.fromEntries(
    characteristics.flatMap((each) => {
      const name = characteristicName(each);
      return name ? [[name, each]] : [];
    }),
  );
}

const overlap = (a: Parts, b: Parts): boolean => Object.keys(a).some((name) => name in b);

/** Each service is a device, but sensors of different things make one together. All share the battery. */
export function homeDevicesOf(accessory: Accessory): HomeDevice[] {
  // By type and name, since the order of services differs between phones.
  const services = [...accessory.services].sort((a, b) => (a.type + a.name < b.type + b.name ? -1 : 1));
  const battery = services.find((each) => serviceName(each) === 'battery');
  const devices: HomeDevice[] = [];
  for (const service of services) {
    const name = serviceName(service);
    const profile = name && PROFILES[name];
    const parts = partsOf(service);
    if (!profile || profile.describe(parts).capabilities.length === 0) continue;
    const host = profile === sensor && devices.find((each) => each.profile === sensor && !overlap(parts, each.parts));
    if (host) Object.assign(host.parts, parts);
    else devices.push({ accessory, service, profile, parts: { ...(battery && partsOf(battery)), ...parts } });
  }
  return devices;
}

export function reportOf({ accessory, profile, parts }: HomeDevice): DeviceReport {
  const values = plausible({ ...profile.describe(parts).values, battery: parts.battery?.value });
  return { reachable: accessory.reachable, values };
}

/** HomeKit gives apps no serial number and no id that holds across phones, so names stand in. */
function fingerprintOf({ home, room, name }: Accessory, service?: Service): string {
  return `apple-home:${JSON.stringify([home, room, name, service && serviceName(service), service?.name])}`;
}

export function foundDevicesOf(accessory: Accessory): FoundDevice[] {
  const { id, name, room = null, reachable, isBridge } = accessory;
  const devices = homeDevicesOf(accessory);
  if (devices.length === 0 && !isBridge) {
    const nothing = { capabilities: [], traits: {}, values: {}, incompatible: TEXTS.unsupported };
    return [{ ...nothing, kind: 'sensor', handle: id, fingerprint: fingerprintOf(accessory), name, room, reachable }];
  }
  return devices.map((device) => {
    const { service, profile, parts } = device;
    const { kind, capabilities, traits } = profile.describe(parts);
    return {
      ...reportOf(device),
      kind,
      traits,
      capabilities: [...capabilities, ...offered({ battery: parts.battery?.readable })],
      handle: service.id,
      fingerprint: fingerprintOf(accessory, service),
      name: profile === sensor && devices.length === 1 ? name : service.name || name,
      room,
    };
  });
}
