import { randomUUID } from 'node:crypto';

import type { Envelope } from '@domaplan/records';

export function sampleRecord(fields: Partial<Envelope> = {}): Envelope {
  return {
    type: 'device',
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    writeId: randomUUID(),
    deleted: false,
    schema: 1,
    data: { name: 'Lamp' },
    ...fields,
  };
}
