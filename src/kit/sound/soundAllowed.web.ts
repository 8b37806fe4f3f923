import { create } from 'zustand';

import { unlockAudio } from './webAudioContext';

/** A browser refuses sound until the page has been touched, and the clip would be lost. */
export const useSoundAllowed = create<boolean>(() => false);

function allowSound(): void {
  unlockAudio();
  useSoundAllowed.setState(true, true);
}

for (const gesture of ['pointerup', 'touchend', 'mousedown', 'keydown']) {
  window.addEventListener(gesture, allowSound, { capture: true });
}
