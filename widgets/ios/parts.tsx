/** @jsxImportSource react */
import { Voltra, type VoltraTextStyle } from '@use-voltra/ios';

import type { DayMark } from '@/lib/practice/progress';
import { PALETTES } from '@/lib/theme/palette';
import { SESSION_LINK } from '@/utils/identity';

import type { WidgetView } from '../view';

// One payload serves light, dark and tinted. So the ground is the system's, text is the system's
// 'primary', and the rest uses the colours that both palettes share, told apart by opacity.
const { accent, outline, primary, onPrimary } = PALETTES.light;
const TRACK = `${accent}38`;

/** Voltra hands text to SwiftUI as Markdown, which would restyle or link a name like "*a* [b](c)". */
const asPlainText = (text: string) => text.replace(/[\\`*_~[\]<>&:@]|(?<=www)\./gi, '\\$&');

interface LineProps {
  text: string;
  size: number;
  weight?: VoltraTextStyle['fontWeight'];
  quiet?: boolean;
  color?: string;
}

export function Line({ text, size, weight = '500', quiet, color = 'primary' }: LineProps) {
  const style = { fontSize: size, fontWeight: weight, color, opacity: quiet ? 0.68 : 1 };
  return (
    <Voltra.Text numberOfLines={1} style={style}>
      {asPlainText(text)}
    </Voltra.Text>
  );
}

interface RingProps {
  view: WidgetView;
  stroke: number;
  /** The lock screen keeps only brightness, where purple would be dim. */
  color?: string;
}

/** It grows to the space it is given. The stroke straddles its edge, hence the padding. */
export const Ring = ({ view, stroke, color = accent }: RingProps) => (
  <Voltra.CircularProgressView
    value={view.ring}
    maximumValue={1}
    lineWidth={stroke}
    progressColor={color}
    trackColor={`${color}38`}
    style={{ padding: stroke / 2 }}
  />
);

const DOT_SYMBOLS: Record<DayMark, string> = {
  none: 'circle',
  some: 'circle.bottomhalf.filled',
  met: 'checkmark.circle.fill',
};

export const Week = ({ view }: { view: WidgetView }) => (
  <Voltra.HStack spacing={0}>
    {view.week.map(({ letter, mark, isToday }, index) => (
      <Voltra.VStack key={index} spacing={2} style={{ width: '100%' }}>
        <Voltra.Symbol
          name={DOT_SYMBOLS[mark]}
          size={15}
          tintColor={mark === 'none' ? outline : accent}
        />
        {letter ? (
          <Line text={letter} size={11} quiet={!isToday} weight={isToday ? '800' : '500'} />
        ) : null}
      </Voltra.VStack>
    ))}
  </Voltra.HStack>
);

/**
 * Tinted mode would turn a solid fill and its label the same colour. Voltra drops the background
 * of a view that fills its parent there, which leaves the see-through fill behind it.
 */
export const StartButton = ({ view }: { view: WidgetView }) => (
  <Voltra.Link destination={SESSION_LINK}>
    <Voltra.ZStack style={{ minHeight: 44, height: 44, borderRadius: 12, backgroundColor: TRACK }}>
      <Voltra.VStack
        style={{ width: '100%', height: '100%', paddingHorizontal: 8, backgroundColor: primary }}
      >
        <Line text={view.start.title} size={14} weight="700" color={onPrimary} />
        <Line text={view.start.pattern} size={11} color={onPrimary} />
      </Voltra.VStack>
    </Voltra.ZStack>
  </Voltra.Link>
);
