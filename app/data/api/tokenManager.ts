import type { Session } from '@aydede/core/auth';
import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { getErrorReply } from './errors';

const EXPIRY_MARGIN_MS = 30_000;

export interface SessionCallbacks {
  onRenewed(session: Session): Promise<void>;
  /** Called only when the server refuses the refresh token, never after a network error. */
  onRefused(reason: 'expired' | 'deleted'): void;
}

interface TokenManagerOptions extends SessionCallbacks {
  publicClient: AxiosInstance;
  getServerNowMs(): number;
}

export class TokenManager {
  private renewal?: Promise<string>;

  constructor(
    private session: Session,
    private readonly options: TokenManagerOptions,
  ) {}

  async getValidToken(): Promise<string> {
    const expiresAtMs = (jwtDecode(this.session.token).exp ?? 0) * 1000;
    const isFresh = expiresAtMs - EXPIRY_MARGIN_MS > this.options.getServerNowMs();
    return isFresh ? this.session.token : this.renewToken();
  }

  /** Concurrent callers share one request. */
  renewToken(): Promise<string> {
    this.renewal ??= this.requestRenewal().finally(() => {
      this.renewal = undefined;
    });
    return this.renewal;
  }

  private async requestRenewal(): Promise<string> {
    try {
      const { refreshToken } = this.session;
      const { data } = await this.options.publicClient.post<Session>('/auth/refresh', {
        refreshToken,
      });
      // Persisted before use, so that the stored token is never more than one rotation behind.
      await this.options.onRenewed(data);
      this.session = data;
      return data.token;
    } catch (error) {
      const reply = getErrorReply(error);
      if (reply?.code === 'unauthorized') {
        this.options.onRefused(reply.isAccountDeleted ? 'deleted' : 'expired');
      }
      throw error;
    }
  }
}
