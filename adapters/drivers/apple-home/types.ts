/** The short numbers of the HomeKit Accessory Protocol's types. */
export const SERVICE = {
  garageDoor: 0x41,
  lightbulb: 0x43,
  outlet: 0x47,
  switch: 0x49,
  thermostat: 0x4a,
  carbonMonoxideSensor: 0x7f,
  contactSensor: 0x80,
  door: 0x81,
  humiditySensor: 0x82,
  leakSensor: 0x83,
  lightSensor: 0x84,
  motionSensor: 0x85,
  occupancySensor: 0x86,
  smokeSensor: 0x87,
  temperatureSensor: 0x8a,
  window: 0x8b,
  windowCovering: 0x8c,
  battery: 0x96,
  carbonDioxideSensor: 0x97,
  valve: 0xd0,
};

export const CHARACTERISTIC = {
  brightness: 0x08,
  currentDoorState: 0x0e,
  currentMode: 0x0f,
  humidity: 0x10,
  temperature: 0x11,
  heatingThreshold: 0x12,
  hue: 0x13,
  motion: 0x22,
  on: 0x25,
  saturation: 0x2f,
  targetDoorState: 0x32,
  targetMode: 0x33,
  targetTemperature: 0x35,
  battery: 0x68,
  carbonMonoxide: 0x69,
  contact: 0x6a,
  lightLevel: 0x6b,
  currentPosition: 0x6d,
  holdPosition: 0x6f,
  leak: 0x70,
  occupancy: 0x71,
  positionState: 0x72,
  smoke: 0x76,
  targetPosition: 0x7c,
  carbonDioxideLevel: 0x93,
  active: 0xb0,
  mireds: 0xce,
  setDuration: 0xd3,
  remainingDuration: 0xd4,
};

export type ServiceName = keyof typeof SERVICE;
export type CharacteristicName = keyof typeof CHARACTERISTIC;

/** A type as HomeKit writes it. */
export function typeUuid(short: number): string {
  return `${short.toString(16).toUpperCase().padStart(8, '0')}-0000-1000-8000-0026BB765291`;
}

function namesOf<Name extends string>(table: Record<Name, number>): (typed: { type: string }) => Name | undefined {
  const names = new Map((Object.keys(table) as Name[]).map((name) => [typeUuid(table[name]), name]));
  return ({ type }) => names.get(type.toUpperCase());
}

export const serviceName = namesOf(SERVICE);
export const characteristicName = namesOf(CHARACTERISTIC);
