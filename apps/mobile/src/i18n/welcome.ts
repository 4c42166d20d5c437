export default {
  auth: {
    headline: {
      tr: 'Kaza tutanağını olay yerinde birlikte doldurun',
      en: 'Agree the accident report together, at the roadside',
    },
    explanation: {
      tr: 'Yalnızca maddi hasarlı kazalar için. İki sürücü de onaylar, tutanak sigorta şirketlerine gider.',
      en: 'For accidents with damage only. Both drivers confirm, and the report goes to your insurers.',
    },
    prefilled: {
      tr: 'Bilgileriniz poliçenizden hazır gelir',
      en: 'Your details are filled in from your policy',
    },
    offline: {
      tr: 'İnternet ya da şarj bitse de hiçbir şey kaybolmaz',
      en: 'Nothing is lost if the signal or the battery fails',
    },
    more: {
      tr: 'Poliçeleriniz ve araç hasar sorgusu da burada',
      en: 'Your policies and a used car’s damage history, too',
    },
    notGovernment: {
      tr: 'Bu bir kamu uygulaması değildir. e-Devlet yalnızca kimliğinizi doğrular.',
      en: 'This is not a government app. e-Government only proves who you are.',
    },
    signIn: { tr: 'e-Devlet ile giriş yap', en: 'Sign in with e-Government' },
    otherLanguage: { tr: 'English', en: 'Türkçe' },
    cancelled: { tr: 'Giriş iptal edildi', en: 'Sign-in cancelled' },
    refused: {
      tr: 'e-Devlet girişi onaylamadı. Yeniden giriş yapabilirsiniz.',
      en: 'e-Government did not approve the sign-in. You can sign in again.',
    },
    unavailable: {
      tr: 'Giriş hizmetine ulaşılamadı. Bağlantınızı kontrol edip tekrar deneyin.',
      en: 'The sign-in service could not be reached. Check your connection and try again.',
    },
    expired: {
      tr: 'Oturumunuz sona erdi. Doldurmaya devam edebilirsiniz; göndermek için yeniden giriş yapın.',
      en: 'Your sign-in has ended. You can still fill in a report; sign in again to send it.',
    },
    signInAgain: { tr: 'Yeniden giriş yap', en: 'Sign in again' },
    privacy: { tr: 'Aydınlatma metni', en: 'Privacy notice' },
  },
  keepAccount: {
    title: { tr: 'Hesabınız kalsın mı?', en: 'Keep your account?' },
    text: {
      tr: 'Talebiniz üzerine hesabınız ve verileriniz {{day}} tarihinde silinecek. Uygulamayı kullanmak için hesabınızı korumanız gerekir.',
      en: 'As you asked, your account and data will be erased on {{day}}. To use the app, you need to keep the account.',
    },
    keep: { tr: 'Hesabım kalsın', en: 'Keep my account' },
    kept: { tr: 'Silme talebi iptal edildi', en: 'The deletion request is cancelled' },
    goOn: { tr: 'Silinsin, çıkış yap', en: 'Delete it, and sign out' },
  },
};
