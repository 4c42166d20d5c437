export default {
  review: {
    missing: { tr: 'Eksik kalanlar', en: 'Still missing' },
    fromOther: { tr: 'Diğer sürücüden bekleniyor', en: 'Waiting for the other driver' },
    waitingFor: {
      tr: 'Diğer sürücü bekleniyor: {{what}}',
      en: 'Waiting for the other driver: {{what}}',
    },
    meaningTitle: { tr: 'Onaylamak ne demek?', en: 'What confirming means' },
    meaning: {
      tr: 'Tutanağın, her sürücünün beyanını doğru aktardığını onaylarsınız. Bu, kusuru kabul etmek değildir. Anlaşamıyorsanız polis için 112’yi arayın.',
      en: 'You confirm that the record is accurate as to what each driver stated. It is not an admission of fault. If you cannot agree, call 112 for the police.',
    },
    notAnAdmission: {
      tr: 'Onaylamak kusuru kabul etmek değildir.',
      en: 'Confirming is not an admission of fault.',
    },
    unsent: {
      tr: 'Son değişikliklerinizin gönderilmesi bekleniyor.',
      en: 'Waiting for your last changes to be sent.',
    },
    bothConfirmed: {
      tr: 'İkiniz de onayladınız. Birinizin göndermesi yeterli.',
      en: 'You have both confirmed. Either of you can submit.',
    },
    submitQueued: {
      tr: 'Bağlantı gelince gönderilecek. Uygulamayı açık tutun.',
      en: 'It will be submitted as soon as there is a connection. Keep the app open.',
    },
    confirm: { tr: 'Onayla', en: 'Confirm' },
    submit: { tr: 'Gönder', en: 'Submit' },
    confirmedAt: { tr: 'Onayladı: {{time}}', en: 'Confirmed {{time}}' },
    notFilledIn: { tr: 'Bölümünü henüz doldurmadı', en: 'Has not filled in their part yet' },
    yes: { tr: 'Evet', en: 'Yes' },
    no: { tr: 'Hayır', en: 'No' },
    doubts: { tr: 'Bir daha bakmanızda yarar var', en: 'Worth a second look' },
    doubtsHint: {
      tr: 'Bunlar kusurla ilgili değildir. Doğruysa yine de onaylayabilirsiniz.',
      en: 'None of this is about fault. If it is right, you can still confirm.',
    },
    doubtsAbove: {
      tr: 'Onaylamadan önce beyanların altındaki uyarılara bakın.',
      en: 'Before you confirm, see the notes under the accounts.',
    },
    changesAbove: {
      tr: 'Tutanak değişti. Değişenler sayfanın başında.',
      en: 'See what has changed, at the top.',
    },
    lookAt: { tr: 'Gözden geçir: {{step}}', en: 'Check: {{step}}' },
    youLack: { tr: 'Eksiğiniz var: {{what}}', en: 'Still needed from you: {{what}}' },
    paperwork: {
      tr: '{{name}}: belge, araç ve poliçe',
      en: '{{name}}: licence, vehicle and policy',
    },
    unverified: {
      tr: '{{number}} · kimliği doğrulanmadı',
      en: '{{number}} · identity not verified',
    },
    enlargeSketch: { tr: 'Krokiyi ve açıklamasını göster', en: 'Enlarge and explain the sketch' },
  },
  missing: {
    place: { tr: 'Kaza yeri', en: 'Place of the accident' },
    second_driver: {
      tr: 'Diğer sürücü henüz katılmadı',
      en: 'The other driver has not joined yet',
    },
    details: { tr: 'Sürücü ve araç', en: 'Driver and vehicle' },
    circumstances: { tr: 'Kaza durumu', en: 'Circumstances' },
    damage: { tr: 'Hasar ve darbe noktası', en: 'Damage and point of impact' },
    sketch: { tr: 'Aracın krokideki yeri', en: 'The car’s place on the sketch' },
    photo: { tr: 'Fotoğrafların yüklenmesi', en: 'Photo upload' },
    video: { tr: 'Videonun yüklenmesi', en: 'Video upload' },
    confirmation: { tr: 'Onay', en: 'Confirmation' },
  },
  doubt: {
    policy_not_covering: {
      tr: '{{role}} aracının poliçesi kaza tarihini kapsamıyor.',
      en: 'The policy of car {{role}} did not cover the date of the accident.',
    },
    licence_after_accident: {
      tr: '{{role}} sürücüsünün belgesi kazadan sonraki bir tarihi taşıyor.',
      en: 'The licence of driver {{role}} is dated after the accident.',
    },
    impact_outside_damage: {
      tr: '{{role}} aracının ilk darbe noktası hasarlı bölgelerin dışında.',
      en: 'The point of impact on car {{role}} is outside its damaged zones.',
    },
    same_plate: {
      tr: 'İki araç için aynı plaka yazılmış.',
      en: 'Both vehicles have the same plate.',
    },
    each_hit_rear: {
      tr: 'İki sürücü de diğerine arkadan çarptığını belirtmiş. İkisi birden doğru olamaz.',
      en: 'Each driver says they hit the rear of the other. Both cannot be true.',
    },
    each_from_right: {
      tr: 'İki sürücü de sağdan geldiğini belirtmiş. İkisi birden doğru olamaz.',
      en: 'Each driver says they came from the right. Both cannot be true.',
    },
    neither_moving: {
      tr: 'İki sürücü de aracının durduğunu belirtmiş. İkisi birden doğru olamaz.',
      en: 'Each driver says their vehicle was standing. Both cannot be true.',
    },
    same_car: {
      tr: 'İki sürücü de resimdeki aynı aracı seçmiş.',
      en: 'Both drivers picked the same car in the picture.',
    },
    different_pictures: {
      tr: 'Sürücüler kazayı farklı resimlerle anlatmış.',
      en: 'The drivers picked different pictures of what happened.',
    },
    rear_not_touched: {
      tr: 'Bir sürücü arkadan çarptığını belirtmiş, ama diğer aracın darbe noktası arkada değil.',
      en: 'One driver says they hit the other’s rear, but that car’s point of impact is not at its rear.',
    },
    impacts_apart: {
      tr: 'Krokide iki aracın darbe noktaları birbirine değmiyor.',
      en: 'The two points of impact do not meet on the sketch.',
    },
  },
  changes: {
    since: {
      confirming: { tr: 'Onayınızdan sonra değişenler', en: 'What changed since you confirmed' },
      signing: { tr: 'İmzanızdan sonra değişenler', en: 'What changed since you signed' },
    },
    hint: { tr: 'Geri kalan her şey aynı.', en: 'Everything else is the same.' },
    before: { tr: 'Önce', en: 'Before' },
    now: { tr: 'Şimdi', en: 'Now' },
    empty: { tr: '(boş)', en: '(empty)' },
    photo: { tr: 'Fotoğraflar', en: 'Photos' },
    video: { tr: 'Video', en: 'Video' },
    added: { tr: 'Eklenen', en: 'Added' },
    removed: { tr: 'Kaldırılan', en: 'Removed' },
    licence: { tr: 'Sürücü belgesi fotoğrafı', en: 'Photo of the licence' },
    certificate: { tr: 'Ruhsat fotoğrafı', en: 'Photo of the certificate' },
  },
};
