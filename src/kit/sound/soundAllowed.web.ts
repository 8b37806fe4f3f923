import { create } from 'zustand';

/** A browser refuses sound until the page has been touched, and the clip would be lost. */
export const useSoundAllowed = create<boolean>(() => navigator.userActivation?.hasBeenActive ?? false);

for (const gesture of ['pointerup', 'mousedown', 'keydown']) {
  window.addEventListener(gesture, () => useSoundAllowed.setState(true, true), { capture: true, once: true });
}

// Expo's players drop the promise from `play()`, which rejects whenever a clip is stopped before it starts.
const INTERRUPTED_PLAY = ['AbortError', 'NotAllowedError', 'NotSupportedError'];
window.addEventListener('unhandledrejection', (event) => {
  if (event.reason instanceof DOMException && INTERRUPTED_PLAY.includes(event.reason.name))
    event.preventDefault();
});
