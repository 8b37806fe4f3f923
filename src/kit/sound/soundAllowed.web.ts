import { create } from 'zustand';

/** A browser refuses sound until the page has been touched, and the clip would be lost. */
export const useSoundAllowed = create<boolean>(() => navigator.userActivation?.hasBeenActive ?? false);

for (const gesture of ['pointerup', 'mousedown', 'keydown']) {
  window.addEventListener(gesture, () => useSoundAllowed.setState(true, true), { capture: true, once: true });
}

// Expo's players drop the promise from `play()`, which rejects whenever a clip is stopped before it starts.
// It is caught here at its source, since in development Expo reports even a rejection that a listener has excused.
const { play } = HTMLMediaElement.prototype;
HTMLMediaElement.prototype.play = function playAndCatch(): Promise<void> {
  const playing = play.call(this);
  playing.catch(() => undefined);
  return playing;
};
