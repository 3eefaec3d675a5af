import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { Platform } from 'react-native';

import { keepMedia } from './files';
import { newId } from './ids';

export type KeptMemo = { fileName: string; durationSec: number };

// Speech needs no more, and an hour stays under 30 MB.
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const EXTENSION = Platform.OS === 'web' ? 'webm' : 'm4a';

/**
 * By default iOS plays nothing when silenced. Only without mixing does it reset the audio mode, which the decibel meter
 * leaves at a quiet one.
 */
const setRecording = (allowsRecording: boolean): Promise<void> =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });

export const mayRecord = async (): Promise<boolean> => (await requestRecordingPermissionsAsync()).granted;

export function useMemoRecorder(): { seconds: number; start(): Promise<void>; finish(): Promise<KeptMemo> } {
  const recorder = useAudioRecorder(SPEECH);
  const { durationMillis } = useAudioRecorderState(recorder);
  return {
    seconds: Math.floor(durationMillis / 1000),
    async start() {
      await setRecording(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    async finish() {
      const durationSec = Math.max(1, Math.round(recorder.getStatus().durationMillis / 1000));
      await recorder.stop();
      await setRecording(false);
      if (!recorder.uri) throw new Error('The recorder gave no file');
      const fileName = `${newId()}.${EXTENSION}`;
      await keepMedia(recorder.uri, fileName);
      return { fileName, durationSec };
    },
  };
}

export function useMemoPlayer(uri: string | null): { playing: boolean; toggle(): Promise<void> } {
  const player = useAudioPlayer(uri);
  const { playing, didJustFinish } = useAudioPlayerStatus(player);
  const audible = playing && !didJustFinish;
  return {
    playing: audible,
    async toggle() {
      if (audible) return player.pause();
      await setRecording(false);
      await player.seekTo(0);
      player.play();
    },
  };
}
