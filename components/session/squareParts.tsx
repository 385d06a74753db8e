// The square's still pictures. Each is drawn once; BreathingSquare only moves and fades them.
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { CORNER_RADIUS, HALF_SIDE } from '@/lib/breathing/square';
import { usePalette } from '@/lib/theme/usePalette';

export const LINE_WIDTH = 3;

/** A square of that width, in the middle of a picture of that size. */
export function centred(size: number, width: number): ViewStyle {
  const margin = (size - width) / 2;
  return { position: 'absolute', left: margin, top: margin, width, height: width };
}

/** The breathing square, grown on every side by `outset`. */
export const roundedSquare = (size: number, outset: number): ViewStyle => ({
  ...centred(size, 2 * (HALF_SIDE * size + outset)),
  borderRadius: CORNER_RADIUS * size + outset,
});

/** Soft light on both sides of the line. */
export function Glow({ size }: { size: number }) {
  const { accent } = usePalette();
  const halo = `0 0 ${Math.round(size * 0.09)}px ${accent}59`;
  const air = `inset 0 0 ${Math.round(size * 0.2)}px ${accent}52`;
  const light = { boxShadow: `${halo}, ${air}`, backgroundColor: `${accent}12` };
  return <View style={[roundedSquare(size, 0), light]} />;
}

/** The lower half of a disc of light, for a dot at its middle that is going up. */
export function Tail() {
  const { link } = usePalette();
  return (
    <Svg viewBox="-1 -1 2 2" width="100%" height="100%">
      <Defs>
        <RadialGradient id="tail" gradientUnits="userSpaceOnUse" cx={0} cy={0} fx={0} fy={0} r={1}>
          <Stop offset={0} stopColor={link} stopOpacity={1} />
          <Stop offset={0.45} stopColor={link} stopOpacity={0.45} />
          <Stop offset={1} stopColor={link} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect x={-1} y={0} width={2} height={1} fill="url(#tail)" />
    </Svg>
  );
}

export function Dot() {
  const { accent, link } = usePalette();
  return (
    <Svg viewBox="-10 -10 20 20" width="100%" height="100%">
      <Defs>
        <RadialGradient id="dot">
          <Stop offset={0.25} stopColor={accent} stopOpacity={0.6} />
          <Stop offset={0.6} stopColor={accent} stopOpacity={0.16} />
          <Stop offset={1} stopColor={accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={10} fill="url(#dot)" />
      <Circle r={3.5} fill={link} />
    </Svg>
  );
}
