import { MINUTE_MS, SECOND_MS } from '@aydede/core/time';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { i18n } from '@/locales/i18n';
import { useSessionStore } from '@/stores/session';
import { useSoundsStore } from '@/stores/sounds';
import { showToast } from '@/stores/toast';
import { SOUNDS, type SoundId } from './soundCatalog';

/** Sudden silence can wake a baby. */
const FADE_OUT_MS = 30 * SECOND_MS;

/** Outlives the Sounds screen, so that a sound continues anywhere in the app. */
let playback: { player: AudioPlayer; unsubscribe(): void } | null = null;

function applyVolume(): void {
  const { volume, stopAtMs } = useSoundsStore.getState();
  const remainingMs = stopAtMs === null ? Infinity : Math.max(0, stopAtMs - Date.now());
  if (playback) playback.player.volume = volume * Math.min(1, remainingMs / FADE_OUT_MS);
}

function restartTimer(): void {
  const { soundId, timerMinutes } = useSoundsStore.getState();
  const stopAtMs = soundId && timerMinutes > 0 ? Date.now() + timerMinutes * MINUTE_MS : null;
  useSoundsStore.setState({ stopAtMs });
  applyVolume();
}

/** Drives the off timer: Android suspends JavaScript timers in the background, but not these events. */
function handleStatusUpdate({ error, isLoaded, isBuffering, playing }: AudioStatus): void {
  const state = useSoundsStore.getState();
  if (error) showToast({ message: i18n.t('sounds:playbackFailed'), isError: true });
  if (error || (state.stopAtMs !== null && Date.now() >= state.stopAtMs)) {
    stopSound();
    return;
  }
  applyVolume();
  const isPaused = isLoaded && !isBuffering && !playing;
  if (isPaused !== state.isPaused) useSoundsStore.setState({ isPaused });
}

export function stopSound(): void {
  playback?.unsubscribe();
  playback?.player.pause();
  // `remove` only unregisters the player; `release` frees it and its lock screen controls.
  playback?.player.remove();
  playback?.player.release();
  playback = null;
  useSoundsStore.setState({ soundId: null, isPaused: false, stopAtMs: null });
}

export async function playSound(soundId: SoundId): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  stopSound();
  const player = createAudioPlayer(SOUNDS[soundId].source);
  const statusSubscription = player.addListener('playbackStatusUpdate', handleStatusUpdate);
  const unsubscribeFromSession = useSessionStore.subscribe(({ account }) => {
    if (!account) stopSound();
  });
  playback = {
    player,
    unsubscribe() {
      statusSubscription.remove();
      unsubscribeFromSession();
    },
  };
  useSoundsStore.setState({ soundId });
  restartTimer();
  player.loop = true;
  // Without lock screen controls, Android ends background playback after about three minutes.
  const metadata = { title: i18n.t(`sounds:names.${soundId}`), artist: 'Aydede' };
  player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
  player.play();
}

export function setSoundVolume(volume: number): void {
  useSoundsStore.setState({ volume });
  applyVolume();
}

export function setSoundTimer(timerMinutes: number): void {
  useSoundsStore.setState({ timerMinutes });
  restartTimer();
}
