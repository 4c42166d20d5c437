export default {
  invite: {
    heading: { tr: 'Bunu diğer sürücüye gösterin', en: 'Show this to the other driver' },
    hint: {
      tr: 'Kendi telefonunda “Tutanağa katıl”ı seçip okutsun. Beklemeden devam edebilirsiniz.',
      en: 'They choose “Join a report” on their phone and scan it. You can go on without waiting.',
    },
    qr: { tr: 'Davet QR kodu', en: 'QR code to join' },
    spokenCode: { tr: 'Davet kodu: {{code}}', en: 'Invite code: {{code}}' },
    validUntil: { tr: 'Son geçerlilik: {{time}}', en: 'Valid until {{time}}' },
    sendLink: { tr: 'Bağlantıyı gönder', en: 'Send the link' },
    message: {
      tr: 'Kaza tutanağımıza katılın (kod {{code}}): {{link}}',
      en: 'Join our accident report (code {{code}}): {{link}}',
    },
    expired: { tr: 'Davet kodunun süresi doldu', en: 'The invite code has expired' },
    renew: { tr: 'Yeni kod al', en: 'Get a new code' },
    joined: { tr: '{{name}} katıldı', en: '{{name}} has joined' },
    wrongPerson: { tr: 'Yanlış kişi mi? Tutanaktan çıkar', en: 'Wrong person? Remove them' },
    title: { tr: 'Diğer sürücüyü davet et', en: 'Invite the other driver' },
    notOnlineYet: {
      tr: 'QR kod şimdi okutulabilir. Elle yazılan kod ise telefonunuz internete bağlanınca çalışır.',
      en: 'They can scan now. Typing the code works only once your phone is online.',
    },
  },
  join: {
    title: { tr: 'Tutanağa katıl', en: 'Join a report' },
    scan: { tr: 'QR kodu okutun', en: 'Scan the QR code' },
    scanHint: { tr: 'Kod, diğer sürücünün ekranında.', en: 'It is on the other driver’s screen.' },
    code: { tr: 'Ya da 6 karakterli kodu yazın', en: 'Or type the 6-character code' },
    join: { tr: 'Katıl', en: 'Join' },
    notAJoinLink: {
      tr: 'Bu QR kod bir tutanak daveti değil.',
      en: 'That QR code is not an invitation to a report.',
    },
    keepsTrying: {
      tr: 'Kod kaydedildi. Uygulama açıkken 24 saat boyunca kendiliğinden denenir.',
      en: 'The code is saved. While the app is open it is tried again by itself, for 24 hours.',
    },
    giveUp: { tr: 'Katılmaktan vazgeç', en: 'Stop trying' },
    banner: {
      trying: {
        tr: 'Bir tutanağa katılmayı bekliyorsunuz.',
        en: 'You are waiting to join a report.',
      },
      joined: {
        tr: 'Tutanağa katıldınız. Kendi bölümünüzü doldurun.',
        en: 'You have joined the report. Fill in your part.',
      },
      refused: { tr: 'Tutanağa katılamadınız.', en: 'You could not join the report.' },
    },
  },
  bringAlong: {
    title: { tr: 'Siz de bir tutanak başlatmıştınız', en: 'You had started a report too' },
    text: {
      tr: 'Oradaki fotoğraflarınız ve bilgileriniz buraya aktarılsın mı? Başlattığınız tutanak geri çekilir ama silinmez.',
      en: 'Bring its photos and details to this one? The one that you started is then withdrawn, not deleted.',
    },
    yes: { tr: 'Fotoğraf ve bilgilerimi aktar', en: 'Bring my photos and details' },
    no: { tr: 'Hayır, o başka bir kaza', en: 'No, that is another accident' },
  },
  otherDriver: {
    moveCars: {
      title: {
        tr: 'Artık araçları güvenli bir yere çekebilirsiniz',
        en: 'You can now move the cars to a safe place',
      },
      text: {
        tr: 'Gerisini trafikten uzakta doldurun.',
        en: 'Fill in the rest away from the traffic.',
      },
    },
    photosFirst: {
      title: { tr: 'Araçları güvenli bir yere çekin', en: 'Move the cars to a safe place' },
      text: {
        tr: 'Henüz fotoğraf yok. Güvenliyse önce geri dönüp çekin.',
        en: 'There are no photos yet. If it is safe, go back and take some first.',
      },
    },
    question: { tr: 'Diğer sürücü nasıl katılacak?', en: 'How will the other driver take part?' },
    theirPhone: {
      title: { tr: 'Kendi telefonunda', en: 'On their own phone' },
      detail: {
        tr: 'Uygulama ve e-Devlet girişi gerekir',
        en: 'They need the app and an e-Government sign-in',
      },
    },
    thisPhone: {
      title: { tr: 'Bu telefonda', en: 'On this phone' },
      detail: {
        tr: 'İkiniz de burada imzalarsınız; internet gerekmez',
        en: 'You both sign here, with or without signal',
      },
    },
    notHere: {
      title: { tr: 'Burada değil', en: 'They are not here' },
      detail: {
        tr: 'Araç park hâlinde, sürücü gitti ya da anlaşamadınız',
        en: 'The car is parked, they have left, or you cannot agree',
      },
    },
  },
};
