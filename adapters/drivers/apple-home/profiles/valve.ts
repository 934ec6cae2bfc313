import { offered } from '../../description';
import { flagOf, type Profile, type Write } from './profile';

export const valve: Profile = {
  describe: ({ active, setDuration, remainingDuration }) => {
    const { min = 0, max = 3_600, step } = setDuration ?? {};
    const runMinutes = { min: Math.ceil(min / 60), max: Math.floor(max / 60), step: Math.ceil((step || 1) / 60) };
    const { value: seconds, heardAt } = remainingDuration ?? {};
    return {
      kind: 'irrigation',
      // Only a valve with its own timer closes when the app is gone.
      capabilities: offered({ on: active?.writable, runMinutes: setDuration?.writable }),
      traits: setDuration ? { ranges: { runMinutes } } : {},
      values: {
        on: flagOf(active),
        runEndsAt: flagOf(active) && seconds && heardAt ? heardAt + seconds * 1_000 : undefined,
      },
    };
  },
  writes: ({ active }, { control, value }) => {
    if (control === 'on') return [['active', Number(value)]];
    // A new duration counts only from the next start.
    const stop: Write[] = flagOf(active) ? [['active', 0]] : [];
    return [...stop, ['setDuration', Number(value) * 60], ['active', 1]];
  },
};
