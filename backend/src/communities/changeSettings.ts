import type { Language } from '@asara/contract/rules/language';
import { eq } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { audit } from '../audit/audit';
import type { Store } from '../context';
import { announceRefetch } from '../live/announce';
import { rosterText } from '../roster/text';
import { syncCommunitySchedule } from '../schedule/syncServices';
import { readCommunity } from './readCommunity';
import { communities, type CommunityRow } from './tables';
import { settingLabels } from './text';

type Setting = keyof (typeof settingLabels)['en'];
const SETTINGS = Object.keys(settingLabels.en) as Setting[];

export function changeSettings(
  store: Store,
  actor: Actor,
  communityId: string,
  after: Pick<CommunityRow, Setting>,
) {
  authorize(actor, communityId, 'administer');
  return store.transaction(async (tx) => {
    const before = await readCommunity(tx, communityId);
    const changed = SETTINGS.filter((setting) => before[setting] !== after[setting]);
    if (changed.length === 0) return;

    function describe(language: Language) {
      const { change, yes, no } = rosterText[language];
      const inWords = (value: CommunityRow[Setting]) =>
        typeof value === 'boolean' ? (value ? yes : no) : String(value ?? '');
      return changed
        .map((setting) =>
          change(
            settingLabels[language][setting],
            inWords(before[setting]),
            inWords(after[setting]),
          ),
        )
        .join(' · ');
    }
    await tx.update(communities).set(after).where(eq(communities.id, communityId));
    await syncCommunitySchedule(tx, communityId, store.clock.now());
    await audit(tx, actor, { communityId, topic: 'community', describe, at: store.clock.now() });
    await announceRefetch(tx, { communityId });
  });
}
