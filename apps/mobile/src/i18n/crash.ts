import { bilingual } from './bilingual.ts';

export const CRASH = bilingual(
  {
    crash: {
      title: 'Beklenmedik bir hata oluştu',
      saved:
        'Tutanaklarınıza girdiğiniz bilgiler bu telefonda kayıtlı. Kaldığınız yerden devam edebilirsiniz.',
      ifItRepeats: 'Kaza yerindeyseniz ve hata sürüyorsa fotoğraf çekip kâğıt tutanak doldurun.',
    },
  },
  {
    crash: {
      title: 'The app ran into a problem',
      saved:
        'What you entered in your reports is saved on this phone. You can carry on where you left off.',
      ifItRepeats: 'If it keeps happening at the scene, take photos and fill in the paper form.',
    },
  },
);
