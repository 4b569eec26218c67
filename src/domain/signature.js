// In points. The server refuses ink that spans less than 3% of the image.
const MIN_SIGNATURE_EXTENT = 40;

/** Whether the pen's `points`, each `{ x, y }`, span more than a stray touch does. */
export function isSignature(points) {
  const getExtent = (axis) => {
    const values = points.map((point) => point[axis]);
    return Math.max(...values) - Math.min(...values);
  };
  return Math.max(getExtent('x'), getExtent('y')) >= MIN_SIGNATURE_EXTENT;
}

export function decodeDataUrl(base64DataUrl) {
  return Uint8Array.from(atob(base64DataUrl.split(',')[1]), (character) => character.charCodeAt(0));
}
