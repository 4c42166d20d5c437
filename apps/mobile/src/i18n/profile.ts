import { bilingual } from './bilingual.ts';

export const PROFILE = bilingual(
  {
    profile: {
      identity: 'T.C. kimlik no {{number}}',
      licenceHint: 'Her tutanağa hazır gelir',
      emailHint: 'Tutanağın PDF’ini ve sonucunu alın',
      notificationsHint: 'Onaylar ve sigorta şirketinin yanıtı',
      language: 'Dil',
    },
    support: {
      title: 'Destek',
      call: 'Destek hattını ara',
      always: '{{phone}} · 7/24',
      write: 'Destek ekibine yaz',
      copied: '{{address}} kopyalandı',
    },
    email: {
      title: 'E-posta',
      why: 'İsteğe bağlıdır. Gönderdiğiniz tutanağın PDF’i ve sigorta şirketinin yanıtı bu adrese gelir.',
      address: 'E-posta adresiniz',
      newAddress: 'Yeni e-posta adresi',
      sendCode: 'Doğrulama kodu gönder',
      sentTo: '{{address}} adresine bir kod gönderdik. Kod {{minutes}} dakika geçerlidir.',
      code: 'Altı haneli kod',
      codeHint: 'Gelmediyse istenmeyen e-posta klasörüne bakın.',
      verify: 'Doğrula',
      resend: 'Yeni kod gönder',
      resent: 'Yeni kod gönderildi',
      changeAddress: 'Adresi değiştir',
      done: 'E-posta adresiniz doğrulandı',
      verified: 'Doğrulandı',
      remove: 'Bu adresi kaldır',
      removed: 'Adres kaldırıldı',
    },
    notifications: {
      title: 'Bildirimler',
      invitation: 'Sigorta şirketi yanıt verdiğinde hemen haberiniz olsun.',
      allow: 'Bildirimlere izin ver',
      denied: 'Telefonunuz bu uygulamanın bildirimlerini engelliyor.',
      confirmation: { title: 'Onayım gerektiğinde', detail: 'Diğer sürücü tutanağı onaylayınca' },
      insurer: {
        title: 'Sigorta şirketinden haberler',
        detail: 'Yanıt gelince veya iletim gecikince',
      },
      private: 'Bu bildirimlerde ad, plaka veya sonuç yer almaz.',
      renewals: 'Yenileme hatırlatmaları',
      renewalsHint: 'Her poliçenin kendi sayfasından açılır',
    },
    myData: {
      title: 'Verilerim',
      export: 'Verilerimi dışa aktar',
      exportHint: 'Tek JSON dosyası; fotoğraf ve video içermez',
      preparing: 'Dosya hazırlanıyor…',
      file: 'tutanak-verilerim',
    },
    signOut: {
      action: 'Çıkış yap',
      allSent: {
        title: 'Çıkış yapılsın mı?',
        message:
          'Yeni bir tutanak için internete bağlanıp e-Devlet ile yeniden giriş yapmanız gerekir.',
      },
      unsent: {
        title: 'Henüz gönderilmemiş bilgileriniz var',
        message:
          'Bunlar yalnızca bu telefonda duruyor. Burada yeniden giriş yapana kadar diğer sürücüye ve sigorta şirketine ulaşmaz.',
      },
    },
    deletion: {
      title: 'Verilerimi sil',
      now: {
        title: 'Hemen',
        text: 'Tüm oturumlarınız kapanır ve bu telefondaki verileriniz silinir. Başka telefonda da kullandıysanız uygulamayı oradan kaldırın.',
      },
      later: {
        title: '{{days}} gün sonra',
        text: 'Hesabınız, fotoğraflarıyla birlikte taslaklarınız, poliçe kopyalarınız ve sorgularınız sunucudan silinir. O güne kadar giriş yaparak vazgeçebilirsiniz.',
      },
      kept: {
        title: 'Saklananlar',
        text: 'Gönderilmiş veya iki sürücünün imzaladığı tutanaklar {{period}} saklanır, sonra silinir. Diğer sürücünün girdiği bilgiler kendi hesabında kalır.',
      },
      saveFirst:
        'Talepten sonra tutanaklarınızı açamazsınız; gereken PDF’leri önce kaydedin. Sigortanız bundan etkilenmez.',
      unsent: 'Bu telefonda henüz gönderilmemiş bilgiler var. Bunlar geri getirilemez.',
      request: 'Silme talebi gönder',
      question: {
        title: 'Verileriniz silinsin mi?',
        message: 'Oturumunuz kapanacak ve bu telefondaki verileriniz şimdi silinecek.',
        action: 'Sil',
      },
      received: 'Silme talebiniz alındı. Verileriniz bu telefondan silindi.',
    },
    keepAccount: {
      title: 'Hesabınız kalsın mı?',
      text: 'Talebiniz üzerine hesabınız ve verileriniz {{day}} tarihinde silinecek. Uygulamayı kullanmak için hesabınızı korumanız gerekir.',
      keep: 'Hesabım kalsın',
      kept: 'Silme talebi iptal edildi',
      goOn: 'Silinsin, çıkış yap',
    },
  },
  {
    profile: {
      identity: 'Identity number {{number}}',
      licenceHint: 'Filled in for you in every report',
      emailHint: 'Get each report’s PDF and its result',
      notificationsHint: 'Confirmations and the insurer’s answer',
      language: 'Language',
    },
    support: {
      title: 'Support',
      call: 'Call support',
      always: '{{phone}} · 24/7',
      write: 'Write to support',
      copied: 'Copied {{address}}',
    },
    email: {
      title: 'E-mail',
      why: 'This is optional. The PDF of a submitted report and the insurer’s answer are sent to this address.',
      address: 'Your e-mail address',
      newAddress: 'New e-mail address',
      sendCode: 'Send a code',
      sentTo: 'We have sent a code to {{address}}. It is valid for {{minutes}} minutes.',
      code: 'Six-digit code',
      codeHint: 'If it has not come, look in your spam folder.',
      verify: 'Verify',
      resend: 'Send a new code',
      resent: 'A new code has been sent',
      changeAddress: 'Change the address',
      done: 'Your e-mail address is verified',
      verified: 'Verified',
      remove: 'Remove this address',
      removed: 'The address has been removed',
    },
    notifications: {
      title: 'Notifications',
      invitation: 'Hear at once when the insurer answers.',
      allow: 'Allow notifications',
      denied: 'Your phone is blocking this app’s notifications.',
      confirmation: { title: 'My turn to confirm', detail: 'When the other driver has confirmed' },
      insurer: { title: 'News from the insurer', detail: 'An answer, or a late delivery' },
      private: 'These notifications show no name, plate or result.',
      renewals: 'Renewal reminders',
      renewalsHint: 'Set on each policy’s own page',
    },
    myData: {
      title: 'My data',
      export: 'Export my data',
      exportHint: 'One JSON file, without photos or video',
      preparing: 'Preparing the file…',
      file: 'tutanak-my-data',
    },
    signOut: {
      action: 'Sign out',
      allSent: {
        title: 'Sign out?',
        message:
          'To start a report you will need a connection, to sign in with e-Government again.',
      },
      unsent: {
        title: 'Some of your work has not been sent',
        message:
          'It is on this phone only. The other driver and the insurer will not get it until you sign in here again.',
      },
    },
    deletion: {
      title: 'Delete my data',
      now: {
        title: 'At once',
        text: 'You are signed out everywhere, and your data is erased from this phone. If you have used another phone, remove the app from it.',
      },
      later: {
        title: 'After {{days}} days',
        text: 'Your account, drafts and their photos, copies of policies, and queries are erased from the server. Until then you can sign in and change your mind.',
      },
      kept: {
        title: 'What is kept',
        text: 'Reports that were submitted, or signed by both drivers, are kept {{period}} and then erased. The other driver keeps their own work.',
      },
      saveFirst:
        'After the request you cannot open your reports, so first save any PDFs that you need. Your insurance is not affected.',
      unsent: 'This phone holds work that has not been sent. It cannot be brought back.',
      request: 'Request deletion',
      question: {
        title: 'Delete your data?',
        message: 'You will be signed out, and your data on this phone will be erased now.',
        action: 'Delete',
      },
      received: 'We have your deletion request. Your data has been erased from this phone.',
    },
    keepAccount: {
      title: 'Keep your account?',
      text: 'As you asked, your account and data will be erased on {{day}}. To use the app, you need to keep the account.',
      keep: 'Keep my account',
      kept: 'The deletion request is cancelled',
      goOn: 'Delete it, and sign out',
    },
  },
);
