export default {
  sketch: {
    heading: {
      tr: 'Aracınız ({{role}}) çarpışma anında neredeydi?',
      en: 'Where was your car ({{role}}) at the impact?',
    },
    hint: {
      tr: 'Aracı sürükleyin, yanındaki tutamaçla döndürün.',
      en: 'Drag the car, and turn it by the knob beside it.',
    },
    notPlaced: {
      tr: 'Aracınız, siz yerini değiştirince krokiye girer.',
      en: 'Your car becomes part of the sketch once you move it.',
    },
    placeAgain: {
      tr: 'Aracınız başka bir yol tipine yerleştirilmişti. Bu yolda yeniden yerleştirin.',
      en: 'Your car was placed on another kind of road. Place it again on this one.',
    },
    road: { tr: 'Yol tipi', en: 'Kind of road' },
    direction: { tr: 'Yol nasıldı?', en: 'Which way does the road run?' },
    noDirection: { tr: 'Belirtilmedi', en: 'Not stated' },
    roadByA: {
      tr: 'Yol tipini sürücü A seçer: {{layout}}.',
      en: 'Driver A chooses the kind of road: {{layout}}.',
    },
    position: {
      tr: 'Soldan yüzde {{across}}, üstten yüzde {{down}}, yön {{heading}} derece',
      en: '{{across}}% from the left, {{down}}% from the top, heading {{heading}} degrees',
    },
    move: {
      left: { tr: 'Sola kaydır', en: 'Move left' },
      right: { tr: 'Sağa kaydır', en: 'Move right' },
      up: { tr: 'Yukarı kaydır', en: 'Move up' },
      down: { tr: 'Aşağı kaydır', en: 'Move down' },
      turnLeft: { tr: 'Sola döndür', en: 'Turn left' },
      turnRight: { tr: 'Sağa döndür', en: 'Turn right' },
    },
    legend: {
      tr: 'Ok gidiş yönünü, yıldız çarpışma noktasını gösterir. P: park, R: geri gidiş. Işık ve levhalar, üzerinde harfi bulunan sürücünün beyanına göredir.',
      en: 'An arrow is the direction of travel, and the star the impact. P: parking, R: moving back, Duruyor: standing. A light or sign is as stated by the driver whose letter it bears.',
    },
    absent: {
      tr: '{{role}} aracı krokiye yerleştirilmedi.',
      en: 'Car {{role}} has not been placed on the sketch.',
    },
  },
  layout: {
    straight: { tr: 'Düz yol', en: 'Straight road' },
    wide_road: { tr: 'Çok şeritli yol', en: 'Multi-lane road' },
    junction: { tr: 'Dört yol kavşağı', en: 'Junction' },
    wide_junction: { tr: 'Çok şeritli kavşak', en: 'Multi-lane junction' },
    t_junction: { tr: 'T kavşak', en: 'T-junction' },
    roundabout: { tr: 'Dönel kavşak', en: 'Roundabout' },
    wide_roundabout: { tr: 'İki şeritli dönel kavşak', en: 'Two-lane roundabout' },
    driveway: { tr: 'Özel mülk çıkışı', en: 'Private exit' },
    car_park: { tr: 'Otopark', en: 'Car park' },
  },
  damageStep: {
    heading: { tr: 'Aracınızın neresi hasar gördü?', en: 'Where is your vehicle damaged?' },
    hint: {
      tr: 'Hasarlı bölgelere, sonra ilk darbenin geldiği halkaya dokunun.',
      en: 'Tap the damaged zones, then the ring where the first impact came from.',
    },
    byName: { tr: 'Listeden seç', en: 'Choose from a list' },
    noneMarked: { tr: 'Henüz bölge seçilmedi', en: 'Nothing marked yet' },
    marked: {
      tr: 'Hasar: {{zones}}. İlk darbe: {{point}}.',
      en: 'Damage: {{zones}}. First impact: {{point}}.',
    },
    zones: { tr: 'Hasarlı bölgeler', en: 'Damaged zones' },
    zoneNeeded: {
      tr: 'En az bir bölge seçin. Hasar yoksa temas eden yeri seçin.',
      en: 'Choose at least one zone. With no damage, choose where the vehicles touched.',
    },
    impact: { tr: 'İlk darbe noktası', en: 'First point of impact' },
  },
};
