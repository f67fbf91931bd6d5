import { webcrypto } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@aydede/core/time';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const TOKEN_TTL_MS = 15 * MINUTE_MS;
const MAX_CACHED_TOKEN_COUNT = 10_000;

export interface Identity {
  userId: string;
  sessionId: string;
}

interface TokenClaims {
  sid: string;
  exp: number;
}

/** Signs and verifies access tokens. Whether the session still exists is the caller's check. */
export class AccessTokens {
  private readonly key: Promise<webcrypto.CryptoKey>;
  /** A client repeats its token, and each WebCrypto call waits for the thread pool. */
  private readonly claimsByVerifiedToken = new LRUCache<string, TokenClaims>({
    max: MAX_CACHED_TOKEN_COUNT,
  });

  constructor(keyBytes: Buffer) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    this.key = webcrypto.subtle.importKey('raw', keyBytes, algorithm, false, ['sign', 'verify']);
  }

  async signToken({ userId, sessionId }: Identity, nowMs: number): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setIssuedAt(new Date(nowMs))
      .setExpirationTime(new Date(nowMs + TOKEN_TTL_MS))
      .sign(await this.key);
  }

  /** Returns null if `token` is invalid, or expired at `nowMs`. */
  async readSessionId(token: string, nowMs: number): Promise<string | null> {
    const claims = this.claimsByVerifiedToken.get(token) ?? (await this.verifyToken(token, nowMs));
    return claims && nowMs < claims.exp * SECOND_MS ? claims.sid : null;
  }

  private async verifyToken(token: string, nowMs: number): Promise<TokenClaims | null> {
    try {
      const options = { algorithms: ['HS256'], currentDate: new Date(nowMs) };
      const { payload } = await jwtVerify<TokenClaims>(token, await this.key, options);
      this.claimsByVerifiedToken.set(token, payload);
      return payload;
    } catch {
      return null;
    }
  }
}
