import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { partsOfTime } from '@/lib/reminders/time';
import type { TimeReminder } from '@/types/records';
import { SESSION_LINK } from '@/utils/identity';

const channelId = 'reminders';

const contentFor = (label: string) => ({
  title: label || 'Time to breathe',
  body: 'Tap to start a session.',
  sound: true,
});

let isQuiet = false;

export function setQuiet(quiet: boolean) {
  isQuiet = quiet;
}

// Without a handler, a reminder that falls due while the app is open is not shown at all.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: !isQuiet,
    shouldShowList: !isQuiet,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function isChannelOn() {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

export async function scheduleWeekly(handle: string, { label, time, weekdays }: TimeReminder) {
  for (const weekday of weekdays) {
    // A request replaces the one with the same identifier.
    await Notifications.scheduleNotificationAsync({
      identifier: `${handle}/${weekday}`,
      content: contentFor(label),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        // The library counts from 1 for Sunday, and the app from 0.
        weekday: weekday + 1,
        ...partsOfTime(time),
        channelId,
      },
    });
  }
}

const handleIn = (identifier: string) => identifier.replace(/\/\d$/, '');

const pendingIdentifiers = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

export const weeklyHandles = async () => new Set((await pendingIdentifiers()).map(handleIn));

export async function cancelWeekly(handle: string) {
  for (const identifier of await pendingIdentifiers()) {
    if (handleIn(identifier) !== handle) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

export const notifyNow = (label: string) =>
  Notifications.scheduleNotificationAsync({
    content: contentFor(label),
    trigger: Platform.OS === 'android' ? { channelId } : null,
  });

/** Android reports any launch intent with extras as the tap of a push, which the app never sends. */
function isTapOnReminder({ actionIdentifier, notification }: Notifications.NotificationResponse) {
  const { trigger } = notification.request;
  const isPush = !!trigger && 'type' in trigger && trigger.type === 'push';
  return actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER && !isPush;
}

let lastTap = '';

export function onTap(listener: (link: string) => void) {
  function handle(response: Notifications.NotificationResponse | null) {
    if (!response || !isTapOnReminder(response)) return;
    // A tap that launches the app can arrive both as the last response and as an event.
    const tap = `${response.notification.request.identifier} ${response.notification.date}`;
    Notifications.clearLastNotificationResponse();
    if (tap === lastTap) return;
    lastTap = tap;
    listener(SESSION_LINK);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
