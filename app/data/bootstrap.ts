import { initializeI18n } from '@/locales/i18n';
import { setServices, type PlatformServices } from '@/platform/services';
import { restoreSession } from './auth/session';

/** Returns a function whose calls share one run of `task`, until that run fails. */
function memoizeUntilFailure(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  return () => {
    currentRun ??= task().catch((error: unknown) => {
      currentRun = undefined;
      throw error;
    });
    return currentRun;
  };
}

export const loadLanguage = memoizeUntilFailure(() => initializeI18n());
const loadSession = memoizeUntilFailure(() => restoreSession());

/** Loads the stored session and the language once, for the UI or a background task. */
export async function bootstrapApp(services: PlatformServices): Promise<void> {
  setServices(services);
  await Promise.all([loadSession(), loadLanguage()]);
}
