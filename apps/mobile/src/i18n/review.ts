import { bilingual } from './bilingual.ts';

export const REVIEW = bilingual(
  {
    review: {
      missing: 'Eksik kalanlar',
      fromOther: 'Diğer sürücüden bekleniyor',
      waitingFor: 'Beklenen: {{what}} (sürücü {{role}})',
      meaningTitle: 'Onaylamak ne demek?',
      meaning:
        'Tutanağın, her sürücünün beyanını doğru aktardığını onaylarsınız. Bu, kusuru kabul etmek değildir. Anlaşamıyorsanız polis için 112’yi arayın.',
      notAnAdmission: 'Onaylamak kusuru kabul etmek değildir.',
      unsent: 'Son değişikliklerinizin gönderilmesi bekleniyor.',
      bothConfirmed: 'İkiniz de onayladınız. Birinizin göndermesi yeterli.',
      submitQueued: 'Bağlantı gelince kendiliğinden gönderilecek.',
      confirm: 'Onayla',
      submit: 'Gönder',
      confirmedAt: 'Onayladı: {{time}}',
    },
    missing: {
      place: 'Kaza yeri',
      second_driver: 'Tutanağa katılım',
      details: 'Sürücü ve araç',
      circumstances: 'Kaza durumu',
      damage: 'Hasar ve darbe noktası',
      sketch: 'Aracın krokideki yeri',
      photo: 'Fotoğrafların yüklenmesi',
      video: 'Videonun yüklenmesi',
      confirmation: 'Onay',
    },
  },
  {
    review: {
      missing: 'Still missing',
      fromOther: 'Waiting for the other driver',
      waitingFor: 'Waiting for: {{what}} (driver {{role}})',
      meaningTitle: 'What confirming means',
      meaning:
        'You confirm that the record is accurate as to what each driver stated. It is not an admission of fault. If you cannot agree, call 112 for the police.',
      notAnAdmission: 'Confirming is not an admission of fault.',
      unsent: 'Waiting for your last changes to be sent.',
      bothConfirmed: 'You have both confirmed. Either of you can submit.',
      submitQueued: 'It will be submitted as soon as there is a connection.',
      confirm: 'Confirm',
      submit: 'Submit',
      confirmedAt: 'Confirmed {{time}}',
    },
    missing: {
      place: 'Place of the accident',
      second_driver: 'Joining the report',
      details: 'Driver and vehicle',
      circumstances: 'Circumstances',
      damage: 'Damage and point of impact',
      sketch: 'The car’s place on the sketch',
      photo: 'Photo upload',
      video: 'Video upload',
      confirmation: 'Confirmation',
    },
  },
);
