export const REPEAT_GAP_MS = 1200;

/** The camera reports a code on every frame. A code counts again only after it was out of view for REPEAT_GAP_MS. */
export function createFrameFilter(getTime) {
  const seenTimesByCode = new Map();
  let pauseTime = null;
  return {
    isNewScan(code) {
      const time = getTime();
      const seenTime = seenTimesByCode.get(code) ?? -Infinity;
      seenTimesByCode.set(code, time);
      return time - seenTime >= REPEAT_GAP_MS;
    },

    pause() {
      pauseTime = getTime();
    },

    /** A code that was in view when the camera paused may still be, so its gap restarts. */
    resume() {
      for (const [code, seenTime] of seenTimesByCode) {
        if (pauseTime - seenTime < REPEAT_GAP_MS) {
          seenTimesByCode.set(code, getTime());
        }
      }
    },
  };
}
