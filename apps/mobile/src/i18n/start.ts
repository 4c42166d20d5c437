export default {
  safety: {
    injured: { tr: 'Yaralanan var mı?', en: 'Was anyone injured?' },
    injuredHint: {
      tr: 'Yolcuları ve yayaları da düşünün. Hafif bir ağrı bile yaralanma sayılır.',
      en: 'Think of passengers and pedestrians too. Even slight pain counts.',
    },
    injuredYes: { tr: 'Evet, yaralı var', en: 'Yes, someone is injured' },
    injuredNo: { tr: 'Hayır, kimse yaralanmadı', en: 'No, nobody is injured' },
    police: { tr: 'Bunlardan biri geçerli mi?', en: 'Do any of these apply?' },
    policeHint: {
      tr: 'Geçerliyse tutanağı polis veya jandarma tutar.',
      en: 'If so, the police must write the report.',
    },
    noLicence: {
      tr: 'Sürücülerden biri ehliyetsiz, belge sınıfı yetersiz veya yaşı küçük',
      en: 'A driver has no licence, the wrong class, or is under age',
    },
    impaired: {
      tr: 'Alkol, uyuşturucu veya bilinç bozukluğu şüphesi var',
      en: 'Alcohol, drugs or impairment is suspected',
    },
    uninsured: {
      tr: 'Araçlardan birinin trafik sigortası yok',
      en: 'A vehicle has no traffic insurance',
    },
    publicVehicle: {
      tr: 'Araçlardan biri kamu kurumuna ait',
      en: 'A public body’s vehicle is involved',
    },
    property: {
      tr: 'Kamu malı veya üçüncü kişinin malı zarar gördü',
      en: 'Public or third-party property is damaged',
    },
    oneVehicle: { tr: 'Kazaya tek araç karıştı', en: 'Only one vehicle is involved' },
    threeVehicles: {
      tr: 'Üç veya daha fazla araç varsa kâğıt tutanak doldurmanız gerekir.',
      en: 'Three or more vehicles need the paper form.',
    },
    oneApplies: { tr: 'Evet, biri geçerli', en: 'One of these applies' },
    noneApply: { tr: 'Hiçbiri geçerli değil', en: 'None of these apply' },
  },
  emergency: {
    title: { tr: 'Acil çağrı', en: 'Emergency call' },
    injury: {
      title: { tr: 'Hemen 112’yi arayın', en: 'Call 112 now' },
      text: {
        tr: 'Yaralanmalı kazada tutanağı sürücüler tutamaz. Tehlike yoksa yaralıyı ve araçları yerinden oynatmayın.',
        en: 'Drivers cannot write their own report when someone is injured. Unless there is danger, move neither the injured nor the vehicles.',
      },
    },
    police: {
      title: { tr: 'Polis için 112’yi arayın', en: 'Call 112 for the police' },
      text: {
        tr: 'Bu kazanın tutanağını polis veya jandarma tutmalı. Ekip gelene kadar olay yerinden ayrılmayın.',
        en: 'The police must write the report for this accident. Stay at the scene until they come.',
      },
    },
    whileWaiting: {
      tr: 'Dörtlüleri yakın, reflektörü yerleştirin ve trafikten uzakta bekleyin.',
      en: 'Turn on the hazard lights, set out the triangle and wait away from traffic.',
    },
    call: { tr: '112’yi ara', en: 'Call 112' },
    cannotDial: {
      tr: 'Arama başlatılamadı. Bir telefondan 112’yi tuşlayın.',
      en: 'The call could not be started. Dial 112 on any phone.',
    },
  },
  start: {
    title: { tr: 'Yeni tutanak', en: 'New report' },
    vehicle: { tr: 'Hangi aracı kullanıyordunuz?', en: 'Which vehicle were you driving?' },
    start: { tr: 'Tutanağı başlat', en: 'Start the report' },
    foreign: { tr: 'Yabancı plakayla devam et', en: 'Go on with a foreign plate' },
  },
  scene: {
    district: { tr: 'İlçe', en: 'District' },
    province: { tr: 'İl', en: 'Province' },
    road: { tr: 'Yol', en: 'Road' },
    time: { tr: 'Tarih ve saat', en: 'Date and time' },
    changeTime: { tr: 'Tarih ve saati değiştir', en: 'Change the date and time' },
    address: { tr: 'Kaza yeri', en: 'Place of the accident' },
    addressHint: {
      tr: 'Cadde veya sokak, mahalle, ilçe, il',
      en: 'Street, neighbourhood, district, province',
    },
    coordinates: { tr: 'Koordinatlar', en: 'Coordinates' },
    removeCoordinates: { tr: 'Koordinatları kaldır', en: 'Remove the coordinates' },
    locate: { tr: 'Konumumu kullan', en: 'Use my location' },
    locating: { tr: 'Konum aranıyor', en: 'Finding your location' },
    denied: {
      tr: 'Konum izni verilmedi. Adresi yazın.',
      en: 'Location is not allowed. Type the address.',
    },
    not_found: {
      tr: 'Konum bulunamadı. Adresi yazın.',
      en: 'Your location was not found. Type the address.',
    },
    placeNeeded: {
      tr: 'Adresi yazın veya konumunuzu kullanın.',
      en: 'Type the address or use your location.',
    },
  },
};
