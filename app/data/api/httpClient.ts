import { create, isAxiosError, type AxiosInstance } from 'axios';
import { getErrorCode } from './errors';
import type { TokenManager } from './tokenManager';

const REQUEST_TIMEOUT_MS = 20_000;

export function createPublicClient(baseURL: string, signal?: AbortSignal): AxiosInstance {
  return create({ baseURL, signal, timeout: REQUEST_TIMEOUT_MS });
}

/** Sends the bearer token, and repeats a refused request once with a renewed token. */
export function createAuthenticatedClient(
  baseURL: string,
  tokens: TokenManager,
  signal?: AbortSignal,
): AxiosInstance {
  const client = createPublicClient(baseURL, signal);
  const retryClient = createPublicClient(baseURL, signal);
  client.interceptors.request.use(async (config) => {
    config.headers.setAuthorization(`Bearer ${await tokens.getValidToken()}`);
    return config;
  });
  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || !error.config || getErrorCode(error) !== 'unauthorized')
      throw error;
    error.config.headers.setAuthorization(`Bearer ${await tokens.renewToken()}`);
    return retryClient.request(error.config);
  });
  return client;
}
