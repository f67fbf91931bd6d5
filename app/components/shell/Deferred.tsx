import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts its children at low priority, after the content around it is on screen. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
