export default {
  safety: {
    injured: { tr: 'Yaralanan var mı?', en: 'Was anyone injured?' },
    injuredHint: {
      tr: 'Yolcuları ve yayaları da düşünün. Hafif bir ağrı bile yaralanma sayılır.',
      en: 'Think of passengers and pedestrians too. Even slight pain counts.',
    },
    injuredYes: { tr: 'Evet, yaralı var', en: 'Yes, someone is injured' },
    injuredNo: { tr: 'Hayır, kimse yaralanmadı', en: 'No, nobody is injured' },
    police: { tr: 'Bu durumlardan biri var mı?', en: 'Do any of these apply?' },
    policeHint: {
      tr: 'Varsa dokunun; ne yapmanız gerektiğini gösterelim.',
      en: 'If one does, tap it to see what to do.',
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
    noneApply: { tr: 'Hayır, hiçbiri yok', en: 'None of these apply' },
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
    plateHint: {
      tr: 'Boş bırakıp sonra ruhsatı da okutabilirsiniz.',
      en: 'Or leave it, and scan the registration certificate later.',
    },
  },
  scene: {
    district: { tr: 'İlçe', en: 'District' },
    province: { tr: 'İl', en: 'Province' },
    road: { tr: 'Yol', en: 'Road' },
    time: { tr: 'Tarih ve saat', en: 'Date and time' },
    changeTime: { tr: 'Tarih ve saati değiştir', en: 'Change the date and time' },
    address: { tr: 'Kaza yeri', en: 'Place of the accident' },
    addressHint: {
      tr: 'Önce cadde veya sokak, sonra mahalle',
      en: 'The street first, then the neighbourhood',
    },
    coordinates: { tr: 'Koordinatlar', en: 'Coordinates' },
    removeCoordinates: { tr: 'Konumu kaldır', en: 'Remove the location' },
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
    located: { tr: 'Konumunuz eklendi', en: 'Your location is attached' },
    approximate: {
      tr: 'Telefon yalnızca yaklaşık konum veriyor; sokak yanlış çıkabilir. Adresi yazın.',
      en: 'The phone gives only a rough position, which may be the wrong street. Type the address.',
    },
  },
};
