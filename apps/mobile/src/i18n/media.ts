export default {
  media: {
    camera: { tr: 'Kamera', en: 'Camera' },
    safety: {
      tr: 'Dörtlüleri yakın, akan trafikten uzak durun.',
      en: 'Hazard lights on, and keep out of the traffic.',
    },
    shot: {
      scene: { tr: 'İki araç ve yol', en: 'Both cars with the road' },
      otherSide: { tr: 'Aynısı, karşı taraftan', en: 'The same, from the other side' },
      ownDamage: { tr: 'Aracınızın hasarı ve plakası', en: 'Your car’s damage and plate' },
      otherDamage: { tr: 'Diğer aracın hasarı ve plakası', en: 'The other car’s damage and plate' },
    },
    anyShot: { tr: 'Önemli gördüğünüz her şey', en: 'Anything else that matters' },
    videoShot: { tr: 'Araçların çevresinde yavaşça dolaşın', en: 'Walk slowly round both cars' },
    position: { tr: '{{number}} / {{total}}', en: '{{number}} of {{total}}' },
    skipShot: { tr: 'Bu kareyi atla', en: 'Skip this shot' },
    shutter: { tr: 'Fotoğrafı çek', en: 'Take photo' },
    startRecording: { tr: 'Kaydı başlat', en: 'Start recording' },
    stopRecording: { tr: 'Kaydı bitir', en: 'Stop recording' },
    secondsLeft: { tr: '{{seconds}} sn kaldı', en: '{{seconds}} s left' },
    seconds: { tr: '{{seconds}} sn', en: '{{seconds}} s' },
    torch: { tr: 'Işık', en: 'Light' },
    gallery: { tr: 'Galeri', en: 'Gallery' },
    kind: {
      photo: { tr: 'Fotoğraf', en: 'Photo' },
      video: { tr: 'Video', en: 'Video' },
    },
    name: {
      photo: { tr: 'Fotoğraf {{number}}', en: 'Photo {{number}}' },
      video: { tr: 'Video', en: 'Video' },
    },
    noCamera: { tr: 'Kamera kullanılamıyor', en: 'The camera cannot be used' },
    noCameraHint: {
      tr: 'Ayarlardan kameraya izin verin ya da galeriden fotoğraf seçin.',
      en: 'Allow the camera in Settings, or choose photos from the gallery.',
    },
    add: {
      photo: { tr: 'Fotoğraf çek', en: 'Open the camera' },
      video: { tr: 'Video çek', en: 'Record a video' },
    },
    videoHint: {
      tr: 'Tek video, en çok {{seconds}} saniye',
      en: 'One video, up to {{seconds}} seconds',
    },
    pick: { tr: 'Galeriden seç', en: 'Choose from the gallery' },
    count: { tr: 'Fotoğraflar: {{photos}} / {{limit}}', en: '{{photos}} of {{limit}} photos' },
    countHint: { tr: 'İki sürücü de hepsini görür.', en: 'Both drivers see all of them.' },
    none: { tr: 'Fotoğraf veya video yok', en: 'No photos or video' },
    noneHint: {
      tr: 'Mümkünse araçları yerinden oynatmadan önce çekin.',
      en: 'If you can, take them before the cars are moved.',
    },
    status: {
      pending: { tr: 'Bekliyor', en: 'Pending' },
      uploading: { tr: 'Yükleniyor', en: 'Uploading' },
      uploaded: { tr: 'Yüklendi', en: 'Uploaded' },
      failed: { tr: 'Yüklenemedi', en: 'Failed' },
      left_out: { tr: 'Eklenmedi', en: 'Left out' },
    },
    percent: { tr: '%{{percent}}', en: '{{percent}}%' },
    awaited: {
      tr: 'Siz devam ederken yükleme sürer. Tutanak, hepsi yüklenince gönderilebilir. Yüklenmeyen bir dosyayı açıp tutanaktan çıkarabilirsiniz.',
      en: 'Uploads carry on while you fill in the rest. Submit waits for all of them. If one is stuck, open it and drop it.',
    },
    videoAwaited: {
      tr: 'Video henüz yüklenmedi. Şimdi onaylayabilirsiniz; gönderim videoyu bekler.',
      en: 'The video is still on its way. You can confirm now; Submit waits for it.',
    },
    leftOut: { tr: 'Yalnızca bu telefonda', en: 'Only on this phone' },
    leftOutHint: {
      tr: 'Bunlar tutanakta yer almıyor. Diğer sürücü ve sigorta şirketi göremez.',
      en: 'These are not in the report. The other driver and the insurer do not see them.',
    },
    fromGallery: {
      tr: 'Galeriden seçildi; zamanı ve yeri bilinmiyor',
      en: 'From the gallery; time and place unknown',
    },
    notArrived: { tr: 'Henüz yüklenmedi', en: 'It has not arrived yet' },
    gone: { tr: 'Bu dosya artık tutanakta değil', en: 'This file is no longer in the report' },
    previous: { tr: 'Önceki', en: 'Previous' },
    next: { tr: 'Sonraki', en: 'Next' },
    zoomIn: { tr: 'Yakınlaştır', en: 'Zoom in' },
    zoomOut: { tr: 'Uzaklaştır', en: 'Zoom out' },
    drop: {
      title: { tr: 'Bu dosya olmadan devam edilsin mi?', en: 'Go on without this file?' },
      message: {
        tr: 'Dosya, sahibinin telefonunda kalır ama sigorta şirketine gitmez.',
        en: 'It stays on its owner’s phone, but does not go to the insurer.',
      },
      action: { tr: 'Tutanaktan çıkar', en: 'Drop from the report' },
    },
    delete: {
      title: { tr: 'Dosya silinsin mi?', en: 'Delete this file?' },
      message: {
        tr: 'Tutanaktan ve uygulamadan kalıcı olarak silinir.',
        en: 'It is deleted from the report and from the app for good.',
      },
      action: { tr: 'Sil', en: 'Delete' },
    },
    offer: { tr: 'Tutanağa ekle', en: 'Add to the report' },
    swapHint: {
      tr: 'Tutanak dolu. Hangisinin yerine geçsin? Çıkan dosya telefonunuzda kalır.',
      en: 'The report is full. Which should this replace? That one stays on your phone.',
    },
    swapFor: { tr: '{{name}} yerine koy', en: 'Swap in for {{name}}' },
    noSwap: {
      tr: 'Tutanak dolu. Yer açılması için diğer sürücüden bir dosyasını silmesini isteyin.',
      en: 'The report is full. To make room, ask the other driver to delete one of theirs.',
    },
  },
};
