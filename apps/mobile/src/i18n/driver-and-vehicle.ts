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
    moreDriver: { tr: 'İletişim ve belgenin verildiği yer', en: 'Contact and place of issue' },
    moreVehicle: { tr: 'Şasi numarası ve kullanım şekli', en: 'Chassis number and use' },
    morePolicy: {
      tr: 'Sigortalı, poliçe tarihleri ve acente',
      en: 'Policyholder, dates and agency',
    },
    optional: { tr: 'İsteğe bağlı', en: 'Optional' },
    mendInside: { tr: 'Açıp düzeltin: {{field}}', en: 'Open to mend: {{field}}' },
  },
  insurer: {
    choose: { tr: 'Sigorta şirketini seçin', en: 'Choose the insurer' },
    search: { tr: 'Şirket ara', en: 'Search insurers' },
    other: { tr: 'Diğer: adını yazın', en: 'Other: type the name' },
  },
};
