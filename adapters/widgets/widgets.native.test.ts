import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { QueryClient } from '@tanstack/react-query';
import { jsx } from 'react/jsx-runtime';
import { AppRegistry, AppState, Linking, NativeModules, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { allowedPress, createWidgetFeed } from '@/features/widgets/widget-feed';
import { createEmitter } from '@/lib/emitter';
import { createMemoryStorage } from '@/lib/storage';
import { secretsIn } from '@/services/secret-store';
import { createDemoHome } from '@/stores/demo-home';
import { createWakefulness } from '@/stores/devices/wakefulness';

import { demo } from '../../demo';

// Only the native modules are replaced, so that both libraries' own JavaScript runs.
const mockIos = { layout: '', timeline: [] };
jest.mock('expo', () => {
  const actual = jest.requireActual('expo');
  function Widget(_name, layout) {
    mockIos.layout = layout;
    this.updateTimeline = (timeline) => (mockIos.timeline = timeline);
  }
  return { ...actual, requireNativeView: () => 'NativeView', requireNativeModule: () => ({ Widget }) };
});

const PLACED = { widgetName: 'ControlsMedium', widgetId: 7, width: 340, height: 160 };
let androidDrawing;
NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => (name === PLACED.widgetName ? [PLACED] : []),
  drawWidgetById: (drawing) => (androidDrawing = drawing),
};

const GARAGE = {
  type: 'widgetItem',
  id: 'garage-door.position',
  fields: { deviceId: 'garage-door', control: 'position', order: -1 },
};
const flatten = (node, childrenOf) => [
  node,
  ...[childrenOf(node) ?? []].flat().flatMap((child) => flatten(child, childrenOf)),
];
const only = (platform) => (Platform.OS === platform ? describe : () => undefined);

let session;
let home;

/** An app that has heard from its devices, left the screen and gone to sleep. */
async function launch() {
  jest.useFakeTimers();
  AppState.currentState = 'background';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const wakefulness = createWakefulness({ isActive: () => false, ...createEmitter() });
  const newId = () => `id-${Math.random()}`;
  home = await createDemoHome(demo, 'en', { wakefulness, newId });
  home.records.apply([
    { ...GARAGE, fields: { ...GARAGE.fields, propertyId: home.records.view.getState().property.id } },
  ]);
  const release = wakefulness.hold();
  await jest.advanceTimersByTimeAsync(1_000);
  release();
  session = {
    wakefulness,
    services: { secrets: secretsIn(createMemoryStorage()), newId },
    queryClient: new QueryClient(),
    homes: { state: createStore(() => ({ owner: home })) },
    preferences: createStore(() => ({ appearance: 'system' })),
    entitlement: { state: createStore(() => ({ premium: true })) },
  };
  const widgets = jest.requireActual('.').createHomeWidgets();
  widgets.start(createWidgetFeed(session));
  await jest.advanceTimersByTimeAsync(1_000);
  AppState.addEventListener.mock.lastCall[1]('background');
  await jest.advanceTimersByTimeAsync(0);
  return widgets;
}

afterEach(() => home.dispose());

only('android')('on Android', () => {
  const targets = () =>
    flatten(androidDrawing.light, (node) => node.children)
      .map(({ props }) => props)
      .filter(({ clickAction }) => clickAction);
  const target = (name) => targets().find(({ accessibilityLabel }) => accessibilityLabel.startsWith(name));
  let runTask;

  async function click({ clickAction, clickActionData }) {
    const task = runTask({
      ...PLACED,
      widgetAction: 'WIDGET_CLICK',
      clickAction,
      clickActionData: JSON.stringify(clickActionData),
    });
    await jest.advanceTimersByTimeAsync(2_000);
    await task;
  }

  beforeEach(async () => {
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_name, provide) => (runTask = provide()));
    await launch();
  });

  test('a press switches the device in the background task, which then lets the app sleep', async () => {
    expect(target('Hall light').accessibilityLabel).toBe('Hall light, Off');
    await click(target('Hall light'));
    expect(home.states.get('hall-light').reported.on).toBe(true);
    expect(target('Hall light').accessibilityLabel).toMatch(/^Hall light, On/);
    expect(session.wakefulness.isAwake()).toBe(false);
  });

  test('a garage door opens the app to ask, and never opens in the background', async () => {
    expect(target('Garage door').clickAction).toBe('OPEN_URI');
    await click({ ...target('Garage door'), clickAction: 'PRESS' });
    expect(home.states.get('garage-door').reported.position).toBe(0);
  });

  test('a press on a widget drawn before a refund sends nothing', async () => {
    const drawnBefore = target('Hall light');
    session.entitlement.state.setState({ premium: false });
    await click(drawnBefore);
    expect(home.states.get('hall-light').reported.on).toBe(false);
    expect(targets()).toMatchObject([{ accessibilityLabel: expect.stringContaining('Premium') }]);
  });

  test('a widget made taller gains buttons, and a later update tells the age', async () => {
    expect(target('Bay window: Stop')).toBeUndefined();
    await runTask({ ...PLACED, widgetAction: 'WIDGET_RESIZED', height: 340 });
    expect(target('Bay window: Stop').clickAction).toBe('PRESS');
    expect(androidDrawing.dark.props.backgroundColor).not.toBe(androidDrawing.light.props.backgroundColor);
    jest.setSystemTime(Date.now() + 90 * 60_000);
    await runTask({ ...PLACED, widgetAction: 'WIDGET_UPDATE' });
    expect(target('Hall light').accessibilityLabel).toBe('Hall light, Off, Over 1 h ago');
  });
});

only('ios')('on iOS', () => {
  /** As the extension does it: from text, with nothing in scope but @expo/ui and JSX. */
  function render(props, widgetFamily = 'systemMedium') {
    const layout = runInNewContext(`(${mockIos.layout})`, {
      ...swiftUi,
      ...modifiers,
      _jsx: jsx,
      _jsxDEV: jsx,
      _jsxFileName: '',
    });
    return flatten(layout(props, { widgetFamily, colorScheme: 'dark' }), (node) => node.props?.children);
  }
  const linksIn = (nodes) => nodes.filter(({ type }) => type === swiftUi.Link).map(({ props }) => props.destination);

  test('every press is a link that the app accepts, and none is a button that could only pretend', async () => {
    await launch();
    const nodes = render(mockIos.timeline[0].props);
    expect(nodes.filter(({ type }) => type === swiftUi.Button)).toEqual([]);
    expect(await Promise.all(linksIn(nodes).map((link) => allowedPress(session, link)))).toEqual([
      { action: 'ask', deviceId: 'garage-door', control: 'move', value: 'open' },
      { action: 'send', deviceId: 'sofa-lamp', control: 'on', value: false },
      { action: 'send', deviceId: 'bay-window', control: 'move', value: 'close' },
      { action: 'send', deviceId: 'hall-light', control: 'on', value: true },
    ]);
    expect(nodes.find(({ type }) => type === swiftUi.Image).props.uiImage).toMatch(/^data:image\/png;base64,iVBOR/);
    expect(linksIn(render(mockIos.timeline[0].props, 'systemLarge'))).toHaveLength(13);
    expect(render({})).toContain('Domaplan');
  });

  test('the timeline ages the states by itself, and holds only what UserDefaults can', async () => {
    await launch();
    const ages = mockIos.timeline.map(({ props }) => render(props).find((node) => /ago$/.test(node)));
    expect(ages.slice(0, 4)).toEqual([undefined, undefined, 'Over 15 min ago', 'Over 1 h ago']);
    expect(mockIos.timeline[3].timestamp - mockIos.timeline[0].timestamp).toBe(3_600_000);
    const values = flatten(mockIos.timeline[0], (value) =>
      value && typeof value === 'object' ? Object.values(value) : [],
    );
    expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
  });
});
