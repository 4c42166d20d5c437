export default {
  report: {
    title: { tr: 'Kaza tutanağı', en: 'Accident report' },
    gone: { tr: 'Bu tutanak artık yok', en: 'This report is no longer there' },
    read: { tr: 'Tutanağın tamamını oku', en: 'Read the whole report' },
    yourSteps: { tr: 'Tüm adımlar', en: 'All steps' },
    toDo: { tr: 'Tamamlanmadı', en: 'Not done yet' },
    stillToDo: { tr: 'Kalanlar: {{parts}}', en: 'Still to do: {{parts}}' },
    otherConfirmed: { tr: 'Bölümünü tamamladı ve onayladı', en: 'Has finished and confirmed' },
    timeline: { tr: 'Geçmiş', en: 'Timeline' },
    reason: { tr: 'Gerekçe', en: 'Reason' },
    progress: { tr: 'Adım {{number}} / {{total}}', en: 'Step {{number}} of {{total}}' },
    formerDriver: { tr: 'Diğer sürücünün bilgileri', en: 'The other driver’s details' },
    sendNow: { tr: 'Şimdi göndermeyi dene', en: 'Try to send now' },
    sendSigned: { tr: 'İmzalı tutanağı gönder', en: 'Send the signed report' },
  },
  reached: {
    draft: { tr: 'Tutanak başlatıldı', en: 'Report started' },
    awaiting_party_b: { tr: 'Beyanlara açıldı', en: 'Open for both statements' },
    awaiting_confirm: { tr: 'Onaya sunuldu', en: 'Ready to confirm' },
    submitting: { tr: 'Tutanak gönderildi', en: 'Report sent' },
    submitted: { tr: 'Sigorta şirketi teslim aldı', en: 'Received by the insurer' },
    accepted: { tr: 'Sigorta şirketi karar verdi', en: 'Decided by the insurer' },
    rejected: { tr: 'Sigorta şirketi reddetti', en: 'Rejected by the insurer' },
    withdrawn: { tr: 'Tutanak geri çekildi', en: 'Report withdrawn' },
  },
  next: {
    yourPart: {
      title: { tr: 'Sıra sizde', en: 'It is your turn' },
      text: { tr: 'Kendi bölümünüzü tamamlayın.', en: 'Finish your own part.' },
    },
    join: {
      title: {
        tr: 'Diğer sürücünün katılması bekleniyor',
        en: 'Waiting for the other driver to join',
      },
      text: {
        tr: 'Kendi telefonundan katılabilir ya da bölümünü bu telefonda doldurabilir.',
        en: 'They can join on their own phone, or fill in their part on this one.',
      },
    },
    signatures: {
      title: { tr: 'İmzalar bekleniyor', en: 'Waiting for the signatures' },
      text: {
        tr: 'Diğer sürücü bölümünü bu telefonda doldurup imzalar. Sonra siz imzalarsınız.',
        en: 'The other driver fills in their part on this phone and signs. Then you sign.',
      },
    },
    otherPart: {
      title: { tr: '{{name}} bekleniyor', en: 'Waiting for {{name}}' },
      text: {
        tr: 'Kendi bölümünü bitirince ikiniz de tutanağı onaylayacaksınız.',
        en: 'Once they have finished their part, you both confirm the report.',
      },
    },
    uploads: {
      title: { tr: 'Dosyaların yüklenmesi bekleniyor', en: 'Waiting for files to upload' },
      text: {
        tr: 'Yükleme bitene kadar uygulama iki telefonda da açık kalsın.',
        en: 'Keep the app open on both phones until they have arrived.',
      },
    },
    yourConfirmation: {
      title: { tr: 'Onayınız bekleniyor', en: 'Waiting for you to confirm' },
      text: { tr: 'Tutanağı okuyup onaylayın.', en: 'Read the report first.' },
    },
    otherConfirmation: {
      title: { tr: '{{name}} bekleniyor', en: 'Waiting for {{name}}' },
      text: {
        tr: 'O da onaylayınca ikinizden biri tutanağı gönderebilir.',
        en: 'Once they have confirmed too, either of you can submit.',
      },
    },
    submit: {
      title: { tr: 'Gönderilmeye hazır', en: 'Ready to submit' },
      text: {
        tr: 'İkiniz de onayladınız. Birinizin göndermesi yeterli.',
        en: 'You have both confirmed. Either of you can do it.',
      },
    },
    delivery: {
      title: { tr: 'Tutanağınız gönderildi', en: 'Your report has been sent' },
      text: {
        tr: 'Olay yerinden ayrılabilirsiniz. Sigorta şirketlerine biz iletiyoruz. Kararın {{day}} tarihine kadar çıkması beklenir.',
        en: 'You may leave the scene. We are passing it to the insurers. A decision is expected by {{day}}.',
      },
    },
    overdue: {
      title: { tr: 'Tutanak bir saattir iletilemedi', en: 'Still not delivered after an hour' },
      text: {
        tr: 'Denemeye devam ediyoruz. Süreyi kaçırmamak için onaylı PDF’i sigorta şirketinize kendiniz de iletebilirsiniz.',
        en: 'We keep trying. To be sure of the deadline, you can also hand the confirmed PDF to your insurer yourself.',
      },
    },
    verdict: {
      title: { tr: 'Tutanağınız gönderildi', en: 'Your report has been sent' },
      text: {
        tr: 'Olay yerinden ayrılabilirsiniz. Sigorta şirketleri teslim aldı. Kararın {{day}} tarihine kadar çıkması beklenir.',
        en: 'You may leave the scene. The insurers have it. A decision is expected by {{day}}.',
      },
    },
    accepted: {
      title: { tr: 'Tutanak işleme alındı', en: 'The insurers have accepted the report' },
      text: {
        tr: 'Kusur oranı bildirilmedi. Oranı ve hasarı kimin ödeyeceğini dosya numarasıyla sigorta şirketinize sorun.',
        en: 'They gave no fault shares. Ask your insurer for yours, and who pays, quoting the reference.',
      },
    },
    rejected: {
      title: {
        tr: 'Düzeltip yeniden gönderebilirsiniz',
        en: 'You can correct it and send it again',
      },
      text: {
        tr: 'Her şey yeni bir kopyaya aktarılır ve ikiniz de yeniden onaylarsınız.',
        en: 'Everything is carried over to a new copy, which you both confirm afresh.',
      },
    },
    withdrawnByYou: {
      title: { tr: 'Tutanağı geri çektiniz', en: 'You withdrew this report' },
      text: {
        tr: 'Sigorta şirketine gönderilmeyecek. Fotoğraflarınız ve beyanınız burada duruyor.',
        en: 'It will not go to the insurers. Your photos and statement are kept here.',
      },
    },
    withdrawnByOther: {
      title: {
        tr: 'Diğer sürücü tutanağı geri çekti',
        en: 'The other driver withdrew this report',
      },
      text: {
        tr: 'Sigorta şirketine gönderilmeyecek. Kendi beyanınızı PDF olarak alabilirsiniz.',
        en: 'It will not go to the insurers. You can still get your own account as a one-sided PDF.',
      },
    },
    signIn: {
      title: { tr: 'İmzalandı, henüz gönderilmedi', en: 'Signed, and not sent yet' },
      text: {
        tr: 'Olay yerinden ayrılabilirsiniz. Tutanak, e-Devlet ile giriş yaptığınızda sigorta şirketlerine gider.',
        en: 'You may leave the scene. The report goes to the insurers when you sign in with e-Government.',
      },
    },
    signal: {
      title: { tr: 'İmzalandı, henüz gönderilmedi', en: 'Signed, and not sent yet' },
      text: {
        tr: 'Olay yerinden ayrılabilirsiniz. Tutanak yalnızca uygulama açıkken gönderilir; internet varken uygulamayı açın.',
        en: 'You may leave the scene. The report is sent only while the app is open, so open it when you have signal.',
      },
    },
    submitQueued: {
      title: { tr: 'Henüz gönderilmedi', en: 'Not sent yet' },
      text: {
        tr: 'Tutanak yalnızca uygulama açıkken gönderilir; internet varken uygulamayı açın.',
        en: 'The report is sent only while the app is open, so open it when you have signal.',
      },
    },
    lastUploads: {
      title: { tr: 'Fotoğraflar yükleniyor', en: 'The photos are uploading' },
      text: {
        tr: 'Olay yerinden ayrılabilirsiniz. Yükleme bitene kadar uygulamayı açık tutun.',
        en: 'You may leave the scene. Keep the app open until they have arrived.',
      },
    },
    failedUpload: {
      title: { tr: 'Bir dosya yüklenemedi', en: 'A file could not be uploaded' },
      text: {
        tr: 'Tutanağı açıp dosyayı yeniden deneyin ya da çıkarın.',
        en: 'Review the report, and retry the file or drop it.',
      },
    },
    sendSigned: {
      title: { tr: 'İmzalandı, henüz gönderilmedi', en: 'Signed, and not sent yet' },
      text: {
        tr: 'Tutanağı imzalandığı hâliyle gönderebilirsiniz. PDF’ini sigorta şirketinize zaten ilettiyseniz gerek yok.',
        en: 'You can send it just as it was signed. There is no need if you have already handed in its PDF.',
      },
    },
    ownRecord: {
      title: { tr: 'Yalnızca sizin beyanınız', en: 'Your own record' },
      text: {
        tr: 'Bu kayıt sigorta şirketine kendiliğinden gitmez. PDF’ini alıp kendiniz iletin.',
        en: 'It does not go to the insurers by itself. Get its PDF, and hand that in.',
      },
    },
    yourSignature: {
      title: { tr: 'Diğer sürücü imzaladı', en: 'The other driver has signed' },
      text: {
        tr: 'Ayrılmış olsa bile tutanağı imzalayıp gönderebilirsiniz.',
        en: 'You can sign and send the report, even if they have left.',
      },
    },
    corrected: {
      title: { tr: 'Bu tutanak reddedildi', en: 'This report was rejected' },
      text: {
        tr: 'Yerini düzeltilmiş bir kopyası aldı.',
        en: 'A corrected copy has taken its place.',
      },
    },
    rejectedForGuest: {
      title: { tr: 'Bu tutanak reddedildi', en: 'This report was rejected' },
      text: {
        tr: 'Diğer sürücü tutanağı düzeltebilir. Sonra ikinizin de yeniden onaylaması gerekir.',
        en: 'The other driver can correct it. You then both agree to it afresh.',
      },
    },
  },
  handIn: {
    by: {
      tr: 'Tutanak 5 iş günü içinde sigorta şirketine ulaşmalı. Son gün: {{day}}.',
      en: 'The report should reach the insurer within 5 business days: by {{day}}.',
    },
    passed: {
      tr: '5 iş günlük teslim süresi {{day}} tarihinde doldu. Sigorta şirketinizi hemen arayın.',
      en: 'The 5 business days for handing in ended on {{day}}. Call your insurer now.',
    },
  },
  origin: {
    correction: {
      tr: 'Bu, reddedilen bir tutanağın düzeltilmiş kopyası.',
      en: 'This is the corrected copy of a rejected report.',
    },
    departure: {
      tr: 'Artık diğer sürücünün tutanağında değilsiniz. Bölümünüz ve fotoğraflarınız size ait bu tutanağa taşındı.',
      en: 'You are no longer on the other driver’s report. Your part and your photos were moved to this one, which is your own.',
    },
    openRejected: { tr: 'Ret gerekçesine bak', en: 'See why it was rejected' },
    openCorrection: { tr: 'Düzeltilmiş tutanağı aç', en: 'Open the corrected report' },
    withdrawn: {
      tr: 'Diğer sürücü tutanağı geri çekti. Bölümünüz ve fotoğraflarınız size ait bu kayda taşındı.',
      en: 'The other driver withdrew the report. Your part and your photos were moved to this one, which is your own.',
    },
    signed: {
      tr: 'İmzalanan tutanakta yer almayan bilgileriniz ve fotoğraflarınız burada saklanıyor.',
      en: 'What you had entered beyond the signed report is kept here.',
    },
    openSigned: { tr: 'İmzalanan tutanağı aç', en: 'Open the signed report' },
  },
  waysOut: {
    title: { tr: 'Bir sorun mu var?', en: 'Something wrong?' },
    deleteDraft: {
      title: { tr: 'Taslak silinsin mi?', en: 'Delete this draft?' },
      message: {
        tr: 'Taslak, fotoğraflarıyla birlikte kalıcı olarak silinir.',
        en: 'The draft and its photos are deleted for good.',
      },
      action: { tr: 'Taslağı sil', en: 'Delete the draft' },
    },
    withdraw: {
      title: { tr: 'Tutanak geri çekilsin mi?', en: 'Withdraw this report?' },
      message: {
        tr: 'Tutanak iki sürücü için de kapanır ve sigorta şirketine gönderilmez. Fotoğraflar ve beyanlar silinmez.',
        en: 'It closes for both drivers and does not go to the insurers. Photos and statements are kept.',
      },
      action: { tr: 'Tutanağı geri çek', en: 'Withdraw the report' },
    },
    withdrawUnsigned: {
      tr: 'Tutanak kapanır ve diğer sürücünün bu telefona yazdıkları silinir. Fotoğraflarınız ve beyanınız kalır.',
      en: 'It closes, and what the other driver entered on this phone is deleted. Your photos and statement are kept.',
    },
    withdrawing: {
      tr: 'Bağlantı kurulunca tutanak geri çekilecek.',
      en: 'The report will be withdrawn as soon as there is a connection.',
    },
    remove: {
      title: { tr: '{{name}} çıkarılsın mı?', en: 'Remove {{name}}?' },
      message: {
        tr: 'Bu tutanağı artık göremez; kendi bölümü ve fotoğrafları onda kalır. Size yeni bir davet kodu verilir.',
        en: 'They can no longer see this report, and keep their own part and photos. You get a new invite code.',
      },
      action: { tr: 'Diğer sürücüyü çıkar', en: 'Remove the other driver' },
    },
    leave: {
      title: { tr: 'Tutanaktan ayrılmak istiyor musunuz?', en: 'Leave this report?' },
      message: {
        tr: 'Bu tutanağı artık göremezsiniz. Bölümünüz ve fotoğraflarınız size ait yeni bir tutanağa taşınır.',
        en: 'You can no longer see it. Your part and your photos move to a new report of your own.',
      },
      action: { tr: 'Tutanaktan ayrıl', en: 'Leave the report' },
    },
    correct: { tr: 'Düzelt ve yeniden gönder', en: 'Correct and send again' },
    departed: { tr: 'Artık bu tutanakta değilsiniz', en: 'You are no longer on this report' },
    departedHint: {
      tr: 'Bölümünüz ve fotoğraflarınız size ait bir tutanağa taşındı.',
      en: 'Your part and your photos were moved to a report of your own.',
    },
    openOwn: { tr: 'Kendi tutanağımı aç', en: 'Open my own report' },
  },
  result: {
    yourShare: { tr: 'Kusur oranınız: %{{share}}', en: 'Your share of the fault: {{share}}%' },
    othersShare: { tr: 'Diğer sürücü ({{name}})', en: 'The other driver ({{name}})' },
    share: { tr: '%{{share}}', en: '{{share}}%' },
    decidedOn: { tr: 'Karar tarihi', en: 'Decided on' },
    revised: { tr: 'Karar değişti. Önceki karar:', en: 'The decision was revised. Before:' },
    before: { tr: '{{result}} ({{day}})', en: '{{result}} ({{day}})' },
    whoPays: {
      other_insurer: {
        tr: 'Aracınızın hasarını, poliçe limitine kadar diğer sürücünün trafik sigortası öder.',
        en: 'The other driver’s traffic insurer pays for your car, up to its limit.',
      },
      half_and_kasko: {
        tr: 'Aracınızın hasarının yarısını limitine kadar diğer sürücünün trafik sigortası, kalanını kaskonuz öder.',
        en: 'The other driver’s traffic insurer pays half of your damage, up to its limit, and your kasko the rest.',
      },
      half_and_you: {
        tr: 'Aracınızın hasarının yarısını limitine kadar diğer sürücünün trafik sigortası öder; kaskonuz görünmediği için kalanı size aittir.',
        en: 'The other driver’s traffic insurer pays half of your damage, up to its limit, and as we see no kasko, you pay the rest.',
      },
      half_and_kasko_if_any: {
        tr: 'Aracın hasarının yarısını limitine kadar diğer sürücünün trafik sigortası, kalanını varsa aracın kaskosu öder.',
        en: 'The other driver’s traffic insurer pays half of the car’s damage, up to its limit, and the rest is for its kasko, if it has one.',
      },
      kasko: {
        tr: 'Aracınızın hasarını kaskonuz öder; trafik sigortası kendi aracınızı karşılamaz.',
        en: 'Your kasko pays for your car, since traffic insurance never pays for its own.',
      },
      you: {
        tr: 'Kaskonuz görünmediği için aracınızın hasarı size aittir; trafik sigortası kendi aracınızı karşılamaz.',
        en: 'You pay for your own car, since we see no kasko and traffic insurance never pays for its own.',
      },
      kasko_if_any: {
        tr: 'Aracın hasarını varsa kaskosu öder; trafik sigortası kendi aracını karşılamaz.',
        en: 'The car’s damage is for its kasko, if it has one, since traffic insurance never pays for its own.',
      },
    },
  },
  toDo: {
    title: { tr: 'Şimdi ne yapabilirsiniz?', en: 'What to do now' },
    callOthersInsurer: {
      tr: 'Karşı tarafın sigortasını ara',
      en: 'Call the other driver’s insurer',
    },
    callKasko: { tr: 'Kasko şirketini ara', en: 'Call your kasko insurer' },
    callOther: { tr: 'Diğer sürücüyü ara', en: 'Call the other driver' },
    noNumber: {
      tr: 'Hasar hattı, şirketin internet sitesinde yazar',
      en: 'Its claims line is on its website',
    },
    copyReference: { tr: 'Dosya numarasını kopyala', en: 'Copy the insurer’s reference' },
    garage: { tr: 'Servise götürülecekler', en: 'What to take to the garage' },
    garageHint: {
      tr: 'Tutanağın PDF’i, dosya numarası, ruhsat, sürücü belgesi ve poliçe. Onarımdan önce ödeyecek şirkete danışın.',
      en: 'The report’s PDF, the reference, the registration certificate, your licence and the policy. Ask the insurer that pays before any repair.',
    },
    lossInValue: { tr: 'Değer kaybını sorun', en: 'Ask about loss in value' },
    lossInValueHint: {
      tr: 'Aracın değer kaybı da ödenebilir. Diğer sürücünün sigorta şirketine sorun.',
      en: 'You may also be owed the car’s loss in value. Ask the other driver’s insurer.',
    },
  },
  objection: {
    title: { tr: 'Karara katılmıyor musunuz?', en: 'Do you disagree?' },
    text: {
      tr: '{{day}} tarihine kadar sigorta şirketiniz ya da SBM üzerinden bir kez itiraz edebilirsiniz. Görüntü ya da tanık gibi yeni bir kanıt gerekir.',
      en: 'You may object once, through your insurer or SBM, by {{day}}. You need new evidence, such as a recording or a witness.',
    },
    passed: {
      tr: 'İtiraz süresi {{day}} tarihinde doldu.',
      en: 'The time to object ended on {{day}}.',
    },
    remind: { tr: 'Süre dolmadan hatırlat', en: 'Remind me before then' },
  },
  dispute: {
    why: {
      tr: 'Bu tutanak diğer sürücünün telefonunda, adınız ve kimlik numaranızla imzalandı.',
      en: 'This report was signed on the other driver’s phone, with your name and identity number.',
    },
    question: {
      title: { tr: 'Bu tutanağı siz imzalamadınız mı?', en: 'Did you not sign this report?' },
      message: {
        tr: 'Destek ekibimize bildirilir ve tutanağa not düşülür.',
        en: 'Our support team is told, and the report gets a note saying so.',
      },
      action: { tr: 'Ben imzalamadım', en: 'This was not me' },
    },
    received: {
      tr: 'Bu tutanağı imzalamadığınızı destek ekibimize bildirdiniz. Sigorta şirketinize de haber verin.',
      en: 'You have told our support team that you did not sign this. Tell your insurer too.',
    },
  },
};
