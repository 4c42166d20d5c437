export default {
  auth: {
    headline: {
      tr: 'Kaza tutanağını olay yerinde birlikte doldurun',
      en: 'Agree the accident report together, at the roadside',
    },
    explanation: {
      tr: 'Maddi hasarlı kazalar için. Tek telefon yeter; giriş yapmadan, internetsiz başlayabilirsiniz.',
      en: 'For accidents with damage only. One phone is enough, and you can start with no sign-in and no signal.',
    },
    notGovernment: {
      tr: 'Bu bir kamu uygulaması değildir. e-Devlet yalnızca kimliğinizi doğrular.',
      en: 'This is not a government app. e-Government only proves who you are.',
    },
    signIn: { tr: 'e-Devlet ile giriş yap', en: 'Sign in with e-Government' },
    otherLanguage: { tr: 'English', en: 'Türkçe' },
    cancelled: { tr: 'Giriş iptal edildi', en: 'Sign-in cancelled' },
    refused: {
      tr: 'e-Devlet girişiniz onaylanmadı. Yeniden giriş yapabilirsiniz.',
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
    justCrashed: { tr: 'Az önce kaza yaptım', en: 'I have just had an accident' },
    emergency: { tr: 'Yaralı varsa 112’yi arayın', en: 'Anyone injured? Call 112' },
    noPassword: {
      tr: 'e-Devlet şifrenizi mi unuttunuz?',
      en: 'Forgotten your e-Government password?',
    },
    internetBanking: {
      tr: 'e-Devlet’e internet bankacılığınızla da girebilirsiniz.',
      en: 'e-Government also lets you in with your internet banking.',
    },
    invited: {
      tr: 'Bir kaza tutanağına davet edildiniz',
      en: 'You have been invited to an accident report',
    },
    invitedHint: {
      tr: 'Katılmak için giriş yapın. Giriş yapamıyorsanız bölümünüzü diğer sürücünün telefonunda doldurabilirsiniz.',
      en: 'Sign in to join it. If you cannot, you can fill in your part on the other driver’s phone.',
    },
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
  signedOut: {
    atStart: {
      tr: 'Tutanağı göndermek için sonradan e-Devlet ile giriş yapmanız gerekir. e-Devlet hesabınız yoksa gönderemezsiniz; tutanağı diğer sürücü başlatsın.',
      en: 'To send the report you will need to sign in with e-Government later. Without e-Government you cannot send it, so let the other driver start it.',
    },
    unsent: { tr: 'Gönderilmemiş tutanak: {{time}}', en: 'Unsent report of {{time}}' },
    open: { tr: 'Tutanağı aç', en: 'Open the report' },
    locked: { tr: 'Bu tutanak sizin mi?', en: 'Is this your report?' },
    lockedHint: {
      tr: 'Açmak için tutanağa yazdığınız kimlik numarasını girin.',
      en: 'To open it, enter the identity number that you typed in it.',
    },
    wrongNumber: {
      tr: 'Tutanaktaki numara bu değil.',
      en: 'That is not the number in this report.',
    },
    toInvite: { tr: 'Davet etmek için giriş yapın', en: 'Sign in to invite them' },
    toInviteHint: {
      tr: 'Yazdıklarınız ve fotoğraflarınız hesabınıza taşınır. Şimdi giriş yapamıyorsanız geri dönüp “Bu telefonda”yı seçin.',
      en: 'Your work moves into your account. If you cannot sign in now, go back and choose “On this phone”.',
    },
    toSend: { tr: 'Giriş yap ve gönder', en: 'Sign in and send' },
    toGetPdf: { tr: 'PDF için giriş yap', en: 'Sign in to get the PDF' },
    isItYours: { tr: 'Bu tutanak sizin mi?', en: 'Is this your report?' },
    isItYoursHint: {
      tr: '{{time}} tarihli kaza için bu telefonda, giriş yapılmadan başlatıldı.',
      en: 'It was started on this phone with nobody signed in, for an accident on {{time}}.',
    },
    mine: { tr: 'Evet, benim', en: 'Yes, it is mine' },
    notMine: { tr: 'Hayır, benim değil', en: 'No, it is not mine' },
    movingIn: {
      tr: '{{time}} tarihli tutanak sizinse, bağlantı kurulunca hesabınıza taşınacak.',
      en: 'If the report of {{time}} is yours, it moves into your account as soon as there is a connection.',
    },
    notYours: {
      tr: 'Bu telefonda başkasına ait, gönderilmemiş bir tutanak var ({{time}}). Çıkış yaptığınızda sahibi açabilir.',
      en: 'This phone holds someone else’s unsent report, of {{time}}. They can open it once you sign out.',
    },
  },
};
