import { declareStrings } from '@/kit/i18n/strings';

export const useAboutStrings = declareStrings('about', {
  en: {
    title: 'Privacy and about',
    voices: 'The voices',
    synthetic:
      "Ela's and Bobi's voices are synthetic, made by a speech model. The Turkish voices have a foreign accent. The animal sounds are real recordings.",
    pinning: 'Keeping your child in the app',
    guidedAccess:
      'Turn on Settings › Accessibility › Guided Access. Then open this app and triple-click the side, top or Home button. Triple-click again to leave.',
    screenPinning:
      'Search Settings for "pin" and turn on App pinning. Then open Recent apps, tap this app\'s icon and choose Pin. To leave, swipe up and hold, or hold Back and Recent apps together.',
    homeScreen:
      "Use the browser's menu to add this page to the home screen, and open it from there: it then has no address bar or tabs. Most phones and tablets also have a setting that keeps them in one app.",
    credits: 'Credits',
    voiceCredit: 'Voices',
    soundCredit: 'Sounds, trimmed and levelled',
    pictureCredit: 'Pictures',
    fontCredit: 'Font and icons',
    lookCredit: 'Layout and look after',
  },
  tr: {
    title: 'Gizlilik ve hakkında',
    voices: 'Sesler',
    synthetic:
      "Ela ile Bobi'nin sesleri yapaydır, bir konuşma modeliyle üretilmiştir. Türkçe seslerde yabancı aksanı vardır. Hayvan sesleri gerçek kayıtlardır.",
    pinning: 'Çocuğunuz uygulamadan çıkmasın',
    guidedAccess:
      "Ayarlar › Erişilebilirlik › Denetimli Erişim'i açın. Sonra bu uygulamada yan, üst ya da Ana Ekran düğmesine üç kez basın. Çıkmak için yine üç kez basın.",
    screenPinning:
      "Ayarlar'da \"sabitleme\" diye aratıp Uygulama sabitleme'yi açın. Sonra Son uygulamalar'da bu uygulamanın simgesine dokunup Sabitle'yi seçin. Çıkmak için yukarı kaydırıp bekleyin ya da Geri ile Son uygulamalar'a birlikte basılı tutun.",
    homeScreen:
      'Tarayıcının menüsünden bu sayfayı ana ekrana ekleyin ve oradan açın; böylece adres çubuğu ve sekmeler görünmez. Çoğu telefon ve tablette cihazı tek uygulamada tutan bir ayar da vardır.',
    credits: 'Emeği geçenler',
    voiceCredit: 'Konuşmalar',
    soundCredit: 'Sesler (kısaltılıp dengelendi)',
    pictureCredit: 'Resimler',
    fontCredit: 'Yazı tipi ve simgeler',
    lookCredit: 'Düzen ve görünümde örnek alınan',
  },
});
