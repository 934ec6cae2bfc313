import {
  type Control,
  type Controllable,
  controlOptions,
  controlRange,
  type DeviceValues,
  offeredControls,
} from '../devices/capabilities';
import { isActive, isTravelling, opensEntrance } from '../devices/condition';
import { fitWish, type Wish } from '../devices/wish';

const BRIGHTNESS_STEP = 20;
const WATERING_MINUTES = [10, 30];
const WIDGET_CONTROLS: readonly Control[] = [
  'on',
  'heat',
  'brightness',
  'targetTemperature',
  'position',
  'move',
  'runMinutes',
  'mow',
];

/** A button that stands for a whole control. Its value is absolute, so a stale or repeated press does no harm. */
export type QuickAction = Wish & {
  face: 'toggle' | 'less' | 'more' | 'open' | 'stop' | 'close' | 'start' | 'pause' | 'dock' | 'water';
};

/** Those that buttons can work. `position` has the buttons of `move` too. */
export function widgetControls(device: Controllable): Control[] {
  const offered = offeredControls(device).filter((control) => WIDGET_CONTROLS.includes(control));
  return offered.includes('position') ? offered.filter((control) => control !== 'move') : offered;
}

function steps(control: Control, from: number | undefined, step: number): QuickAction[] {
  if (from === undefined) return [];
  return [
    { face: 'less', control, value: from - step },
    { face: 'more', control, value: from + step },
  ];
}

function travel(device: Controllable, face: 'open' | 'stop' | 'close'): QuickAction {
  const canMove = device.capabilities.includes('move') && controlOptions(device, 'move').includes(face);
  if (canMove || face === 'stop') return { face, control: 'move', value: face };
  return { face, control: 'position', value: face === 'open' ? 100 : 0 };
}

function candidates(device: Controllable, control: string, values: DeviceValues): QuickAction[] {
  switch (control) {
    case 'on':
    case 'heat':
      return [{ face: 'toggle', control, value: !values[control] }];
    case 'brightness':
      return [
        ...steps(control, values.on === false ? 0 : values.brightness, BRIGHTNESS_STEP),
        ...candidates(device, 'on', values),
      ];
    case 'targetTemperature':
      return steps(control, values[control], controlRange(device, control).step);
    case 'position':
    case 'move':
      return (['open', 'stop', 'close'] as const).map((face) => travel(device, face));
    case 'runMinutes':
      return [
        ...WATERING_MINUTES.map((value): QuickAction => ({ face: 'water', control, value })),
        { face: 'stop', control: 'on', value: false },
      ];
    case 'mow':
      return (['start', 'pause', 'dock'] as const).map((face) => ({ face, control, value: face }));
    default:
      return [];
  }
}

/** A control as a row of buttons, of those that the device takes. */
export function quickActions(device: Controllable, control: string, values: DeviceValues): QuickAction[] {
  return candidates(device, control, values).flatMap((action) => {
    const wish = fitWish(device, action);
    return wish ? [{ ...wish, face: action.face }] : [];
  });
}

/** The one of them to offer where there is room for no more. A temperature has none. */
export function mainAction(actions: readonly QuickAction[], values: DeviceValues): QuickAction | undefined {
  const ends = isTravelling(values) ? ['stop', 'close'] : ['close', 'dock', 'pause', 'stop'];
  const preferred = ['toggle', ...(isActive(values) ? ends : ['open', 'start', 'water'])];
  return preferred.flatMap((face) => actions.find((action) => action.face === face) ?? [])[0];
}

/** Away from the app a door's last known position may be old, so it is taken to be shut. */
export function mustAsk(device: Controllable, wish: Wish): boolean {
  return opensEntrance(device, wish, { position: 0 });
}
