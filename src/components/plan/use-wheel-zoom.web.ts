import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

import type { PlanCamera } from './use-plan-camera';

/** How far the wheel turns to zoom by a factor of e. A trackpad's pinch comes as a wheel with Ctrl held. */
const TRAVEL = { wheel: 500, trackpad: 100 };

export function useWheelZoom(frame: RefObject<View | null>, camera: PlanCamera | null): void {
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement | null;
    if (!element || !camera) return;
    const listening = new AbortController();
    const { signal } = listening;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { x, y } = element.getBoundingClientRect();
      const factor = Math.exp(-event.deltaY / (event.ctrlKey ? TRAVEL.trackpad : TRAVEL.wheel));
      camera.zoomBy(factor, { x: event.clientX - x, y: event.clientY - y });
    };
    // In a browser, a pinch's focal point counts from the page's corner and not from the view's.
    const onPointerDown = (): void => {
      const { x, y } = element.getBoundingClientRect();
      camera.focalOffset.set({ x, y });
    };
    element.addEventListener('wheel', onWheel, { passive: false, signal });
    element.addEventListener('pointerdown', onPointerDown, { capture: true, signal });
    return () => listening.abort();
  }, [frame, camera]);
}
