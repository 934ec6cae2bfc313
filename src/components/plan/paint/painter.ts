import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { shallow } from 'zustand/vanilla/shallow';

import type { Bounds } from '@/domain/geometry';

import type { Lettering } from '../lettering';
import type { Effects } from '../read-effects';
import type { Marks } from '../read-marks';
import { record } from './brush';
import { drawLight, drawSpray, type Lighting } from './effects';
import { drawChosenArea, drawFloors, drawGarden, drawWalls, type Sheet } from './grounds';
import { reachFinder } from './reach';
import { release } from './release';
import { createStamps, drawStamps, type Stamps } from './stamps';
import { createTextBlobCache } from './text-blobs';

/** All that the UI thread needs to draw the plan at any scale near the one it was painted for. */
export type Drawing = { world: SkPicture; stamps: Stamps; reach: Bounds };

type Painter = {
  /** Null when it would be the same as the last one. */
  paint(scale: number, effects: readonly Effects[], marks: Marks): Drawing | null;
  dispose(): void;
};

type Layer = { recordFor(inputs: unknown[], draw: (canvas: SkCanvas) => void): SkPicture; dispose(): void };

/** A picture that is recorded again only when its inputs change. */
function createLayer(): Layer {
  let last: { inputs: unknown[]; picture: SkPicture } | undefined;
  const dispose = (): void => last && release(last.picture);
  return {
    dispose,
    recordFor: (inputs, draw) => {
      if (last && shallow(last.inputs, inputs)) return last.picture;
      dispose();
      last = { inputs, picture: record(draw) };
      return last.picture;
    },
  };
}

export function createPainter(subject: Omit<Sheet, 'scale'>, lettering: Lettering, chosenId?: string): Painter {
  const layers = {
    garden: createLayer(),
    outdoorGlow: createLayer(),
    floors: createLayer(),
    indoorGlow: createLayer(),
    walls: createLayer(),
    world: createLayer(),
  };
  const textBlobs = createTextBlobCache();
  const chosenArea = [...subject.scene.rooms, ...subject.scene.zones].find(({ id }) => id === chosenId);
  const reachOf = reachFinder(subject.scene);
  let last: { world: SkPicture; stamps: Stamps; marks: Marks } | undefined;

  function drawWorld(canvas: SkCanvas, sheet: Sheet, effects: readonly Effects[]): void {
    const drawStaticLayer = (layer: Layer, draw: typeof drawGarden): void =>
      canvas.drawPicture(layer.recordFor([sheet.scale], (layerCanvas) => draw(layerCanvas, sheet)));
    const drawGlowLayer = (layer: Layer, lightings: Lighting[]): void =>
      canvas.drawPicture(layer.recordFor(lightings, (layerCanvas) => drawLight(layerCanvas, lightings)));
    const lightings = effects.flatMap((each) => each.lightings);
    const outdoors = lightings.filter(({ walls }) => walls === null);
    const indoors = lightings.filter(({ walls }) => walls !== null);
    drawStaticLayer(layers.garden, drawGarden);
    drawGlowLayer(layers.outdoorGlow, outdoors);
    drawStaticLayer(layers.floors, drawFloors);
    drawGlowLayer(layers.indoorGlow, indoors);
    for (const { sprays } of effects) sprays.forEach((spray) => drawSpray(canvas, spray, sheet));
    drawStaticLayer(layers.walls, drawWalls);
    if (chosenArea) drawChosenArea(canvas, chosenArea.polygon, sheet);
  }

  function getStamps(marks: Marks): Stamps {
    if (last?.marks === marks) return last.stamps;
    const stamps = createStamps(marks, { chosenId, lettering, colors: subject.colors, textBlobs });
    textBlobs.evictUnused();
    return stamps;
  }

  return {
    paint: (scale, effects, marks) => {
      const world = layers.world.recordFor([scale, effects], (canvas) =>
        drawWorld(canvas, { ...subject, scale }, effects),
      );
      if (last?.world === world && last.marks === marks) return null;
      const stamps = getStamps(marks);
      last = { world, stamps, marks };
      return { world, stamps, reach: reachOf(scale, effects, marks) };
    },
    dispose: () => {
      Object.values(layers).forEach((layer) => layer.dispose());
      textBlobs.dispose();
    },
  };
}

/** The drawing in screen points, with the plan's origin at the corner: a pan then only shifts it. */
export function recordAtScale({ world, stamps }: Drawing, scale: number): SkPicture {
  'worklet';
  return record((canvas) => {
    canvas.save();
    canvas.scale(scale, scale);
    canvas.drawPicture(world);
    canvas.restore();
    drawStamps(canvas, stamps, scale);
  });
}
