import type { WidgetSize } from '@/utils/identity';

export interface Size {
  width: number;
  height: number;
}

/** In dp: the least that launchers give a 2×2 and a 4×2 widget. */
export const SMALLEST: Record<WidgetSize, Size> = {
  small: { width: 109, height: 115 },
  medium: { width: 245, height: 115 },
};

export const CORNER_RADIUS = 22;

const clamp = (value: number, min: number, max: number) =>
  Math.round(Math.min(Math.max(value, min), max));

export type Metrics = ReturnType<typeof metricsFor>;

/** The layout follows the size that the widget has, whichever of the two was placed. */
export function metricsFor(reported: Size) {
  // Some launchers report 0×0 for a widget that has only just been placed.
  const width = Math.max(reported.width, SMALLEST.small.width);
  const height = Math.max(reported.height, SMALLEST.small.height);
  const isWide = width >= SMALLEST.medium.width;
  const room = Math.min(isWide ? width * 0.45 : width, height);

  const padding = clamp(room / 11 - 3, 7, 18);
  const text = clamp(room / 12, 11, 16);
  const tileWidth = isWide ? clamp(room - 2 * padding, 90, 200) : width - 2 * padding;
  const lineHeight = Math.ceil(text * 1.35);
  const gap = clamp(room / 20 - 4, 2, 8);
  const ring = Math.min(tileWidth, height - 2 * (padding + lineHeight + gap), 170);
  const sideWidth = width - 3 * padding - tileWidth;

  return {
    isWide,
    padding,
    text,
    gap,
    tileWidth,
    ring,
    stroke: clamp(ring / 12, 6, 12),
    sideHeight: Math.min(height - 2 * padding, ring + 2 * (lineHeight + gap)),
    dot: clamp(Math.min(sideWidth / 9.5, height / 8), 14, 24),
    button: clamp(height / 3.4, 48, 60),
  };
}
