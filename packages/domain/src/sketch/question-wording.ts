import type { Question, StatedAnswer } from '../report/circumstances.ts';
import type { Bilingual } from '../wording.ts';

const WHAT_WERE_YOU_DOING = { tr: 'O anda ne yapıyordunuz?', en: 'What were you doing just then?' };

export const QUESTION_WORDING: Record<Question, Bilingual> = {
  pace: WHAT_WERE_YOU_DOING,
  braking: WHAT_WERE_YOU_DOING,
  manoeuvre: WHAT_WERE_YOU_DOING,
  backwards: { tr: 'Aracınız nasıl geri gitti?', en: 'How did your vehicle move back?' },
  junction: { tr: 'Kavşakta sizin yönünüzde ne vardı?', en: 'What faced you at the junction?' },
  lane: { tr: 'Hangi şeritteydiniz?', en: 'Which lane were you in?' },
  turn: { tr: 'Dönüşe nereden girdiniz?', en: 'How did you take the turn?' },
  signal: { tr: 'Sinyal vermiş miydiniz?', en: 'Were you signalling?' },
  overtaking: { tr: 'Orada geçme yasağı var mıydı?', en: 'Was overtaking allowed there?' },
  entry: {
    tr: 'Girişte “Girilmez” levhası var mıydı?',
    en: 'Was there a no-entry sign on your way in?',
  },
  parking: { tr: 'Orada park etmek serbest miydi?', en: 'Was parking allowed there?' },
};

/** What the driver taps, and the sentence that it puts into their statement. */
export const ANSWER_WORDING: Record<StatedAnswer, { label: Bilingual; sentence: Bilingual }> = {
  waiting_at_red: {
    label: { tr: 'Kırmızıda bekliyordum', en: 'Waiting at red' },
    sentence: { tr: 'Kırmızı ışıkta bekliyordum.', en: 'I was waiting at a red light.' },
  },
  waiting_in_traffic: {
    label: { tr: 'Trafikte bekliyordum', en: 'Waiting in traffic' },
    sentence: { tr: 'Trafikte bekliyordum.', en: 'I was waiting in traffic.' },
  },
  had_stopped: {
    label: { tr: 'Durmuştum', en: 'I had stopped' },
    sentence: { tr: 'Çarpışmadan önce durmuştum.', en: 'I had stopped before the impact.' },
  },
  moving: {
    label: { tr: 'Hareket hâlindeydim', en: 'Moving' },
    sentence: { tr: 'Hareket hâlindeydim.', en: 'I was moving.' },
  },
  slowing: {
    label: { tr: 'Yavaşlıyordum', en: 'Slowing down' },
    sentence: { tr: 'Yavaşlıyordum.', en: 'I was slowing down.' },
  },
  braked_hard: {
    label: { tr: 'Ani fren yaptım', en: 'Braking hard' },
    sentence: { tr: 'Ani fren yaptım.', en: 'I braked hard.' },
  },
  reversing: {
    label: { tr: 'Geri manevra yapıyordum', en: 'I was reversing' },
    sentence: { tr: 'Geri manevra yapıyordum.', en: 'I was reversing.' },
  },
  rolled_back: {
    label: { tr: 'Geri kaydı', en: 'It rolled back' },
    sentence: { tr: 'Aracım geri kaydı.', en: 'My vehicle rolled back.' },
  },
  green_light: {
    label: { tr: 'Yeşil ışık', en: 'Green light' },
    sentence: { tr: 'Kavşağa yeşil ışıkta girdim.', en: 'I entered the junction on green.' },
  },
  amber_light: {
    label: { tr: 'Sarı ışık', en: 'Amber light' },
    sentence: { tr: 'Kavşağa sarı ışıkta girdim.', en: 'I entered the junction on amber.' },
  },
  red_light: {
    label: { tr: 'Kırmızı ışık', en: 'Red light' },
    sentence: { tr: 'Kavşağa kırmızı ışıkta girdim.', en: 'I entered the junction on red.' },
  },
  stop_sign: {
    label: { tr: '“Dur” levhası', en: 'Stop sign' },
    sentence: { tr: 'Geldiğim yönde “Dur” levhası vardı.', en: 'I faced a stop sign.' },
  },
  give_way_sign: {
    label: { tr: '“Yol ver” levhası', en: 'Give-way sign' },
    sentence: { tr: 'Geldiğim yönde “Yol ver” levhası vardı.', en: 'I faced a give-way sign.' },
  },
  on_main_road: {
    label: { tr: 'Ana yoldaydım', en: 'I was on the main road' },
    sentence: { tr: 'Ana yoldaydım.', en: 'I was on the main road.' },
  },
  no_light_or_sign: {
    label: { tr: 'Işık veya levha yoktu', en: 'No light or sign' },
    sentence: { tr: 'Geldiğim yönde ışık veya levha yoktu.', en: 'I faced no light or sign.' },
  },
  officer_go: {
    label: { tr: 'Görevli “Geç” dedi', en: 'Officer: go' },
    sentence: {
      tr: 'Trafik görevlisi bana “Geç” işareti vermişti.',
      en: 'An officer had waved me on.',
    },
  },
  officer_stop: {
    label: { tr: 'Görevli “Dur” dedi', en: 'Officer: stop' },
    sentence: {
      tr: 'Trafik görevlisi bana “Dur” işareti vermişti.',
      en: 'An officer had signalled me to stop.',
    },
  },
  in_right_lane: {
    label: { tr: 'Sağ şerit', en: 'Right lane' },
    sentence: { tr: 'Sağ şeritteydim.', en: 'I was in the right lane.' },
  },
  in_left_lane: {
    label: { tr: 'Sol veya orta şerit', en: 'Left or middle lane' },
    sentence: {
      tr: 'Sağ şeridin solundaki bir şeritteydim.',
      en: 'I was in the left or a middle lane.',
    },
  },
  turned_wide: {
    label: { tr: 'Geniş kavisle döndüm', en: 'I swung wide' },
    sentence: { tr: 'Dönüşü geniş kavisle aldım.', en: 'I took the turn wide.' },
  },
  signalling: {
    label: { tr: 'Vermiştim', en: 'I was' },
    sentence: { tr: 'Sinyal vermiştim.', en: 'I was signalling.' },
  },
  not_signalling: {
    label: { tr: 'Vermemiştim', en: 'I was not' },
    sentence: { tr: 'Sinyal vermemiştim.', en: 'I was not signalling.' },
  },
  overtaking_allowed: {
    label: { tr: 'Yasak yoktu', en: 'Allowed' },
    sentence: { tr: 'Kaza yerinde geçme yasağı yoktu.', en: 'Overtaking was allowed there.' },
  },
  overtaking_banned: {
    label: { tr: 'Levha veya düz çizgi vardı', en: 'Banned by a sign or line' },
    sentence: { tr: 'Kaza yerinde geçme yasağı vardı.', en: 'Overtaking was banned there.' },
  },
  passed_no_entry: {
    label: { tr: 'Vardı', en: 'There was' },
    sentence: {
      tr: 'Girdiğim yolda “Girilmez” levhası vardı.',
      en: 'There was a no-entry sign on my way in.',
    },
  },
  entry_unsigned: {
    label: { tr: 'Yoktu', en: 'There was none' },
    sentence: { tr: 'Girdiğim yolda “Girilmez” levhası yoktu.', en: 'No sign barred my way in.' },
  },
  parking_allowed: {
    label: { tr: 'Serbestti', en: 'Allowed' },
    sentence: { tr: 'Bulunduğum yerde park yasağı yoktu.', en: 'Parking was allowed there.' },
  },
  parking_banned: {
    label: { tr: 'Park yasaktı', en: 'No parking' },
    sentence: { tr: 'Bulunduğum yerde park yasağı vardı.', en: 'Parking was banned there.' },
  },
  stopping_banned: {
    label: { tr: 'Duraklamak da yasaktı', en: 'No stopping' },
    sentence: { tr: 'Bulunduğum yerde duraklama yasağı vardı.', en: 'Stopping was banned there.' },
  },
};
