import type { DayMark } from '@/lib/practice/progress';
import type { Palette } from '@/lib/theme/palette';

// The ring and the day dots as SVG text, which both the Android widget and the app's screens draw.

const svg = (size: number, shapes: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" fill="none">${shapes}</svg>`;

export function ringSvg(fraction: number, size: number, stroke: number, palette: Palette): string {
  const middle = size / 2;
  const radius = (size - stroke) / 2;
  const circle = (color: string, extra = '') =>
    `<circle cx="${middle}" cy="${middle}" r="${radius}" stroke="${color}" stroke-width="${stroke}" ${extra}/>`;
  if (fraction >= 1) return svg(size, circle(palette.accent));

  const length = 2 * Math.PI * radius;
  const arc = `stroke-linecap="round" stroke-dasharray="${fraction * length} ${length}" transform="rotate(-90 ${middle} ${middle})"`;
  return svg(size, circle(palette.tint) + (fraction > 0 ? circle(palette.accent, arc) : ''));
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
