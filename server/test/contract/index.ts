import { describe } from 'node:test';

import { harness } from '../harness.ts';
import { accountsContract } from './accounts.ts';
import { backupsContract } from './backups.ts';
import { testRateLimit } from './rate-limit.ts';
import { recordsContract } from './records.ts';

/** The API's contract over any store. `addRecords` and `addRequests` both take `(store, accountId, count)`. */
export function describeContract(name, { openStore, addRecords, addRequests }) {
  describe(`the API ${name}`, () => {
    const server = harness(openStore);
    recordsContract(server, addRecords);
    backupsContract(server);
    accountsContract(server);
    testRateLimit(server, addRequests);
  });
}
