import { act, boot, launch, pass, practise, store, textOf } from '../support/app';

// The versions that the browser runs, under the same stores.
jest.mock('@/lib/services/health', () => ({
  healthSink: require('@/lib/services/health/local').createLocalHealthSink(),
}));
jest.mock('@/lib/services/reminders', () => ({
  reminderScheduler: require('@/lib/services/reminders/local').createLocalScheduler(),
}));

test('the local health sink holds one sample for each session', async () => {
  store();
  const app = await boot();
  const { samples } = require('@/lib/services/health').healthSink;
  await act(() => app.switchHealthSync(true));
  await practise(app, 120);
  expect([...samples.values()].map(({ start, end }) => end - start)).toEqual([120_000]);
  await act(() => app.deleteSession(app.sessions.all()[0]));
  expect(samples.size).toBe(0);
});

test('the local scheduler records its calls, and a fired reminder opens a session', async () => {
  store();
  const app = await launch();
  const { calls, fire } = require('@/lib/services/reminders').reminderScheduler;
  await act(() => app.saveReminder({ kind: 'time', label: '', time: '07:30', weekdays: [1] }));
  await act(() => app.switchReminder(app.reminders.all()[0], false));
  expect(calls.map(({ call }) => call)).toEqual(['schedule', 'cancel']);
  await act(fire);
  await pass(50);
  expect(textOf('session-phase')).toBe('Inhale');
});
