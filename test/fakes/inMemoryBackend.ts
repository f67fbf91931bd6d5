import { getRecordKey } from '@aydede/core/records';
import { mergeChanges, parseChange, RecordSet } from '@aydede/core/sync';
import { AxiosError } from 'axios';

/**
 * A backend for one user that keeps records in memory and merges them with core's rules.
 * `routes` maps `METHOD /path` to a handler; tests can add to it.
 */
export function createInMemoryBackend({ user, babies }) {
  const rows = new Map();
  let revision = 0;

  function handleSync({ babyId, cursor, changes }) {
    const listRows = () => [...rows.values()].filter((row) => row.change.record.babyId === babyId);
    const results = changes.map((change) => parseChange(change, babyId, user.id));
    const recordSet = new RecordSet(listRows());
    mergeChanges(
      recordSet,
      results.flatMap((result) => result.change ?? []),
      Date.now(),
    );
    for (const entry of recordSet.listModified()) {
      rows.set(`${babyId}/${getRecordKey(entry.change.kind, entry.change.record.id)}`, {
        ...entry,
        revision: ++revision,
      });
    }
    const wasPushed = (row) => changes.some(({ record }) => record.id === row.change.record.id);
    return {
      cursor: revision,
      more: false,
      changes: listRows()
        .filter((row) => row.revision > cursor || wasPushed(row))
        .map((row) => row.change),
      rejected: results.flatMap((result) => result.rejection ?? []),
      serverTime: new Date().toISOString(),
      generation: 'in-memory',
    };
  }

  const backend = {
    isOnline: true,
    routes: { 'GET /me': () => user, 'GET /babies': () => ({ babies }), 'POST /sync': handleSync },
    listRecords: () =>
      [...rows.values()].map((row) => row.change.record).filter((record) => !record.deleted),
    /** An axios adapter. A request without a route fails like a network error. */
    async adapter(config) {
      const handler = backend.routes[`${config.method.toUpperCase()} ${config.url}`];
      if (!backend.isOnline || !handler)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return {
        status: 200,
        headers: {},
        config,
        data: await handler(JSON.parse(config.data ?? 'null')),
      };
    },
  };
  return backend;
}
