import { declareStrings } from '@/kit/i18n/strings';

export const useParentStrings = declareStrings('parent', {
  en: {
    unsaved:
      'Changes cannot be saved on this device. They last until the app closes. Free some storage, then restart the app.',
    today: 'Today',
    usedOf: '{{used}} of {{allowed}} minutes',
    usedFreely: '{{used}} min played, with no limit',
    extra: 'Extra time today: {{minutes}} min. It ends at midnight.',
    grant: '+{{minutes}} min',
  },
  tr: {
    unsaved:
      'Değişiklikler bu cihaza kaydedilemiyor; uygulama kapanana kadar geçerli. Biraz yer açıp uygulamayı yeniden başlatın.',
    today: 'Bugün',
    usedOf: '{{used}} / {{allowed}} dakika',
    usedFreely: '{{used}} dakika oynandı, sınır yok',
    extra: 'Bugünkü ek süre: {{minutes}} dk. Gece yarısı sıfırlanır.',
    grant: '+{{minutes}} dk',
  },
});
