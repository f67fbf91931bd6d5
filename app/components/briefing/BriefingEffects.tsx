import type { Baby } from '@aydede/core/babies';
import { useEffect, useState } from 'react';
import { BRIEFING_DOWNLOAD_KEY } from '@/data/briefing/briefingQueries';
import { queryClient } from '@/data/queryClient';
import { useBriefingDownload } from '@/hooks/briefing/useBriefing';
import { useServerMessage } from '@/hooks/useServerMessage';
import { useBabies } from '@/stores/babies';

/** Keeps the downloads out of the app's start-up. */
const START_DELAY_MS = 1000;

function BriefingDownload({ baby }: { baby: Baby }) {
  useBriefingDownload(baby);
  useServerMessage((message) => {
    const isAnnounced = message.type === 'briefing.ready' && message.babyId === baby.id;
    if (isAnnounced || message.type === 'ready')
      void queryClient.invalidateQueries({ queryKey: [BRIEFING_DOWNLOAD_KEY, baby.id] });
  });
  return null;
}

/** Keeps every baby's latest briefing on the phone, so that it can be read offline. */
export function BriefingEffects() {
  const babies = useBabies();
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasStarted ? babies.map((baby) => <BriefingDownload key={baby.id} baby={baby} />) : null;
}
