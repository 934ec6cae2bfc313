const SAMPLED_FRAME_COUNT = 10;

/** Counts the app's `requestAnimationFrame` calls during the next frames. A screen at rest makes none. */
export function countFrameRequests(page) {
  return page.evaluate(async (frameCount) => {
    const requestFrame = globalThis.requestAnimationFrame;
    let requestCount = 0;
    globalThis.requestAnimationFrame = (callback) => {
      requestCount++;
      return requestFrame(callback);
    };
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestFrame);
    globalThis.requestAnimationFrame = requestFrame;
    return requestCount;
  }, SAMPLED_FRAME_COUNT);
}
