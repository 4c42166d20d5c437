export default {
  state: {
    draft: { tr: 'Taslak', en: 'Draft' },
    awaiting_party_b: { tr: 'Sürücüler bekleniyor', en: 'Waiting for drivers' },
    awaiting_confirm: { tr: 'Onay bekleniyor', en: 'Waiting for confirmation' },
    submitting: { tr: 'Gönderiliyor', en: 'Submitting' },
    submitted: { tr: 'Gönderildi', en: 'Submitted' },
    accepted: { tr: 'Kabul edildi', en: 'Accepted' },
    rejected: { tr: 'Reddedildi', en: 'Rejected' },
    withdrawn: { tr: 'Geri çekildi', en: 'Withdrawn' },
  },
  step: {
    scene: { tr: 'Zaman ve yer', en: 'Time and place' },
    photos: { tr: 'Fotoğraf ve video', en: 'Photos and video' },
    scenario: { tr: 'Ne oldu?', en: 'What happened?' },
    sketch: { tr: 'Kroki', en: 'Sketch' },
    invite: { tr: 'Diğer sürücüyü davet et', en: 'Invite the other driver' },
    identity: { tr: 'Kimliğiniz', en: 'Who you are' },
    details: { tr: 'Sürücü ve araç', en: 'Driver and vehicle' },
    circumstances: { tr: 'Kaza durumu', en: 'Circumstances' },
    damage: { tr: 'Hasar', en: 'Damage' },
    review: { tr: 'Kontrol ve onay', en: 'Review and confirm' },
  },
  sync: {
    willRetry: { tr: 'Bağlantı yok – yeniden denenecek', en: 'No connection – will retry' },
    serverBusy: {
      tr: 'Sunucu yanıt vermiyor – yeniden denenecek',
      en: 'The server is not answering – will retry',
    },
    keptOnPhone: {
      tr: 'Son değişiklikleriniz şimdilik yalnızca bu telefonda kayıtlı.',
      en: 'For now your latest changes are saved on this phone only.',
    },
    maybeOutdated: {
      tr: 'Gördükleriniz güncel olmayabilir.',
      en: 'What you see may be out of date.',
    },
    onlyOnPhone: { tr: 'Yalnızca bu telefonda', en: 'Only on this phone' },
    partlyOnPhone: { tr: 'Gönderilmemiş değişiklik var', en: 'Has unsent changes' },
    notIncluded: { tr: 'Tutanağa girmedi', en: 'Not included' },
    notIncludedHint: {
      tr: 'Bu değişiklik, tutanak kapandıktan sonra ulaştı. Yalnızca bu telefonda duruyor.',
      en: 'This change arrived after the report was closed. It is kept on this phone only.',
    },
  },
  pdf: {
    report: {
      share: { tr: 'PDF’i kaydet veya paylaş', en: 'Save or share the PDF' },
      file: { tr: 'kaza-tutanagi', en: 'accident-report' },
    },
    oneSided: {
      share: { tr: 'Tek taraflı PDF’i al', en: 'Get the one-sided PDF' },
      file: { tr: 'tek-tarafli-beyan', en: 'one-sided-account' },
    },
    signed: {
      share: { tr: 'İmzalı PDF’i paylaş', en: 'Share the signed PDF' },
      file: { tr: 'imzali-kaza-tutanagi', en: 'signed-accident-report' },
    },
  },
};
