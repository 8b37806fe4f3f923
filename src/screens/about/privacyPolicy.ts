import type { Language } from '@/constants/languages';

export type Policy = {
  readonly title: string;
  readonly sections: readonly { readonly heading: string; readonly text: string }[];
};

/** Shown in About, and written into the site as `privacy.html`. Plain text, with no link. */
export const PRIVACY_POLICY: Record<Language, Policy> = {
  en: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'Nothing is collected',
        text: 'Toddler Learning Garden is made for children aged 2 to 4. It collects no personal data about your child or you, and shares none. There are no accounts, ads, purchases, links or analytics. It does not use the camera, microphone, location or contacts.',
      },
      {
        heading: 'What stays on this device',
        text: "Your settings, the minutes played and extra time given on the last 14 days of use, the parent question's wrong answers and locks, the dolls' outfits, colouring pages, the last choices made in play, and any downloads. The app sends none of it anywhere.",
      },
      {
        heading: 'When the app goes online',
        text: 'Only to fetch the list of new videos, pictures and books, and their files; in a browser, also to load the app itself. These requests carry no name, identifier or cookie. Like any server, the one that holds the files sees your network address.',
      },
      {
        heading: 'Deleting it all',
        text: "Remove the app, or clear this site's data in your browser. Downloads can also be deleted in Settings.",
      },
      {
        heading: 'Questions',
        text: 'Write to the publisher named on the store page or site where you got the app.',
      },
    ],
  },
  tr: {
    title: 'Gizlilik politikası',
    sections: [
      {
        heading: 'Hiçbir veri toplanmaz',
        text: 'Toddler Learning Garden, 2–4 yaş arası çocuklar için yapılmıştır. Çocuğunuzla ya da sizinle ilgili hiçbir kişisel veriyi toplamaz ve paylaşmaz. Hesap, reklam, satın alma, bağlantı ve kullanım takibi yoktur. Kamerayı, mikrofonu, konumu ve rehberi kullanmaz.',
      },
      {
        heading: 'Bu cihazda kalanlar',
        text: 'Ayarlarınız, kullanılan son 14 günün oyun süreleri ve ek süreleri, ebeveyn sorusuna verilen yanlış cevaplar ve kilitlenmeler, bebeklerin kıyafetleri, boyama sayfaları, oyunlardaki son seçimler ve indirilenler. Uygulama bunların hiçbirini bir yere göndermez.',
      },
      {
        heading: 'İnternete ne zaman bağlanır',
        text: 'Yalnızca yeni video, resim ve kitapların listesini ve dosyalarını almak için; tarayıcıda ayrıca uygulamanın kendisini yüklemek için. Bu isteklerde ad, kimlik ya da çerez bulunmaz. Her sunucu gibi, dosyaları tutan sunucu da ağ adresinizi görür.',
      },
      {
        heading: 'Hepsini silmek için',
        text: "Uygulamayı kaldırın ya da tarayıcınızda bu sitenin verilerini temizleyin. İndirilenleri Ayarlar'dan da silebilirsiniz.",
      },
      {
        heading: 'Sorularınız için',
        text: 'Uygulamayı aldığınız mağaza sayfasında ya da sitede adı geçen yayıncıya yazın.',
      },
    ],
  },
};
