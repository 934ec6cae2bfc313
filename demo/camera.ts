import { encode } from 'js-base64';

import type { CameraSource } from '@/services/device-driver';

import { CAMERA_SCENES } from './camera-scenes';

const FRAME_MS = 125;

/** A camera of the villa: a drawn scene, frame by frame. */
export function simulatedCamera(cameraId: string): CameraSource {
  return {
    watch: ({ onFrame }) => {
      const draw = (): void => {
        const scene = CAMERA_SCENES[cameraId]?.((Date.now() / 1000) % 86_400) ?? '';
        const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" viewBox="0 0 320 180">${scene}</svg>`;
        onFrame(`data:image/svg+xml;base64,${encode(svg)}`);
      };
      draw();
      const timer = setInterval(draw, FRAME_MS);
      return () => clearInterval(timer);
    },
  };
}
