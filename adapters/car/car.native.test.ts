import { Image, Platform } from 'react-native';

import { createCarScreen } from '.';
import { createAutoPlayScreen } from './auto-play';

// Only the native half is replaced, so that the library's own templates convert what they are given.
const mockCar = { templates: new Map(), stack: [], listeners: {}, rootsSet: 0 };
jest.mock('react-native-nitro-modules', () => {
  const create = (config) => void mockCar.templates.set(config.id, config);
  const native = {
    createGridTemplate: create,
    createListTemplate: create,
    createMessageTemplate: create,
    updateGridTemplateButtons: async (id, buttons) => void Object.assign(mockCar.templates.get(id), { buttons }),
    setRootTemplate: async (id) => void Object.assign(mockCar, { stack: [id], rootsSet: mockCar.rootsSet + 1 }),
    pushTemplate: async (id) => void mockCar.stack.push(id),
    popToRootTemplate: async () => mockCar.stack.splice(1).forEach((id) => mockCar.templates.get(id).onPopped()),
    addListener: (event, listener) => void (mockCar.listeners[event] = listener),
  };
  const unused = new Proxy({}, { get: () => () => undefined });
  return { NitroModules: { createHybridObject: (name) => (/^AutoPlay$|Template$/.test(name) ? native : unused) } };
});

const isIos = Platform.OS === 'ios';
const picture = { uri: 'data:image/png;base64,AAAA', width: 44, height: 44, scale: 3 };
const gridWith = (status) => ({ title: 'Villa', items: [{ id: 'gate', name: 'Gate', status, picture }] });
const QUESTION = { title: 'Open?', message: 'Look first.', action: 'Open', dismiss: 'Cancel' };
const top = () => mockCar.templates.get(mockCar.stack.at(-1));

beforeEach(() => {
  Object.assign(mockCar, { stack: [], rootsSet: 0 });
  // React Native hands an object back as it is; its Jest preset does not.
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation((source) => source);
});

test('by default Android has a car screen and iOS has none', () => {
  expect(createCarScreen()?.maxItems).toBe(isIos ? undefined : 6);
});

test('a change of state refreshes the grid in place, and a new connection gets a new one', () => {
  const car = createAutoPlayScreen();
  const heard = [];
  car.onConnection((connected) => heard.push(connected));
  car.onPress((id) => heard.push(id));
  mockCar.listeners.didConnect();
  car.show(gridWith('Closed'));
  car.show(gridWith('Open'));
  expect(mockCar.rootsSet).toBe(1);
  expect(top().buttons).toMatchObject([{ title: { text: isIos ? 'Gate · Open' : 'Gate' }, image: picture }]);
  top().buttons[0].onPress();
  mockCar.listeners.didDisconnect();
  mockCar.listeners.didConnect();
  car.show(gridWith('Open'));
  expect(mockCar.rootsSet).toBe(2);
  expect(heard).toEqual([true, 'gate', false, true]);
});

test('a message takes the place of the grid, which would spin for ever when empty', () => {
  createAutoPlayScreen().show({ title: 'Villa', heading: 'Locked', message: 'Park first.' });
  expect(top().sections).toMatchObject([
    { items: [{ title: { text: 'Locked' }, detailedText: { text: 'Park first.' } }] },
  ]);
});

test.each([
  ['its action', () => top().actions[0].onPress(), true],
  ['Cancel', () => top().actions[1].onPress(), false],
  ['the car’s own Back', () => mockCar.templates.get(mockCar.stack.pop()).onPopped(), false],
])('a question is answered by %s', async (_name, answer, agreed) => {
  const car = createAutoPlayScreen();
  car.show(gridWith('Closed'));
  const asked = car.prompt(QUESTION);
  expect(top().actions.map(({ title }) => title)).toEqual(['Open', 'Cancel']);
  answer();
  expect(await asked).toBe(agreed);
  expect(mockCar.stack).toHaveLength(1);
});
