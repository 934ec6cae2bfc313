import { offered } from '../../description';
import { type Profile, supports } from '../entity';

const FEATURES = { start: 1, pause: 2, dock: 4 };
const ACTIVITIES = ['mowing', 'paused', 'returning', 'docked', 'idle', 'error'] as const;

export const mower: Profile = {
  describe: (entity) => {
    const mow = Object.entries(FEATURES).flatMap(([order, feature]) => (supports(entity, feature) ? order : []));
    return {
      kind: 'mower',
      capabilities: offered({ mow: mow.length > 0, activity: true }),
      traits: { options: { mow } },
      values: { activity: ACTIVITIES.find((activity) => activity === entity.state) },
    };
  },
  call: (_, { value }) => ({ service: value === 'start' ? 'start_mowing' : String(value), isSlow: true }),
};
