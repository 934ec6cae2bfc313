import { renderHook } from '@testing-library/react-native';

import { toScreen } from '@/domain/plan/camera';

import { usePlanCamera } from './use-plan-camera';

const SCREEN = { width: 400, height: 800 };
const BOUNDS = { minX: 0, minY: 0, maxX: 10, maxY: 10 };

function renderCamera(options = {}) {
  const camera = renderHook(() => usePlanCamera({ bounds: BOUNDS, ...options })).result.current;
  camera.resize(SCREEN);
  return camera;
}

beforeEach(() => jest.useFakeTimers());

test('a fling at 400 pt/s travels 100 pt', () => {
  const camera = renderCamera();
  const startX = camera.view.get().x;
  camera.fling(400, 0);
  jest.advanceTimersByTime(1_000);
  expect(camera.view.get().x - startX).toBeCloseTo(100);
});

test('a fling at any velocity leaves the plan on screen', () => {
  const camera = renderCamera();
  camera.fling(50_000, 0);
  jest.advanceTimersByTime(1_000);
  const leftEdge = toScreen(camera.view.get(), { x: BOUNDS.minX, y: 0 }).x;
  expect(leftEdge).toBeGreaterThan(SCREEN.width / 2);
  expect(leftEdge).toBeLessThan(SCREEN.width - 100);
});

test('maxScale caps the initial fit', () => {
  expect(renderCamera({ maxScale: 20 }).view.get().scale).toBe(20);
});
