// What AndroidSVG 1.4 makes of a ring, from SVGAndroidRenderer.java.

/** The elements and attributes that the widget may use, each checked against that renderer. */
export const KNOWN_TO_ANDROID_SVG = [
  ...['svg', 'xmlns', 'viewBox', 'circle', 'cx', 'cy', 'r', 'path', 'd', 'fill'],
  ...['stroke', 'stroke-width', 'stroke-linecap', 'stroke-linejoin'],
];

export const namesIn = (svg) =>
  [...svg.matchAll(/<(\w+)|([\w-]+)="/g)].map(([, element, attribute]) => element ?? attribute);

const turnsOf = (x, y, middle) => (Math.atan2(x - middle, middle - y) / (2 * Math.PI) + 1) % 1;

/** Where the coloured arc starts and how far it goes, in turns clockwise from the top. */
export function arcOf(svg) {
  const middle = Number(/viewBox="0 0 ([\d.]+)/.exec(svg)[1]) / 2;
  const path = /d="M([^"]+)"/.exec(svg);
  if (path) {
    const [x, y, , , , isLarge, isClockwise, endX, endY] = path[1].split(/[ A]+/).map(Number);
    const start = turnsOf(x, y, middle);
    const length = (turnsOf(endX, endY, middle) - start + 1) % 1;
    expect({ isLarge, isClockwise }).toEqual({ isLarge: Number(length > 0.5), isClockwise: 1 });
    return { start, length };
  }
  // A circle begins at the top, where a browser begins at the right.
  const start = (Number(/rotate\((-?\d+)/.exec(svg)?.[1] ?? 0) / 360 + 1) % 1;
  const [, drawn, whole] = /dasharray="([\d.]+) ([\d.]+)"/.exec(svg) ?? [];
  return { start, length: drawn ? drawn / whole : Number(svg.includes('#915af6')) };
}
