export default {
  circumstances: {
    heading: { tr: 'Aracınız o anda ne yapıyordu?', en: 'What was your vehicle doing?' },
    hint: {
      tr: 'Uyanların hepsini işaretleyin. Bu bir kusur kabulü değildir.',
      en: 'Tick all that apply. This is not an admission of fault.',
    },
    needed: { tr: 'En az birini işaretleyin.', en: 'Tick at least one.' },
    more: { tr: 'Eklemek istediğiniz var mı?', en: 'Anything else to tick?' },
    group: {
      pace: { tr: 'Durma ve hareket', en: 'Standing and moving' },
      lanes: { tr: 'Şerit ve yön', en: 'Lanes and direction' },
      turns: { tr: 'Dönüş ve kavşak', en: 'Turns and junctions' },
      signs: { tr: 'Işık ve levhalar', en: 'Lights and signs' },
      parking: { tr: 'Park ve çıkışlar', en: 'Parking and exits' },
    },
    groupHint: {
      pace: {
        tr: 'Bekleme, fren, geri gitme, düşen yük',
        en: 'Waiting, braking, reversing, a fallen load',
      },
      lanes: {
        tr: 'Düz gitme, şerit değiştirme, geçme, ters yön',
        en: 'Going straight, changing lanes, overtaking, one-way',
      },
      turns: {
        tr: 'Sağa, sola, U dönüşü, sinyal, dönel kavşak',
        en: 'Right, left, U-turn, signalling, roundabout',
      },
      signs: {
        tr: 'Trafik ışığı, dur, yol ver, görevli',
        en: 'Traffic light, stop, give way, an officer',
      },
      parking: { tr: 'Park yasağı, kapı, özel mülk', en: 'Parking bans, a door, private ground' },
    },
    statement: { tr: 'Beyanınız', en: 'Your statement' },
    statementHint: {
      tr: 'İsterseniz kendi sözlerinizi ekleyin. Yalnızca gördüğünüzü yazın.',
      en: 'Add your own words if you wish. Write only what you saw.',
    },
    drafted: {
      tr: 'Seçtiğiniz resme ve yanıtınıza göre yazıldı. Bir işareti kaldırırsanız cümlesi de silinir.',
      en: 'Drafted from your picture and answer. Remove a tick, and its sentence goes too.',
    },
    count: { tr: '{{used}} / {{limit}} karakter', en: '{{used}} of {{limit}} characters' },
    speed: { tr: 'Hız ve fren izi', en: 'Speed and brake marks' },
  },
  witness: {
    title: { tr: 'Görgü tanıkları', en: 'Witnesses' },
    numbered: { tr: 'Tanık {{number}}', en: 'Witness {{number}}' },
    name: { tr: 'Tanığın adı soyadı', en: 'Witness’s name' },
    phone: { tr: 'Tanığın telefonu', en: 'Witness’s phone' },
    address: { tr: 'Tanığın adresi', en: 'Witness’s address' },
    add: { tr: 'Tanık ekle', en: 'Add a witness' },
    removed: { tr: 'Tanık kaldırıldı', en: 'Witness removed' },
    undo: { tr: 'Geri al', en: 'Undo' },
  },
};
