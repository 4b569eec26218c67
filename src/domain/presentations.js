// Above 500 ms, the interval at which expo-camera repeats a code that does not move.
const MIN_ABSENCE_MILLISECONDS = 900;

/**
 * Returns `isNewPresentation(data, time)`, which must be called for every frame with a code. It is true if
 * that code was out of view before. Codes are tracked apart, since two in view are reported alternately.
 */
export function createPresentationFilter() {
  const lastSeenTimes = new Map();
  return function isNewPresentation(data, time) {
    const absence = Math.abs(time - (lastSeenTimes.get(data) ?? -Infinity));
    lastSeenTimes.set(data, time);
    return absence >= MIN_ABSENCE_MILLISECONDS;
  };
}
