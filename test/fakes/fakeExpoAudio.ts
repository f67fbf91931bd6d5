import { jest } from '@jest/globals';

// jest-expo has no mock of this native module. Jest applies this file to every test by its name.

export const setAudioModeAsync = jest.fn(async () => undefined);

export const createAudioPlayer = jest.fn(() => ({
  addListener: jest.fn(() => ({ remove() {} })),
  setActiveForLockScreen: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
}));
