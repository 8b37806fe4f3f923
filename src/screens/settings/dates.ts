import 'dayjs/locale/tr';

import dayjs from 'dayjs';

import type { Language } from '@/constants/languages';

export function clockTime(at: string): string {
  return dayjs(at).format('HH:mm');
}

export function dayAndMonth(at: string, language: Language): string {
  return dayjs(at).locale(language).format('D MMMM');
}

export function weekday(date: string, language: Language, length: 'short' | 'long'): string {
  return dayjs(date)
    .locale(language)
    .format(length === 'short' ? 'ddd' : 'dddd');
}
