import { eq } from 'drizzle-orm';
import type { ExportSection } from '../area';
import { listBlocks } from './blocks';
import { blocks, reports } from './tables';

export const MODERATION_EXPORT_SECTIONS: ExportSection[] = [
  {
    name: 'blocks',
    tables: [blocks],
    async *readBatches(context, userId) {
      yield await listBlocks(context, userId);
    },
  },
  {
    name: 'reports',
    tables: [reports],
    async *readBatches({ db }, userId) {
      const { postId, listingId, reason, createdAt } = reports;
      yield await db
        .select({ postId, listingId, reason, createdAt })
        .from(reports)
        .where(eq(reports.reporterId, userId));
    },
  },
];
