/** @jsxImportSource react */
import { Voltra, type WidgetVariants } from '@use-voltra/ios';

import { PALETTES } from '@/lib/theme/palette';

import type { WidgetView } from '../view';
import { Line, Ring, StartButton, Week } from './parts';

const FILL = { width: '100%', height: '100%' };
// The padding suits the smallest phone; these caps let the margins grow on larger ones.
const LARGEST_RING = 94;
const TALLEST_COLUMN = 130;
const LOCK_SCREEN_INK = PALETTES.light.onPrimary;

const Today = ({ view, heading }: { view: WidgetView; heading: string }) => (
  <Voltra.VStack spacing={4} style={FILL}>
    <Line text={heading} size={12} quiet />
    <Voltra.ZStack style={{ maxHeight: LARGEST_RING }}>
      <Ring view={view} stroke={7} />
      <Voltra.VStack spacing={-2}>
        <Line text={view.minutes} size={view.minutes.length > 2 ? 20 : 25} weight="700" />
        <Line text={view.goal} size={11} quiet />
      </Voltra.VStack>
    </Voltra.ZStack>
    <Line text={view.caption} size={12} weight="700" />
  </Voltra.VStack>
);

export const variantsOf = (view: WidgetView): WidgetVariants => ({
  systemSmall: (
    <Voltra.ZStack style={{ padding: 11 }}>
      <Today view={view} heading={view.dayAndNote} />
    </Voltra.ZStack>
  ),

  systemMedium: (
    <Voltra.ZStack style={{ paddingVertical: 11, paddingLeft: 11, paddingRight: 14 }}>
      <Voltra.HStack spacing={10}>
        <Voltra.ZStack style={{ minWidth: 112, width: 112 }}>
          <Today view={view} heading={view.day} />
        </Voltra.ZStack>
        <Voltra.VStack alignment="leading" style={{ width: '100%', maxHeight: TALLEST_COLUMN }}>
          <Line text={view.note} size={13} weight="600" />
          <Voltra.Spacer minLength={2} />
          <Week view={view} />
          <Voltra.Spacer minLength={2} />
          <StartButton view={view} />
        </Voltra.VStack>
      </Voltra.HStack>
    </Voltra.ZStack>
  ),

  accessoryCircular: (
    <Voltra.ZStack style={FILL}>
      <Ring view={view} stroke={5} color={LOCK_SCREEN_INK} />
      <Voltra.VStack spacing={-2}>
        <Line text={view.minutes} size={18} weight="700" />
        <Line text={view.shortGoal} size={11} />
      </Voltra.VStack>
    </Voltra.ZStack>
  ),

  accessoryRectangular: (
    <Voltra.HStack spacing={7} style={FILL}>
      <Voltra.ZStack style={{ minWidth: 36, width: 36 }}>
        <Ring view={view} stroke={5} color={LOCK_SCREEN_INK} />
      </Voltra.ZStack>
      <Voltra.VStack alignment="leading" style={{ width: '100%' }}>
        <Line text={view.day} size={12} quiet />
        <Line text={view.progress} size={14} weight="700" />
        <Line text={view.caption} size={12} />
      </Voltra.VStack>
    </Voltra.HStack>
  ),

  accessoryInline: <Line text={`${view.progress} · ${view.caption}`} size={13} />,
});
