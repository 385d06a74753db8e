import { unpack } from '@/scripts/gallery/iosPayload';

// Only the native modules are replaced: each library's own JavaScript builds the output.

function noteUpdate() {
  if (phone.widget.broken) throw new Error('The widget host failed.');
  phone.widget.updates += 1;
}

export const nativeVoltra = () => ({
  getNativeVoltra: () => ({
    async scheduleWidget(id, json) {
      noteUpdate();
      phone.widget.timeline = { id, ...JSON.parse(json) };
    },
  }),
});

export const nativeAndroidWidget = () => ({
  AndroidWidget: {
    getWidgetInfo: async (name) => phone.widget.placed.filter((each) => each.widgetName === name),
    drawWidgetById(trees, _name, id) {
      noteUpdate();
      phone.widget.drawn.set(id, trees);
    },
    requestPinWidget: async (name) => !!(phone.widget.pinned = name),
  },
});

export const SMALL = { widgetName: 'TodaySmall', widgetId: 1, width: 150, height: 150 };
export const MEDIUM = { widgetName: 'TodayMedium', widgetId: 2, width: 330, height: 150 };

const flatten = (node) => [node, ...(node.children ?? []).flatMap(flatten)];

/** What WidgetKit would show at this instant: the latest entry that has begun. */
export function iosWidget(family = 'systemMedium') {
  const entry = phone.widget.timeline.entries.findLast(({ date }) => date <= Date.now());
  const nodes = flatten(unpack(JSON.parse(entry.json), family));
  return {
    texts: nodes.flatMap((node) => node.text ?? []),
    ring: nodes.find((node) => node.type === 'CircularProgressView')?.props.value,
    tapLink: entry.deepLinkUrl,
    startLink: nodes.find((node) => node.type === 'Link')?.props.destination,
  };
}

/** What the launcher was last given. */
export function androidWidget({ widgetId } = MEDIUM) {
  const [root, ...nodes] = flatten(phone.widget.drawn.get(widgetId).light).map(
    ({ props }) => props,
  );
  const ring = nodes.find((props) => props.svgString).svgString;
  const [, drawn, whole] = /dasharray="([\d.]+) ([\d.]+)"/.exec(ring) ?? [];
  const isClosed = !drawn && ring.includes('#915af6');
  return {
    texts: [root.accessibilityLabel, ...nodes.flatMap((props) => props.text ?? [])],
    ring: drawn ? drawn / whole : Number(isClosed),
    tapLink: root.clickActionData.uri,
    startLink: nodes.find((props) => props.clickAction === 'OPEN_URI')?.clickActionData.uri,
  };
}
