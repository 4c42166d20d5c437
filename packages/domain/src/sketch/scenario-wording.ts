import type { ScenarioCar, ScenarioChoice, ScenarioId } from '../report/placement.ts';
import type { Bilingual, Language } from '../wording.ts';

interface CarWording {
  /** Answers "Which car was yours?". */
  name: Bilingual;
  /** Says what the driver was doing and that the vehicles touched, never who was at fault. */
  statement: Bilingual;
}

type ScenarioWording = { title: Bilingual } & Record<ScenarioCar, CarWording>;

// `{usual|mirrored}` gives the words for each way round.
const WORDING: Record<ScenarioId, ScenarioWording> = {
  rear_end: {
    title: { tr: 'Arkadan çarpma', en: 'Rear-end' },
    first: {
      name: { tr: 'Arkadaki araç', en: 'The car behind' },
      statement: {
        tr: 'Şeridimde ilerliyordum. Aracımın önü, öndeki aracın arkasına temas etti.',
        en: 'I was driving in my lane. The front of my vehicle touched the rear of the one ahead.',
      },
    },
    second: {
      name: { tr: 'Öndeki araç', en: 'The car in front' },
      statement: {
        tr: 'Şeridimde bekliyordum. Arkamdaki araç, aracımın arkasına temas etti.',
        en: 'I was waiting in my lane. The vehicle behind touched the rear of mine.',
      },
    },
  },
  parked_car: {
    title: { tr: 'Park hâlindeki araca çarpma', en: 'Parked car hit' },
    first: {
      name: { tr: 'Yoldan geçen araç', en: 'The passing car' },
      statement: {
        tr: 'Yolda ilerliyordum. Aracım, {sağda|solda} park hâlindeki araca temas etti.',
        en: 'I was driving along the road. My vehicle touched one parked on the {right|left}.',
      },
    },
    second: {
      name: { tr: 'Park hâlindeki araç', en: 'The parked car' },
      statement: {
        tr: 'Aracım yolun {sağında|solunda} park hâlindeydi. Yoldan geçen araç, aracıma temas etti.',
        en: 'My vehicle was parked on the {right|left} of the road. A passing vehicle touched it.',
      },
    },
  },
  reversing: {
    title: { tr: 'Geri giderken', en: 'Reversing' },
    first: {
      name: { tr: 'Geri giden araç', en: 'The reversing car' },
      statement: {
        tr: 'Geri gidiyordum. Aracımın arkası, arkadaki aracın önüne temas etti.',
        en: 'I was reversing. The rear of my vehicle touched the front of the one behind.',
      },
    },
    second: {
      name: { tr: 'Arkada duran araç', en: 'The car standing behind' },
      statement: {
        tr: 'Şeridimde bekliyordum. Öndeki araç geri gelirken aracımın önüne temas etti.',
        en: 'I was waiting in my lane. The vehicle ahead reversed and touched the front of mine.',
      },
    },
  },
  lane_change: {
    title: { tr: 'Şerit değiştirirken', en: 'Lane change' },
    first: {
      name: { tr: 'Şerit değiştiren araç', en: 'The car changing lanes' },
      statement: {
        tr: '{Sağ|Sol} şeride geçiyordum. Aracım, o şeritte giden araçla temas etti.',
        en: 'I was moving into the lane on my {right|left}. My vehicle and one in that lane touched.',
      },
    },
    second: {
      name: { tr: 'Şeridinde giden araç', en: 'The car keeping its lane' },
      statement: {
        tr: 'Şeridimde düz gidiyordum. {Solumdaki|Sağımdaki} araç şerit değiştirirken araçlar temas etti.',
        en: 'I was driving straight in my lane. The vehicles touched as the one on my {left|right} changed lanes.',
      },
    },
  },
  leaving_parking: {
    title: { tr: 'Park yerinden çıkarken', en: 'Leaving a parking place' },
    first: {
      name: { tr: 'Park yerinden çıkan araç', en: 'The car pulling out' },
      statement: {
        tr: 'Yolun {sağındaki|solundaki} park yerinden çıkıyordum. Aracım, yoldan geçen araçla temas etti.',
        en: 'I was leaving a parking place on the {right|left} of the road. My vehicle and a passing one touched.',
      },
    },
    second: {
      name: { tr: 'Yoldan geçen araç', en: 'The passing car' },
      statement: {
        tr: 'Şeridimde düz gidiyordum. {Sağdaki|Soldaki} araç park yerinden çıkarken araçlar temas etti.',
        en: 'I was driving straight in my lane. The vehicles touched as the other left a parking place on my {right|left}.',
      },
    },
  },
  car_park: {
    title: { tr: 'Otoparkta geri çıkarken', en: 'Backing out in a car park' },
    first: {
      name: { tr: 'Geri çıkan araç', en: 'The car backing out' },
      statement: {
        tr: 'Otoparkta park yerinden geri çıkıyordum. Aracım, arkamdan geçen araçla temas etti.',
        en: 'I was reversing out of a bay in a car park. My vehicle and one passing behind it touched.',
      },
    },
    second: {
      name: { tr: 'Arkasından geçen araç', en: 'The passing car' },
      statement: {
        tr: 'Otoparkta düz gidiyordum. {Sağdaki|Soldaki} araç park yerinden geri çıkarken araçlar temas etti.',
        en: 'I was driving straight through a car park. The vehicles touched as the other reversed out of a bay on my {right|left}.',
      },
    },
  },
  door_opened: {
    title: { tr: 'Kapı açılırken', en: 'Door opened' },
    first: {
      name: { tr: 'Kapısı açılan araç', en: 'The car with the open door' },
      statement: {
        tr: 'Aracım park hâlindeydi. {Sol|Sağ} kapı açıldığında yoldan geçen araçla kapı temas etti.',
        en: 'My vehicle was parked. As its {left|right} door opened, the door and a passing vehicle touched.',
      },
    },
    second: {
      name: { tr: 'Yoldan geçen araç', en: 'The passing car' },
      statement: {
        tr: 'Şeridimde düz gidiyordum. {Sağda|Solda} duran aracın kapısı açıldığında aracımla kapı temas etti.',
        en: 'I was driving straight in my lane. A door of a vehicle on my {right|left} opened, and my vehicle and the door touched.',
      },
    },
  },
  junction: {
    title: { tr: 'Kavşakta', en: 'At a junction' },
    first: {
      name: { tr: 'Önü temas eden araç', en: 'The car touched at the front' },
      statement: {
        tr: 'Kavşaktan düz geçiyordum. Aracım, {sağımdan|solumdan} gelen araçla temas etti.',
        en: 'I was going straight across the junction. My vehicle and one coming from my {right|left} touched.',
      },
    },
    second: {
      name: { tr: 'Yanı temas eden araç', en: 'The car touched on the side' },
      statement: {
        tr: 'Kavşaktan düz geçiyordum. Aracım, {solumdan|sağımdan} gelen araçla temas etti.',
        en: 'I was going straight across the junction. My vehicle and one coming from my {left|right} touched.',
      },
    },
  },
  left_turn: {
    title: { tr: 'Sola dönerken', en: 'Left turn across traffic' },
    first: {
      name: { tr: 'Sola dönen araç', en: 'The car turning left' },
      statement: {
        tr: 'Kavşakta sola dönüyordum. Aracım, karşıdan gelen araçla temas etti.',
        en: 'I was turning left at the junction. My vehicle and an oncoming one touched.',
      },
    },
    second: {
      name: { tr: 'Karşıdan düz gelen araç', en: 'The car going straight' },
      statement: {
        tr: 'Kavşaktan düz geçiyordum. Karşıdan gelen araç sola dönerken araçlar temas etti.',
        en: 'I was going straight across the junction. The vehicles touched as the oncoming one turned left.',
      },
    },
  },
  roundabout: {
    title: { tr: 'Dönel kavşakta', en: 'At a roundabout' },
    first: {
      name: { tr: 'Kavşağa giren araç', en: 'The car entering' },
      statement: {
        tr: 'Dönel kavşağa giriyordum. Aracım, kavşağın içindeki araçla temas etti.',
        en: 'I was entering the roundabout. My vehicle and one already in it touched.',
      },
    },
    second: {
      name: { tr: 'Kavşağın içindeki araç', en: 'The car in the roundabout' },
      statement: {
        tr: 'Dönel kavşakta seyrediyordum. Diğer araç kavşağa girerken araçlar temas etti.',
        en: 'I was circulating in the roundabout. The vehicles touched as the other entered it.',
      },
    },
  },
  overtaking: {
    title: { tr: 'Öndeki aracı geçerken', en: 'Overtaking' },
    first: {
      name: { tr: 'Geçen araç', en: 'The overtaking car' },
      statement: {
        tr: 'Öndeki aracı {solundan|sağından} geçiyordum. Geçiş sırasında araçlar temas etti.',
        en: 'I was overtaking the vehicle ahead on its {left|right}. The vehicles touched as I passed.',
      },
    },
    second: {
      name: { tr: 'Geçilen araç', en: 'The car being overtaken' },
      statement: {
        tr: 'Şeridimde düz gidiyordum. Diğer araç {solumdan|sağımdan} geçerken araçlar temas etti.',
        en: 'I was driving straight in my lane. The vehicles touched as the other overtook on my {left|right}.',
      },
    },
  },
  merging: {
    title: { tr: 'Yan yoldan katılırken', en: 'Merging from a side road' },
    first: {
      name: { tr: 'Yola katılan araç', en: 'The car joining the road' },
      statement: {
        tr: '{Sağa|Sola} dönerek yola katılıyordum. Aracım, {solumdan|sağımdan} gelen araçla temas etti.',
        en: 'I was turning {right|left} to join the road. My vehicle and one coming from my {left|right} touched.',
      },
    },
    second: {
      name: { tr: 'Düz giden araç', en: 'The car going straight' },
      statement: {
        tr: 'Şeridimde düz gidiyordum. Diğer araç {sağdaki|soldaki} yoldan katılırken araçlar temas etti.',
        en: 'I was driving straight in my lane. The vehicles touched as the other joined from a road on my {right|left}.',
      },
    },
  },
  oncoming: {
    title: { tr: 'Karşıdan gelenle sürtme', en: 'Oncoming scrape' },
    first: {
      name: { tr: 'Orta çizgiyi geçen araç', en: 'The car over the centre line' },
      statement: {
        tr: 'Aracım kısmen karşı şeritteydi. Karşıdan gelen araçla yandan temas etti.',
        en: 'My vehicle was partly in the opposite lane. It and an oncoming vehicle touched side to side.',
      },
    },
    second: {
      name: { tr: 'Şeridinde giden araç', en: 'The car keeping its lane' },
      statement: {
        tr: 'Şeridimde düz gidiyordum. Aracım, karşıdan gelen araçla yandan temas etti.',
        en: 'I was driving straight in my lane. My vehicle and an oncoming one touched side to side.',
      },
    },
  },
};

export function scenarioTitle(id: ScenarioId, language: Language): string {
  return WORDING[id].title[language];
}

export function scenarioCarName(
  { id, car }: Pick<ScenarioChoice, 'id' | 'car'>,
  language: Language,
): string {
  return WORDING[id][car].name[language];
}

export function scenarioStatement(
  { id, car, mirrored }: ScenarioChoice,
  language: Language,
): string {
  return WORDING[id][car].statement[language].replace(/\{(.+?)\|(.+?)\}/g, mirrored ? '$2' : '$1');
}
