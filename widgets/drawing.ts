import type { DayMark } from '@/lib/practice/progress';
import type { Palette } from '@/lib/theme/palette';

// The ring and the day dots as SVG text, which both the Android widget and the app's screens draw.

const svg = (size: number, shapes: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" fill="none">${shapes}</svg>`;

export function ringSvg(fraction: number, size: number, stroke: number, palette: Palette): string {
  const middle = size / 2;
  const radius = (size - stroke) / 2;
  const circle = (color: string) =>
    `<circle cx="${middle}" cy="${middle}" r="${radius}" stroke="${color}" stroke-width="${stroke}"/>`;
  if (fraction >= 1) return svg(size, circle(palette.accent));
  if (fraction <= 0) return svg(size, circle(palette.tint));

  // An arc, not a dashed circle: Android's renderer and a browser begin a circle at different points.
  const angle = 2 * Math.PI * fraction;
  const endX = (middle + radius * Math.sin(angle)).toFixed(3);
  const endY = (middle - radius * Math.cos(angle)).toFixed(3);
  const isOverHalf = fraction > 0.5 ? 1 : 0;
  const arc = `M${middle} ${middle - radius}A${radius} ${radius} 0 ${isOverHalf} 1 ${endX} ${endY}`;
  const path = `<path d="${arc}" stroke="${palette.accent}" stroke-width="${stroke}" stroke-linecap="round"/>`;
  return svg(size, circle(palette.tint) + path);
}

/** Empty, half full or ticked: the shape tells the day, with or without its colour. */
export function dotSvg(mark: DayMark, { accent, outline, onPrimary }: Palette): string {
  const rim = (color: string) =>
    `<circle cx="8" cy="8" r="7.2" stroke="${color}" stroke-width="1.3"/>`;
  const shapes = {
    none: rim(outline),
    some: `${rim(accent)}<path d="M1 8a7 7 0 0 0 14 0z" fill="${accent}"/>`,
    met: `<circle cx="8" cy="8" r="8" fill="${accent}"/><path d="M4.8 8.3l2.2 2.2 4.2-4.7" stroke="${onPrimary}" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>`,
  };
  return svg(16, shapes[mark]);
}
