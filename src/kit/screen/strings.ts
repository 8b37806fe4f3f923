import { declareStrings } from '../i18n/strings';

export const useCornerStrings = declareStrings('corners', {
  en: { back: 'Back', soundOff: 'Turn the sound off', soundOn: 'Turn the sound on' },
  tr: { back: 'Geri', soundOff: 'Sesi kapat', soundOn: 'Sesi aç' },
});
