import type { Moment } from './timeline';

/** How full the lungs are, from 0 to 1. It eases in and out, as a breath does. */
export function fullnessAt({ phase, progress }: Moment): number {
  'worklet';
  const eased = (1 - Math.cos(Math.PI * progress)) / 2;
  if (phase === 'inhale') return eased;
  if (phase === 'exhale') return 1 - eased;
  return phase === 'hold1' ? 1 : 0;
}

export function sideLength(half: number, radius: number): number {
  'worklet';
  return 2 * (half - radius) + (Math.PI / 2) * radius;
}

/**
 * A point on a rounded square about the origin, with y downwards. Lap 0 is the middle of the
 * bottom-left corner; from there it goes up, clockwise, at an even speed.
 */
export function pointOnSquare(lap: number, half: number, radius: number) {
  'worklet';
  const side = Math.floor(lap * 4);
  const straightHalf = half - radius;
  // Work on the left side, measuring upwards from its middle, then turn the result into place.
  const along = (lap * 4 - side - 0.5) * sideLength(half, radius);
  const bend = Math.max(0, Math.abs(along) - straightHalf) / radius;
  const x = -straightHalf - radius * Math.cos(bend);
  const y = -Math.sign(along) * (Math.min(Math.abs(along), straightHalf) + radius * Math.sin(bend));
  const turn = (side * Math.PI) / 2;
  return {
    x: x * Math.cos(turn) - y * Math.sin(turn),
    y: x * Math.sin(turn) + y * Math.cos(turn),
  };
}

/** The same square as SVG path data, starting at lap 0. */
export function squarePath(half: number, radius: number): string {
  const start = pointOnSquare(0, half, radius);
  const straight = half - radius;
  const arcTo = (x: number, y: number) => `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return [
    `M${start.x} ${start.y}`,
    `${arcTo(-half, straight)} V${-straight}`,
    `${arcTo(-straight, -half)} H${straight}`,
    `${arcTo(half, -straight)} V${straight}`,
    `${arcTo(straight, half)} H${-straight}`,
    `${arcTo(start.x, start.y)} Z`,
  ].join(' ');
}
