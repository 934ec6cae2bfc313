import { type BackupSummary, envelopeSchema, SCHEMA_VERSION } from '@domaplan/records';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { HomeView } from './home-view';
import { isKnownType, readData } from './read-data';

const FORMAT = 1;

const recordSchema = envelopeSchema
  .pick({ type: true, id: true, schema: true })
  .extend({ data: z.record(z.string(), z.unknown()) });
const formatSchema = z.object({ format: z.int().min(1) });
const payloadSchema = formatSchema.extend({
  /** The property to show once it is restored. */
  propertyId: z.string(),
  records: z.array(recordSchema),
  checksum: z.string(),
});

export type BackupRecord = z.infer<typeof recordSchema>;
export type BackupPayload = z.infer<typeof payloadSchema>;
export type BackupContent = Pick<BackupPayload, 'propertyId' | 'records'>;

function checksumOf({ propertyId, records }: BackupContent): string {
  const rows = records.map(({ type, id, schema, data }) => [type, id, schema, data]);
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify([propertyId, rows]))));
}

/** A later release's records are taken on trust; this release's own must read. */
function isSound({ type, schema, data }: BackupRecord): boolean {
  return !isKnownType(type) || schema > SCHEMA_VERSION || readData(type, data) !== undefined;
}

/** Leaves out what belongs to any other property. Settings belong to none. */
export function recordsOfProperties(records: readonly BackupRecord[], propertyIds: readonly string[]): BackupRecord[] {
  const floors = new Map<unknown, unknown>(
    records.filter(({ type }) => type === 'floor').map(({ id, data }) => [id, data.propertyId]),
  );
  return records.filter(({ type, id, data }) => {
    const owner = type === 'property' ? id : (data.propertyId ?? floors.get(data.floorId));
    return typeof owner !== 'string' || propertyIds.includes(owner);
  });
}

export function writeBackup({ propertyId, records }: BackupContent): BackupPayload {
  const content = { propertyId, records: records.filter(isSound) };
  return { format: FORMAT, ...content, checksum: checksumOf(content) };
}

export function readBackup(payload: unknown): BackupContent | 'damagedBackup' | 'newerBackup' {
  if ((formatSchema.safeParse(payload).data?.format ?? FORMAT) > FORMAT) return 'newerBackup';
  const { data: backup } = payloadSchema.safeParse(payload);
  if (!backup || backup.checksum !== checksumOf(backup) || !backup.records.every(isSound)) return 'damagedBackup';
  if (backup.records.some(({ schema }) => schema > SCHEMA_VERSION)) return 'newerBackup';
  const hasProperty = backup.records.some(({ type, id }) => type === 'property' && id === backup.propertyId);
  return hasProperty ? backup : 'damagedBackup';
}

export function summarize({ property, rooms, devices }: HomeView): BackupSummary {
  return { name: property?.name ?? '', rooms: rooms.length, devices: devices.length };
}
