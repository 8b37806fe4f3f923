import type { Language } from '@/constants/languages';

type ClipList = () => (file: string) => number;

// Metro builds a list when it is first used, at a cost for each clip. So a launch lists only the Garden's, in one language.
const LISTS: Record<Language, Record<'garden' | 'wardrobe' | 'others', ClipList>> = {
  en: {
    garden: () => require.context('../../../assets/voice/en', false, /^\.\/garden-.*\.m4a$/),
    wardrobe: () => require.context('../../../assets/voice/en', false, /^\.\/wardrobe-.*\.m4a$/),
    others: () => require.context('../../../assets/voice/en', false, /^\.\/(?!garden-|wardrobe-).*\.m4a$/),
  },
  tr: {
    garden: () => require.context('../../../assets/voice/tr', false, /^\.\/garden-.*\.m4a$/),
    wardrobe: () => require.context('../../../assets/voice/tr', false, /^\.\/wardrobe-.*\.m4a$/),
    others: () => require.context('../../../assets/voice/tr', false, /^\.\/(?!garden-|wardrobe-).*\.m4a$/),
  },
};

export function clipOf(lineId: string, language: Language): number {
  const [group] = lineId.split('-');
  const list = group === 'garden' || group === 'wardrobe' ? group : 'others';
  return LISTS[language][list]()(`./${lineId}.m4a`);
}
