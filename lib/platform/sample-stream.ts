import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';

export type SampleListener = (samples: Float32Array, sampleRate: number) => void;

/** Streams raw microphone samples until the function that it gives is called. null when permission is denied. */
export async function streamSamples(listener: SampleListener): Promise<(() => void) | null> {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;
  const stream = new AudioModule.AudioStream({ sampleRate: 48_000, channels: 1, encoding: 'float32' });
  const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) => {
    const samples = new Float32Array(data);
    // iOS falls back to the hardware's own format, whose channels are interleaved.
    listener(channels > 1 ? samples.filter((_, at) => at % channels === 0) : samples, sampleRate);
  });
  function stop(): void {
    subscription.remove();
    stream.stop();
    stream.release();
  }
  await stream.start().catch((error: unknown) => {
    stop();
    throw error;
  });
  return stop;
}
