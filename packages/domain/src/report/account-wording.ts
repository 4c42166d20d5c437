import type { VehicleKind } from '../policy/vehicle-kind.ts';
import type { Bilingual } from '../wording.ts';
import type { Circumstance } from './circumstances.ts';
import type { ImpactPoint } from './party.ts';
import type { RoadKind } from './placement.ts';

interface AccountWording {
  vehicleKind: Record<VehicleKind, Bilingual>;
  road: Record<RoadKind, Bilingual>;
  circumstance: Record<Circumstance, Bilingual>;
  /** Every damage zone is a point of impact too. */
  carPart: Record<ImpactPoint, Bilingual>;
}

/** The words in which a driver's account of the accident is told. */
export const ACCOUNT_WORDING: AccountWording = {
  vehicleKind: {
    car: { tr: 'Otomobil', en: 'Car' },
    motorcycle: { tr: 'Motosiklet', en: 'Motorcycle' },
    van: { tr: 'Kamyonet veya minibüs', en: 'Van or minibus' },
    lorry: { tr: 'Kamyon veya otobüs', en: 'Lorry or bus' },
  },
  road: {
    two_way: { tr: 'İki yönlü yol', en: 'Two-way road' },
    one_way: { tr: 'Tek yönlü yol', en: 'One-way road' },
    divided: { tr: 'Bölünmüş yol', en: 'Divided road' },
  },
  circumstance: {
    parked: { tr: 'Park hâlindeydi veya duraklamıştı', en: 'Was parked or stopped' },
    leaving_parking: {
      tr: 'Park yerinden çıkıyordu veya kapı açıyordu',
      en: 'Was leaving a parking place or opening a door',
    },
    entering_parking: { tr: 'Park ediyordu', en: 'Was entering a parking place' },
    leaving_private_ground: {
      tr: 'Otoparktan veya özel mülkten çıkıyordu',
      en: 'Was leaving a car park or private ground',
    },
    entering_private_ground: {
      tr: 'Otoparka veya özel mülke giriyordu',
      en: 'Was entering a car park or private ground',
    },
    entering_roundabout: { tr: 'Dönel kavşağa giriyordu', en: 'Was entering a roundabout' },
    in_roundabout: { tr: 'Dönel kavşakta seyrediyordu', en: 'Was circulating in a roundabout' },
    hit_rear: {
      tr: 'Aynı şeritte öndeki aracın arkasına çarptı',
      en: 'Hit the rear of a vehicle in the same lane',
    },
    other_lane: {
      tr: 'Aynı yönde, başka şeritte gidiyordu',
      en: 'Was going the same way in another lane',
    },
    changing_lanes: { tr: 'Şerit değiştiriyordu', en: 'Was changing lanes' },
    overtaking: { tr: 'Öndeki aracı geçiyordu', en: 'Was overtaking' },
    turning_right: { tr: 'Sağa dönüyordu', en: 'Was turning right' },
    turning_left: { tr: 'Sola dönüyordu', en: 'Was turning left' },
    reversing: { tr: 'Geri gidiyordu', en: 'Was reversing' },
    opposite_lane: {
      tr: 'Karşı yönün şeridine geçmişti',
      en: 'Had crossed into the opposite lane',
    },
    from_right: { tr: 'Kavşakta sağdan geliyordu', en: 'Was coming from the right at a junction' },
    missed_priority: {
      tr: 'Yol ver işaretini veya kırmızı ışığı geçti',
      en: 'Passed a priority sign or red light',
    },
    waiting_in_traffic: { tr: 'Trafikte bekliyordu', en: 'Was waiting in traffic' },
    driving_straight: {
      tr: 'Kendi şeridinde düz gidiyordu',
      en: 'Was driving straight in own lane',
    },
    waiting_at_red: { tr: 'Kırmızı ışıkta bekliyordu', en: 'Was waiting at a red light' },
    had_stopped: { tr: 'Çarpışmadan önce durmuştu', en: 'Had stopped before the impact' },
    moving: { tr: 'Hareket hâlindeydi', en: 'Was moving' },
    slowing: { tr: 'Yavaşlıyordu', en: 'Was slowing down' },
    braked_hard: { tr: 'Ani fren yaptı', en: 'Braked hard' },
    rolled_back: { tr: 'Geri kaydı', en: 'Rolled back' },
    load_fell: { tr: 'Yükü veya bir parçası düştü', en: 'Lost its load or a part' },
    in_right_lane: { tr: 'Sağ şeritteydi', en: 'Was in the right lane' },
    in_left_lane: { tr: 'Sol veya orta şeritteydi', en: 'Was in the left or a middle lane' },
    overtaking_allowed: {
      tr: 'Geçme yasağı olmayan yerdeydi',
      en: 'Was where overtaking is allowed',
    },
    overtaking_banned: { tr: 'Geçme yasağı olan yerdeydi', en: 'Was where overtaking is banned' },
    against_one_way: {
      tr: 'Tek yönlü yolda ters yönde gidiyordu',
      en: 'Was going against a one-way street',
    },
    passed_no_entry: {
      tr: 'Girdiği yolda “Girilmez” levhası vardı',
      en: 'Had entered past a no-entry sign',
    },
    entry_unsigned: {
      tr: 'Girdiği yolda “Girilmez” levhası yoktu',
      en: 'Had entered where there was no no-entry sign',
    },
    turned_wide: { tr: 'Geniş kavisle dönüyordu', en: 'Was taking the turn wide' },
    u_turn: { tr: 'U dönüşü yapıyordu', en: 'Was making a U-turn' },
    signalling: { tr: 'Sinyal vermişti', en: 'Was signalling' },
    not_signalling: { tr: 'Sinyal vermemişti', en: 'Was not signalling' },
    from_side_road: { tr: 'Tali yoldan çıkıyordu', en: 'Was coming out of a side road' },
    green_light: { tr: 'Kavşağa yeşil ışıkta girdi', en: 'Entered the junction on green' },
    amber_light: { tr: 'Kavşağa sarı ışıkta girdi', en: 'Entered the junction on amber' },
    red_light: { tr: 'Kavşağa kırmızı ışıkta girdi', en: 'Entered the junction on red' },
    stop_sign: { tr: 'Geldiği yönde “Dur” levhası vardı', en: 'Faced a stop sign' },
    give_way_sign: { tr: 'Geldiği yönde “Yol ver” levhası vardı', en: 'Faced a give-way sign' },
    on_main_road: { tr: 'Ana yoldaydı', en: 'Was on the main road' },
    no_light_or_sign: { tr: 'Geldiği yönde ışık veya levha yoktu', en: 'Faced no light or sign' },
    officer_go: { tr: 'Trafik görevlisi “Geç” işareti vermişti', en: 'Was waved on by an officer' },
    officer_stop: {
      tr: 'Trafik görevlisi “Dur” işareti vermişti',
      en: 'Was signalled to stop by an officer',
    },
    parking_allowed: { tr: 'Park yasağı olmayan yerdeydi', en: 'Was where parking is allowed' },
    parking_banned: { tr: 'Park yasağı olan yerdeydi', en: 'Was where parking is banned' },
    stopping_banned: { tr: 'Duraklama yasağı olan yerdeydi', en: 'Was where stopping is banned' },
    opening_door: { tr: 'Kapısı açılıyordu', en: 'Had a door opening' },
    pulling_out: { tr: 'Park yerinden çıkıyordu', en: 'Was leaving a parking place' },
    hit_parked: { tr: 'Park hâlindeki araca çarptı', en: 'Hit a parked vehicle' },
  },
  carPart: {
    front_left: { tr: 'Sol ön', en: 'Front left' },
    front: { tr: 'Ön', en: 'Front' },
    front_right: { tr: 'Sağ ön', en: 'Front right' },
    left: { tr: 'Sol yan', en: 'Left side' },
    roof: { tr: 'Tavan', en: 'Roof' },
    right: { tr: 'Sağ yan', en: 'Right side' },
    rear_left: { tr: 'Sol arka', en: 'Rear left' },
    rear: { tr: 'Arka', en: 'Rear' },
    rear_right: { tr: 'Sağ arka', en: 'Rear right' },
  },
};
