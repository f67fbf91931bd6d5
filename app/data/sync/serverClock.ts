import { ACCOUNT_SCOPE, type DocumentStore } from '../database/documentStore';

const OFFSET_KEY = 'clockOffsetMs';
const MAX_ROUND_TRIP_MS = 5000;
const MIN_PERSISTED_DRIFT_MS = 1000;

/** Estimates the server's time, so that `updatedAt` is comparable between devices. */
export class ServerClock {
  private offsetMs = 0;
  private persistedOffsetMs = 0;

  constructor(
    private readonly documents: DocumentStore,
    readonly getDeviceNowMs: () => number,
  ) {}

  async loadOffset(): Promise<void> {
    this.persistedOffsetMs =
      (await this.documents.getDocument<number>(ACCOUNT_SCOPE, OFFSET_KEY)) ?? 0;
    this.offsetMs = this.persistedOffsetMs;
  }

  getNowMs(): number {
    return this.getDeviceNowMs() + this.offsetMs;
  }

  /** Updates the offset from the `serverTime` of a reply to a request sent at `sentAtMs`. */
  async updateOffset(serverTime: string, sentAtMs: number): Promise<void> {
    const roundTripMs = this.getDeviceNowMs() - sentAtMs;
    // A long round trip, such as one across an app suspension, says little about the offset.
    if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return;
    this.offsetMs = Math.round(Date.parse(serverTime) - sentAtMs - roundTripMs / 2);
    if (Math.abs(this.offsetMs - this.persistedOffsetMs) < MIN_PERSISTED_DRIFT_MS) return;
    this.persistedOffsetMs = this.offsetMs;
    await this.documents.setDocument(ACCOUNT_SCOPE, OFFSET_KEY, this.offsetMs);
  }
}
