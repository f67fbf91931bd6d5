import type { NavigationState } from '@react-navigation/native';
import { useRef } from 'react';
import { dismissToast, useToastStore } from '@/stores/toast';

/** Returns a state listener that keeps a confirmation from covering a newly opened screen. */
export function useToastDismissal(): (state: NavigationState | undefined) => void {
  const previousRouteCount = useRef(1);
  return (state) => {
    const routeCount = state?.routes.length ?? 1;
    const isError = useToastStore.getState().toast?.isError;
    if (routeCount > previousRouteCount.current && !isError) dismissToast();
    previousRouteCount.current = routeCount;
  };
}
