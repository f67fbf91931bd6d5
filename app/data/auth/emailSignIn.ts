import type { Session } from '@aydede/core/auth';
import { getLanguage } from '@/locales/i18n';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { getServices } from '@/platform/services';
import { createPublicClient } from '../api/httpClient';
import { startSession } from './session';

export async function requestSignInCode(email: string): Promise<void> {
  await createPublicClient(getServices().apiUrl).post('/auth/email-code', {
    email,
    language: getLanguage(),
  });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const body = { email, code, language: getLanguage(), timeZone: getDeviceTimeZone() };
  const { data } = await createPublicClient(getServices().apiUrl).post<Session>(
    '/auth/verify',
    body,
  );
  await startSession(data);
}
