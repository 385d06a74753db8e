/** In a browser a link is a page load, which the router reads by itself. */
export function watchLinks(_listener: (link: string) => void): void {}
