import type { ServerContext } from '../context';

/** Runs `handler` on the UTC `cron` schedule, in one of the processes that share the database. */
export async function scheduleRecurringJob(
  { jobs }: ServerContext,
  name: string,
  cron: string,
  handler: () => Promise<unknown>,
): Promise<void> {
  await jobs.createQueue(name, { name, policy: 'stately' });
  await jobs.schedule(name, cron);
  await jobs.work(name, { pollingIntervalSeconds: 10 }, async () => {
    await handler();
  });
}
