export default {
  onePhone: {
    entry: {
      tr: 'Diğer sürücü şu an uygulamayı kullanamıyor',
      en: 'The other driver can’t use the app now',
    },
    title: { tr: 'Tek telefonla tutanak', en: 'One phone for both' },
    hint: {
      tr: 'İnternet gerekmez. Telefon diğer sürücüdeyken uygulamada yalnızca bu tutanak açılır.',
      en: 'No signal is needed. While the other driver holds the phone, the app opens only this report.',
    },
    ownPart: { tr: 'Kendi bölümünüzü doldurun', en: 'Fill in your own part' },
    otherPart: {
      tr: 'Telefonu verin: diğer sürücü kendi bölümünü doldurup imzalasın',
      en: 'Hand the phone over: the other driver fills in theirs and signs',
    },
    ownSignature: {
      tr: 'Okuyup imzalayın, makbuzu ona gösterin',
      en: 'Read it, sign, and show them the receipt',
    },
    handOver: { tr: 'Telefonu diğer sürücüye ver', en: 'Hand the phone over' },
    alsoJoined: {
      tr: '{{name}} kendi telefonundan katıldı. İki telefonla devam edebilirsiniz.',
      en: '{{name}} has joined on their own phone. You can go on with two phones.',
    },
    cancel: {
      title: { tr: 'İki telefonla devam edilsin mi?', en: 'Go on with two phones?' },
      message: {
        tr: 'Diğer sürücünün bu telefona yazdıkları silinir.',
        en: 'What the other driver entered on this phone is deleted.',
      },
      action: { tr: 'İki telefonla devam et', en: 'Go on with two phones' },
    },
  },
  lent: {
    unsigned: {
      title: { tr: 'Sıra sizde, Sürücü B', en: 'Your turn, driver B' },
      text: {
        tr: 'Kendi bölümünüzü doldurun, tutanağı okuyun ve parmağınızla imzalayın.',
        en: 'Fill in your own part, read the report and sign it with your finger.',
      },
      open: { tr: 'Bölümümü doldur', en: 'Fill in my part' },
    },
    signed: {
      title: { tr: 'İmzanız alındı', en: 'You have signed' },
      text: {
        tr: 'Telefonu sahibine verin. O da imzalayınca makbuzun fotoğrafını çekin. Bu arada tutanak değişirse imzanız geçersiz olur.',
        en: 'Give the phone back. Once its owner has signed too, you get a receipt to photograph. Any change before then voids your signature.',
      },
      open: { tr: 'Tutanağa dön', en: 'Back to the report' },
    },
    changed: {
      title: { tr: 'Tutanak değişti', en: 'The report has changed' },
      text: {
        tr: 'Önceki imzanız artık geçerli değil. Değişenleri okuyup yeniden imzalayın.',
        en: 'Your earlier signature no longer counts. Read what changed, and sign again.',
      },
      open: { tr: 'Tutanağı oku', en: 'Read the report' },
    },
    takeBack: { tr: 'Telefonun sahibiyim', en: 'This is my phone' },
    unlock: { tr: 'Telefonun sahibi olduğunuzu doğrulayın', en: 'Confirm that this is your phone' },
  },
  identity: {
    fullName: { tr: 'Ad ve soyad', en: 'Full name' },
    national_id: { tr: 'T.C. kimlik numarası', en: 'Turkish identity number' },
    passport: { tr: 'Pasaport numarası', en: 'Passport number' },
    visitor: { tr: 'T.C. kimlik numaram yok', en: 'I have no Turkish identity number' },
    hint: {
      national_id: {
        tr: 'Tutanakta gizlenir. Tutanağı kendi telefonunuzda yalnızca bu numarayla açabilirsiniz.',
        en: 'It is masked in the report. Only this number can open the report on your own phone.',
      },
      passport: {
        tr: 'Tutanakta gizlenir. İmzalı PDF’i diğer sürücüden alırsınız.',
        en: 'It is masked in the report. The other driver sends you the signed PDF.',
      },
    },
    saved: {
      tr: '{{number}} olarak kaydedildi. Değiştirmek için yeniden yazın.',
      en: 'Saved as {{number}}. Type it again to change it.',
    },
  },
  signature: {
    title: { tr: 'İmza', en: 'Signature' },
    guestFirst: {
      tr: 'Önce diğer sürücü doldurup imzalar.',
      en: 'The other driver fills in and signs first.',
    },
    changedSince: {
      tr: 'Tutanak, diğer sürücü imzaladıktan sonra değişti. Yeniden imzalamalı.',
      en: 'The report has changed since the other driver signed. They must sign again.',
    },
    readFirst: {
      tr: 'İmzalamadan önce tamamını okuyun.',
      en: 'Read the whole report before you sign.',
    },
    meaningTitle: { tr: 'İmzalamak ne demek?', en: 'What signing means' },
    open: { tr: 'İmzaya geç', en: 'Go on to sign' },
    heading: { tr: '{{name}}, parmağınızla imzalayın', en: '{{name}}, sign with your finger' },
    meaning: {
      tr: 'İmzanız, tutanağın iki sürücünün beyanını doğru yansıttığını gösterir. Kusur kabulü değildir.',
      en: 'Your signature says that the report is accurate as to what each driver stated. It is not an admission of fault.',
    },
    pad: { tr: 'İmza alanı', en: 'Signature pad' },
    padHint: {
      tr: 'İki kez dokunup basılı tutun, sonra imzanızı çizin.',
      en: 'Double-tap and hold, then draw your signature.',
    },
    clear: { tr: 'Temizle', en: 'Clear' },
    empty: { tr: 'Önce yukarıdaki alana imzanızı atın.', en: 'Draw your signature above first.' },
    sign: { tr: 'İmzala', en: 'Sign' },
  },
  receipt: {
    title: { tr: 'Makbuzun fotoğrafını çekin', en: 'Photograph this receipt' },
    entry: { tr: 'Makbuzu göster', en: 'Show the receipt' },
    claim: {
      tr: 'Sürücü B: tutanağı onaylamak için bu kodu kendi telefonunuzla okutup giriş yapın.',
      en: 'Driver B: to confirm the report, scan this code with your own phone and sign in.',
    },
    visitor: {
      tr: 'İmzalı PDF’i Sürücü A size gönderecek.',
      en: 'Driver A will send you the signed PDF.',
    },
    qr: { tr: 'Tutanağı kendi telefonunuzda açmak için QR kod', en: 'QR code to claim the report' },
    signedAt: { tr: 'İmza zamanı', en: 'Signed' },
    fingerprint: { tr: 'Belgenin parmak izi', en: 'Document fingerprint' },
    message: {
      tr: 'İmzaladığımız kaza tutanağını kendi telefonunuzda açın: {{link}}',
      en: 'Here is the accident report that we signed. Open it to confirm it: {{link}}',
    },
    signedVersion: { tr: 'İmzalı nüsha', en: 'Signed version' },
    signedVersionHint: {
      tr: '{{time}} tarihinde yüz yüze imzalandı. Sonraki değişiklikler onu etkilemez.',
      en: 'Signed in person on {{time}}. Later changes do not affect it.',
    },
  },
};
