import { dataSchemas, RECORD_TYPES, type RecordType } from '@domaplan/records';

export function isKnownType(type: string): type is RecordType {
  return (RECORD_TYPES as string[]).includes(type);
}

/** The fields of a record as this release knows them, or undefined when it cannot read them. */
export function readData(type: string, data: unknown): Record<string, unknown> | undefined {
  return data && isKnownType(type) ? dataSchemas[type].safeParse(data).data : undefined;
}
