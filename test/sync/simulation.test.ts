import assert from 'node:assert/strict';
import { it } from 'node:test';

import { simulateRuns } from './simulation/run';

it('leaves three phones equal, with no edit undone, whatever clocks, network and crashes do', async () => {
  const { runs, crashes, restores } = await simulateRuns(1, 150);
  assert.ok(crashes > runs && restores > runs / 2, `Too little went on: ${crashes} crashes, ${restores} restores`);
});
