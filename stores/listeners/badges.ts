import { badgesFor } from '@/lib/practice/achievements';
import { tryEach } from '@/utils/failures';

import { badges, gameNetwork } from '../badgeStore';
import { useDevice } from '../deviceStore';
import { journal } from '../journalStore';
import { currentProgress } from '../progressStore';
import { sessions } from '../sessionStore';
import { goal, settings } from '../settingsStore';
import { follow } from './follow';

export function connectBadges() {
  follow([sessions.use, journal.use, goal.collection.use], async () => {
    // A badge in a page that could not be read would be earned again, with today's date.
    if (!badges.isWhole()) return;
    const earned = badgesFor({
      sessions: sessions.all().length,
      longestStreak: currentProgress().streak.longest,
      journalEntries: journal.all().length,
    });
    for (const code of earned.filter((each) => !badges.find(each))) {
      const earnedAt = new Date().toISOString();
      void badges.save({ id: code, code, earnedAt, reportedToNetwork: false });
    }
  });

  follow([badges.use, settings.collection.use], async () => {
    if (!settings.get().gameOn || !useDevice.getState().online) return;
    const unsent = badges.all().filter((badge) => !badge.reportedToNetwork);
    await tryEach(unsent, async (badge) => {
      await gameNetwork.report(badge);
      await badges.annotate(badge.id, { reportedToNetwork: true });
    });
  });
}
