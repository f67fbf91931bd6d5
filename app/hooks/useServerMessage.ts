import type { ServerMessage } from '@aydede/core/realtime';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/stores/session';

/** Calls `onMessage` for each socket message. After `ready`, earlier messages may have been missed. */
export function useServerMessage(onMessage: (message: ServerMessage) => void): void {
  const { realtime } = useAccount();
  const handleMessage = useEffectEvent(onMessage);
  useEffect(() => realtime.messages.subscribe((message) => handleMessage(message)), [realtime]);
}
