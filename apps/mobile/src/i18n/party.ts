import { bilingual } from './bilingual.ts';

export const PARTY = bilingual(
  {
    details: {
      licence: 'Sürücü belgeniz',
      licenceNoHint: 'Kartın ön yüzünde, 5 numaralı alan',
      licenceDateHint: 'Kartın ön yüzünde, 4a alanı',
      datePattern: 'GG.AA.YYYY',
      otherClasses: 'Diğer sınıflar',
      vehicle: 'Aracınız',
      anotherVehicle: 'Başka bir araç',
      foreignPlate: 'Yabancı plaka',
      notCovered: 'Bu poliçe kaza tarihini kapsamıyor.',
      policy: 'Trafik sigortanız',
    },
    insurer: { choose: 'Şirket seçin', search: 'Şirket ara', other: 'Diğer: adını yazın' },
    circumstances: {
      heading: 'Aracınız o anda ne yapıyordu?',
      hint: 'Uyanların hepsini işaretleyin. Bu bir kusur kabulü değildir.',
      needed: 'En az birini işaretleyin.',
      statement: 'Kendi sözlerinizle',
      statementHint: 'İsteğe bağlı. Yalnızca gördüğünüzü yazın.',
      count: '{{used}} / {{limit}} karakter',
    },
    damageStep: {
      heading: 'Aracınızın neresi hasar gördü?',
      hint: 'Hasarlı bölgelere, sonra ilk darbenin geldiği halkaya dokunun.',
      zones: 'Hasarlı bölgeler',
      zoneNeeded: 'En az bir bölge seçin. Hasar yoksa temas eden yeri seçin.',
      impact: 'İlk darbe noktası',
    },
  },
  {
    details: {
      licence: 'Your driving licence',
      licenceNoHint: 'Field 5 on the front of the card',
      licenceDateHint: 'Field 4a on the front of the card',
      datePattern: 'DD.MM.YYYY',
      otherClasses: 'Other classes',
      vehicle: 'Your vehicle',
      anotherVehicle: 'Another vehicle',
      foreignPlate: 'Foreign plate',
      notCovered: 'This policy did not cover the date of the accident.',
      policy: 'Your traffic insurance',
    },
    insurer: {
      choose: 'Choose the insurer',
      search: 'Search insurers',
      other: 'Other: type the name',
    },
    circumstances: {
      heading: 'What was your vehicle doing?',
      hint: 'Tick all that apply. This is not an admission of fault.',
      needed: 'Tick at least one.',
      statement: 'In your own words',
      statementHint: 'Optional. Write only what you saw.',
      count: '{{used}} of {{limit}} characters',
    },
    damageStep: {
      heading: 'Where is your vehicle damaged?',
      hint: 'Tap the damaged zones, then the ring where the first impact came from.',
      zones: 'Damaged zones',
      zoneNeeded: 'Choose at least one zone. With no damage, choose where the vehicles touched.',
      impact: 'First point of impact',
    },
  },
);
