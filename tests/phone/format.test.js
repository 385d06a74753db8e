import formatOne from '../fixtures/format-1.json';
import { launch, textOf } from '../support/app';

// The fixture is what the first release wrote, killed mid-session. It is never regenerated:
// a later format adds a fixture of its own, and this one goes on having to open.
test('format 1 opens whole', async () => {
  phone.disk = new Map(Object.entries(formatOne));
  phone.granted = { notifications: true, alwaysLocation: true, health: true };
  jest.setSystemTime(new Date(2027, 2, 16, 20));
  const app = await launch();

  expect(app.useStorage.getState()).toMatchObject({ damageFound: false, readFailed: false });
  expect([textOf('home-minutes'), textOf('home-streak')]).toEqual(['2', '2-day streak']);
  expect(app.sessions.all()).toMatchObject([
    { day: '2027-03-15', durationSec: 180, cycles: 9, calmRating: 4, healthSynced: true },
    { day: '2027-03-16', durationSec: 133, cycles: 7, completed: false },
  ]);
  expect(app.sessions.tombstones()).toHaveLength(1);
  expect(app.journal.all()).toMatchObject([
    {
      text: 'Ruhe, "calm", 深呼吸 🙂\nSecond line',
      mood: 'focused',
      stress: 2,
      sessionId: app.sessions.all()[0].id,
    },
  ]);
  expect(app.drafts.all()).toMatchObject([{ text: 'Not finished' }]);
  expect(app.patterns.find('classic')).toMatchObject({ secondsPerCount: 1.25, endValue: 3 });
  expect(app.defaultPattern()).toMatchObject({
    name: 'Sleep',
    hold1: 7,
    endValue: 12,
    trackId: 'dusk',
    haptics: false,
  });
  expect(app.reminders.all()).toMatchObject([
    { label: 'Morning', time: '07:30', weekdays: [1, 3, 5], enabled: true },
    { label: 'Office', lat: 48.8584, lng: 2.2945, radiusM: 200, trigger: 'exit', enabled: true },
  ]);
  expect(app.badges.all()).toMatchObject([{ code: 'first-session', reportedToNetwork: true }]);
  expect(app.goal.get().dailyMinutes).toBe(2);
  expect(app.settings.get()).toMatchObject({
    proUnlocked: true,
    gameOn: true,
    cueSound: 'tones',
    musicVolume: 0.75,
    healthSyncOn: true,
  });
});

test('format 1 is opened without a write of its own, and no key is set aside', async () => {
  phone.disk = new Map(Object.entries(formatOne));
  phone.beforeWrite = () => 'die';
  const app = await launch();
  expect(app.settings.get()).toMatchObject({ proUnlocked: true, cueSound: 'tones' });
  expect(app.useStorage.getState().hasSetAside).toBe(false);
});

test('a field that a stored record lacks takes its default', async () => {
  const record = { id: 'settings', updatedAt: '2027-01-01T00:00:00.000Z', proUnlocked: true };
  phone.disk.set('boxbreath:settings:0', JSON.stringify({ v: 2, records: [record] }));
  const app = await launch();
  expect(app.settings.get()).toMatchObject({
    proUnlocked: true,
    hapticsOn: true,
    musicVolume: 0.5,
  });
  expect(app.useStorage.getState().damageFound).toBe(false);
});
