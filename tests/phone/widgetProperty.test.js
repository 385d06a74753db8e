import * as fc from 'fast-check';

import {
  act,
  HOUR,
  IS_IOS,
  isOn,
  kill,
  launch,
  openLink,
  pass,
  relaunchTask,
  resetTimers,
  setAppState,
  START,
  store,
  stored,
  tap,
  textOf,
} from '../support/app';
import {
  addWidget,
  dozeUntil,
  reboot,
  removeWidget,
  tellWidget,
  widget,
} from '../support/homeScreen';
import { systemClock, systemOffset } from '../support/phone/hermesDate';
import { newPhone } from '../support/phone/newPhone';
import { MEDIUM } from '../support/phone/widgets';

const DAY = 24 * HOUR;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const ZONES = ['Europe/Paris', 'Pacific/Auckland', 'Pacific/Honolulu'];

/** The app of the current run, the zone now, and the zone in which the app was last open. */
let app, zone, zoneWhenOpen;
/** The links that have reached the app. */
let followed;

const isPlaced = () => phone.widget.placed.length > 0;
const liveSessions = () => stored('sessions').filter((session) => !session.deleted);

/** Worked out from the disk, without the app's rules. The goal is one minute. */
function figuresIn(someZone) {
  setTimeZone(someZone);
  const now = systemClock().getTime();
  setTimeZone(zone);
  const secondsOn = (daysBack) => {
    const day = new Date(now - daysBack * DAY).toISOString().slice(0, 10);
    const sessions = liveSessions().filter((session) => session.day === day);
    return sessions.reduce((sum, session) => sum + session.durationSec, 0);
  };
  const firstDay = secondsOn(0) >= 60 ? 0 : 1;
  let streak = 0;
  while (secondsOn(firstDay + streak) >= 60) streak += 1;
  return { minutes: String(Math.floor(secondsOn(0) / 60)), streak: `${streak}-day streak` };
}

/** Brings the app to the front, by `link` or from Recents, does something, and leaves. */
async function visit(link, action = async () => {}) {
  followed.push(link);
  if (phone.root) {
    if (link) await openLink(link);
    await setAppState('active');
  } else {
    phone.appState = 'active';
    app = await (IS_IOS ? launch(link) : relaunchTask(link));
  }
  await pass(500);
  await action();
  expect(isOn('session-stop')).toBe(false);
  const home = { minutes: textOf('home-minutes'), streak: textOf('home-streak') };
  expect(home).toEqual(figuresIn(zone));
  await setAppState('background');
  zoneWhenOpen = zone;
}

async function breathe() {
  const before = liveSessions().length;
  await pass(64_000);
  await tap('session-stop');
  await tap('summary-save');
  expect(liveSessions()).toHaveLength(before + 1);
}

/** Too short to record, so the widget's figures stay as they are. */
async function giveUp() {
  await tap('session-stop');
  await tap('summary-save');
}

const STEPS = {
  add: () => addWidget(),
  remove: removeWidget,
  resize: () => isPlaced() && tellWidget('WIDGET_RESIZED', { ...MEDIUM, width: 400 }),
  practise: () => visit(null, () => tap('home-start').then(breathe)),
  delete: () => visit(null, () => act(() => app.sessions.remove(liveSessions().at(-1)?.id))),
  kill,
  reboot,
  reopen: () => visit(null),
  tapBody: () => isPlaced() && visit(widget().tapLink),
  tapStart: () => isPlaced() && visit(widget().startLink, breathe),
  tapStartBriefly: () => isPlaced() && visit(widget().startLink, giveUp),

  /** The Activity is paused before the first screen, and the app is then swiped away. */
  async tapStartAndLeave() {
    if (!isPlaced()) return;
    phone.appState = 'background';
    followed.push(widget().startLink);
    await launch(widget().startLink);
    await kill();
    zoneWhenOpen = zone;
  },

  /** Start with the app swiped away, so that its link becomes the task's first intent. */
  async tapStartAfresh() {
    if (!isPlaced()) return;
    await kill();
    phone.taskLink = widget().startLink;
    await visit(phone.taskLink, breathe);
  },

  midnight: () =>
    dozeUntil(Date.now() + DAY - ((Date.now() + systemOffset(Date.now())) % DAY) + 2000),

  /** Android catches up at its next periodic refresh. */
  async fly() {
    zone = ZONES[(ZONES.indexOf(zone) + 1) % ZONES.length];
    setTimeZone(zone);
    if (isPlaced()) await tellWidget('WIDGET_UPDATE');
  },
};

test('whatever happens, the widget equals Home, and each Start gives one session', async () => {
  const scripts = fc.array(fc.constantFrom(...Object.keys(STEPS), 'add', 'midnight'), {
    minLength: 14,
    maxLength: 14,
  });
  const setUps = fc.record({ startsPlaced: fc.boolean(), isTablet: fc.boolean() });
  const property = fc.asyncProperty(scripts, setUps, async (script, { startsPlaced, isTablet }) => {
    await kill();
    global.phone = newPhone();
    Object.assign(phone, { isTablet, isLandscape: isTablet });
    phone.widget.cleanUpLagMs = 50;
    followed = [];
    resetTimers(START);
    setTimeZone((zone = ZONES[0]));
    store({ goal: [{ id: 'goal', updatedAt: new Date(START).toISOString(), dailyMinutes: 1 }] });

    const opening = startsPlaced ? ['practise', 'add'] : ['practise', 'kill', 'reopen', 'kill'];
    for (const step of [...opening, ...script]) {
      await STEPS[step]();
      if (!isPlaced()) continue;
      // iOS keeps the midnights of the zone in which the app was last open.
      const { minutes, streak } = figuresIn(IS_IOS ? zoneWhenOpen : zone);
      expect(widget().texts).toEqual(expect.arrayContaining([minutes, streak]));
      if (IS_IOS) continue;
      expect(widget().texts).toContain(WEEKDAYS[systemClock().getUTCDay()]);
      expect(followed).not.toContain(widget().startLink);
    }
  });
  await fc.assert(property, { numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true });
});
