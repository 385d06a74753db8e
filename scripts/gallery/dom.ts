export type Css = Record<string, string | number | undefined>;

export function box(css: Css, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement('div');
  for (const [name, value] of Object.entries(css)) {
    const isLength = typeof value === 'number' && !/^(opacity|flex|fontWeight)/.test(name);
    if (value !== undefined)
      Object.assign(element.style, { [name]: isLength ? `${value}px` : value });
  }
  element.append(...children);
  return element;
}

/** One line of text that ends in an ellipsis, as both platforms draw it. */
export function line(text: string, css: Css): HTMLElement {
  const clipped = { whiteSpace: 'pre', overflow: 'hidden', textOverflow: 'ellipsis' };
  const element = box({ ...clipped, maxWidth: '100%', flexShrink: 0, ...css }, text);
  element.dataset.text = '';
  return element;
}

export function drawing(svg: string, css: Css): HTMLElement {
  const element = box({ display: 'grid', flexShrink: 0, ...css });
  element.innerHTML = svg;
  return element;
}
