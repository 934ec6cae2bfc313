import '@/lib/i18n';

import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { LiveView } from '@/components/cameras/live-view';
import { createEmitter } from '@/lib/emitter';
import { HomeContext, SessionContext } from '@/stores/hooks';

import { cameraDriver } from '../adapters/drivers/camera';
import { scriptedHome } from './support/scripted-home';

// Only the native player is replaced, so that expo-video's own hook creates and releases it.
const mockPlayers = [];
jest.mock('expo-video', () => jest.requireActual('expo-video'));
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  class VideoPlayer extends core.EventEmitter {
    play = jest.fn();
    release = jest.fn();

    constructor(source) {
      super();
      this.source = source;
      mockPlayers.push(this);
    }
  }
  return {
    ...core,
    requireNativeViewManager: (name) => name,
    requireNativeModule: (name) => (name === 'ExpoVideo' ? { VideoPlayer } : core.requireNativeModule(name)),
  };
});
jest.mock('expo-image', () => ({ Image: 'Image' }));

const PLAYLIST_URL = 'http://127.0.0.1/live.m3u8';
const FROZEN_TIMEOUT_MS = 5_000;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const emitPlayerEvent = (name, payload) => act(() => mockPlayers.at(-1).emit(name, payload));

/** Renders a live view over the real camera driver, which makes no request of its own for an HLS stream. */
async function renderHlsCamera() {
  const { home } = await scriptedHome({ kind: 'camera', capabilities: ['liveView'] }, {});
  const secret = JSON.stringify({ url: PLAYLIST_URL, login: { username: 'viewer', password: 'secret' } });
  const driver = cameraDriver({}).open({ settings: { format: 'hls' }, secret });
  jest.spyOn(home.connections, 'reach').mockResolvedValue({ driver, link: { handle: 'camera' } });
  const activity = { ...createEmitter(), isActive: jest.fn(() => true) };
  render(
    <SessionContext value={{ services: { activity } }}>
      <HomeContext value={home}>
        <NavigationContainer>
          <LiveView deviceId="device" />
        </NavigationContainer>
      </HomeContext>
    </SessionContext>,
  );
  await advanceTime(0);
  return { player: mockPlayers[0], activity };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPlayers.length = 0;
});

test('an HLS stream plays muted, with the camera’s credentials', async () => {
  const { player } = await renderHlsCamera();
  const headers = { Authorization: `Basic ${btoa('viewer:secret')}` };
  expect(player.source).toEqual({ uri: PLAYLIST_URL, contentType: 'hls', headers });
  expect(player.muted).toBe(true);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('it is labelled live only once the playback time advances', async () => {
  await renderHlsCamera();
  emitPlayerEvent('timeUpdate', { currentTime: 0 });
  expect(screen.queryByText('Live')).toBeNull();
  emitPlayerEvent('timeUpdate', { currentTime: 1 });
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('it is labelled frozen when time updates repeat the same time', async () => {
  await renderHlsCamera();
  emitPlayerEvent('timeUpdate', { currentTime: 1 });
  await advanceTime(FROZEN_TIMEOUT_MS - 1);
  emitPlayerEvent('timeUpdate', { currentTime: 1 });
  await advanceTime(1);
  expect(screen.getByText('Picture frozen')).toBeOnTheScreen();
});

test('after a player error, Retry starts a new player', async () => {
  await renderHlsCamera();
  emitPlayerEvent('statusChange', { status: 'error' });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime(0);
  expect(mockPlayers[1].play).toHaveBeenCalledTimes(1);
});

test('the player is released when the app leaves the foreground', async () => {
  const { player, activity } = await renderHlsCamera();
  activity.isActive.mockReturnValue(false);
  act(() => activity.emit(false));
  await advanceTime(0);
  expect(player.release).toHaveBeenCalledTimes(1);
});
