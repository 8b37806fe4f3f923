import type { Language } from '@/constants/languages';

/** In thousands, as phones' own storage pages count. */
export function sizeText(bytes: number, language: Language): string {
  const [amount, unit] =
    bytes >= 1e9
      ? [bytes / 1e9, 'GB']
      : bytes >= 1e6 || bytes === 0
        ? [bytes / 1e6, 'MB']
        : [Math.ceil(bytes / 1e3), 'kB'];
  return `${amount.toLocaleString(language, { maximumFractionDigits: 1 })} ${unit}`;
}
