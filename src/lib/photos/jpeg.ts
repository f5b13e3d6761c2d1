const MARKER_PREFIX = 0xFF;
const START_OF_IMAGE = 0xD8;
const END_OF_IMAGE = 0xD9;

/** False for a truncated JPEG, and for other content such as a Wi-Fi login page. */
export function isCompleteJpeg(bytes: Uint8Array): boolean {
  const hasMarker = (index: number, marker: number) => bytes[index] === MARKER_PREFIX && bytes[index + 1] === marker;
  return hasMarker(0, START_OF_IMAGE) && hasMarker(bytes.length - 2, END_OF_IMAGE);
}
