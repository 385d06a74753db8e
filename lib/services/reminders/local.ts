import { handleOf } from '@/lib/reminders/rules';
import { SESSION_LINK } from '@/utils/identity';

import type { ReminderScheduler } from './types';

/** Rings nothing and knows no location: it records its calls, and `fire` acts as a tap. */
export function createLocalScheduler() {
  const calls: { call: 'schedule' | 'cancel'; handle: string }[] = [];
  const listeners = new Set<(link: string) => void>();

  const scheduler: ReminderScheduler = {
    pendingLimit: Infinity,
    access: async () => ({
      notifications: true,
      channelOn: true,
      alwaysLocation: false,
      preciseLocation: true,
      locationOn: true,
    }),
    requestPermissions: async () => {},
    async schedule(reminder) {
      calls.push({ call: 'schedule', handle: handleOf(reminder) });
      return handleOf(reminder);
    },
    async cancel(handle) {
      calls.push({ call: 'cancel', handle });
    },
    async scheduled() {
      const lastCalls = new Map(calls.map(({ handle, call }) => [handle, call]));
      return [...lastCalls.keys()].filter((handle) => lastCalls.get(handle) === 'schedule');
    },
    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setQuiet: () => {},
    currentPlace: async () => null,
  };
  const fire = () => listeners.forEach((listener) => listener(SESSION_LINK));
  return { ...scheduler, calls, fire };
}
