export default {
  crash: {
    title: { tr: 'Beklenmedik bir hata oluştu', en: 'The app ran into a problem' },
    saved: {
      tr: 'Tutanaklarınıza girdiğiniz bilgiler bu telefonda kayıtlı. Kaldığınız yerden devam edebilirsiniz.',
      en: 'What you entered in your reports is saved on this phone. You can carry on where you left off.',
    },
    ifItRepeats: {
      tr: 'Kaza yerindeyseniz ve hata sürüyorsa fotoğraf çekip kâğıt tutanak doldurun.',
      en: 'If it keeps happening at the scene, take photos and fill in the paper form.',
    },
  },
};
