import { ask, listen } from './state';

const isIos = () => require('react-native').Platform.OS === 'ios';

export function notifications() {
  const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async (id) => void phone.channels.add(id),
    getPermissionsAsync: async () => ({ granted: !!phone.granted.notifications }),
    // Android 13 shows no prompt until a channel exists.
    requestPermissionsAsync: async () =>
      isIos() || phone.channels.size > 0 ? ask('notifications') : { granted: false },

    async scheduleNotificationAsync({ identifier = 'generated', content, trigger }) {
      // The library's own validation, which refuses a weekday outside 1 to 7.
      const parsed = parseTrigger(trigger);
      if (parsed?.type !== 'weekly') phone.delivered.push({ identifier, content });
      // iOS drops requests past 64 without a word.
      else if (!isIos() || phone.pending.size < 64 || phone.pending.has(identifier)) {
        phone.pending.set(identifier, { identifier, content, trigger: parsed });
      }
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
    cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
    addNotificationResponseReceivedListener: (listener) => listen('response', listener),
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => (phone.lastResponse = null),
  };
}

/** The pending notifications that the system would show in this minute. */
export const dueNow = (now = new Date()) =>
  [...phone.pending.values()].filter(
    ({ trigger: { weekday, hour, minute } }) =>
      weekday === now.getDay() + 1 && hour === now.getHours() && minute === now.getMinutes(),
  );

export const responseTo = (request) => ({
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: { date: Date.now(), request },
});

const METRES_PER_DEGREE = 111_000;

function sideOf(region) {
  const { latitude, longitude } = phone.position;
  const degrees = Math.hypot(latitude - region.latitude, longitude - region.longitude);
  return degrees * METRES_PER_DEGREE <= region.radius ? 1 : 2;
}

const report = (region) =>
  phone.tasks.get(phone.regions.task)?.({
    data: { eventType: sideOf(region), region },
    error: null,
  });

export async function moveTo(latitude, longitude) {
  const regions = phone.regions?.list ?? [];
  const before = regions.map(sideOf);
  phone.position = { latitude, longitude };
  await Promise.all(regions.filter((region, at) => sideOf(region) !== before[at]).map(report));
}

export const location = () => ({
  Accuracy: { High: 4 },
  GeofencingEventType: { Enter: 1, Exit: 2 },
  getBackgroundPermissionsAsync: async () => ({ granted: !!phone.granted.alwaysLocation }),
  requestForegroundPermissionsAsync: async () => ask('location'),
  requestBackgroundPermissionsAsync: async () =>
    phone.granted.location ? ask('alwaysLocation') : { granted: false },
  getCurrentPositionAsync: async () => ({ coords: phone.position }),

  async startGeofencingAsync(task, list) {
    if (list.length === 0) throw new Error('Regions array cannot be empty.');
    if (!phone.granted.alwaysLocation) throw new Error('Not authorized to use background location');
    phone.regions = { task, list };
    // Both platforms report each region's present side at every registration.
    list.forEach(report);
  },
});

export const taskManager = () => ({
  defineTask: (name, task) => phone.tasks.set(name, task),
  isTaskRegisteredAsync: async (name) => phone.regions?.task === name,
  async unregisterTaskAsync(name) {
    if (phone.regions?.task !== name) throw new Error(`Task '${name}' not found`);
    phone.regions = null;
  },
});
