export interface Microphone {
  readonly rate: number;
  /** A browser lets a page's audio run only after a key press or a click. */
  wake(): Promise<void>;
}

/** Opens the microphone without the browser's processing for calls, which pumps and dulls a voice. */
export async function openMicrophone(
  onSamples: (block: Float32Array<ArrayBuffer>) => void,
): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const context = new AudioContext();
  await context.audioWorklet.addModule(new URL('worklet.js', document.baseURI));
  const samples = new AudioWorkletNode(context, 'samples', { numberOfOutputs: 0 });
  samples.port.onmessage = ({ data }: MessageEvent<Float32Array<ArrayBuffer>>) => onSamples(data);
  context.createMediaStreamSource(stream).connect(samples);
  return { rate: context.sampleRate, wake: () => context.resume() };
}
