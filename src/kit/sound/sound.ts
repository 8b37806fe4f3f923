import { useForeground } from '../stores/foreground';
import { languageOf, settings, useSoundOn } from '../stores/settings';
import { createDirector } from './director';
import { useSoundAllowed } from './soundAllowed';

export function isAudible(): boolean {
  return settings.use.getState().soundOn && useForeground.getState() && useSoundAllowed.getState();
}

export const director = createDirector({
  audible: isAudible,
  language: () => languageOf(settings.use.getState()),
});

/** Whether a sound asked for now would be heard. */
export function useAudible(): boolean {
  return [useSoundOn(), useForeground(), useSoundAllowed()].every(Boolean);
}

useForeground.subscribe(director.hush);
settings.use.subscribe((now, before) => {
  if (now.soundOn !== before.soundOn || now.language !== before.language) director.hush();
});
