/** @jsxImportSource react */
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import type { TextWidgetStyle } from 'react-native-android-widget';

import { PALETTES, type Palette } from '@/lib/theme/palette';
import { HOME_LINK } from '@/utils/identity';
import { oneTimeStartLink } from '@/utils/links';

import { dotSvg, ringSvg } from '../drawing';
import type { WidgetView } from '../view';
import { CORNER_RADIUS, metricsFor, type Metrics, type Size } from './metrics';

interface Props {
  view: WidgetView;
  metrics: Metrics;
  palette: Palette;
  startLink: string;
}

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
const opens = (uri: string) => ({ clickAction: 'OPEN_URI', clickActionData: { uri } });

/** The widget is drawn to a bitmap of a fixed size, so its text follows that size, not the font setting. */
const Line = ({ text, ...style }: { text: string } & TextWidgetStyle) => (
  <TextWidget
    text={text}
    maxLines={1}
    truncate="END"
    allowFontScaling={false}
    style={{ fontWeight: '500', ...style }}
  />
);

function Today({ view, metrics, palette }: Props) {
  const { ring, stroke, text, gap, tileWidth, isWide } = metrics;
  const square = { width: ring, height: ring };
  const heading = isWide || tileWidth < 110 ? view.day : view.dayAndNote;
  return (
    <FlexWidget style={{ width: tileWidth, ...CENTRED }}>
      <Line text={heading} fontSize={text} color={palette.subtle} />
      <OverlapWidget style={{ ...square, marginVertical: gap }}>
        <SvgWidget svg={ringSvg(view.ring, ring, stroke, palette)} style={square} />
        <FlexWidget style={{ ...square, ...CENTRED }}>
          <Line
            text={view.minutes}
            fontSize={Math.round(ring * (view.minutes.length > 2 ? 0.25 : 0.3))}
            fontWeight="700"
            color={palette.foreground}
            marginBottom={-3}
          />
          <Line
            text={ring < 80 ? view.shortGoal : view.goal}
            fontSize={Math.max(11, Math.round(ring / 9))}
            color={palette.subtle}
          />
        </FlexWidget>
      </OverlapWidget>
      <Line text={view.caption} fontSize={text} fontWeight="700" color={palette.foreground} />
    </FlexWidget>
  );
}

const Week = ({ view, metrics: { dot, text }, palette }: Props) => (
  <FlexWidget style={{ flexDirection: 'row', width: 'match_parent' }}>
    {view.week.map(({ letter, mark, isToday }, index) => (
      <FlexWidget key={index} style={{ flex: 1, width: 0, alignItems: 'center' }}>
        <SvgWidget svg={dotSvg(mark, palette)} style={{ width: dot, height: dot }} />
        <Line
          text={letter}
          fontSize={Math.max(11, text - 2)}
          fontWeight={isToday ? '800' : '500'}
          color={isToday ? palette.foreground : palette.subtle}
        />
      </FlexWidget>
    ))}
  </FlexWidget>
);

const StartButton = ({ view, metrics: { button, text }, palette, startLink }: Props) => (
  <FlexWidget
    {...opens(startLink)}
    accessibilityLabel={view.start.spoken}
    style={{
      ...CENTRED,
      width: 'match_parent',
      height: button,
      paddingHorizontal: 4,
      borderRadius: 14,
      backgroundColor: palette.primary,
    }}
  >
    <Line text={view.start.title} fontSize={text + 1} fontWeight="700" color={palette.onPrimary} />
    <Line text={view.start.pattern} fontSize={Math.max(11, text - 2)} color={palette.onPrimary} />
  </FlexWidget>
);

function TodayWidget(props: Props) {
  const { view, metrics, palette } = props;
  return (
    <FlexWidget
      {...opens(HOME_LINK)}
      accessibilityLabel={view.sentence}
      style={{
        ...CENTRED,
        flexDirection: 'row',
        width: 'match_parent',
        height: 'match_parent',
        padding: metrics.padding,
        borderRadius: CORNER_RADIUS,
        backgroundColor: palette.card,
      }}
    >
      <Today {...props} />
      {metrics.isWide && (
        <FlexWidget
          style={{
            flex: 1,
            width: 0,
            height: metrics.sideHeight,
            marginLeft: metrics.padding,
            justifyContent: 'space-between',
          }}
        >
          <Line
            text={view.note}
            fontSize={metrics.text}
            fontWeight="600"
            color={palette.foreground}
          />
          <Week {...props} />
          <StartButton {...props} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

export function androidLayouts(view: WidgetView, size: Size) {
  const shared = { view, metrics: metricsFor(size), startLink: oneTimeStartLink() };
  return {
    light: <TodayWidget {...shared} palette={PALETTES.light} />,
    dark: <TodayWidget {...shared} palette={PALETTES.dark} />,
  };
}
