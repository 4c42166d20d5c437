export default {
  report: {
    title: { tr: 'Kaza tutanağı', en: 'Accident report' },
    gone: { tr: 'Bu tutanak artık yok', en: 'This report is no longer there' },
    read: { tr: 'Tutanağın tamamını oku', en: 'Read the whole report' },
    yourSteps: { tr: 'Adımlarınız', en: 'Your steps' },
    toDo: { tr: 'Tamamlanmadı', en: 'Not done yet' },
    otherDriver: { tr: 'Diğer sürücü', en: 'The other driver' },
    otherHasLeft: { tr: 'Kalanlar: {{parts}}', en: 'Still to do: {{parts}}' },
    otherConfirmed: { tr: 'Bölümünü tamamladı ve onayladı', en: 'Has finished and confirmed' },
    timeline: { tr: 'Geçmiş', en: 'Timeline' },
    insurerRef: { tr: 'Sigorta dosya numarası', en: 'Insurer’s reference' },
    reason: { tr: 'Gerekçe', en: 'Reason' },
  },
  reached: {
    draft: { tr: 'Tutanak başlatıldı', en: 'Report started' },
    awaiting_party_b: { tr: 'Beyanlara açıldı', en: 'Open for both statements' },
    awaiting_confirm: { tr: 'Onaya sunuldu', en: 'Ready to confirm' },
    submitting: { tr: 'Tutanak gönderildi', en: 'Report sent' },
    submitted: { tr: 'Sigorta şirketi teslim aldı', en: 'Received by the insurer' },
    accepted: { tr: 'Sigorta şirketi kabul etti', en: 'Accepted by the insurer' },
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
        tr: 'Davet kodunu ona gösterin ya da bağlantıyı gönderin.',
        en: 'Show them the invite code, or send them the link.',
      },
    },
    signatures: {
      title: { tr: 'İmzalar bekleniyor', en: 'Waiting for the signatures' },
      text: {
        tr: 'Diğer sürücü bölümünü bu telefonda doldurup imzalar. Sonra siz imzalarsınız.',
        en: 'The other driver fills in their part on this phone and signs. Then you sign.',
      },
    },
    claim: {
      title: { tr: '{{name}} bekleniyor', en: 'Waiting for {{name}}' },
      text: {
        tr: 'Makbuzdaki QR kodu okutup kendi telefonunda giriş yapınca ikiniz de onaylayıp gönderirsiniz. Gelmezse imzalı PDF’i sigorta şirketinize kendiniz iletin.',
        en: 'Once they scan the receipt and sign in on their own phone, you both confirm and submit. If they never do, hand the signed PDF to your insurer yourself.',
      },
    },
    visitor: {
      title: {
        tr: 'İmzalı PDF’i sigorta şirketinize iletin',
        en: 'Hand the signed PDF to your insurer',
      },
      text: {
        tr: 'Diğer sürücü pasaportuyla imzaladığı için tutanak uygulamadan gönderilemez. PDF’i ona da gönderin.',
        en: 'The other driver signed with a passport, so the app cannot submit this report. Send them the PDF too.',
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
      title: { tr: 'Sigorta şirketlerine iletiliyor', en: 'On its way to the insurers' },
      text: {
        tr: 'Yapmanız gereken bir şey yok. Dosya numarası burada görünecek.',
        en: 'There is nothing for you to do. The reference will appear here.',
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
      title: {
        tr: 'Sigorta şirketinin kararı bekleniyor',
        en: 'Waiting for the insurer’s decision',
      },
      text: {
        tr: 'Yapmanız gereken bir şey yok. Karar burada görünecek.',
        en: 'There is nothing for you to do. The decision will appear here.',
      },
    },
    accepted: {
      title: {
        tr: 'Onarım için sigorta şirketinizi arayın',
        en: 'Call your insurer about the repair',
      },
      text: { tr: 'Dosya numarasını söylemeniz yeterli.', en: 'The reference is all they need.' },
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
        tr: 'Sigorta şirketine gönderilmeyecek. Kendi beyanınızı tek taraflı PDF olarak alabilirsiniz.',
        en: 'It will not go to the insurers. You can still get your own account as a one-sided PDF.',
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
  },
  faultShares: {
    title: { tr: 'Kusur oranları', en: 'Fault shares' },
    firstDecision: { tr: 'İlk karar, {{day}}', en: 'First decision, {{day}}' },
    share: { tr: '%{{share}}', en: '{{share}}%' },
    objectTitle: { tr: 'Karara katılmıyor musunuz?', en: 'Do you disagree?' },
    object: {
      tr: '5 iş günü içinde sigorta şirketinize ya da SBM’ye bir kez itiraz edebilirsiniz. Son gün: {{day}}.',
      en: 'You may object once, through your insurer or SBM, within 5 business days: by {{day}}.',
    },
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
      title: { tr: 'Tutanaktan ayrılacak mısınız?', en: 'Leave this report?' },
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
  oneSided: {
    entry: {
      tr: 'Diğer sürücü anlaşmıyor ya da gitti',
      en: 'The other driver refuses or has left',
    },
    title: { tr: 'Tek taraflı kayıt', en: 'One-sided record' },
    callTitle: { tr: 'Polis için 112’yi arayın', en: 'Call 112 for the police' },
    callText: {
      tr: 'Bu tutanak iki sürücünün onayıyla geçerli olur. Anlaşma yoksa tutanağı polis tutar. Giden aracı takip etmeyin.',
      en: 'This report counts only when both drivers confirm it. Without that, the police write the report. Do not follow a car that drives off.',
    },
    plateHint: { tr: 'Gördüğünüz kadarını yazın.', en: 'As much of it as you saw.' },
    ownAccount: { tr: 'Kendi beyanınız', en: 'Your own account' },
    ownAccountHint: {
      tr: 'PDF’te yalnızca sizin beyanınız ve fotoğraflarınız yer alır; her sayfasında tek taraflı olduğu yazar.',
      en: 'The PDF holds only your own statement and photos, and every page says that it is one-sided.',
    },
  },
};
