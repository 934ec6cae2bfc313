import type { Device } from '@domaplan/records';
import { useState } from 'react';
import { z } from 'zod';

import { readJson, writeCache } from '@/lib/storage';
import { useHome } from '@/stores/hooks';

const STORAGE_KEY = 'cameras/order';

type ShownCameras = {
  shown: Device[];
  /** Puts a camera in a place of the grid; the one that was there takes its old place. */
  put(cameraId: string, place: number): void;
};

/** Which cameras fill the grid. This phone remembers the choice. */
export function useShownCameras(cameras: readonly Device[], places: number): ShownCameras {
  const { storage } = useHome();
  const [chosen, setChosen] = useState(() => readJson(storage, STORAGE_KEY, z.array(z.string())) ?? []);
  const ordered = [
    ...new Set([...chosen.flatMap((id) => cameras.find((camera) => camera.id === id) ?? []), ...cameras]),
  ];
  return {
    shown: ordered.slice(0, places),
    put: (cameraId, place) => {
      const displacedId = ordered[place]?.id ?? cameraId;
      const next = ordered.map(({ id }) => (id === displacedId ? cameraId : id === cameraId ? displacedId : id));
      setChosen(next);
      writeCache(storage, STORAGE_KEY, next);
    },
  };
}
