import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';

/** When a link opens the app on a session, what lies beneath it is built once the session is over. */
export function BeneathLaunchSession({ children }: { children: ReactNode }) {
  const isOnSession = usePathname() === '/session';
  const [isWaiting, setIsWaiting] = useState(isOnSession);
  if (isWaiting && !isOnSession) setIsWaiting(false);
  return isWaiting ? null : children;
}
