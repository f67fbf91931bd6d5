import { eq } from 'drizzle-orm';
import type { ExportSection } from '../area';
import { babies, memberships } from '../babies/tables';
import { decryptBriefing } from './dailyBriefing';
import { toBriefingReply } from './briefingReply';
import { briefings } from './tables';

export const briefingsExportSection: ExportSection = {
  name: 'briefings',
  tables: [briefings],
  // One batch is enough, because only a month of briefings is kept for each baby.
  async *readBatches({ db, keyring }, userId) {
    const rows = await db
      .select({ row: briefings, wrappedKey: babies.wrappedKey })
      .from(memberships)
      .innerJoin(babies, eq(babies.id, memberships.babyId))
      .innerJoin(briefings, eq(briefings.babyId, babies.id))
      .where(eq(memberships.userId, userId))
      .orderBy(briefings.babyId, briefings.date);
    yield rows.map(({ row, wrappedKey }) =>
      toBriefingReply(
        row.babyId,
        decryptBriefing(keyring.getBabyCipher(row.babyId, wrappedKey), row),
      ),
    );
  },
};
