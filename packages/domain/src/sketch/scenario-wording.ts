import type { Language } from '../account/account.ts';
import type { ScenarioCar, ScenarioChoice, ScenarioId } from '../report/placement.ts';

interface CarWording {
  /** Answers "Which car was yours?". */
  name: string;
  /** Says what the driver was doing and that the vehicles touched, never who was at fault. */
  statement: string;
}

type ScenarioWording = { title: string } & Record<ScenarioCar, CarWording>;

// `{usual|mirrored}` gives the words for each way round.
const WORDING: Record<Language, Record<ScenarioId, ScenarioWording>> = {
  tr: {
    rear_end: {
      title: 'Arkadan çarpma',
      first: {
        name: 'Arkadaki araç',
        statement: 'Şeridimde ilerliyordum. Aracımın önü, öndeki aracın arkasına temas etti.',
      },
      second: {
        name: 'Öndeki araç',
        statement: 'Şeridimde bekliyordum. Arkamdaki araç, aracımın arkasına temas etti.',
      },
    },
    parked_car: {
      title: 'Park hâlindeki araca çarpma',
      first: {
        name: 'Yoldan geçen araç',
        statement: 'Yolda ilerliyordum. Aracım, {sağda|solda} park hâlindeki araca temas etti.',
      },
      second: {
        name: 'Park hâlindeki araç',
        statement:
          'Aracım yolun {sağında|solunda} park hâlindeydi. Yoldan geçen araç, aracıma temas etti.',
      },
    },
    reversing: {
      title: 'Geri giderken',
      first: {
        name: 'Geri giden araç',
        statement: 'Geri gidiyordum. Aracımın arkası, arkadaki aracın önüne temas etti.',
      },
      second: {
        name: 'Arkada duran araç',
        statement: 'Şeridimde bekliyordum. Öndeki araç geri gelirken aracımın önüne temas etti.',
      },
    },
    lane_change: {
      title: 'Şerit değiştirirken',
      first: {
        name: 'Şerit değiştiren araç',
        statement: '{Sağ|Sol} şeride geçiyordum. Aracım, o şeritte giden araçla temas etti.',
      },
      second: {
        name: 'Şeridinde giden araç',
        statement:
          'Şeridimde düz gidiyordum. {Solumdaki|Sağımdaki} araç şerit değiştirirken araçlar temas etti.',
      },
    },
    leaving_parking: {
      title: 'Park yerinden çıkarken',
      first: {
        name: 'Park yerinden çıkan araç',
        statement:
          'Yolun {sağındaki|solundaki} park yerinden çıkıyordum. Aracım, yoldan geçen araçla temas etti.',
      },
      second: {
        name: 'Yoldan geçen araç',
        statement:
          'Şeridimde düz gidiyordum. {Sağdaki|Soldaki} araç park yerinden çıkarken araçlar temas etti.',
      },
    },
    car_park: {
      title: 'Otoparkta geri çıkarken',
      first: {
        name: 'Geri çıkan araç',
        statement:
          'Otoparkta park yerinden geri çıkıyordum. Aracım, arkamdan geçen araçla temas etti.',
      },
      second: {
        name: 'Arkasından geçen araç',
        statement:
          'Otoparkta düz gidiyordum. {Sağdaki|Soldaki} araç park yerinden geri çıkarken araçlar temas etti.',
      },
    },
    door_opened: {
      title: 'Kapı açılırken',
      first: {
        name: 'Kapısı açılan araç',
        statement:
          'Aracım park hâlindeydi. {Sol|Sağ} kapı açıldığında yoldan geçen araçla kapı temas etti.',
      },
      second: {
        name: 'Yoldan geçen araç',
        statement:
          'Şeridimde düz gidiyordum. {Sağda|Solda} duran aracın kapısı açıldığında aracımla kapı temas etti.',
      },
    },
    junction: {
      title: 'Kavşakta',
      first: {
        name: 'Önü temas eden araç',
        statement: 'Kavşaktan düz geçiyordum. Aracım, {sağımdan|solumdan} gelen araçla temas etti.',
      },
      second: {
        name: 'Yanı temas eden araç',
        statement: 'Kavşaktan düz geçiyordum. Aracım, {solumdan|sağımdan} gelen araçla temas etti.',
      },
    },
    left_turn: {
      title: 'Sola dönerken',
      first: {
        name: 'Sola dönen araç',
        statement: 'Kavşakta sola dönüyordum. Aracım, karşıdan gelen araçla temas etti.',
      },
      second: {
        name: 'Karşıdan düz gelen araç',
        statement:
          'Kavşaktan düz geçiyordum. Karşıdan gelen araç sola dönerken araçlar temas etti.',
      },
    },
    roundabout: {
      title: 'Dönel kavşakta',
      first: {
        name: 'Kavşağa giren araç',
        statement: 'Dönel kavşağa giriyordum. Aracım, kavşağın içindeki araçla temas etti.',
      },
      second: {
        name: 'Kavşağın içindeki araç',
        statement: 'Dönel kavşakta seyrediyordum. Diğer araç kavşağa girerken araçlar temas etti.',
      },
    },
    overtaking: {
      title: 'Öndeki aracı geçerken',
      first: {
        name: 'Geçen araç',
        statement:
          'Öndeki aracı {solundan|sağından} geçiyordum. Geçiş sırasında araçlar temas etti.',
      },
      second: {
        name: 'Geçilen araç',
        statement:
          'Şeridimde düz gidiyordum. Diğer araç {solumdan|sağımdan} geçerken araçlar temas etti.',
      },
    },
    merging: {
      title: 'Yan yoldan katılırken',
      first: {
        name: 'Yola katılan araç',
        statement:
          '{Sağa|Sola} dönerek yola katılıyordum. Aracım, {solumdan|sağımdan} gelen araçla temas etti.',
      },
      second: {
        name: 'Düz giden araç',
        statement:
          'Şeridimde düz gidiyordum. Diğer araç {sağdaki|soldaki} yoldan katılırken araçlar temas etti.',
      },
    },
    oncoming: {
      title: 'Karşıdan gelenle sürtme',
      first: {
        name: 'Orta çizgiyi geçen araç',
        statement: 'Aracım kısmen karşı şeritteydi. Karşıdan gelen araçla yandan temas etti.',
      },
      second: {
        name: 'Şeridinde giden araç',
        statement: 'Şeridimde düz gidiyordum. Aracım, karşıdan gelen araçla yandan temas etti.',
      },
    },
  },
  en: {
    rear_end: {
      title: 'Rear-end',
      first: {
        name: 'The car behind',
        statement:
          'I was driving in my lane. The front of my vehicle touched the rear of the one ahead.',
      },
      second: {
        name: 'The car in front',
        statement: 'I was waiting in my lane. The vehicle behind touched the rear of mine.',
      },
    },
    parked_car: {
      title: 'Parked car hit',
      first: {
        name: 'The passing car',
        statement:
          'I was driving along the road. My vehicle touched one parked on the {right|left}.',
      },
      second: {
        name: 'The parked car',
        statement:
          'My vehicle was parked on the {right|left} of the road. A passing vehicle touched it.',
      },
    },
    reversing: {
      title: 'Reversing',
      first: {
        name: 'The reversing car',
        statement: 'I was reversing. The rear of my vehicle touched the front of the one behind.',
      },
      second: {
        name: 'The car standing behind',
        statement:
          'I was waiting in my lane. The vehicle ahead reversed and touched the front of mine.',
      },
    },
    lane_change: {
      title: 'Lane change',
      first: {
        name: 'The car changing lanes',
        statement:
          'I was moving into the lane on my {right|left}. My vehicle and one in that lane touched.',
      },
      second: {
        name: 'The car keeping its lane',
        statement:
          'I was driving straight in my lane. The vehicles touched as the one on my {left|right} changed lanes.',
      },
    },
    leaving_parking: {
      title: 'Leaving a parking place',
      first: {
        name: 'The car pulling out',
        statement:
          'I was leaving a parking place on the {right|left} of the road. My vehicle and a passing one touched.',
      },
      second: {
        name: 'The passing car',
        statement:
          'I was driving straight in my lane. The vehicles touched as the other left a parking place on my {right|left}.',
      },
    },
    car_park: {
      title: 'Backing out in a car park',
      first: {
        name: 'The car backing out',
        statement:
          'I was reversing out of a bay in a car park. My vehicle and one passing behind it touched.',
      },
      second: {
        name: 'The passing car',
        statement:
          'I was driving straight through a car park. The vehicles touched as the other reversed out of a bay on my {right|left}.',
      },
    },
    door_opened: {
      title: 'Door opened',
      first: {
        name: 'The car with the open door',
        statement:
          'My vehicle was parked. As its {left|right} door opened, the door and a passing vehicle touched.',
      },
      second: {
        name: 'The passing car',
        statement:
          'I was driving straight in my lane. A door of a vehicle on my {right|left} opened, and my vehicle and the door touched.',
      },
    },
    junction: {
      title: 'At a junction',
      first: {
        name: 'The car touched at the front',
        statement:
          'I was going straight across the junction. My vehicle and one coming from my {right|left} touched.',
      },
      second: {
        name: 'The car touched on the side',
        statement:
          'I was going straight across the junction. My vehicle and one coming from my {left|right} touched.',
      },
    },
    left_turn: {
      title: 'Left turn across traffic',
      first: {
        name: 'The car turning left',
        statement: 'I was turning left at the junction. My vehicle and an oncoming one touched.',
      },
      second: {
        name: 'The car going straight',
        statement:
          'I was going straight across the junction. The vehicles touched as the oncoming one turned left.',
      },
    },
    roundabout: {
      title: 'At a roundabout',
      first: {
        name: 'The car entering',
        statement: 'I was entering the roundabout. My vehicle and one already in it touched.',
      },
      second: {
        name: 'The car in the roundabout',
        statement:
          'I was circulating in the roundabout. The vehicles touched as the other entered it.',
      },
    },
    overtaking: {
      title: 'Overtaking',
      first: {
        name: 'The overtaking car',
        statement:
          'I was overtaking the vehicle ahead on its {left|right}. The vehicles touched as I passed.',
      },
      second: {
        name: 'The car being overtaken',
        statement:
          'I was driving straight in my lane. The vehicles touched as the other overtook on my {left|right}.',
      },
    },
    merging: {
      title: 'Merging from a side road',
      first: {
        name: 'The car joining the road',
        statement:
          'I was turning {right|left} to join the road. My vehicle and one coming from my {left|right} touched.',
      },
      second: {
        name: 'The car going straight',
        statement:
          'I was driving straight in my lane. The vehicles touched as the other joined from a road on my {right|left}.',
      },
    },
    oncoming: {
      title: 'Oncoming scrape',
      first: {
        name: 'The car over the centre line',
        statement:
          'My vehicle was partly in the opposite lane. It and an oncoming vehicle touched side to side.',
      },
      second: {
        name: 'The car keeping its lane',
        statement:
          'I was driving straight in my lane. My vehicle and an oncoming one touched side to side.',
      },
    },
  },
};

export function scenarioTitle(id: ScenarioId, language: Language): string {
  return WORDING[language][id].title;
}

export function scenarioCarName(
  { id, car }: Pick<ScenarioChoice, 'id' | 'car'>,
  language: Language,
): string {
  return WORDING[language][id][car].name;
}

export function scenarioStatement(
  { id, car, mirrored }: ScenarioChoice,
  language: Language,
): string {
  return WORDING[language][id][car].statement.replace(/\{(.+?)\|(.+?)\}/g, mirrored ? '$2' : '$1');
}
