import { MINUTE_MS } from '@aydede/core/time';
import { renderApp } from '@aydede/test/app/renderApp';
import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { endSession } from '@/data/auth/session';
import { navigationRef } from '@/navigation/navigationRef';
import { useSoundsStore } from '@/stores/sounds';

beforeEach(() => {
  useSoundsStore.setState(useSoundsStore.getInitialState());
});

async function playRain() {
  await renderApp();
  act(() => navigationRef.navigate('Sounds'));
  fireEvent.press(await screen.findByLabelText('Rain, play'));
  await screen.findByLabelText('Rain, stop');
  return createAudioPlayer.mock.results.at(-1).value;
}

/** Moves the clock without running timers, as in the background, then emits a native status event. */
function emitStatusAfter(player, minutes, status = {}) {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  const [, listener] = player.addListener.mock.calls[0];
  act(() => listener({ isLoaded: true, isBuffering: false, playing: true, ...status }));
}

it('loops a sound with background playback enabled', async () => {
  const player = await playRain();
  expect(setAudioModeAsync.mock.lastCall[0].shouldPlayInBackground).toBe(true);
  expect(player.setActiveForLockScreen.mock.lastCall[0]).toBe(true);
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

it('releases the previous player when another sound starts', async () => {
  const player = await playRain();
  fireEvent.press(screen.getByLabelText('Shush, play'));
  await screen.findByLabelText('Shush, stop');
  expect(player.release).toHaveBeenCalled();
});

it('applies the slider to the player volume', async () => {
  const player = await playRain();
  fireEvent(screen.getByLabelText('Volume'), 'change', { nativeEvent: { value: 20 } });
  expect(player.volume).toBe(0.2);
});

it('fades out before the off timer ends', async () => {
  const player = await playRain();
  emitStatusAfter(player, 29.75);
  expect(player.volume).toBeCloseTo(0.25, 1);
});

it('stops at the off timer while JavaScript timers are suspended', async () => {
  const player = await playRain();
  emitStatusAfter(player, 30);
  expect(player.pause).toHaveBeenCalled();
});

it('plays all night without an off timer', async () => {
  const player = await playRain();
  fireEvent.press(screen.getByLabelText('Never'));
  emitStatusAfter(player, 600);
  expect(player.pause).not.toHaveBeenCalled();
});

it('offers to play again after a pause from the lock screen', async () => {
  emitStatusAfter(await playRain(), 1, { playing: false });
  expect(screen.getByLabelText('Rain, play')).toBeTruthy();
});

it('stops on signing out', async () => {
  const player = await playRain();
  await act(() => endSession('signedOut'));
  expect(player.pause).toHaveBeenCalled();
});
