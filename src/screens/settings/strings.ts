import { declareStrings } from '@/kit/i18n/strings';

export const useSettingsStrings = declareStrings('settings', {
  en: {
    title: 'Settings',
    language: 'Language',
    limit: 'Daily limit, in minutes',
    minutes: '{{minutes}} minutes',
    noLimit: 'No limit',
    minutesUsedUp: '{{minutes}} minutes, ends play for today',
    wouldEnd: 'A limit with a moon is already used up. Choosing it ends play as soon as you leave this page.',
    willEnd: "Today's time is used up. For more play, add extra time or raise the limit.",
    sound: 'Sound',
    soundDetail: "The same switch as your child's",
    wifiOnly: 'Videos on Wi-Fi only',
    wifiOnlyDetail: 'Pictures and books use any network',
    about: 'About this app',
  },
  tr: {
    title: 'Ayarlar',
    language: 'Dil',
    limit: 'Günlük sınır (dakika)',
    minutes: '{{minutes}} dakika',
    noLimit: 'Sınırsız',
    minutesUsedUp: '{{minutes}} dakika, bugünkü oyunu bitirir',
    wouldEnd: 'Yanında ay olan süreler bugün doldu. Birini seçerseniz bu sayfadan çıktığınızda oyun biter.',
    willEnd: 'Bugünkü süre doldu. Oyunun sürmesi için ek süre verin ya da sınırı yükseltin.',
    sound: 'Ses',
    soundDetail: 'Çocuğunuzun ses düğmesiyle aynı',
    wifiOnly: 'Videolar yalnızca Wi-Fi ile',
    wifiOnlyDetail: 'Resimler ve kitaplar her ağda iner',
    about: 'Uygulama hakkında',
  },
});
