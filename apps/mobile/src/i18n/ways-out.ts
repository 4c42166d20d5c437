import { bilingual } from './bilingual.ts';

export const WAYS_OUT = bilingual(
  {
    waysOut: {
      title: 'Bir sorun mu var?',
      deleteDraft: {
        title: 'Taslak silinsin mi?',
        message: 'Taslak, fotoğraflarıyla birlikte kalıcı olarak silinir.',
        action: 'Taslağı sil',
      },
      withdraw: {
        title: 'Tutanak geri çekilsin mi?',
        message:
          'Tutanak iki sürücü için de kapanır ve sigorta şirketine gönderilmez. Fotoğraflar ve beyanlar silinmez.',
        action: 'Tutanağı geri çek',
      },
      withdrawUnsigned:
        'Tutanak kapanır ve diğer sürücünün bu telefona yazdıkları silinir. Fotoğraflarınız ve beyanınız kalır.',
      withdrawing: 'Bağlantı kurulunca tutanak geri çekilecek.',
      remove: {
        title: '{{name}} çıkarılsın mı?',
        message:
          'Bu tutanağı artık göremez; kendi bölümü ve fotoğrafları onda kalır. Size yeni bir davet kodu verilir.',
        action: 'Diğer sürücüyü çıkar',
      },
      leave: {
        title: 'Tutanaktan ayrılacak mısınız?',
        message:
          'Bu tutanağı artık göremezsiniz. Bölümünüz ve fotoğraflarınız size ait yeni bir tutanağa taşınır.',
        action: 'Tutanaktan ayrıl',
      },
      correct: 'Düzelt ve yeniden gönder',
      departed: 'Artık bu tutanakta değilsiniz',
      departedHint: 'Bölümünüz ve fotoğraflarınız size ait bir tutanağa taşındı.',
      openOwn: 'Kendi tutanağımı aç',
    },
    oneSided: {
      entry: 'Diğer sürücü anlaşmıyor ya da gitti',
      title: 'Tek taraflı kayıt',
      callTitle: 'Polis için 112’yi arayın',
      callText:
        'Bu tutanak iki sürücünün onayıyla geçerli olur. Anlaşma yoksa tutanağı polis tutar. Giden aracı takip etmeyin.',
      plateHint: 'Gördüğünüz kadarını yazın.',
      ownAccount: 'Kendi beyanınız',
      ownAccountHint:
        'PDF’te yalnızca sizin beyanınız ve fotoğraflarınız yer alır; her sayfasında tek taraflı olduğu yazar.',
    },
    bringAlong: {
      title: 'Siz de bir tutanak başlatmıştınız',
      text: 'Oradaki fotoğraflarınız ve bilgileriniz buraya aktarılsın mı? Başlattığınız tutanak geri çekilir ama silinmez.',
      yes: 'Fotoğraf ve bilgilerimi aktar',
      no: 'Hayır, o başka bir kaza',
    },
  },
  {
    waysOut: {
      title: 'Something wrong?',
      deleteDraft: {
        title: 'Delete this draft?',
        message: 'The draft and its photos are deleted for good.',
        action: 'Delete the draft',
      },
      withdraw: {
        title: 'Withdraw this report?',
        message:
          'It closes for both drivers and does not go to the insurers. Photos and statements are kept.',
        action: 'Withdraw the report',
      },
      withdrawUnsigned:
        'It closes, and what the other driver entered on this phone is deleted. Your photos and statement are kept.',
      withdrawing: 'The report will be withdrawn as soon as there is a connection.',
      remove: {
        title: 'Remove {{name}}?',
        message:
          'They can no longer see this report, and keep their own part and photos. You get a new invite code.',
        action: 'Remove the other driver',
      },
      leave: {
        title: 'Leave this report?',
        message:
          'You can no longer see it. Your part and your photos move to a new report of your own.',
        action: 'Leave the report',
      },
      correct: 'Correct and send again',
      departed: 'You are no longer on this report',
      departedHint: 'Your part and your photos were moved to a report of your own.',
      openOwn: 'Open my own report',
    },
    oneSided: {
      entry: 'The other driver refuses or has left',
      title: 'One-sided record',
      callTitle: 'Call 112 for the police',
      callText:
        'This report counts only when both drivers confirm it. Without that, the police write the report. Do not follow a car that drives off.',
      plateHint: 'As much of it as you saw.',
      ownAccount: 'Your own account',
      ownAccountHint:
        'The PDF holds only your own statement and photos, and every page says that it is one-sided.',
    },
    bringAlong: {
      title: 'You had started a report too',
      text: 'Bring its photos and details to this one? The one that you started is then withdrawn, not deleted.',
      yes: 'Bring my photos and details',
      no: 'No, that is another accident',
    },
  },
);
