import { expand } from '@use-voltra/core';
import { getComponentName, type WidgetFamily } from '@use-voltra/ios';

type Fields = Record<string, string | number | undefined>;

export interface IosNode {
  type: string;
  props: Fields;
  style: Fields;
  /** As SwiftUI shows it, with Markdown's escapes read. */
  text?: string;
  children: IosNode[];
}

interface Packed {
  t: number;
  c?: string | Packed | Packed[];
  p?: Fields;
  $r?: number;
}

type Payload = Partial<Record<WidgetFamily, Packed>> & { s?: Fields[]; e?: Packed[] };

const withLongNames = (fields: Fields = {}): Fields =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [expand(name), value]));

/** Unpacks one family from the payload that Voltra hands to the widget extension. */
export function unpack(payload: Payload, family: WidgetFamily): IosNode {
  function nodeOf({ t, c = [], p, $r }: Packed): IosNode {
    if ($r !== undefined) return nodeOf(payload.e![$r]!);
    const { style, ...props } = withLongNames(p);
    return {
      type: getComponentName(t)!,
      props,
      style: withLongNames(payload.s?.[Number(style)]),
      text: typeof c === 'string' ? c.replace(/\\(.)/g, '$1') : undefined,
      children: typeof c === 'string' ? [] : [c].flat().map(nodeOf),
    };
  }
  return nodeOf(payload[family]!);
}
