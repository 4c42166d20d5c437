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
    identity: { tr: 'Kimliğiniz', en: 'Who you are' },
    details: { tr: 'Sürücü ve araç', en: 'Driver and vehicle' },
    circumstances: { tr: 'Kaza durumu', en: 'Circumstances' },
    damage: { tr: 'Hasar', en: 'Damage' },
    review: { tr: 'Kontrol ve onay', en: 'Review and confirm' },
    'other-driver': { tr: 'Diğer sürücü', en: 'The other driver' },
    'own-record': { tr: 'Yalnızca benim beyanım', en: 'My own record' },
  },
  sync: {
    willRetry: { tr: 'Bağlantı yok – yeniden denenecek', en: 'No connection – will retry' },
    serverBusy: {
      tr: 'Sunucu yanıt vermiyor – yeniden denenecek',
      en: 'The server is not answering – will retry',
    },
    keptOnPhone: {
      tr: 'Son değişiklikleriniz yalnızca bu telefonda. Uygulama açıkken bağlantı gelince gönderilir.',
      en: 'Your latest changes are on this phone only. They are sent when there is signal and the app is open.',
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
    forgotten: {
      tr: 'Sunucu bu tutanağın son hâlini şu an bulamıyor. Her şey bu telefonda duruyor. Sorun sürerse destek hattını arayın.',
      en: 'The server lacks the latest of this report just now. All of it is safe on this phone. If this lasts, call support.',
    },
    phoneFull: { tr: 'Telefonunuzda yer kalmadı', en: 'Your phone is full' },
    phoneFullHint: {
      tr: 'Yazdıklarınız telefona kaydedilemiyor. Uygulamayı kapatmadan yer açın.',
      en: 'What you type cannot be saved on it. Free some space without closing the app.',
    },
  },
  pdf: {
    report: {
      share: { tr: 'PDF’i kaydet veya paylaş', en: 'Save or share the PDF' },
      file: { tr: 'kaza-tutanagi', en: 'accident-report' },
    },
    oneSided: {
      share: { tr: 'Beyanımı PDF olarak al', en: 'Get the one-sided PDF' },
      file: { tr: 'surucu-beyani', en: 'one-sided-account' },
    },
    signed: {
      share: { tr: 'İmzalı PDF’i paylaş', en: 'Share the signed PDF' },
      file: { tr: 'imzali-kaza-tutanagi', en: 'signed-accident-report' },
    },
    uploading: {
      tr: 'Fotoğraflar yükleniyor: {{photosLeft}} kaldı',
      en: 'Uploading photos: {{photosLeft}} to go',
    },
  },
  resume: {
    scene: { tr: 'Kaza yerini gir', en: 'Say where it happened' },
    photos: { tr: 'Fotoğraf çek', en: 'Take the photos' },
    'other-driver': { tr: 'Diğer sürücüyü dahil et', en: 'Bring in the other driver' },
    identity: { tr: 'Kimlik bilgilerini gir', en: 'Say who you are' },
    details: { tr: 'Sürücü ve araç bilgilerini gir', en: 'Fill in your details' },
    scenario: { tr: 'Ne olduğunu anlat', en: 'Say what happened' },
    circumstances: { tr: 'Kaza durumunu işaretle', en: 'Tick your circumstances' },
    damage: { tr: 'Hasarı işaretle', en: 'Mark the damage' },
    sketch: { tr: 'Aracı krokiye yerleştir', en: 'Place your car on the sketch' },
    review: { tr: 'Tutanağı gözden geçir', en: 'Review the report' },
    'own-record': { tr: 'Beyanımı aç', en: 'Open my record' },
  },
  news: {
    submit_refused: {
      tr: 'Tutanak gönderilmedi. Gözden geçirip yeniden gönderin.',
      en: 'The report was not submitted. Review it, and submit again.',
    },
    withdraw_refused: {
      tr: 'Tutanak geri çekilemedi: isteğiniz ulaşmadan kapanmıştı.',
      en: 'The report was not withdrawn: it had closed before your request arrived.',
    },
    delete_refused: {
      tr: 'Tutanak silinmedi, çünkü artık taslak değil.',
      en: 'The report was not deleted, because it is no longer a draft.',
    },
    submit_cancelled_by_you: {
      tr: 'Değişiklik yaptığınız için gönderim iptal edildi. İkiniz de yeniden onaylayıp gönderin.',
      en: 'Your change cancelled Submit. Both of you need to confirm again, and then submit.',
    },
    submit_cancelled_by_other: {
      tr: 'Diğer sürücü değişiklik yaptığı için tutanak gönderilmedi. Değişenleri okuyup yeniden onaylayın.',
      en: 'The report was not submitted, because the other driver changed it. Read what changed, and confirm again.',
    },
    submit_undone_by_restore: {
      tr: 'Sunucudaki bir arıza gönderimi geri aldı. Yeniden onaylayıp gönderin.',
      en: 'A fault on the server undid Submit. Confirm and submit again.',
    },
    withdrawal_cancelled: {
      tr: 'Devam ettiğiniz için tutanak geri çekilmeyecek.',
      en: 'You carried on, so the report will not be withdrawn.',
    },
    removal_too_late: {
      tr: 'Çıkardığınız dosya tutanakta kaldı: tutanak daha önce kapanmıştı.',
      en: 'A file that you removed is still in the report, which had already closed.',
    },
    signing_too_late: {
      tr: 'İmzalar ulaşmadan tutanak kapanmıştı. İmzaladığınız hâli gönderilmedi.',
      en: 'The report had closed before the signatures arrived. What you signed was not sent.',
    },
    other_driver_left: {
      tr: 'Diğer sürücü artık bu tutanakta değil. Adı ve plakası sizde kaldı.',
      en: 'The other driver is no longer in this report. You keep their name and plate.',
    },
    moved_out: {
      tr: 'Ortak tutanak sizin için sona erdi. Yazdıklarınız ve fotoğraflarınız sizde kaldı.',
      en: 'The joint report has ended for you. You keep your own part and photos.',
    },
    other_phone_is_back: {
      tr: 'Diğer sürücü tutanağı kendi telefonundan açtı. İki telefonla da devam edebilirsiniz.',
      en: 'The other driver has the report on their own phone. You can also go on with two phones.',
    },
    file_not_sent: {
      tr: 'Bir dosyanız yüklenemedi; tutanak onsuz gidiyor. Dosyayı sigorta şirketinize kendiniz iletebilirsiniz.',
      en: 'One of your files could not be uploaded, so the report goes without it. You can hand it to your insurer yourself.',
    },
    clock_was_wrong: {
      tr: 'Telefonunuzun saati yanlıştı; imzalanan tutanaktaki tarih ve saat hatalı olabilir. Doğrusunu sigorta şirketinize bildirin.',
      en: 'Your phone’s clock was wrong, so the time in the signed report may be too. Tell your insurer the right one.',
    },
  },
};
