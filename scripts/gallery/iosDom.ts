// Approximates SwiftUI's stacks with CSS, following Voltra's Swift views.
import { PALETTES } from '@/lib/theme/palette';
import { dotSvg } from '@/widgets/drawing';

import { box, drawing, line, type Css } from './dom';
import type { IosNode } from './iosPayload';

export type IosTheme = 'light' | 'dark' | 'tinted';
type Axis = 'width' | 'height';

const AXES: Record<string, Axis> = { HStack: 'width', VStack: 'height' };
const SYMBOLS = {
  circle: 'none',
  'circle.bottomhalf.filled': 'some',
  'checkmark.circle.fill': 'met',
} as const;
export const IOS_GROUNDS = { light: '#ffffff', dark: '#1c1c1e', tinted: '#31465c' } as const;

function colorIn(theme: IosTheme, color: unknown): `#${string}` {
  if (color === 'primary') return theme === 'light' ? '#000000' : '#ffffff';
  // Tinted and lock-screen modes keep only a colour's opacity.
  return `#${theme === 'tinted' ? `ffffff${String(color).slice(7)}` : String(color).slice(1)}`;
}

/** A SwiftUI stack takes all the room on offer if any child does. */
function isGreedy(node: IosNode, axis: Axis): boolean {
  if (node.style[axis] !== undefined) return node.style[axis] === '100%';
  if (node.type === 'CircularProgressView') return true;
  return node.children.some((child) =>
    child.type === 'Spacer' ? AXES[node.type] === axis : isGreedy(child, axis),
  );
}

function frameOf(node: IosNode, parentAxis: Axis | undefined, theme: IosTheme): Css {
  const { style } = node;
  const css: Css = { minWidth: 0, minHeight: 0, flexShrink: 0, opacity: style.opacity };
  for (const axis of ['width', 'height'] as const) {
    if (typeof style[axis] === 'number') css[axis] = style[axis];
    else if (isGreedy(node, axis))
      Object.assign(css, axis === parentAxis ? { flex: '1 1 0' } : { [axis]: '100%' });
  }
  const dropsFill = theme === 'tinted' && style.width === '100%' && style.height === '100%';
  return {
    ...css,
    maxHeight: style.maxHeight,
    padding: style.padding,
    paddingBlock: style.paddingVertical,
    paddingLeft: style.paddingLeft ?? style.paddingHorizontal,
    paddingRight: style.paddingRight ?? style.paddingHorizontal,
    borderRadius: style.borderRadius,
    overflow: style.borderRadius ? 'hidden' : undefined,
    background:
      style.backgroundColor && !dropsFill ? colorIn(theme, style.backgroundColor) : undefined,
  };
}

function ring({ props }: IosNode, frame: Css, theme: IosTheme) {
  const circle = (color: unknown, extra = '') =>
    `<circle cx="50%" cy="50%" r="50%" fill="none" stroke="${colorIn(theme, color)}" stroke-width="${props.lineWidth}" ${extra}/>`;
  const arc = `pathLength="1" stroke-dasharray="${props.value} 2" stroke-linecap="round"`;
  const shapes = circle(props.trackColor) + (props.value ? circle(props.progressColor, arc) : '');
  return drawing(
    `<svg style="width:100cqmin;height:100cqmin;overflow:visible;rotate:-90deg">${shapes}</svg>`,
    { ...frame, containerType: 'size', placeItems: 'center' },
  );
}

export function iosDom(node: IosNode, theme: IosTheme, parentAxis?: Axis): HTMLElement {
  const { type, props, style } = node;
  const frame = frameOf(node, parentAxis, theme);
  if (type === 'Spacer') return box({ flex: '1 1 0', minHeight: props.minLength });
  if (type === 'CircularProgressView') return ring(node, frame, theme);
  if (type === 'Text') {
    const { fontSize, fontWeight, opacity } = style;
    const color = colorIn(theme, style.color);
    return line(node.text!, { fontSize, fontWeight, opacity, color, lineHeight: '1.2' });
  }
  if (type === 'Symbol') {
    // Apple's symbols cannot be drawn here; the app's own dots stand in for them.
    const color = colorIn(theme, props.tintColor);
    const palette = {
      ...PALETTES.light,
      accent: color,
      outline: color,
      onPrimary: IOS_GROUNDS[theme],
    };
    const svg = dotSvg(SYMBOLS[props.name as keyof typeof SYMBOLS], palette);
    return drawing(svg, { width: props.size, height: props.size, margin: 1.5 });
  }

  const axis = AXES[type];
  const children = node.children.map((child) => iosDom(child, theme, axis));
  children.forEach(({ style: css }, index) => {
    if (!axis) Object.assign(css, { gridArea: '1 / 1', zIndex: index });
    else if (index > 0)
      css[axis === 'width' ? 'marginLeft' : 'marginTop'] = `${props.spacing ?? 0}px`;
  });
  const layout = axis
    ? {
        display: 'flex',
        flexDirection: axis === 'width' ? 'row' : 'column',
        justifyContent: 'center',
        alignItems: props.alignment === 'leading' ? 'flex-start' : 'center',
      }
    : { display: 'grid', placeItems: 'center', gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr)' };
  return box({ ...frame, ...layout }, ...children);
}
