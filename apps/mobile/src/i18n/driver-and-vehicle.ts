export default {
  details: {
    vehicleKind: { tr: 'Araç türü', en: 'Kind of vehicle' },
    licence: { tr: 'Sürücü belgeniz', en: 'Your driving licence' },
    licenceNoHint: {
      tr: 'Kartın ön yüzünde, 5 numaralı alan',
      en: 'Field 5 on the front of the card',
    },
    licenceDateHint: { tr: 'Kartın ön yüzünde, 4a alanı', en: 'Field 4a on the front of the card' },
    datePattern: { tr: 'GG.AA.YYYY', en: 'DD.MM.YYYY' },
    otherClasses: { tr: 'Diğer sınıflar', en: 'Other classes' },
    vehicle: { tr: 'Aracınız', en: 'Your vehicle' },
    anotherVehicle: { tr: 'Başka bir araç', en: 'Another vehicle' },
    foreignPlate: { tr: 'Yabancı plaka', en: 'Foreign plate' },
    notCovered: {
      tr: 'Bu poliçe kaza tarihini kapsamıyor.',
      en: 'This policy did not cover the date of the accident.',
    },
    policy: { tr: 'Trafik sigortanız', en: 'Your traffic insurance' },
    moreDriver: {
      tr: 'E-posta, adres ve belgenin verildiği yer',
      en: 'E-mail, address and place of issue',
    },
    moreVehicle: { tr: 'Şasi numarası ve kullanım şekli', en: 'Chassis number and use' },
    morePolicy: {
      tr: 'Sigortalı, poliçe tarihleri ve acente',
      en: 'Policyholder, dates and agency',
    },
    optional: { tr: 'İsteğe bağlı', en: 'Optional' },
    mendInside: { tr: 'Açıp düzeltin: {{field}}', en: 'Open to mend: {{field}}' },
    known: {
      title: { tr: 'Bilgileriniz', en: 'Your details' },
      vehicle: { tr: 'Araç', en: 'Vehicle' },
      policy: { tr: 'Trafik sigortası', en: 'Traffic insurance' },
      licence: { tr: 'Sürücü belgesi', en: 'Licence' },
      phone: { tr: 'Telefon', en: 'Phone' },
    },
    showOptional: { tr: 'İsteğe bağlı alanları göster', en: 'Show the optional fields' },
    policyHint: {
      tr: 'Bilmiyorsanız aşağıdan ruhsatın fotoğrafını eklemeniz yeterli.',
      en: 'If you do not know it, a photo of the registration certificate will do. Add it below.',
    },
  },
  insurer: {
    choose: { tr: 'Sigorta şirketini seçin', en: 'Choose the insurer' },
    search: { tr: 'Şirket ara', en: 'Search insurers' },
    other: { tr: 'Diğer: adını yazın', en: 'Other: type the name' },
  },
  certificate: {
    title: { tr: 'Ruhsat', en: 'Registration certificate' },
    scan: { tr: 'Ruhsatı okut', en: 'Scan the certificate' },
    scanHint: {
      tr: 'Araç başkasının olsa da araç ve poliçe bilgileri otomatik gelir',
      en: 'It fills in the car and its policy, whoever owns it',
    },
    heading: {
      tr: 'Ruhsattaki karekodu okutun',
      en: 'Scan the QR code on the registration certificate (ruhsat)',
    },
    notACertificate: {
      tr: 'Bu karekod bir ruhsata ait değil.',
      en: 'That QR code is not from a registration certificate.',
    },
    noQr: { tr: 'Karekod yoksa', en: 'If it has no QR code' },
    ownerNumber: {
      tr: 'Araç sahibinin kimlik veya vergi numarası',
      en: 'Owner’s identity or tax number',
    },
    ownerNumberHint: {
      tr: 'Ruhsatta yazar. Yalnızca bu sorguda kullanılır, saklanmaz.',
      en: 'It is on the certificate. It is used for this look-up, and not kept.',
    },
    find: { tr: 'Aracı bul', en: 'Find the vehicle' },
    typeRest: { tr: 'Bilgileri kendim yazayım', en: 'Type the details myself' },
    not_looked_up: {
      title: { tr: 'Plaka alındı', en: 'We have the plate' },
      text: {
        tr: 'Poliçe şu an sorgulanamıyor. Ruhsatın fotoğrafı, sigorta şirketi ve poliçe numarasının yerini tutar.',
        en: 'The policy cannot be looked up now. A photo of the certificate stands in for the insurer and the policy number.',
      },
    },
    no_match: {
      title: { tr: 'Araç bulunamadı', en: 'The vehicle was not found' },
      text: {
        tr: 'Plakayı ve numarayı kontrol edin. Ruhsatın fotoğrafı da poliçe bilgilerinin yerini tutar.',
        en: 'Check the plate and the number. A photo of the certificate can also stand in for the policy.',
      },
    },
    no_cover: {
      title: {
        tr: 'Kaza günü trafik sigortası görünmüyor',
        en: 'The insurer shows no traffic cover for that day',
      },
      text: {
        tr: 'Araç sigortasızsa tutanağı polis tutmalı. Elinizde geçerli bir poliçe varsa bilgilerini yazın.',
        en: 'If the vehicle is uninsured, the police must write the report. If you hold a valid policy, type its details.',
      },
    },
  },
  documents: {
    title: { tr: 'Belge fotoğrafları', en: 'Photos of your papers' },
    hint: {
      tr: 'İsteğe bağlı. Yalnızca siz ve sigorta şirketleri görür.',
      en: 'Optional. Only you and the insurers see them.',
    },
    guestHint: {
      tr: 'Lütfen ikisini de ekleyin. Yalnızca sigorta şirketleri görür; iletilince bu telefondan silinir.',
      en: 'Please add both. Only the insurers see them, and they leave this phone once delivered.',
    },
    add: {
      licence: { tr: 'Sürücü belgesinin fotoğrafını çek', en: 'Photograph your licence' },
      certificate: { tr: 'Ruhsatın fotoğrafını çek', en: 'Photograph the certificate' },
    },
    shot: {
      licence: { tr: 'Sürücü belgesinin ön yüzü', en: 'The front of your licence' },
      certificate: { tr: 'Ruhsatın iki sayfası', en: 'Both pages of the certificate' },
    },
    added: { tr: 'Eklendi', en: 'Added' },
    retake: { tr: 'Yeniden çek', en: 'Take it again' },
    certificateAttached: {
      tr: 'Ruhsatın fotoğrafı sigorta şirketlerine iletilir.',
      en: 'A photo of the certificate goes to the insurers.',
    },
  },
};
