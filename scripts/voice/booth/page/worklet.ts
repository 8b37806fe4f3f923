declare const AudioWorkletProcessor: new () => { readonly port: MessagePort };
declare function registerProcessor(name: string, processor: new () => object): void;

/** Hands the microphone's samples to the page, untouched. */
class Samples extends AudioWorkletProcessor {
  process([input]: Float32Array[][]): boolean {
    if (input?.[0]) this.port.postMessage(input[0]);
    return true;
  }
}

registerProcessor('samples', Samples);

export {};
