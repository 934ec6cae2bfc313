import { asNumber } from '../../../network/loose';
import { offered } from '../../description';
import { classOf, type Entity, isOn, type Profile, supports } from '../entity';

const LIFT = { open: 1, close: 2, position: 4, stop: 8 };
const TILT = { open: 16, close: 32, stop: 64, position: 128 };
const MOVES = ['open', 'stop', 'close'] as const;

/** A louvred roof only tilts, so its tilt is its position. */
const onlyTilts = (entity: Entity): boolean => !supports(entity, LIFT.open | LIFT.close | LIFT.position);

export const cover: Profile = {
  describe: (entity) => {
    const { state, attributes } = entity;
    const features = onlyTilts(entity) ? TILT : LIFT;
    const move = MOVES.filter((each) => supports(entity, features[each]));
    const position = asNumber(onlyTilts(entity) ? attributes.current_tilt_position : attributes.current_position);
    const takesPosition = supports(entity, features.position);
    const isKnown = isOn(entity) !== undefined;
    return {
      kind: 'shutter',
      capabilities: offered({ position: takesPosition, move: move.length > 0, open: !takesPosition, activity: true }),
      traits: { options: { move }, deviceClass: classOf(entity)?.replace('shade', 'blind') },
      values: {
        position,
        open: isKnown && (!takesPosition || Number.isNaN(position)) ? state !== 'closed' : undefined,
        activity: state === 'opening' || state === 'closing' ? state : isKnown ? 'idle' : undefined,
      },
    };
  },
  call: (entity, { control, value }) => {
    const tilt = onlyTilts(entity);
    if (control === 'move') return { service: `${value}_cover${tilt ? '_tilt' : ''}`, isSlow: true };
    const field = tilt ? 'tilt_position' : 'position';
    return { service: `set_cover_${field}`, data: { [field]: value }, isSlow: true };
  },
};
