import { create } from 'zustand';

/** `isOffline` is true while the most recent sync attempt has failed. */
export const useSyncStore = create(() => ({ isOffline: false }));
