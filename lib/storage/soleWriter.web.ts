import { APP_ID } from '@/utils/identity';

/** Two tabs would overwrite each other's pages, so the newest tab tells the others to stop. */
export function claimStorage(onTakenOver: () => void): void {
  const channel = new BroadcastChannel(APP_ID);
  channel.onmessage = onTakenOver;
  channel.postMessage('opened');
}
