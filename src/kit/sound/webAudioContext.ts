let context: AudioContext | undefined;

/** The page's one context. Once a touch has started it, a timer may play through it, and iOS obeys its volumes. */
export function audioContext(): AudioContext {
  return (context ??= new AudioContext());
}

/** Call during a touch. Safari also suspends the context for a phone call, or while the page is hidden. */
export function unlockAudio(): void {
  // Otherwise an iPhone's silent switch mutes the context, and the app has a switch of its own.
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = 'playback';
  if (audioContext().state !== 'running')
    audioContext()
      .resume()
      .catch(() => undefined);
}
