// Approximates Android's LinearLayout and FrameLayout with CSS.
import { box, drawing, line, type Css } from './dom';

type Edges = Record<'top' | 'right' | 'bottom' | 'left', number>;

export interface AndroidNode {
  type: string;
  props: Css & { margin?: Edges; padding?: Edges; borderRadius?: { topLeft: number } };
  children?: AndroidNode[];
}

const CENTRE_HORIZONTALLY = 1;
const CENTRE_VERTICALLY = 16;

const edgesOf = (edges?: Edges) =>
  edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;
const lengthOf = (length: Css[string]) => (length === 'match_parent' ? '100%' : length);

export function androidDom({ type, props, children = [] }: AndroidNode): HTMLElement {
  const frame: Css = {
    width: lengthOf(props.width),
    height: lengthOf(props.height),
    margin: edgesOf(props.margin),
    padding: edgesOf(props.padding),
    borderRadius: props.borderRadius?.topLeft,
    background: props.backgroundColor,
    flexGrow: props.weight,
    flexShrink: 0,
  };
  if (type === 'SvgWidget') return drawing(String(props.svgString), frame);
  if (type === 'TextWidget') {
    const { fontSize, fontWeight, color } = props;
    // A TextView is 1.33 times as tall as its text size, even when empty.
    return line(String(props.text), {
      ...frame,
      fontSize,
      fontWeight,
      color,
      lineHeight: '1.33',
      minHeight: '1lh',
    });
  }

  const elements = children.map(androidDom);
  if (type === 'FrameLayoutWidget') {
    for (const element of elements) element.style.gridArea = '1 / 1';
    return box({ ...frame, display: 'grid' }, ...elements);
  }
  const gravity = Number(props.gravity);
  const x = (gravity & 7) === CENTRE_HORIZONTALLY ? 'center' : 'flex-start';
  const y = (gravity & 112) === CENTRE_VERTICALLY ? 'center' : 'flex-start';
  const layout =
    props.orientation === 'HORIZONTAL'
      ? { flexDirection: 'row', justifyContent: x, alignItems: y }
      : { flexDirection: 'column', justifyContent: y, alignItems: x };
  return box({ ...frame, display: 'flex', ...layout }, ...elements);
}
