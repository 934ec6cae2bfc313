import { offered } from '../../description';
import { entryOf, type Profile } from './profile';

const TRAVELS = ['closing', 'opening', 'idle'] as const;
/** For a door that is open, closed, opening, closing and stopped. */
const DOOR_TRAVELS = ['idle', 'idle', 'opening', 'closing', 'idle'] as const;
const DOOR_IS_OPEN = [true, false, true, true, true];

export const covering = (deviceClass?: string): Profile => ({
  isSlow: true,
  describe: ({ currentPosition, targetPosition, positionState, holdPosition }) => ({
    kind: 'shutter',
    capabilities: offered({
      position: targetPosition?.writable,
      move: targetPosition?.writable,
      activity: positionState?.readable,
    }),
    traits: {
      options: { move: holdPosition?.writable ? ['open', 'stop', 'close'] : ['open', 'close'] },
      ...(deviceClass && { deviceClass }),
    },
    values: { position: currentPosition?.value, activity: entryOf(TRAVELS, positionState) },
  }),
  writes: (_, { control, value }) => {
    if (value === 'stop') return [['holdPosition', 1]];
    return [['targetPosition', control === 'position' ? Number(value) : Number(value === 'open') * 100]];
  },
});

export const garageDoor: Profile = {
  isSlow: true,
  describe: ({ currentDoorState, targetDoorState }) => ({
    kind: 'shutter',
    capabilities: offered({ move: targetDoorState?.writable, open: true, activity: true }),
    traits: { options: { move: ['open', 'close'] }, deviceClass: 'garage' },
    values: { open: entryOf(DOOR_IS_OPEN, currentDoorState), activity: entryOf(DOOR_TRAVELS, currentDoorState) },
  }),
  writes: (_, { value }) => [['targetDoorState', value === 'open' ? 0 : 1]],
};
