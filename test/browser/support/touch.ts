/** A release sooner than this after the last move starts a fling, and Chromium then suppresses the next tap's click. */
const FLING_GUARD_MS = 150;

const between = (from, to, share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch events, in page coordinates. A gesture loses its first few points to the recogniser's slop. */
export async function fingers(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points = []) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });

  /** `holdMs` is the delay before the first move, and `restMs` the delay before the release. */
  async function slide(paths, { holdMs = 0, restMs = FLING_GUARD_MS, steps = 12 } = {}) {
    await send(
      'touchStart',
      paths.map(([from]) => from),
    );
    await page.waitForTimeout(holdMs);
    for (let step = 1; step <= steps; step++) {
      await send(
        'touchMove',
        paths.map(([from, to]) => between(from, to, step / steps)),
      );
    }
    await page.waitForTimeout(restMs);
    await send('touchEnd');
  }

  // Sent without waiting in between, so that a busy machine does not stretch a tap into a long press.
  const tap = (point) => Promise.all([send('touchStart', [point]), send('touchEnd')]);

  return {
    send,
    tap,
    doubleTap: (point) => Promise.all([tap(point), tap(point)]),
    longPress: (point) => slide([[point, point]], { holdMs: 900, steps: 0 }),
    drag: (from, to, options) => slide([[from, to]], options),
    pinch: ({ x, y }, fromSpread, toSpread, options) =>
      slide(
        [-0.5, 0.5].map((side) => [
          { x: x + side * fromSpread, y },
          { x: x + side * toSpread, y },
        ]),
        options,
      ),
  };
}
