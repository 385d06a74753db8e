import BackgroundFetch from 'react-native-background-fetch';

import { dayEndMs } from '@/lib/practice/days';
import { bestEffort } from '@/utils/failures';

const TASK_ID = 'widget-redraw';
/** So that the alarm cannot land on the last instant of the old day. */
const PAST_MIDNIGHT_MS = 1000;

let redraw = async () => {};
let listening: Promise<unknown> | undefined;

const finishAlarm = () => BackgroundFetch.finish(TASK_ID);
const runAlarm = () => bestEffort(redraw);

/** Call it as the bundle loads: with the app closed, Android starts a process for the alarm. */
export function onAlarm(listener: () => Promise<void>) {
  redraw = listener;
  BackgroundFetch.registerHeadlessTask(async ({ timeout }) => {
    if (timeout) finishAlarm();
    else await runAlarm();
  });
}

/** While an Activity lives, even in the background, the alarm comes here and not as a task. */
async function listenInProcess() {
  await BackgroundFetch.configure({}, runAlarm, finishAlarm);
  // Listening also starts a periodic fetch, which nothing needs.
  await BackgroundFetch.stop();
}

/**
 * Sets the alarm for the next local midnight, or `withinMs` from now if that is sooner. Every
 * draw sets it again, because after a reboot the library waits its whole delay anew.
 */
export async function setAlarm(withinMs = Infinity) {
  await (listening ??= listenInProcess());
  // First, because finishing a task also forgets the next alarm of that name.
  finishAlarm();
  await BackgroundFetch.scheduleTask({
    taskId: TASK_ID,
    delay: Math.min(dayEndMs(Date.now()) + PAST_MIDNIGHT_MS - Date.now(), withinMs),
    // AlarmManager fires in Doze, where a job would wait.
    forceAlarmManager: true,
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
}

export const clearAlarm = () => BackgroundFetch.stop(TASK_ID);
