import { createMemoryStore } from '../../dev/stand-ins/cloud/memory-store.ts';
import { describeContract } from './contract/index.ts';
import { sampleRecord } from './sample-record.ts';

describeContract('in memory', {
  openStore: createMemoryStore,
  addRecords: async (store, accountId, count) => {
    for (let index = 0; index < count; index++) await store.putRecord(accountId, sampleRecord(), new Date());
  },
  addRequests: async (store, accountId, count) => {
    for (let index = 0; index < count; index++) await store.countRequest(accountId, new Date());
  },
});
