import { declareStrings } from '@/kit/i18n/strings';

export const useParentStrings = declareStrings('parent', {
  en: {
    unsaved:
      'Changes cannot be saved on this device. They last until the app closes. Free some storage, then restart the app.',
    today: 'Today',
    usedOf: '{{used}} of {{allowed}} minutes',
    usedFreely: '{{used}} min played, with no limit',
    usedThenEnded: '{{used}} min played, then ended',
    extra: 'Extra time today: {{minutes}} min',
    grant: '+{{minutes}} min',
  },
  tr: {
    unsaved:
      'Değişiklikler bu cihaza kaydedilemiyor; uygulama kapanana kadar geçerli. Biraz yer açıp uygulamayı yeniden başlatın.',
    today: 'Bugün',
    usedOf: '{{used}} / {{allowed}} dakika',
    usedFreely: '{{used}} dakika oynandı, sınır yok',
    usedThenEnded: '{{used}} dakika oynandı, oyun bitirildi',
    extra: 'Bugünkü ek süre: {{minutes}} dk',
    grant: '+{{minutes}} dk',
  },
});
