export default {
  reports: {
    title: { tr: 'Tutanaklarım', en: 'My reports' },
    all: { tr: 'Tümü', en: 'All' },
    none: { tr: 'Henüz tutanak yok', en: 'No reports yet' },
    noneHint: {
      tr: 'Başlattığınız ve katıldığınız tutanaklar burada görünür.',
      en: 'Reports that you start or join appear here.',
    },
  },
};
