import type { WidgetView } from '@/widgets/view';

/** Text that is cut short, outside the widget, or touching the ring. Only a pattern's name may be cut. */
export function misfitsIn(widget: HTMLElement, view: WidgetView): string[] {
  const bounds = widget.getBoundingClientRect();
  const circle = widget.querySelector('circle');
  const ring = circle?.getBoundingClientRect();
  const hole = (ring?.width ?? 0) / 2 - Number(circle?.getAttribute('stroke-width')) / 2;

  return [...widget.querySelectorAll<HTMLElement>('[data-text]')].flatMap((element) => {
    const text = element.textContent ?? '';
    const { left, top, right, bottom, width, height } = element.getBoundingClientRect();
    const fontSize = parseFloat(element.style.fontSize);
    if (fontSize < 11) return `"${text}" is under 11 pt`;
    if (element.scrollWidth > element.clientWidth && text !== view.start.pattern)
      return `"${text}" is cut`;
    if (left < bounds.left || right > bounds.right || top < bounds.top || bottom > bounds.bottom) {
      return `"${text}" is outside`;
    }
    if (!ring) return [];
    const dx = Math.abs(left + width / 2 - (ring.left + ring.width / 2));
    const dy = Math.abs(top + height / 2 - (ring.top + ring.height / 2));
    const isInRing = Math.hypot(dx, dy) < hole;
    // Digits reach about 0.36 em from the middle of their line.
    return isInRing && Math.hypot(dx + width / 2, dy + fontSize * 0.36) > hole
      ? `"${text}" touches the ring`
      : [];
  });
}
