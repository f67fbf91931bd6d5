import { bootstrapApp } from './data/bootstrap';
import { listenForCompanionCommands } from './data/companion/bridge';
import type { PlatformServices } from './platform/services';

/** Call at the entry point's module scope, so that the database opens while the UI modules load. */
export function startApp(services: PlatformServices): void {
  // `App` awaits the same startup and shows its failure.
  bootstrapApp(services).catch(() => undefined);
  listenForCompanionCommands(services);
}
