import { declareStrings } from '@/kit/i18n/strings';

export const useGateStrings = declareStrings('gate', {
  en: {
    title: 'For grown-ups',
    again: 'Not that one. Here is another.',
    question: 'What is {{left}} × {{right}}?',
    wait: 'One moment…',
    choose: 'Tap the answer',
    type: 'Type the answer',
    erase: 'Delete the digit',
    locked: 'Three wrong answers',
    secondsLeft: 'Hold the icon again in {{seconds}} s',
  },
  tr: {
    title: 'Yetişkinler için',
    again: 'Olmadı. İşte yeni bir soru.',
    question: '{{left}} × {{right}} kaç eder?',
    wait: 'Bir saniye…',
    choose: 'Cevaba dokunun',
    type: 'Cevabı yazın',
    erase: 'Rakamı sil',
    locked: 'Üç yanlış cevap',
    secondsLeft: '{{seconds}} sn sonra simgeye yeniden basılı tutun',
  },
});
