export default {
  common: {
    appName: { tr: 'Tutanak', en: 'Tutanak' },
    continue: { tr: 'Devam', en: 'Continue' },
    done: { tr: 'Tamam', en: 'Done' },
    cancel: { tr: 'Vazgeç', en: 'Cancel' },
    change: { tr: 'Değiştir', en: 'Change' },
    remove: { tr: 'Kaldır', en: 'Remove' },
    save: { tr: 'Kaydet', en: 'Save' },
    open: { tr: 'Aç', en: 'Open' },
    retry: { tr: 'Tekrar dene', en: 'Try again' },
    loading: { tr: 'Yükleniyor', en: 'Loading' },
    toHome: { tr: 'Ana sayfaya dön', en: 'Back to Home' },
    openSettings: { tr: 'Ayarları aç', en: 'Open settings' },
    driver: { tr: 'Sürücü {{role}}', en: 'Driver {{role}}' },
    modelYear: { tr: 'Model yılı', en: 'Model year' },
    mendMarked: {
      tr: 'Devam etmek için yukarıda işaretlenenleri tamamlayın.',
      en: 'To go on, complete what is marked above.',
    },
    noSuchPage: { tr: 'Bu bağlantıya ait sayfa bulunamadı', en: 'This link leads nowhere' },
    copied: { tr: '{{address}} kopyalandı', en: 'Copied {{address}}' },
    gotIt: { tr: 'Anladım', en: 'Got it' },
    cannotScan: {
      tr: 'Kamera kullanılamıyor. İzin verin ya da bilgiyi yazın.',
      en: 'The camera cannot be used. Allow it, or type instead.',
    },
  },
};
