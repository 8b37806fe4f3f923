import { declareStrings } from '@/kit/i18n/strings';

export const useGateStrings = declareStrings('gate', {
  en: {
    title: 'For grown-ups',
    again: 'Not that one. Here is another.',
    question: 'What is {{left}} × {{right}}?',
    wait: 'Hands off the screen for a second',
    choose: 'Tap the answer',
    locked: 'Three wrong answers',
    secondsLeft: 'Try again in {{seconds}} s',
  },
  tr: {
    title: 'Yetişkinler için',
    again: 'Olmadı. İşte yeni bir soru.',
    question: '{{left}} × {{right}} kaç eder?',
    wait: 'Bir saniye ekrana dokunmayın',
    choose: 'Cevaba dokunun',
    locked: 'Üç yanlış cevap',
    secondsLeft: '{{seconds}} sn sonra yeniden deneyin',
  },
});
