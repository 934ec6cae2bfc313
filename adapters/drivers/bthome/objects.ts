import type { Reading } from '@/domain/devices/capabilities';

/** One entry of the BTHome v2 format (bthome.io/format), and what the app makes of it. */
export type ObjectType = {
  name: string;
  /** In bytes; negative for a signed number. */
  size: number;
  /** A flag has none. */
  factor?: number;
  /** Left out for what is only skipped over. */
  reading?: Reading;
  unit?: string;
  deviceClass?: string;
};

const known = (name: string, size: number, factor: number, reading?: Reading): ObjectType => ({
  name,
  size,
  factor,
  reading,
});

const other = (name: string, size: number, factor: number, unit?: string, deviceClass?: string): ObjectType => ({
  ...known(name, size, factor, 'reading'),
  unit,
  deviceClass,
});

const flag = (name: string, reading?: Reading, deviceClass?: string): ObjectType => ({
  name,
  size: 1,
  reading,
  deviceClass,
});

/** Objects carry no length, so one that is missing here hides all that follow it. */
export const OBJECT_TYPES: Partial<Record<number, ObjectType>> = {
  0x00: known('packet_id', 1, 1),
  0x01: known('battery', 1, 1, 'battery'),
  0x02: known('temperature', -2, 0.01, 'temperature'),
  0x03: known('humidity', 2, 0.01, 'humidity'),
  0x04: other('pressure', 3, 0.01, 'hPa', 'pressure'),
  0x05: known('illuminance', 3, 0.01, 'illuminance'),
  0x06: other('mass', 2, 0.01, 'kg', 'weight'),
  0x07: other('mass', 2, 0.01, 'lb', 'weight'),
  0x08: other('dew_point', -2, 0.01, '°C'),
  0x09: other('count', 1, 1),
  0x0a: known('energy', 3, 0.001, 'energyKwh'),
  0x0b: known('power', 3, 0.01, 'powerW'),
  0x0c: other('voltage', 2, 0.001, 'V', 'voltage'),
  0x0d: other('pm25', 2, 1, 'µg/m³', 'pm25'),
  0x0e: other('pm10', 2, 1, 'µg/m³', 'pm10'),
  0x0f: flag('generic', 'reading'),
  0x10: flag('power'),
  0x11: flag('opening', 'open'),
  0x12: other('carbon_dioxide', 2, 1, 'ppm', 'co2'),
  0x13: other('volatile_organic_compounds', 2, 1, 'µg/m³', 'voc'),
  0x14: other('moisture', 2, 0.01, '%', 'moisture'),
  0x15: flag('battery'),
  0x16: flag('battery_charging'),
  0x17: flag('carbon_monoxide', 'reading', 'co'),
  0x18: flag('cold'),
  0x19: flag('connectivity'),
  0x1a: flag('door', 'open', 'door'),
  0x1b: flag('garage_door', 'open', 'garage'),
  0x1c: flag('gas', 'reading', 'gas'),
  0x1d: flag('heat'),
  0x1e: flag('light'),
  0x1f: flag('lock'),
  0x20: flag('moisture', 'leak'),
  0x21: flag('motion', 'motion'),
  0x22: flag('moving', 'motion'),
  0x23: flag('occupancy', 'motion'),
  0x24: flag('plug'),
  0x25: flag('presence', 'motion'),
  0x26: flag('problem'),
  0x27: flag('running'),
  0x28: flag('safety'),
  0x29: flag('smoke', 'smoke'),
  0x2a: flag('sound', 'reading', 'noise'),
  0x2b: flag('tamper'),
  0x2c: flag('vibration', 'reading', 'vibration'),
  0x2d: flag('window', 'open', 'window'),
  0x2e: known('humidity', 1, 1, 'humidity'),
  0x2f: other('moisture', 1, 1, '%', 'moisture'),
  0x3a: known('button', 1, 1),
  0x3c: known('dimmer', 2, 1),
  0x3d: other('count', 2, 1),
  0x3e: other('count', 4, 1),
  0x3f: other('rotation', -2, 0.1, '°'),
  0x40: other('distance', 2, 1, 'mm', 'distance'),
  0x41: other('distance', 2, 0.1, 'm', 'distance'),
  0x42: other('duration', 3, 0.001, 's'),
  0x43: other('current', 2, 0.001, 'A', 'current'),
  0x44: other('speed', 2, 0.01, 'm/s'),
  0x45: known('temperature', -2, 0.1, 'temperature'),
  0x46: other('uv_index', 1, 0.1, undefined, 'uv'),
  0x47: other('volume', 2, 0.1, 'L'),
  0x48: other('volume', 2, 1, 'mL'),
  0x49: other('volume_flow_rate', 2, 0.001, 'm³/h'),
  0x4a: other('voltage', 2, 0.1, 'V', 'voltage'),
  0x4b: other('gas', 3, 0.001, 'm³', 'gas'),
  0x4c: other('gas', 4, 0.001, 'm³', 'gas'),
  0x4d: known('energy', 4, 0.001, 'energyKwh'),
  0x4e: other('volume', 4, 0.001, 'L'),
  0x4f: other('water', 4, 0.001, 'L', 'water'),
  0x50: known('timestamp', 4, 1),
  0x51: other('acceleration', 2, 0.001, 'm/s²'),
  0x52: other('gyroscope', 2, 0.001, '°/s'),
  0x55: other('volume_storage', 4, 0.001, 'L'),
  0x56: other('conductivity', 2, 1, 'µS/cm'),
  0x57: known('temperature', -1, 1, 'temperature'),
  0x58: known('temperature', -1, 0.35, 'temperature'),
  0x59: other('count', -1, 1),
  0x5a: other('count', -2, 1),
  0x5b: other('count', -4, 1),
  0x5c: known('power', -4, 0.01, 'powerW'),
  0x5d: other('current', -2, 0.001, 'A', 'current'),
  0x5e: other('direction', 2, 0.01, '°'),
  0x5f: other('precipitation', 2, 0.1, 'mm', 'rain'),
  0x60: known('channel', 1, 1),
  0x61: other('rotational_speed', 2, 1, 'rpm'),
  0x62: other('speed', -4, 0.000001, 'm/s'),
  0x63: other('acceleration', -4, 0.000001, 'm/s²'),
  0x64: known('light_level', 1, 1),
};

/** A command, a text and raw bytes: how many bytes follow the length byte that each starts with. */
export const VARIABLE_SIZES: Partial<Record<number, (length: number) => number>> = {
  0x3b: (length) => 1 + (length & 0x1f),
  0x53: (length) => length,
  0x54: (length) => length,
};
