import { CLASSIC } from '@/lib/breathing/patterns';

import { boot, launch, pass, setOnline, shows, store, stored, tap } from '../support/app';

async function onUnlockScreen() {
  store();
  const app = await launch('boxbreath://settings');
  await tap('Pro');
  return app;
}

const isPro = () => stored('settings')[0].proUnlocked;

test('a purchase shows progress, unlocks, and holds offline after a relaunch', async () => {
  await onUnlockScreen();
  expect(shows(/No payment is taken/)).toBe(true);
  await tap('Unlock Pro');
  expect([shows('Waiting for the store…'), isPro()]).toEqual([true, false]);
  await pass(600);
  expect(shows('Pro is unlocked')).toBe(true);

  phone.online = false;
  expect((await boot()).settings.get().proUnlocked).toBe(true);
});

test('a slow store times out, and its late answer still counts', async () => {
  const { billing } = await onUnlockScreen();
  billing.purchase = () =>
    new Promise((resolve) => setTimeout(resolve, 20_000, { outcome: 'unlocked' }));
  await tap('Unlock Pro');
  await pass(15_000);
  expect([shows(/taking too long/), isPro()]).toEqual([true, false]);
  await pass(5000);
  expect(isPro()).toBe(true);
});

test('offline, a refusal and nothing to restore each say so and stay locked', async () => {
  const { billing } = await onUnlockScreen();
  await tap('Restore purchase');
  expect(shows('No earlier purchase was found.')).toBe(true);

  billing.purchase = async () => ({ outcome: 'refused', reason: 'Card declined.' });
  await tap('Unlock Pro');
  expect(shows(/Card declined\./)).toBe(true);

  await setOnline(false);
  await tap('Unlock Pro');
  expect([shows('Unavailable offline'), isPro()]).toEqual([true, false]);
});

test('launch restores an earlier purchase', async () => {
  store();
  jest.doMock('@/lib/services/billing/local', () => ({
    createLocalBilling: () => ({
      getStatus: async () => false,
      restore: async () => ({ outcome: 'unlocked' }),
    }),
  }));
  await boot();
  jest.dontMock('@/lib/services/billing/local');
  expect(isPro()).toBe(true);
});

test('without Pro, other tracks and places lead to the prompt, and the free track plays', async () => {
  store({ patterns: [{ ...CLASSIC, trackId: 'dusk' }] });
  const app = await launch();
  expect(app.defaultPattern().trackId).toBe('still-water');
  for (const path of [
    ['Change pace and length', 'High air, needs Pro'],
    ['Settings', 'Goals & reminders', 'New reminder', 'At a place'],
  ]) {
    for (const name of path) await tap(name);
    expect(shows('Unlock Pro')).toBe(true);
    await tap('Back');
    await tap('Back');
  }
});
