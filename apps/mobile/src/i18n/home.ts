export default {
  home: {
    greeting: { tr: 'Merhaba, {{name}}', en: 'Hello, {{name}}' },
    profile: { tr: 'Profil', en: 'Profile' },
    newReport: { tr: 'Yeni kaza tutanağı', en: 'New accident report' },
    newReportHint: {
      tr: 'İki araçlı, maddi hasarlı kazalar için',
      en: 'For two vehicles, with damage only',
    },
    joinHint: { tr: 'Diğer sürücü başlattıysa', en: 'If the other driver has started one' },
    policies: { tr: 'Poliçelerim', en: 'My policies' },
    policiesHint: { tr: 'Teminatlar ve yenileme tarihleri', en: 'Cover and renewal dates' },
    damage: { tr: 'Hasar sorgulama', en: 'Damage query' },
    damageHint: { tr: 'Plaka veya şasi numarasıyla', en: 'By plate or chassis number' },
    recent: { tr: 'Son tutanaklar', en: 'Recent reports' },
    unfinished: { tr: 'Yarım kalan tutanağınız var', en: 'You have an unfinished report' },
    due: {
      tr: '{{accident}} tarihli kaza · son gün {{day}}',
      en: 'Accident of {{accident}} · due by {{day}}',
    },
    wasDue: {
      tr: '{{accident}} tarihli kaza · süre {{day}} tarihinde doldu',
      en: 'Accident of {{accident}} · was due by {{day}}',
    },
  },
};
