export const LIMITS = {
  nameLength: 60,
  devices: 2_000,
  shapes: 1_000,
  pointsPerShape: 500,
  pointsPerProperty: 20_000,
  coordinateMetres: 5_000,
  recordBytes: 64 * 1024,
  backupBytes: 8 * 1024 * 1024,
  backups: 10,
  liveRecords: 20_000,
  lowestLevel: -3,
  highestLevel: 20,
} as const;

const encoder = new TextEncoder();

/** The size that the record and backup limits are measured in. */
export function jsonBytes(value: unknown): number {
  return encoder.encode(JSON.stringify(value)).length;
}
