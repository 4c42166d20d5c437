import type { ScenarioCar, ScenarioChoice, ScenarioId } from '../report/placement.ts';
import type { Bilingual, Language } from '../wording.ts';

interface CarWording {
  /** Answers "Which car was yours?". */
  name: Bilingual;
  /** Says no more of the driver than the picture's ticks do, and never who was at fault. */
  sentence: Bilingual;
}

type ScenarioWording = { title: Bilingual } & Record<ScenarioCar, CarWording>;

// `{usual|mirrored}` gives the words for each way round.
const WORDING: Record<ScenarioId, ScenarioWording> = {
  rear_end: {
    title: { tr: 'Arkadan çarpma', en: 'Rear-end' },
    first: {
      name: { tr: 'Arkadaki araç', en: 'The vehicle behind' },
      sentence: {
        tr: 'Aynı şeritte önümdeki araca arkadan çarptım.',
        en: 'I ran into the rear of the vehicle ahead in my lane.',
      },
    },
    second: {
      name: { tr: 'Öndeki araç', en: 'The vehicle in front' },
      sentence: {
        tr: 'Diğer araç, aracıma arkadan çarptı.',
        en: 'The other vehicle ran into the rear of mine.',
      },
    },
  },
  parked_car: {
    title: { tr: 'Park hâlindeki araca çarpma', en: 'Parked vehicle hit' },
    first: {
      name: { tr: 'Yoldan geçen araç', en: 'The passing vehicle' },
      sentence: {
        tr: 'Yolun {sağında|solunda} park hâlinde olan araca çarptım.',
        en: 'I hit a vehicle parked on the {right|left} of the road.',
      },
    },
    second: {
      name: { tr: 'Park hâlindeki araç', en: 'The parked vehicle' },
      sentence: {
        tr: 'Diğer araç, yolun {sağında|solunda} park hâlinde olan aracıma çarptı.',
        en: 'The other vehicle hit mine, which was parked on the {right|left} of the road.',
      },
    },
  },
  reversing: {
    title: { tr: 'Geri giderken veya kayarken', en: 'Reversing or rolling back' },
    first: {
      name: { tr: 'Geri giden araç', en: 'The vehicle moving back' },
      sentence: {
        tr: 'Aracımın arkası, arkamdaki aracın önüne çarptı.',
        en: 'The rear of my vehicle hit the front of the one behind.',
      },
    },
    second: {
      name: { tr: 'Arkadaki araç', en: 'The vehicle behind' },
      sentence: {
        tr: 'Önümdeki araç geri gelerek aracımın önüne çarptı.',
        en: 'The vehicle ahead moved back and hit the front of mine.',
      },
    },
  },
  lane_change: {
    title: { tr: 'Şerit değiştirirken', en: 'Lane change' },
    first: {
      name: { tr: 'Şerit değiştiren araç', en: 'The vehicle changing lanes' },
      sentence: {
        tr: '{Sağımdaki|Solumdaki} şeride geçerken o şeritte giden araçla çarpıştık.',
        en: 'As I moved into the lane on my {right|left}, my vehicle and one in that lane collided.',
      },
    },
    second: {
      name: { tr: 'Şeridinde giden araç', en: 'The vehicle keeping its lane' },
      sentence: {
        tr: 'Şeridimde düz giderken {solumdan|sağımdan} şerit değiştiren araçla çarpıştık.',
        en: 'As I drove straight in my lane, my vehicle and one changing lanes from my {left|right} collided.',
      },
    },
  },
  leaving_parking: {
    title: { tr: 'Park yerinden çıkarken', en: 'Leaving a parking place' },
    first: {
      name: { tr: 'Park yerinden çıkan araç', en: 'The vehicle pulling out' },
      sentence: {
        tr: 'Yolun {sağındaki|solundaki} park yerinden çıkarken yoldan geçen araçla çarpıştık.',
        en: 'As I left a parking place on the {right|left} of the road, my vehicle and a passing one collided.',
      },
    },
    second: {
      name: { tr: 'Yoldan geçen araç', en: 'The passing vehicle' },
      sentence: {
        tr: 'Şeridimde düz giderken {sağdaki|soldaki} park yerinden çıkan araçla çarpıştık.',
        en: 'As I drove straight in my lane, my vehicle and one leaving a parking place on my {right|left} collided.',
      },
    },
  },
  car_park: {
    title: { tr: 'Otoparkta geri çıkarken', en: 'Backing out in a car park' },
    first: {
      name: { tr: 'Geri çıkan araç', en: 'The vehicle backing out' },
      sentence: {
        tr: 'Otoparkta park yerinden geri çıkarken arkamdan geçen araçla çarpıştık.',
        en: 'As I reversed out of a bay in a car park, my vehicle and one passing behind it collided.',
      },
    },
    second: {
      name: { tr: 'Arkasından geçen araç', en: 'The passing vehicle' },
      sentence: {
        tr: 'Otoparkta düz giderken {sağdaki|soldaki} park yerinden geri çıkan araçla çarpıştık.',
        en: 'As I drove straight through a car park, my vehicle and one reversing out of a bay on my {right|left} collided.',
      },
    },
  },
  door_opened: {
    title: { tr: 'Kapı açılırken', en: 'Door opened' },
    first: {
      name: { tr: 'Kapısı açılan araç', en: 'The vehicle with the open door' },
      sentence: {
        tr: 'Park hâlindeki aracımın {sol|sağ} kapısı açılırken yoldan geçen araç kapıya çarptı.',
        en: 'As the {left|right} door of my parked vehicle opened, a passing vehicle struck it.',
      },
    },
    second: {
      name: { tr: 'Yoldan geçen araç', en: 'The passing vehicle' },
      sentence: {
        tr: 'Şeridimde düz giderken {sağda|solda} duran aracın kapısı açıldı ve aracım kapıya çarptı.',
        en: 'As I drove straight in my lane, a door of a vehicle on my {right|left} opened, and my vehicle struck it.',
      },
    },
  },
  private_exit: {
    title: { tr: 'Garajdan veya benzinlikten çıkarken', en: 'Out of a drive or petrol station' },
    first: {
      name: { tr: 'Yola çıkan araç', en: 'The vehicle coming out' },
      sentence: {
        tr: 'Özel mülkten yola çıkarken yoldan geçen araçla çarpıştık.',
        en: 'As I came out of private ground, my vehicle and a passing one collided.',
      },
    },
    second: {
      name: { tr: 'Yoldan geçen araç', en: 'The passing vehicle' },
      sentence: {
        tr: 'Şeridimde düz giderken özel mülkten yola çıkan araçla çarpıştık.',
        en: 'As I drove straight in my lane, my vehicle and one coming out of private ground collided.',
      },
    },
  },
  junction: {
    title: { tr: 'Kavşakta', en: 'At a junction' },
    first: {
      name: { tr: 'Önden hasar alan araç', en: 'The vehicle damaged at the front' },
      sentence: {
        tr: 'Kavşaktan düz geçerken {sağımdan|solumdan} gelen araçla çarpıştık.',
        en: 'As I went straight across the junction, my vehicle and one coming from my {right|left} collided.',
      },
    },
    second: {
      name: { tr: 'Yandan hasar alan araç', en: 'The vehicle damaged on the side' },
      sentence: {
        tr: 'Kavşaktan düz geçerken {solumdan|sağımdan} gelen araçla çarpıştık.',
        en: 'As I went straight across the junction, my vehicle and one coming from my {left|right} collided.',
      },
    },
  },
  left_turn: {
    title: { tr: 'Sola dönerken', en: 'Left turn across traffic' },
    first: {
      name: { tr: 'Sola dönen araç', en: 'The vehicle turning left' },
      sentence: {
        tr: 'Kavşakta sola dönerken karşıdan gelen araçla çarpıştık.',
        en: 'As I turned left at the junction, my vehicle and an oncoming one collided.',
      },
    },
    second: {
      name: { tr: 'Karşıdan düz gelen araç', en: 'The vehicle going straight' },
      sentence: {
        tr: 'Kavşaktan düz geçerken karşıdan gelip sola dönen araçla çarpıştık.',
        en: 'As I went straight across the junction, my vehicle and an oncoming one turning left collided.',
      },
    },
  },
  right_turn: {
    title: { tr: 'Sağa dönerken', en: 'Right turn' },
    first: {
      name: { tr: 'Sağa dönen araç', en: 'The vehicle turning right' },
      sentence: {
        tr: 'Kavşakta sağa dönerken sağımdaki araçla çarpıştık.',
        en: 'As I turned right at the junction, my vehicle and one on my right collided.',
      },
    },
    second: {
      name: { tr: 'Düz giden araç', en: 'The vehicle going straight' },
      sentence: {
        tr: 'Şeridimde düz giderken solumdan sağa dönen araçla çarpıştık.',
        en: 'As I drove straight in my lane, my vehicle and one turning right from my left collided.',
      },
    },
  },
  merging: {
    title: { tr: 'Tali yoldan çıkarken', en: 'Out of a side road' },
    first: {
      name: { tr: 'Tali yoldan çıkan araç', en: 'The vehicle joining the road' },
      sentence: {
        tr: 'Tali yoldan {sağa|sola} dönerek çıkarken {solumdan|sağımdan} gelen araçla çarpıştık.',
        en: 'As I turned {right|left} out of a side road, my vehicle and one coming from my {left|right} collided.',
      },
    },
    second: {
      name: { tr: 'Düz giden araç', en: 'The vehicle going straight' },
      sentence: {
        tr: 'Şeridimde düz giderken {sağdaki|soldaki} tali yoldan çıkan araçla çarpıştık.',
        en: 'As I drove straight in my lane, my vehicle and one coming out of a side road on my {right|left} collided.',
      },
    },
  },
  roundabout: {
    title: { tr: 'Dönel kavşağa girerken', en: 'Entering a roundabout' },
    first: {
      name: { tr: 'Kavşağa giren araç', en: 'The vehicle entering' },
      sentence: {
        tr: 'Dönel kavşağa girerken kavşağın içindeki araçla çarpıştık.',
        en: 'As I entered the roundabout, my vehicle and one already in it collided.',
      },
    },
    second: {
      name: { tr: 'Kavşağın içindeki araç', en: 'The vehicle in the roundabout' },
      sentence: {
        tr: 'Dönel kavşakta seyrederken kavşağa giren araçla çarpıştık.',
        en: 'As I went round the roundabout, my vehicle and one entering it collided.',
      },
    },
  },
  roundabout_lanes: {
    title: { tr: 'Dönel kavşakta şerit değiştirirken', en: 'Crossing lanes in a roundabout' },
    first: {
      name: { tr: 'Şerit değiştiren araç', en: 'The vehicle changing lanes' },
      sentence: {
        tr: 'Dönel kavşakta {dış|iç} şeride geçerken o şeritteki araçla çarpıştık.',
        en: 'As I moved to the {outer|inner} lane of the roundabout, my vehicle and one in that lane collided.',
      },
    },
    second: {
      name: { tr: 'Şeridinde giden araç', en: 'The vehicle keeping its lane' },
      sentence: {
        tr: 'Dönel kavşakta seyrederken {iç|dış} şeritten şeridime geçen araçla çarpıştık.',
        en: 'As I went round the roundabout, my vehicle and one crossing from the {inner|outer} lane collided.',
      },
    },
  },
  overtaking: {
    title: { tr: 'Öndeki aracı geçerken', en: 'Overtaking' },
    first: {
      name: { tr: 'Geçen araç', en: 'The overtaking vehicle' },
      sentence: {
        tr: 'Öndeki aracı {solundan|sağından} geçerken çarpıştık.',
        en: 'As I overtook the vehicle ahead on its {left|right}, the two collided.',
      },
    },
    second: {
      name: { tr: 'Geçilen araç', en: 'The vehicle being overtaken' },
      sentence: {
        tr: 'Şeridimde düz giderken beni {solumdan|sağımdan} geçen araçla çarpıştık.',
        en: 'As I drove straight in my lane, my vehicle and one overtaking on my {left|right} collided.',
      },
    },
  },
  u_turn: {
    title: { tr: 'U dönüşü yaparken', en: 'U-turn' },
    first: {
      name: { tr: 'U dönüşü yapan araç', en: 'The vehicle turning round' },
      sentence: {
        tr: 'U dönüşü yaparken diğer araçla çarpıştık.',
        en: 'As I made a U-turn, my vehicle and the other collided.',
      },
    },
    second: {
      name: { tr: 'Düz giden araç', en: 'The vehicle going straight' },
      sentence: {
        tr: 'Şeridimde düz giderken U dönüşü yapan araçla çarpıştık.',
        en: 'As I drove straight in my lane, my vehicle and one making a U-turn collided.',
      },
    },
  },
  oncoming: {
    title: { tr: 'Karşıdan gelen araçla sürtünme', en: 'Oncoming scrape' },
    first: {
      name: { tr: 'Orta çizgiyi geçen araç', en: 'The vehicle over the centre line' },
      sentence: {
        tr: 'Aracım kısmen karşı şeritteyken karşıdan gelen araçla sürtündü.',
        en: 'My vehicle was partly in the opposite lane when it and an oncoming one scraped.',
      },
    },
    second: {
      name: { tr: 'Şeridinde giden araç', en: 'The vehicle keeping its lane' },
      sentence: {
        tr: 'Şeridimde düz giderken aracım karşıdan gelen araçla sürtündü.',
        en: 'As I drove straight in my lane, my vehicle and an oncoming one scraped.',
      },
    },
  },
  both_over_centre: {
    title: { tr: 'İki araç da orta çizgiyi geçmişken', en: 'Both over the centre line' },
    first: {
      name: { tr: 'Resimde alttan gelen araç', en: 'The lower vehicle in the picture' },
      sentence: {
        tr: 'İkimiz de orta çizgiyi geçmişken karşıdan gelen araçla çarpıştık.',
        en: 'My vehicle and an oncoming one collided while both were over the centre line.',
      },
    },
    second: {
      name: { tr: 'Resimde üstten gelen araç', en: 'The upper vehicle in the picture' },
      sentence: {
        tr: 'İkimiz de orta çizgiyi geçmişken karşıdan gelen araçla çarpıştık.',
        en: 'My vehicle and an oncoming one collided while both were over the centre line.',
      },
    },
  },
  wrong_way: {
    title: { tr: 'Tek yönlü yolda karşı karşıya', en: 'Head-on in a one-way street' },
    first: {
      name: { tr: 'Ters yönden gelen araç', en: 'The vehicle against the arrows' },
      sentence: {
        tr: 'Tek yönlü yolda ters yönde giderken karşıdan gelen araçla çarpıştık.',
        en: 'As I drove against a one-way street, my vehicle and an oncoming one collided.',
      },
    },
    second: {
      name: { tr: 'Yolun yönünde giden araç', en: 'The vehicle following the arrows' },
      sentence: {
        tr: 'Tek yönlü yolda şeridimde giderken ters yönden gelen araçla çarpıştık.',
        en: 'As I drove in my lane of a one-way street, my vehicle and one coming the other way collided.',
      },
    },
  },
  fallen_load: {
    title: { tr: 'Yük veya parça düşmesi', en: 'Fallen load or part' },
    first: {
      name: { tr: 'Yükü düşen araç', en: 'The vehicle that lost it' },
      sentence: {
        tr: 'Aracımdan düşen yük veya parça, diğer araca hasar verdi.',
        en: 'A load or part fell from my vehicle and damaged the other.',
      },
    },
    second: {
      name: { tr: 'Arkadan gelen araç', en: 'The vehicle following' },
      sentence: {
        tr: 'Şeridimde düz giderken diğer araçtan düşen yük veya parça aracıma hasar verdi.',
        en: 'As I drove straight in my lane, a load or part fell from the other vehicle and damaged mine.',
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

export function scenarioSentence(
  { id, car, mirrored }: ScenarioChoice,
  language: Language,
): string {
  return WORDING[id][car].sentence[language].replace(/\{(.+?)\|(.+?)\}/g, mirrored ? '$2' : '$1');
}
