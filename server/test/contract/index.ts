import { describe } from 'node:test';

import { harness } from '../harness.ts';
import { accountsContract } from './accounts.ts';
import { backupsContract } from './backups.ts';
import { recordsContract } from './records.ts';

/** What the API promises over any store. `fill(store, accountId, count)` gives an account that many live records. */
export function describeContract(name, openStore, fill) {
  describe(`the API ${name}`, () => {
    const server = harness(openStore);
    recordsContract(server, fill);
    backupsContract(server);
    accountsContract(server);
  });
}
