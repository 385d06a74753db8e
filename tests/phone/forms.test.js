import { fire, launch, screen, shows, store, stored, tap, type } from '../support/app';

test('a goal that was typed and not saved is not dropped without a question', async () => {
  store();
  await launch('boxbreath://settings');
  await tap('Goals & reminders');
  await type('Daily goal in minutes', '12');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save goal');
  await tap('Back');
  expect([shows('12 min a day'), stored('goal')[0].dailyMinutes]).toEqual([true, 12]);
});

test('a value out of range is named beside its field, and the rest of the form stays', async () => {
  store();
  await launch();
  await tap('Change pace and length');
  await type('Seconds per count', '3,5');
  await type('Number of minutes', '7');
  await tap('Save');
  expect(shows('Enter a number from 0.5 to 3, with at most 2 decimals.')).toBe(true);
  await type('Seconds per count', '1,25');
  await tap('Save');
  expect(stored('patterns')).toMatchObject([{ id: 'classic', secondsPerCount: 1.25, endValue: 7 }]);
});

test('when the keyboard shrinks the page, the focused field is scrolled into view', async () => {
  store();
  await launch();
  const { ScrollView, TextInput } = require('react-native');
  TextInput.State = {
    currentlyFocusedInput: () => ({ measureLayout: (_to, measured) => measured(0, 500, 300, 48) }),
  };
  const page = screen().UNSAFE_getByType(ScrollView);
  for (const height of [700, 300])
    await fire(page, 'layout', { nativeEvent: { layout: { height } } });
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 284 }]]);
});
