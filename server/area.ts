import type { PgTable } from 'drizzle-orm/pg-core';
import type { ServerContext } from './context';
import type { App } from './http/app';

/** A top-level array of the account export. */
export interface ExportSection {
  name: string;
  /** The tables that this section covers; a test checks that every table is accounted for. */
  tables: PgTable[];
  /** Yields the user's items in bounded batches, so that memory use stays flat. */
  readBatches(context: ServerContext, userId: string): AsyncIterable<object[]>;
}

/** What one product area contributes to the server. */
export interface ServerArea {
  registerRoutes?(app: App, context: ServerContext): void | Promise<void>;
  startJobs?(context: ServerContext): Promise<void>;
  exportSections?: ExportSection[];
  /** Tables that hold nothing for the user to export. */
  unexportedTables?: PgTable[];
  /** Runs after a baby or an account is deleted, for data that foreign keys cannot cascade to. */
  cleanUpAfterDeletion?(context: ServerContext): Promise<void>;
}

/** Logs failures instead of throwing, because the deletion itself has already committed. */
export async function runDeletionCleanup(context: ServerContext): Promise<void> {
  for (const area of context.areas) {
    try {
      await area.cleanUpAfterDeletion?.(context);
    } catch (error) {
      context.logger.error({ err: error }, 'cleanup after deletion failed');
    }
  }
}
