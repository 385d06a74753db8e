import { newAlarms } from './alarm';
import { newAudio } from './audio';

/** All that outlives the app's process: its storage, and what the system holds for it. */
export const newPhone = () => ({
  /** Counts launches. Storage calls from an earlier one never answer, as after a kill. */
  run: 0,
  isAlive: false,
  disk: new Map(),
  writes: [],
  /** Asked before each write and read; it may throw, or return 'die'. */
  beforeWrite: () => {},
  beforeRead: () => {},
  listeners: new Map(),
  /** The component that the entry file registered. */
  root: null,
  appState: 'active',
  online: true,
  firstWeekday: 1,
  /** The link that began the task in Recents, and the latest one that this process was given. */
  taskLink: null,
  latestLink: null,
  launchLinkDelayMs: 0,
  haptics: [],
  /** Announced to a screen reader. */
  spoken: [],
  hasScreenReader: false,
  speech: { said: [], latencyMs: 50 },
  awake: false,
  audio: newAudio(),
  hasActivity: true,
  /** What the user answers when asked, and what has been granted. */
  answers: { notifications: true, location: true, alwaysLocation: true, health: true },
  /** May return a promise, for a user who takes their time over a prompt. */
  beforeAnswering: () => {},
  granted: {},
  asked: [],
  pending: new Map(),
  delivered: [],
  channels: new Set(),
  lastResponse: null,
  notificationHandler: null,
  /** The system's location switch, and Android's choice of precise or approximate. */
  locationOn: true,
  accuracy: 'fine',
  position: { latitude: 51.5, longitude: -0.12 },
  regions: null,
  tasks: new Map(),
  health: {
    available: true,
    samples: new Map(),
    metadata: new Map(),
    before: () => {},
    after: () => {},
  },
  files: new Map(),
  shared: [],
  /** What the user picks, as text or bytes. Null cancels. */
  pickedFile: null,
  isLandscape: false,
  alarms: newAlarms(),
  widget: { timeline: null, placed: [], drawn: new Map(), updates: 0, broken: false },
});
