import type { Language } from '@/constants/languages';

const clips = require.context('../../../assets/voice', true, /\.m4a$/);

export function clipOf(lineId: string, language: Language): number {
  return clips(`./${language}/${lineId}.m4a`);
}
