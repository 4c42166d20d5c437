export default {
  onePhone: {
    handOver: { tr: 'Telefonu diğer sürücüye ver', en: 'Hand the phone over' },
    cancel: {
      title: { tr: 'İki telefonla devam edilsin mi?', en: 'Go on with two phones?' },
      message: {
        tr: 'Diğer sürücünün bu telefona yazdıkları ve varsa imzası silinir.',
        en: 'What the other driver entered on this phone is deleted, with any signature.',
      },
      action: { tr: 'İki telefonla devam et', en: 'Go on with two phones' },
    },
    offer: { tr: 'Diğer sürücünün telefonu mu kapandı?', en: 'Has their phone died?' },
    offerHint: {
      tr: 'Bu telefonda bitirin. Yazdıkları ve yüklenen fotoğrafları korunur.',
      en: 'Finish on this one. Their part and their uploaded photos are kept.',
    },
  },
  lent: {
    unsigned: {
      title: { tr: 'Sıra sizde, Sürücü B', en: 'Your turn, driver B' },
      text: {
        tr: 'Kendi bölümünüzü doldurun, tutanağı okuyun ve imzalayın. İkiniz de imzalayınca tutanak sigorta şirketlerine gider.',
        en: 'Fill in your own part, read the report and sign it. Once you have both signed, it goes to the insurers.',
      },
      open: { tr: 'Bölümümü doldur', en: 'Fill in my part' },
    },
    signed: {
      title: { tr: 'Bu özetin fotoğrafını çekin', en: 'Photograph this summary' },
      text: {
        tr: 'İmzanız alındı. Fotoğrafı çektikten sonra telefonu sahibine verin. Tutanak değişirse imzanız geçersiz olur.',
        en: 'You have signed. Take the photo, and give the phone back. Any change to the report voids your signature.',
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
    takeBack: { tr: 'Telefonu geri aldım', en: 'I have my phone back' },
    unlock: { tr: 'Telefonun sahibi olduğunuzu doğrulayın', en: 'Confirm that this is your phone' },
  },
  identity: {
    fullName: { tr: 'Ad ve soyad', en: 'Full name' },
    national_id: { tr: 'T.C. kimlik numarası', en: 'Turkish identity number' },
    passport: { tr: 'Pasaport numarası', en: 'Passport number' },
    visitor: { tr: 'T.C. kimlik numaram yok', en: 'I have no Turkish identity number' },
    saved: {
      tr: '{{number}} olarak kaydedildi. Değiştirmek için yeniden yazın.',
      en: 'Saved as {{number}}. Type it again to change it.',
    },
    guestHint: {
      tr: 'Tutanakta gizlenir. Tamamını yalnızca sigorta şirketleri görür.',
      en: 'It is masked in the report. Only the insurers get it in full.',
    },
    ownerHint: {
      tr: 'e-Devlet’e girdiğiniz kendi numaranız olmalı. Tutanak yalnızca bu numarayla açılır ve gönderilir.',
      en: 'It must be your own, as you use it for e-Government. Only this number can reopen the report, and send it.',
    },
    ownersNumber: {
      tr: 'Bu, telefon sahibinin kimlik numarasına benziyor. Kendi numaranızı yazın.',
      en: 'That looks like the number of this phone’s owner. Enter your own.',
    },
    itIsMine: { tr: 'Bu benim numaram, kontrol et', en: 'It is my own: check it' },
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
    heading: { tr: '{{name}}, imzanızı atın', en: '{{name}}, sign here' },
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
    guestSends: {
      tr: 'Diğer sürücü de imzalayınca tutanak, kimlik ya da pasaport numaranızla birlikte sigorta şirketlerine gönderilir. Size yeniden sorulmaz.',
      en: 'Once the other driver signs too, the report goes to the insurers with your identity or passport number. You will not be asked again.',
    },
    ownerSends: {
      tr: 'İmzanızla tutanak kapanır ve sigorta şirketlerine gider. Sonradan değiştirilemez.',
      en: 'Your signature closes the report and sends it to the insurers. It cannot be changed afterwards.',
    },
    signAndSend: { tr: 'İmzala ve gönder', en: 'Sign and send' },
    cannotDraw: { tr: 'Çizemiyorum, adımı yazayım', en: 'I cannot draw: type my name' },
    draw: { tr: 'Çizerek imzala', en: 'Draw it instead' },
    typeName: {
      tr: 'İmza yerine adınızı ve soyadınızı yazın',
      en: 'Type your full name as your signature',
    },
    otherName: {
      tr: 'Adınızı tutanaktaki gibi yazın: {{name}}',
      en: 'Type your name as it is in the report: {{name}}',
    },
    leave: {
      title: { tr: 'İmzalamadan çıkılsın mı?', en: 'Leave without signing?' },
      message: { tr: 'Çizdiğiniz imza silinir.', en: 'What you have drawn is discarded.' },
      action: { tr: 'Çık', en: 'Leave' },
    },
    voiding: {
      title: { tr: 'Tutanak değiştirilsin mi?', en: 'Change what they have signed?' },
      message: {
        tr: 'Her değişiklik diğer sürücünün imzasını geçersiz kılar. Yeniden imzalaması gerekir.',
        en: 'Any change voids the other driver’s signature. They will have to sign again.',
      },
      action: { tr: 'Tutanağı değiştir', en: 'Change the report' },
    },
  },
  summary: {
    title: { tr: 'Tutanak özeti', en: 'Report summary' },
    findIt: {
      tr: 'T.C. kimlik numaranızı yazdıysanız, Tutanak uygulamasına giriş yaptığınızda tutanağı orada bulursunuz.',
      en: 'If you gave a Turkish identity number, you will find the report in the Tutanak app whenever you sign in.',
    },
  },
};
