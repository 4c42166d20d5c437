export default {
  profile: {
    identity: { tr: 'T.C. kimlik no {{number}}', en: 'Identity number {{number}}' },
    licenceHint: { tr: 'Her tutanağa hazır gelir', en: 'Filled in for you in every report' },
    emailHint: {
      tr: 'Tutanağın PDF’ini ve sonucunu alın',
      en: 'Get each report’s PDF and its result',
    },
    notificationsHint: {
      tr: 'Onaylar ve sigorta şirketinin yanıtı',
      en: 'Confirmations and the insurer’s answer',
    },
    language: { tr: 'Dil', en: 'Language' },
  },
  licence: {
    title: { tr: 'Sürücü belgesi ve araçlar', en: 'Licence and vehicles' },
    why: {
      tr: 'Bir kez kaydedin; kaza yerinde yazmanız gerekmez.',
      en: 'Save it once, and you will not have to type it at the roadside.',
    },
    phone: { tr: 'Telefon numaranız', en: 'Your phone number' },
    saved: {
      tr: 'Kaydedildi. Yeni tutanaklarda hazır gelecek.',
      en: 'Saved. New reports will have it filled in.',
    },
    invitation: { tr: 'Sürücü belgeniz hazır olsun', en: 'Have your licence ready' },
    add: { tr: 'Belgemi ekle', en: 'Add my licence' },
    decline: { tr: 'Gerek yok', en: 'No thanks' },
    savesItself: {
      tr: 'Yazdıkça kaydedilir ve yeni tutanaklarda hazır gelir.',
      en: 'It is saved as you type, and filled in for you in new reports.',
    },
    vehicleHint: {
      tr: 'Kullandığınız araç başkasının adına sigortalıysa buraya kaydedin; kaza yerinde hazır gelir.',
      en: 'Save a car that is insured in someone else’s name, and it is ready at the roadside.',
    },
    remove: {
      title: { tr: 'Kayıtlı belge silinsin mi?', en: 'Remove your saved licence?' },
      message: {
        tr: 'Belge ve iletişim bilgileriniz yeni tutanaklarda hazır gelmez. Eski tutanaklar değişmez.',
        en: 'New reports will not have your licence and contact details filled in. Earlier reports do not change.',
      },
      action: { tr: 'Belgemi kaldır', en: 'Remove my licence' },
    },
    removeVehicle: {
      title: { tr: '{{plate}} kaldırılsın mı?', en: 'Remove {{plate}}?' },
      message: {
        tr: 'Bu araç için yazdıklarınız silinir. Eski tutanaklar değişmez.',
        en: 'What you typed for this vehicle is forgotten. Earlier reports do not change.',
      },
      action: { tr: 'Kaldır', en: 'Remove' },
    },
  },
  email: {
    title: { tr: 'E-posta', en: 'E-mail' },
    why: {
      tr: 'İsteğe bağlıdır. Gönderdiğiniz tutanağın PDF’i ve sigorta şirketinin yanıtı bu adrese gelir.',
      en: 'This is optional. The PDF of a submitted report and the insurer’s answer are sent to this address.',
    },
    address: { tr: 'E-posta adresiniz', en: 'Your e-mail address' },
    newAddress: { tr: 'Yeni e-posta adresi', en: 'New e-mail address' },
    sendCode: { tr: 'Doğrulama kodu gönder', en: 'Send a code' },
    sentTo: {
      tr: '{{address}} adresine bir kod gönderdik. Kod {{minutes}} dakika geçerlidir.',
      en: 'We have sent a code to {{address}}. It is valid for {{minutes}} minutes.',
    },
    code: { tr: 'Altı haneli kod', en: 'Six-digit code' },
    codeHint: {
      tr: 'Gelmediyse istenmeyen e-posta klasörüne bakın.',
      en: 'If it has not come, look in your spam folder.',
    },
    verify: { tr: 'Doğrula', en: 'Verify' },
    resend: { tr: 'Yeni kod gönder', en: 'Send a new code' },
    resent: { tr: 'Yeni kod gönderildi', en: 'A new code has been sent' },
    changeAddress: { tr: 'Adresi değiştir', en: 'Change the address' },
    done: { tr: 'E-posta adresiniz doğrulandı', en: 'Your e-mail address is verified' },
    verified: { tr: 'Doğrulandı', en: 'Verified' },
    remove: { tr: 'Bu adresi kaldır', en: 'Remove this address' },
    removed: { tr: 'Adres kaldırıldı', en: 'The address has been removed' },
  },
  notifications: {
    title: { tr: 'Bildirimler', en: 'Notifications' },
    allow: { tr: 'Bildirimlere izin ver', en: 'Allow notifications' },
    denied: {
      tr: 'Telefonunuz bu uygulamanın bildirimlerini engelliyor.',
      en: 'Your phone is blocking this app’s notifications.',
    },
    confirmation: {
      title: { tr: 'Onayım gerektiğinde', en: 'My turn to confirm' },
      detail: {
        tr: 'Diğer sürücü tutanağı onaylayınca',
        en: 'When the other driver has confirmed',
      },
    },
    insurer: {
      title: { tr: 'Sigorta şirketinden haberler', en: 'News from the insurer' },
      detail: {
        tr: 'Yanıt gelince veya iletim gecikince; bildirim ve e-posta',
        en: 'An answer or a late delivery, by notification and e-mail',
      },
    },
    private: {
      tr: 'Bu bildirimlerde ad, plaka veya sonuç yer almaz.',
      en: 'These notifications show no name, plate or result.',
    },
    renewals: { tr: 'Yenileme hatırlatmaları', en: 'Renewal reminders' },
    renewalsHint: {
      tr: 'Her poliçenin kendi sayfasından açılır',
      en: 'Set on each policy’s own page',
    },
    invitation: {
      insurer: {
        tr: 'Sigorta şirketi yanıt verdiğinde hemen haberiniz olsun.',
        en: 'Hear at once when the insurer answers.',
      },
      otherDriver: {
        tr: 'Onayınız gerektiğinde hemen haberiniz olsun.',
        en: 'Hear at once when your confirmation is needed.',
      },
      deadline: {
        tr: 'Tutanak gönderilmeden kalırsa süre dolmadan hatırlatalım.',
        en: 'Be reminded in time if the report is still unsent.',
      },
    },
  },
  support: {
    title: { tr: 'Destek', en: 'Support' },
    call: { tr: 'Destek hattını ara', en: 'Call support' },
    always: { tr: '{{phone}} · 7/24', en: '{{phone}} · 24/7' },
    write: { tr: 'Destek ekibine yaz', en: 'Write to support' },
  },
  myData: {
    title: { tr: 'Verilerim', en: 'My data' },
    export: { tr: 'Verilerimi dışa aktar', en: 'Export my data' },
    exportHint: {
      tr: 'Tek JSON dosyası; fotoğraf ve video içermez',
      en: 'One JSON file, without photos or video',
    },
    preparing: { tr: 'Dosya hazırlanıyor…', en: 'Preparing the file…' },
    file: { tr: 'tutanak-verilerim', en: 'tutanak-my-data' },
  },
  signOut: {
    action: { tr: 'Çıkış yap', en: 'Sign out' },
    allSent: {
      title: { tr: 'Çıkış yapılsın mı?', en: 'Sign out?' },
      message: {
        tr: 'Tutanak göndermek ve poliçelerinizi görmek için yeniden giriş yapmanız gerekir.',
        en: 'You will need to sign in again to send a report or see your policies.',
      },
    },
    unsent: {
      title: {
        tr: 'Henüz gönderilmemiş bilgileriniz var',
        en: 'Some of your work has not been sent',
      },
      message: {
        tr: 'Bunlar yalnızca bu telefonda duruyor. Burada yeniden giriş yapana kadar diğer sürücüye ve sigorta şirketine ulaşmaz.',
        en: 'It is on this phone only. The other driver and the insurer will not get it until you sign in here again.',
      },
    },
  },
  deletion: {
    title: { tr: 'Verilerimi sil', en: 'Delete my data' },
    now: {
      title: { tr: 'Hemen', en: 'At once' },
      text: {
        tr: 'Tüm oturumlarınız kapanır ve bu telefondaki verileriniz silinir. Başka telefonda da kullandıysanız uygulamayı oradan kaldırın.',
        en: 'You are signed out everywhere, and your data is erased from this phone. If you have used another phone, remove the app from it.',
      },
    },
    later: {
      title: { tr: '{{days}} gün sonra', en: 'After {{days}} days' },
      text: {
        tr: 'Hesabınız, fotoğraflarıyla birlikte taslaklarınız, poliçe kopyalarınız ve sorgularınız sunucudan silinir. O güne kadar giriş yaparak vazgeçebilirsiniz.',
        en: 'Your account, drafts and their photos, copies of policies, and queries are erased from the server. Until then you can sign in and change your mind.',
      },
    },
    kept: {
      title: { tr: 'Saklananlar', en: 'What is kept' },
      text: {
        tr: 'Gönderilmiş veya iki sürücünün imzaladığı tutanaklar {{period}} saklanır, sonra silinir. Diğer sürücünün girdiği bilgiler kendi hesabında kalır.',
        en: 'Reports that were submitted, or signed by both drivers, are kept {{period}} and then erased. The other driver keeps their own work.',
      },
    },
    saveFirst: {
      tr: 'Talepten sonra tutanaklarınızı açamazsınız; gereken PDF’leri önce kaydedin. Sigortanız bundan etkilenmez.',
      en: 'After the request you cannot open your reports, so first save any PDFs that you need. Your insurance is not affected.',
    },
    unsent: {
      tr: 'Bu telefonda henüz gönderilmemiş bilgiler var. Bunlar geri getirilemez.',
      en: 'This phone holds work that has not been sent. It cannot be brought back.',
    },
    request: { tr: 'Silme talebi gönder', en: 'Request deletion' },
    question: {
      title: { tr: 'Verileriniz silinsin mi?', en: 'Delete your data?' },
      message: {
        tr: 'Oturumunuz kapanacak ve bu telefondaki verileriniz şimdi silinecek.',
        en: 'You will be signed out, and your data on this phone will be erased now.',
      },
      action: { tr: 'Sil', en: 'Delete' },
    },
    received: {
      tr: 'Silme talebiniz alındı. Verileriniz bu telefondan silindi.',
      en: 'We have your deletion request. Your data has been erased from this phone.',
    },
  },
};
