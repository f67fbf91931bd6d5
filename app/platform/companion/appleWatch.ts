import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import type { CompanionState } from '@/data/companion/companionState';
import { createWatchSnapshot } from '@/data/companion/watchSnapshot';
import type { Companion } from './types';

/** WatchConnectivity carries property lists; each of ours holds one JSON string. */
type Envelope = { json: string };

function createEnvelope(state: CompanionState): Envelope {
  return { json: JSON.stringify(createWatchSnapshot(state)) };
}

export const appleWatch: Companion = {
  async publishState(state) {
    updateApplicationContext(createEnvelope(state));
  },

  setBatchHandler(handleBatch) {
    async function createReply({ json }: Envelope): Promise<Partial<Envelope>> {
      try {
        return createEnvelope(await handleBatch(JSON.parse(json)));
      } catch {
        // An empty reply acknowledges nothing: the watch shows the commands as pending and resends.
        return {};
      }
    }
    watchEvents.addListener<Envelope, Partial<Envelope>>('message', (envelope, sendReply) => {
      void createReply(envelope).then(sendReply);
    });
    watchEvents.addListener<Envelope>('user-info', (envelopes) => {
      for (const envelope of envelopes) void createReply(envelope);
    });
  },
};
