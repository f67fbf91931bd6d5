import type { CompanionState } from '@/data/companion/companionState';

/** Stores the commands of `batch` and resolves to the state that acknowledges them. */
export type BatchHandler = (batch: unknown) => Promise<CompanionState>;

/** A display outside the app: the watch, the widget, the Live Activity or a timer notification. */
export interface Companion {
  publishState(state: CompanionState): Promise<void>;
  /** Present if the companion has buttons. */
  setBatchHandler?(handleBatch: BatchHandler): void;
}

export interface CompanionServices {
  companions: Companion[];
}
