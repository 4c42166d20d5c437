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
  },
  join: {
    title: { tr: 'Tutanağa katıl', en: 'Join a report' },
    scan: { tr: 'QR kodu okutun', en: 'Scan the QR code' },
    scanHint: { tr: 'Kod, diğer sürücünün ekranında.', en: 'It is on the other driver’s screen.' },
    code: { tr: 'Ya da 6 karakterli kodu yazın', en: 'Or type the 6-character code' },
    join: { tr: 'Katıl', en: 'Join' },
    cameraDenied: {
      tr: 'Kamera izni verilmedi. Kodu aşağıya yazabilirsiniz.',
      en: 'The camera is not allowed. You can type the code below.',
    },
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
};
