import { badgesFor } from '@/lib/practice/achievements';
import { utcOffsetMinAt } from '@/lib/practice/days';
import { NEVER_EDITED } from '@/types/fields';
import { tryEach } from '@/utils/failures';

import { badges, gameNetwork } from '../badgeStore';
import { useDevice } from '../deviceStore';
import { journal } from '../journalStore';
import { currentProgress } from '../progressStore';
import { sessions } from '../sessionStore';
import { goal, settings } from '../settingsStore';
import { follow } from './follow';

export function connectBadges() {
  follow([sessions, journal, goal], async () => {
    // A badge in a page that could not be read would be earned again, with today's date.
    if (!badges.isWhole()) return;
    const earned = badgesFor({
      sessions: sessions.all().length,
      longestStreak: currentProgress()?.streak.longest ?? 0,
      journalEntries: journal.all().length,
    });
    for (const code of earned.filter((each) => !badges.find(each))) {
      const earnedAt = new Date().toISOString();
      void badges.save({
        id: code,
        code,
        earnedAt,
        utcOffsetMin: utcOffsetMinAt(Date.now()),
        reportedToNetwork: false,
        updatedAt: NEVER_EDITED,
      });
    }
  });

  // A badge of an earlier format takes the zone that it is first seen in, which fixes its day.
  follow([badges], async () => {
    for (const badge of badges.all().filter(({ utcOffsetMin }) => utcOffsetMin === null)) {
      void badges.save({ ...badge, utcOffsetMin: utcOffsetMinAt(Date.parse(badge.earnedAt)) });
    }
  });

  follow([badges, settings], async () => {
    if (!settings.get().gameOn || !useDevice.getState().online) return;
    const unsent = badges.all().filter((badge) => !badge.reportedToNetwork);
    await tryEach(unsent, async (badge) => {
      await gameNetwork.report(badge);
      if (badges.find(badge.id) === badge) void badges.put([{ ...badge, reportedToNetwork: true }]);
    });
  });
}
