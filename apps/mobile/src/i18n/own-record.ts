export default {
  alone: {
    title: { tr: 'Ne yapmalısınız?', en: 'What to do' },
    why: { tr: 'Diğer sürücü neden katılamıyor?', en: 'Why can the other driver not take part?' },
    keepRecord: { tr: 'Kendi beyanımı hazırla', en: 'Keep my own record' },
    recordHint: {
      tr: 'Yine de fotoğrafları, yeri, saati ve beyanınızı kaydedip PDF olarak alabilirsiniz.',
      en: 'You can still keep the photos, the place, the time and your account, and get them as a PDF.',
    },
    police: {
      title: { tr: 'Polis için 112’yi arayın', en: 'Call 112 for the police' },
      text: {
        tr: 'Bu kazanın tutanağını polis veya jandarma tutmalı. Ekip gelene kadar olay yerinden ayrılmayın.',
        en: 'The police must write the report for this accident. Stay at the scene until they come.',
      },
    },
    no_agreement: {
      name: { tr: 'Anlaşamadık ya da sürücü gitti', en: 'We cannot agree, or they have left' },
      title: { tr: 'Polis için 112’yi arayın', en: 'Call 112 for the police' },
      text: {
        tr: 'Tutanak iki sürücünün onayıyla geçerli olur. Anlaşma yoksa tutanağı polis tutar. Giden aracı takip etmeyin.',
        en: 'A report counts only when both drivers agree to it. Without that, the police write it. Do not follow a car that drives off.',
      },
    },
    owner_absent: {
      name: {
        tr: 'Park hâlindeki aracın sahibi burada değil',
        en: 'A parked car’s owner is not here',
      },
      title: { tr: 'Not bırakın ve polise bildirin', en: 'Leave a note, and tell the police' },
      text: {
        tr: 'Bilgilerinizi yazılı olarak aracın camına bırakın ve kazayı gecikmeden polise bildirin.',
        en: 'Leave your details in writing on the windscreen, and tell the police promptly.',
      },
    },
    one_vehicle: {
      name: { tr: 'Kazaya tek araç karıştı', en: 'Only one vehicle is involved' },
      title: { tr: 'Kasko şirketinize bildirin', en: 'Tell your kasko insurer' },
      text: {
        tr: 'Kasko şirketleri çoğunlukla sürücünün yazılı beyanını kabul eder. Kamu malı ya da başkasının malı zarar gördüyse polis için 112’yi arayın.',
        en: 'A kasko insurer commonly takes your own written account. If public or third-party property is damaged, call 112 for the police.',
      },
    },
    many_vehicles: {
      name: {
        tr: 'Kazaya üç veya daha fazla araç karıştı',
        en: 'Three or more vehicles are involved',
      },
      title: { tr: 'Kâğıt tutanak doldurun', en: 'Fill in paper forms' },
      text: {
        tr: 'Birden fazla kâğıt tutanak doldurun; her sürücü hepsini imzalasın.',
        en: 'Fill in several paper forms, and have every driver sign all of them.',
      },
    },
    plateHint: {
      tr: 'Gördüğünüz kadarını yazın. Birden fazlaysa virgülle ayırın.',
      en: 'As much as you saw. Put commas between several.',
    },
    ownAccount: { tr: 'Kendi beyanınız', en: 'Your own account' },
    ownAccountHint: {
      tr: 'PDF’te yalnızca sizin beyanınız ve fotoğraflarınız yer alır. Sigorta şirketinize kendiniz iletirsiniz.',
      en: 'The PDF holds only your own account and photos. You hand it to your insurer yourself.',
    },
    note: {
      tr: '{{time}} sıralarında aracınızın karıştığı bir kaza oldu. Lütfen beni arayın.\nAd soyad: {{name}}\nTelefon: {{phone}}\nPlaka: {{plate}}\nSigorta: {{policy}}',
      en: 'Your car was in an accident at about {{time}}. Please call me.\nName: {{name}}\nPhone: {{phone}}\nPlate: {{plate}}\nInsurance: {{policy}}',
    },
    copyNote: { tr: 'Notu kopyala', en: 'Copy the note' },
    noteCopied: { tr: 'Not kopyalandı', en: 'The note is copied' },
    dismissGuest: {
      title: {
        tr: 'Diğer sürücü olmadan devam edilsin mi?',
        en: 'Go on without the other driver?',
      },
      message: {
        tr: 'Adı ve plakası kaydınızda kalır. Bu telefona yazdığı diğer bilgiler ve varsa imzası silinir.',
        en: 'Their name and plate stay in your record. The rest of what they entered is deleted, with any signature.',
      },
      action: { tr: 'Onsuz devam et', en: 'Go on without them' },
    },
    goOn: { tr: 'Beyanıma ekleme yap', en: 'Add to my record' },
    otherIsHere: { tr: 'Diğer sürücü geldi', en: 'The other driver is here now' },
  },
};
