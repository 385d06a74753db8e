/** In Chromium, NetInfo listens only for a change of connection type, and can miss going offline. */
export function watchConnection(listener: (online: boolean) => void): void {
  const tell = () => listener(navigator.onLine);
  window.addEventListener('online', tell);
  window.addEventListener('offline', tell);
  tell();
}
