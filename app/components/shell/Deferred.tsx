import { useDeferredValue, type PropsWithChildren } from 'react';

/** Renders its children at low priority, after the content around it is on screen. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(children, null);
}
