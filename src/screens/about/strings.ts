import { declareStrings } from '@/kit/i18n/strings';

export const useAboutStrings = declareStrings('about', {
  en: {
    title: 'About',
    privacy: 'What is stored and sent',
    stored:
      "This device keeps your settings, the minutes played on recent days, the parent question's lock, the doll's outfit, colouring pages, the last board chosen and any downloads.",
    sent: 'The app goes online only to fetch the list of new videos, pictures and books, and their files. Those requests carry no name, identifier or cookie. Like any server, the one that holds the files sees your network address.',
    absent: 'There are no accounts, ads, purchases, links or analytics.',
    voices: 'The voices',
    synthetic:
      "Ela's and Bobi's voices are synthetic, made by a speech model. The Turkish voices have a foreign accent. The animal sounds are real recordings.",
    pinning: 'Keeping your child in the app',
    guidedAccess:
      'iPhone and iPad: turn on Settings › Accessibility › Guided Access. Then open this app and triple-click the side, top or Home button. Triple-click again to leave.',
    screenPinning:
      'Android: search Settings for "pin" and turn on App pinning. Then open Recent apps, tap this app\'s icon and choose Pin. To leave, swipe up and hold, or hold Back and Recent apps together.',
    credits: 'Credits',
    voiceCredit: 'Voices',
    soundCredit: 'Sounds, trimmed and levelled',
    pictureCredit: 'Pictures',
    fontCredit: 'Font and icons',
    lookCredit: 'Layout and look after',
  },
  tr: {
    title: 'Hakkında',
    privacy: 'Neler saklanır, neler gönderilir',
    stored:
      'Ayarlarınız, son günlerin oyun süreleri, ebeveyn sorusunun kilidi, bebeğin kıyafeti, boyama sayfaları, son seçilen oyun düzeni ve indirilenler bu cihazda saklanır.',
    sent: 'Uygulama internete yalnızca yeni video, resim ve kitapların listesini ve dosyalarını almak için bağlanır. Bu isteklerde ad, kimlik ya da çerez bulunmaz. Her sunucu gibi, dosyaları tutan sunucu da ağ adresinizi görür.',
    absent: 'Hesap, reklam, satın alma, bağlantı ve kullanım takibi yoktur.',
    voices: 'Sesler',
    synthetic:
      "Ela ile Bobi'nin sesleri yapaydır, bir konuşma modeliyle üretilmiştir. Türkçe seslerde yabancı aksanı vardır. Hayvan sesleri gerçek kayıtlardır.",
    pinning: 'Çocuğunuz uygulamadan çıkmasın',
    guidedAccess:
      "iPhone ve iPad: Ayarlar › Erişilebilirlik › Denetimli Erişim'i açın. Sonra bu uygulamada yan, üst ya da Ana Ekran düğmesine üç kez basın. Çıkmak için yine üç kez basın.",
    screenPinning:
      "Android: Ayarlar'da \"sabitleme\" diye aratıp Uygulama sabitleme'yi açın. Sonra Son uygulamalar'da bu uygulamanın simgesine dokunup Sabitle'yi seçin. Çıkmak için yukarı kaydırıp bekleyin ya da Geri ile Son uygulamalar'a birlikte basılı tutun.",
    credits: 'Emeği geçenler',
    voiceCredit: 'Konuşmalar',
    soundCredit: 'Sesler (kısaltılıp dengelendi)',
    pictureCredit: 'Resimler',
    fontCredit: 'Yazı tipi ve simgeler',
    lookCredit: 'Düzen ve görünümde örnek alınan',
  },
});
