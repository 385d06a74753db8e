import {
  launch,
  pass,
  screen,
  setAppState,
  startSession,
  store,
  stored,
  tap,
  textOf,
  type,
} from '../support/app';

async function leaveAndReturn() {
  await setAppState('background');
  await pass(10_000);
  await setAppState('active');
  await pass(100);
}

test('a return from the background finds the session paused', async () => {
  store();
  await launch();
  await startSession();
  await pass(60_000);
  await leaveAndReturn();
  expect(textOf('session-time')).toBe('Paused · 4:04 left');
  expect(stored('sessions')).toEqual([]);
});

test.each([
  ['Note', ['Journal', 'journal-new']],
  ['Seconds per count', ['Change pace and length']],
  ['Label', ['Settings', 'Goals & reminders', 'New reminder']],
])('what was typed in "%s" is there after a return from the background', async (field, path) => {
  store();
  await launch();
  for (const name of path) await tap(name);
  await type(field, '2');
  await leaveAndReturn();
  expect(screen().getByLabelText(field).props.value).toBe('2');
});
