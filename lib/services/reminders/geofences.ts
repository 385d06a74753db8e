import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import * as v from 'valibot';

import { createCache } from '@/lib/storage/cache';
import { GEOFENCES_KEY } from '@/lib/storage/format';
import { PLACE_FIELDS, type LocationReminder } from '@/types/records';
import { createQueue } from '@/utils/async';
import { bestEffort, reportFailure } from '@/utils/failures';

import { notifyNow } from './notifications';

const TASK = 'location-reminders';

const fenceSchema = v.object({
  ...PLACE_FIELDS,
  handle: v.string(),
  label: v.string(),
  /** Where the phone was last seen to be; null until the first report. */
  side: v.nullable(PLACE_FIELDS.trigger),
});
type Fence = v.InferOutput<typeof fenceSchema>;

const fences = createCache(GEOFENCES_KEY, fenceSchema);
const inTurn = createQueue();

/** The task manager ends monitoring even when location permission is gone; expo-location would throw. */
async function stopMonitoring() {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await TaskManager.unregisterTaskAsync(TASK);
}

async function monitor(list: Fence[]) {
  await fences.write(list);
  if (list.length === 0 || !(await Location.getBackgroundPermissionsAsync()).granted) {
    return stopMonitoring();
  }
  // Both directions are watched, whatever the trigger, to know which side the phone is on.
  const regions = list.map(({ handle, lat, lng, radiusM }) => ({
    identifier: handle,
    latitude: lat,
    longitude: lng,
    radius: radiusM,
  }));
  await Location.startGeofencingAsync(TASK, regions);
}

export const watchPlace = (handle: string, reminder: LocationReminder) =>
  inTurn(async () => {
    const { lat, lng, radiusM, trigger, label } = reminder;
    const list = await fences.read();
    const isKnown = list.some((fence) => fence.handle === handle);
    const fence = { handle, lat, lng, radiusM, trigger, label, side: null };
    await monitor(isKnown ? list : [...list, fence]);
  });

export const unwatchPlace = (handle: string) =>
  inTurn(async () => {
    const list = await fences.read();
    const rest = list.filter((fence) => fence.handle !== handle);
    if (rest.length < list.length) await monitor(rest);
  });

export const watchedPlaces = () =>
  inTurn(async () => {
    const list = await fences.read();
    // The system goes on monitoring when the list has been erased or damaged.
    if (list.length === 0) await stopMonitoring();
    return list.map(({ handle }) => handle);
  });

interface Crossing {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

/** Each registration reports the current side as a crossing, so only a change of side notifies. */
async function noteSide({ eventType, region }: Crossing) {
  const side = eventType === Location.GeofencingEventType.Enter ? 'enter' : 'exit';
  const list = await fences.read();
  const fence = list.find(({ handle }) => handle === region.identifier);
  if (!fence || fence.side === side) return;
  await fences.write(list.map((each) => (each === fence ? { ...fence, side } : each)));
  if (fence.side !== null && side === fence.trigger) await notifyNow(fence.label);
}

// The system starts this with the app closed, so the entry file imports this module.
TaskManager.defineTask<Crossing>(TASK, async ({ data, error }) => {
  if (error) reportFailure(error);
  else await bestEffort(() => inTurn(() => noteSide(data)));
});
