const LINKED_ROUTES = ['/session', '/stats', '/journal', '/settings', '/widget'] as const;

export type LinkedRoute = (typeof LINKED_ROUTES)[number] | '/';

/** The screen that an outside link names. Parameters are dropped; anything else opens Home. */
export function routeOfLink(link: string): LinkedRoute {
  const name = /^(?:[\w+.-]+:)?\/*(\w+)\/*(?:[?#]|$)/.exec(link.trim())?.[1]?.toLowerCase();
  return LINKED_ROUTES.find((route) => route === `/${name}`) ?? '/';
}
