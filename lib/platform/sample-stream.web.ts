import type * as Phone from './sample-stream';

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  process([[samples]]) { if (samples) this.port.postMessage(samples); return true; }
});`;

// Each of these would change the level that is being measured.
const UNPROCESSED = { autoGainControl: false, echoCancellation: false, noiseSuppression: false };

export const streamSamples: typeof Phone.streamSamples = async (listener) => {
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED }).catch((error: DOMException) => {
    if (error.name === 'NotAllowedError') return null;
    throw error;
  });
  if (!microphone) return null;

  const context = new AudioContext();
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(TAP)}`);
  const tap = new AudioWorkletNode(context, 'tap', { numberOfOutputs: 0 });
  tap.port.onmessage = ({ data }) => listener(data, context.sampleRate);
  context.createMediaStreamSource(microphone).connect(tap);
  return () => {
    tap.port.onmessage = null;
    microphone.getTracks().forEach((track) => track.stop());
    void context.close();
  };
};
