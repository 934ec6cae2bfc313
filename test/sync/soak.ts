import { parseArgs } from 'node:util';

import { simulateRuns } from './simulation/run';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, runs: { type: 'string', default: '10000' } },
});
const [seed, runs] = [Number(values.seed), Number(values.runs)];
if (!Number.isInteger(seed) || !(runs >= 1)) throw new Error('--seed and --runs take whole numbers.');

void simulateRuns(seed, runs).then((totals) => console.log('Every run ended with equal phones:', totals));
