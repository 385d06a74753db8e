import {
  act,
  launch,
  openLink,
  pass,
  running,
  setAppState,
  shows,
  store,
  tap,
  type,
} from '../support/app';

const NO_ENTRIES = /The journal has no entries yet/;

test('a notice stays on the screen that showed it, and goes when that screen is left', async () => {
  store();
  await launch('boxbreath://settings');
  await tap(/^Export journal/);
  await setAppState('background');
  await setAppState('active');
  await pass(60_000);
  expect(shows(NO_ENTRIES)).toBe(true);
  await tap('Journal');
  expect(shows(NO_ENTRIES)).toBe(false);
  await tap('Settings');
  expect(shows(NO_ENTRIES)).toBe(false);
});

test('a notice raised as a screen closes is shown on the next one, and only there', async () => {
  store();
  await launch('boxbreath://journal');
  await tap('journal-new');
  await type('Note', 'Half a thought');
  await tap('Back');
  await pass(1000);
  expect(shows(/kept as a draft/)).toBe(true);
  await tap('Home');
  expect(shows(/kept as a draft/)).toBe(false);
});

test('a notice raised during a session waits for Summary, and a newer one replaces it', async () => {
  store();
  const app = await launch();
  await openLink('boxbreath://session');
  await act(() => app.showNotice('First'), 1000);
  await tap('session-stop');
  await pass(1000);
  expect(shows('First')).toBe(true);
  await act(() => app.showNotice('Second'), 1000);
  expect([shows('First'), shows('Second')]).toEqual([false, true]);
  await tap('summary-save');
  expect(shows('Second')).toBe(false);
});

test.each([null, 'boxbreath://stats', 'boxbreath://widget'])(
  'an interrupted session is told of after a launch by %s',
  async (link) => {
    await running();
    await pass(60_000);
    await launch(link);
    await pass(1000);
    expect(shows(/was interrupted/)).toBe(true);
  },
);
