import type { AccountServices } from './account/types';
import type { BaseServices } from './base/types';
import type { CompanionServices } from './companion/types';
import type { DocumentsServices } from './documents/types';
import type { PhotosServices } from './photos/types';
import type { PushServices } from './push/types';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export type PlatformServices = AccountServices &
  BaseServices &
  CompanionServices &
  DocumentsServices &
  PhotosServices &
  PushServices;

let currentServices: PlatformServices | undefined;

export function setServices(services: PlatformServices): void {
  currentServices = services;
}

export function getServices(): PlatformServices {
  if (!currentServices) throw new Error('getServices was called before setServices');
  return currentServices;
}
