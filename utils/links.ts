import { SESSION_LINK } from './identity';

const LINKED_ROUTES = ['/session', '/stats', '/journal', '/settings', '/widget'] as const;

export type LinkedRoute = (typeof LINKED_ROUTES)[number] | '/';

/** The screen that an outside link names. Parameters are dropped; anything else opens Home. */
export function routeOfLink(link: string): LinkedRoute {
  const name = /^(?:[\w+.-]+:)?\/*(\w+)\/*(?:[?#]|$)/.exec(link.trim())?.[1]?.toLowerCase();
  return LINKED_ROUTES.find((route) => route === `/${name}`) ?? '/';
}

/** A session link that the app follows once, however often Android hands it over. */
export const oneTimeStartLink = () => `${SESSION_LINK}?tap=${Math.random().toString(36).slice(2)}`;

export const tokenOfLink = (link: string) => /\?tap=(\w{1,40})$/.exec(link)?.[1] ?? null;
