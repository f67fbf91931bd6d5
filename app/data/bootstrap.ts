import { initializeI18n } from '@/locales/i18n';
import { setServices, type PlatformServices } from '@/platform/services';
import { restoreSession } from './auth/session';

let startup: Promise<unknown> | undefined;

/** Loads the language and the stored session once, for the UI or a background task. */
export async function bootstrapApp(services: PlatformServices): Promise<void> {
  setServices(services);
  startup ??= initializeI18n().then(restoreSession);
  try {
    await startup;
  } catch (error) {
    startup = undefined;
    throw error;
  }
}
