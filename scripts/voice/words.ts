import type { Language } from '@/constants/languages';

const NUMBERS = {
  en: {
    small:
      'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    tens: '- ten twenty thirty forty fifty sixty seventy eighty ninety',
  },
  tr: {
    small: 'sıfır bir iki üç dört beş altı yedi sekiz dokuz',
    tens: '- on yirmi otuz kırk elli altmış yetmiş seksen doksan',
  },
};

function numberInWords(value: number, language: Language): string {
  const small = NUMBERS[language].small.split(' ');
  const tens = NUMBERS[language].tens.split(' ')[Math.floor(value / 10)];
  return small[value] ?? [tens, value % 10 === 0 ? '' : small[value % 10]].join(' ').trim();
}

/** Lower case, with numbers under 100 and lone Turkish consonants written as they are said. */
export function spellOut(text: string, language: Language): string {
  const spelled = text
    .normalize('NFC')
    .toLocaleLowerCase(language)
    .replace(/(?<!\d)\d{1,2}(?!\d)/g, (digits) => numberInWords(Number(digits), language));
  if (language === 'en') return spelled;
  return spelled
    .replace(/(?<![\p{L}'’])(yumuşak g|ğ)(?!\p{L})/gu, 'yumuşak ge')
    .replace(/(?<![\p{L}'’])[bcçdfghjklmnprsştvyz](?!\p{L})/gu, '$&e');
}
