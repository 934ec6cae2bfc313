import { type Device, DEVICE_KINDS, type DeviceKind } from '@domaplan/records';
import {
  mdiAccessPoint,
  mdiAwning,
  mdiAwningOutline,
  mdiBlinds,
  mdiBlindsOpen,
  mdiBrightness5,
  mdiCctv,
  mdiCurtains,
  mdiCurtainsClosed,
  mdiDevices,
  mdiDoorClosed,
  mdiDoorOpen,
  mdiGarage,
  mdiGarageOpen,
  mdiGate,
  mdiGateOpen,
  mdiHotTub,
  mdiLightbulb,
  mdiLightningBolt,
  mdiMoleculeCo2,
  mdiMotionSensor,
  mdiPowerPlug,
  mdiRobotMower,
  mdiSmokeDetectorVariant,
  mdiSmokeDetectorVariantAlert,
  mdiSprinklerVariant,
  mdiThermometer,
  mdiThermostat,
  mdiWater,
  mdiWaterAlert,
  mdiWaterPercent,
  mdiWindowClosedVariant,
  mdiWindowOpenVariant,
  mdiWindowShutter,
} from '@mdi/js';

import { rankedReadings } from '@/domain/devices/condition';
import { i18n } from '@/lib/i18n';
import type { ColorRole } from '@/lib/theme/palette';

import { deviceClassName } from '../../controls/words';

type Glyphs = { icon: string; activeIcon?: string };
type KindLook = Glyphs & { tint: ColorRole };
type Classified = Pick<Device, 'kind'> & Partial<Pick<Device, 'capabilities' | 'traits'>>;

const KINDS: Record<DeviceKind | 'generic', KindLook> = {
  light: { icon: mdiLightbulb, tint: 'tintLight' },
  thermostat: { icon: mdiThermostat, tint: 'tintThermostat' },
  shutter: { icon: mdiWindowShutter, tint: 'tintShutter' },
  plug: { icon: mdiPowerPlug, tint: 'tintPlug' },
  sensor: { icon: mdiAccessPoint, tint: 'tintSensor' },
  camera: { icon: mdiCctv, tint: 'tintCamera' },
  irrigation: { icon: mdiSprinklerVariant, tint: 'tintIrrigation' },
  mower: { icon: mdiRobotMower, tint: 'tintMower' },
  spa: { icon: mdiHotTub, tint: 'tintSpa' },
  energyMonitor: { icon: mdiLightningBolt, tint: 'tintEnergy' },
  generic: { icon: mdiDevices, tint: 'accent' },
};

/** For shutters and sensors, by device class or else by first reading. */
const CLASS_GLYPHS = new Map<string | undefined, Glyphs>([
  ['garage', { icon: mdiGarage, activeIcon: mdiGarageOpen }],
  ['gate', { icon: mdiGate, activeIcon: mdiGateOpen }],
  ['door', { icon: mdiDoorClosed, activeIcon: mdiDoorOpen }],
  ['open', { icon: mdiDoorClosed, activeIcon: mdiDoorOpen }],
  ['window', { icon: mdiWindowClosedVariant, activeIcon: mdiWindowOpenVariant }],
  ['blind', { icon: mdiBlinds, activeIcon: mdiBlindsOpen }],
  ['curtain', { icon: mdiCurtainsClosed, activeIcon: mdiCurtains }],
  ['awning', { icon: mdiAwningOutline, activeIcon: mdiAwning }],
  ['leak', { icon: mdiWater, activeIcon: mdiWaterAlert }],
  ['smoke', { icon: mdiSmokeDetectorVariant, activeIcon: mdiSmokeDetectorVariantAlert }],
  ['motion', { icon: mdiMotionSensor }],
  ['temperature', { icon: mdiThermometer }],
  ['humidity', { icon: mdiWaterPercent }],
  ['illuminance', { icon: mdiBrightness5 }],
  ['co2', { icon: mdiMoleculeCo2 }],
]);

/** A kind from a later release is `generic`. */
function knownKind(kind: string): keyof typeof KINDS {
  return DEVICE_KINDS.find((each) => each === kind) ?? 'generic';
}

export function kindOf({ kind, capabilities, traits }: Classified): KindLook & { kind: keyof typeof KINDS } {
  const known = knownKind(kind);
  const { tint, ...glyphs } = KINDS[known];
  const firstReading = known === 'sensor' ? rankedReadings({ capabilities })[0] : undefined;
  const hasClasses = known === 'sensor' || known === 'shutter';
  const ofClass = hasClasses ? (CLASS_GLYPHS.get(traits?.deviceClass) ?? CLASS_GLYPHS.get(firstReading)) : undefined;
  return { kind: known, tint, ...(ofClass ?? glyphs) };
}

export function kindName(kind: string): string {
  return i18n.t(`devices.kind.${knownKind(kind)}`);
}

/** As a filter says it: "Lights". */
export function kindPluralName(kind: string): string {
  return i18n.t(`devices.kinds.${knownKind(kind)}`);
}

/** As exact as the device allows: "Garage door" where the kind only says "Shutter". */
export function typeName({ kind, traits }: Classified): string {
  const exact = deviceClassName(traits?.deviceClass);
  if (exact && kind === 'shutter') return exact;
  return exact && kind === 'sensor' ? `${kindName(kind)} · ${exact}` : kindName(kind);
}
