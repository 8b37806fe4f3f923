import type { Language } from '@/constants/languages';

// Functions, so that a launch lists only the clips of the language in use.
const FOLDERS: Record<Language, () => (file: string) => number> = {
  en: () => require.context('../../../assets/voice/en', false, /\.m4a$/),
  tr: () => require.context('../../../assets/voice/tr', false, /\.m4a$/),
};

export function clipOf(lineId: string, language: Language): number {
  return FOLDERS[language]()(`./${lineId}.m4a`);
}
