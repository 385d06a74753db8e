// Android runs no JavaScript timer while the Activity is paused, unless a headless task is running
// (JavaTimerManager.kt). Those that fell due meanwhile fire when either begins.
import { readFileSync } from 'node:fs';

const WIDGET_WORKER =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidgetBackgroundTaskWorker.java';

/** The task lasts its whole timeout: CoreReactPackage.kt has no module by which to end it. */
export const WIDGET_TASK_MS = /(\d+) \* 1000,/.exec(readFileSync(WIDGET_WORKER, 'utf8'))[1] * 1000;

const timersRun = () =>
  require('react-native').Platform.OS === 'ios' ||
  phone.appState !== 'background' ||
  Date.now() < phone.timers.widgetTaskEndsAt;

function makePausable(startName, cancelName) {
  const { overdue } = phone.timers;
  const [start, cancel] = [global[startName], global[cancelName]];
  function pausableStart(callback, ...rest) {
    function fallDue(...values) {
      if (timersRun()) callback(...values);
      else overdue.set(timer, () => callback(...values));
    }
    const timer = start(fallDue, ...rest);
    return timer;
  }
  function pausableCancel(timer) {
    overdue.delete(timer);
    cancel(timer);
  }
  // The fake clock knows its own functions by their properties.
  global[startName] = Object.assign(pausableStart, start);
  global[cancelName] = Object.assign(pausableCancel, cancel);
}

/** Call it after the fake clock is installed. */
export function installAndroidTimers() {
  phone.timers = { overdue: new Map(), widgetTaskEndsAt: 0, nativeTimeout: setTimeout };
  makePausable('setTimeout', 'clearTimeout');
  makePausable('requestAnimationFrame', 'cancelAnimationFrame');
}

/** The native side's own timer, which a paused Activity does not hold up. */
export const nativeTimeout = (...values) => phone.timers.nativeTimeout(...values);

/** They fire at the next frame, after JavaScript has heard of the change. */
export function fireOverdueTimers() {
  const { overdue } = phone.timers;
  nativeTimeout(() => {
    for (const [timer, callback] of timersRun() ? overdue : []) {
      overdue.delete(timer);
      callback();
    }
  });
}

export function startWidgetTask() {
  phone.timers.widgetTaskEndsAt = Date.now() + WIDGET_TASK_MS;
  fireOverdueTimers();
}
