// react-native-background-fetch, from its module and from BackgroundFetch.java and BGTask.java.
const PERIODIC_TASK = 'react-native-background-fetch';

export const newAlarms = () => ({
  /** By task id: when AlarmManager will fire it. */
  due: new Map(),
  /** The tasks' settings on the disk, and those that this process has loaded. */
  saved: new Map(),
  loaded: new Set(),
  /** Fired and not finished: each holds a wake lock. */
  running: new Set(),
  onEvent: null,
});

export function startAlarmProcess() {
  Object.assign(phone.alarms, { loaded: new Set(), running: new Set(), onEvent: null });
}

function schedule(config) {
  const { due, saved, loaded, running } = phone.alarms;
  running.delete(config.taskId);
  saved.set(config.taskId, config);
  loaded.add(config.taskId);
  due.set(config.taskId, Date.now() + config.delay);
}

/** Without its settings, a task that fires later is dropped. */
function forget(taskId) {
  const { saved, loaded, running } = phone.alarms;
  running.delete(taskId);
  if (loaded.delete(taskId)) saved.delete(taskId);
}

export const backgroundFetch = () => ({
  __esModule: true,
  default: {
    async configure(_config, onEvent) {
      phone.alarms.onEvent = onEvent;
      schedule({ taskId: PERIODIC_TASK, delay: 15 * 60_000 });
    },
    scheduleTask: async (config) => schedule(config),
    async stop(taskId = PERIODIC_TASK) {
      if (phone.alarms.loaded.has(taskId)) phone.alarms.due.delete(taskId);
      forget(taskId);
    },
    finish: forget,
    registerHeadlessTask: (task) => phone.tasks.set('BackgroundFetch', task),
  },
});

export const isAlarmDue = () => [...phone.alarms.due.values()].some((at) => at <= Date.now());

/** Fires what is due. While an Activity lives, even in the background, no headless task runs. */
export async function fireAlarms() {
  const { due, saved, loaded, running, onEvent } = phone.alarms;
  for (const [taskId, at] of [...due]) {
    if (at > Date.now()) continue;
    due.delete(taskId);
    const config = saved.get(taskId);
    // JobScheduler would wait for the end of Doze.
    if (!config?.forceAlarmManager) continue;
    loaded.add(taskId);
    running.add(taskId);
    if (phone.root) await onEvent?.(taskId);
    else if (config.enableHeadless && config.stopOnTerminate === false) {
      await phone.tasks.get('BackgroundFetch')({ taskId, timeout: false });
    }
  }
}

/** After a reboot a task waits its whole delay again. */
export function rebootAlarms() {
  phone.alarms.due.clear();
  for (const config of phone.alarms.saved.values()) if (config.startOnBoot) schedule(config);
}
