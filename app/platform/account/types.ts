import type {
  AuthenticationCredential,
  CreationOptions,
  RegistrationCredential,
  RequestOptions,
} from '@aydede/core/passkeys';
import type { PlanState } from '@aydede/core/plans';
import type { AxiosInstance } from 'axios';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** One month of Premium, as the store sells it. */
export interface Offer {
  /** Formatted by the store in the user's currency. */
  price: string;
  isAutoRenewing: boolean;
}

export interface Billing {
  getPlan(): Promise<PlanState>;
  startTrial(): Promise<void>;
  /** Resolves to null where no store is set up. */
  getOffer(): Promise<Offer | null>;
  purchase(): Promise<PurchaseOutcome>;
  /** Ends a trial at once. For a paid plan it opens the store's subscription page. */
  cancel(): Promise<void>;
  /** Sends renewals, refunds and interrupted purchases to the server, without any prompt. */
  syncPurchases(): Promise<void>;
  /** Like `syncPurchases`, but the store may ask the user to sign in first. */
  restorePurchases(): Promise<void>;
}

/** Both prompts resolve to null if the user dismisses them. */
export interface PasskeyClient {
  isSupported(): boolean;
  createCredential(options: CreationOptions): Promise<RegistrationCredential | null>;
  getCredential(options: RequestOptions): Promise<AuthenticationCredential | null>;
}

export interface ExportDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface ExportFiles {
  /** Downloads to a file and opens the share sheet with it. */
  shareDownload(download: ExportDownload): Promise<void>;
  deleteDownloads(): Promise<void>;
}

export interface AccountServices {
  /** `api` is the signed-in account's client. */
  createBilling(api: AxiosInstance): Billing;
  passkeys: PasskeyClient;
  exportFiles: ExportFiles;
}
