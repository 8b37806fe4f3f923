import type { Language } from '@/constants/languages';

/** Where the development server offers the voice folder. The built site has a copy in the same place. */
export const VOICE_ADDRESS = '/assets/assets/voice';

/** A browser asks for a clip by name, and so needs no list of them in its memory. */
export function clipOf(lineId: string, language: Language): string {
  return `${VOICE_ADDRESS}/${language}/${lineId}.m4a`;
}
