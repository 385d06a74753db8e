import * as fc from 'fast-check';

import { yearsOfPractice } from '@/scripts/history';

import formatOne from '../fixtures/format-1.json';
import { act, boot, kill, pass, resetTimers, store, TODAY } from '../support/app';
import { backupOf, noticeOf, restore } from '../support/backups';
import { newPhone } from '../support/phone/newPhone';
import { after, never } from '../support/phone/state';

const FAULTS = {
  slow: () => after(1000),
  late: () => after(20_000),
  hung: never,
  fails: () => JSON.parse(''),
  dies: () => 'die',
};

/** Which storage calls go wrong, by their number, and how. */
const faultPlans = fc.record({
  writes: fc.dictionary(fc.nat(12).map(String), fc.constantFrom(...Object.keys(FAULTS)), {
    minKeys: 1,
    maxKeys: 4,
  }),
  reads: fc.dictionary(fc.nat(20).map(String), fc.constantFrom('slow', 'late', 'hung', 'fails'), {
    maxKeys: 2,
  }),
});

function strike({ writes, reads }) {
  const counts = { writes: 0, reads: 0 };
  phone.beforeWrite = () => FAULTS[writes[counts.writes++]]?.();
  phone.beforeRead = () => FAULTS[reads[counts.reads++]]?.();
}

function heal() {
  phone.beforeWrite = () => {};
  phone.beforeRead = () => {};
}

/** Runs `scenario` on a new phone for each plan of faults. */
async function underFaults(scenario) {
  expectFailures(/JSON|did not answer/);
  const property = fc.asyncProperty(faultPlans, async (plan) => {
    await kill();
    global.phone = newPhone();
    resetTimers(Date.parse('2027-03-16T19:00:00Z'));
    phone.granted = { notifications: true, alwaysLocation: true, health: true };
    await scenario(plan);
  });
  await fc.assert(property, { numRuns: Number(process.env.RUNS ?? 10), endOnFailure: true });
}

/** Lets every late call land, as a user would: by waiting, and tapping Retry. */
async function waitAndRetry(app) {
  for (let turn = 0; turn < 4; turn += 1) {
    await pass(25_000);
    await act(app.retrySaving);
  }
}

const contentOf = (file) =>
  Object.entries(JSON.parse(file).tables).map(([name, records]) => [
    name,
    records.sort((a, b) => a.id.localeCompare(b.id)),
  ]);

let history, wholeBackup;

beforeEach(async () => {
  const { sessions, journal } = yearsOfPractice(1, 3, TODAY);
  history = { sessions: sessions.slice(-90), journal: journal.slice(-40) };
  store(history);
  const app = await boot();
  await act(() => app.saveReminder({ kind: 'time', label: '', time: '07:30', weekdays: [1, 2] }));
  wholeBackup = await backupOf(app);
});

test('whatever goes wrong in a restore, restoring again gives each record once', () =>
  underFaults(async (plan) => {
    store();
    let app = await boot();
    strike(plan);
    await restore(app, wholeBackup);
    await waitAndRetry(app);
    const wasToldDone = noticeOf(app)?.startsWith('The backup is restored.');

    heal();
    app = await boot();
    if (!wasToldDone) await restore(app, wholeBackup);
    expect(contentOf(await backupOf(await boot()))).toEqual(contentOf(wholeBackup));
    expect(phone.pending.size).toBe(2);
  }));

test('whatever goes wrong, a backup is whole or is not made', () =>
  underFaults(async (plan) => {
    store(history);
    strike(plan);
    const app = await boot();
    await pass(40_000);
    if (app.useStorage.getState().status !== 'ready') return;
    await act(app.backUp, 40_000);
    for (const file of phone.shared) {
      const { sessions, journal } = JSON.parse(file).tables;
      expect(sessions).toHaveLength(90);
      expect(journal).toHaveLength(40);
    }
  }));

test('whatever goes wrong as format 1 is first opened and changed, all of it stays', () =>
  underFaults(async (plan) => {
    phone.disk = new Map(Object.entries(formatOne));
    strike(plan);
    let app = await boot();
    await pass(40_000);
    if (app.useStorage.getState().status === 'ready') {
      await act(() => app.changeSettings({ hapticsOn: false }));
      await waitAndRetry(app);
    }

    heal();
    app = await boot();
    const idsOf = (collection) =>
      collection
        .all()
        .map(({ id }) => id.slice(0, 8))
        .sort();
    expect(idsOf(app.sessions)).toEqual(['960c16b5', 'c3599d16']);
    expect(idsOf(app.journal)).toEqual(['15d3eed3']);
    expect(idsOf(app.drafts)).toEqual(['2ff594cc']);
    expect(idsOf(app.patterns)).toEqual(['153a418e', 'classic']);
    expect(idsOf(app.reminders)).toEqual(['26dff6e0', '2a831a55']);
    expect(app.settings.get()).toMatchObject({ proUnlocked: true, cueSound: 'tones' });
    expect(app.useStorage.getState().hasSetAside).toBe(false);
  }));

test('whatever goes wrong in "Delete all data", it ends with everything or nothing', () =>
  underFaults(async (plan) => {
    store(history);
    let app = await boot();
    strike(plan);
    await act(() => app.changeGoal(9));
    await act(app.deleteAllData, 100_000);
    const wasToldFailed = app.useStorage.getState().status === 'eraseFailed';
    if (wasToldFailed) await act(app.deleteAllData, 100_000);
    const hadBegun = phone.writes.some(({ text }) => text === null);

    heal();
    app = await boot();
    if (hadBegun) expect([...phone.disk.keys()]).toEqual([]);
    else expect([0, 90]).toContain(app.sessions.all().length);
  }));
