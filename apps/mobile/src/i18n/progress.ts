import { bilingual } from './bilingual.ts';

/** What a report's detail says of how it stands. */
export const PROGRESS = bilingual(
  {
    next: {
      yourPart: { title: 'Sıra sizde', text: 'Kendi bölümünüzü tamamlayın.' },
      join: {
        title: 'Diğer sürücünün katılması bekleniyor',
        text: 'Davet kodunu ona gösterin ya da bağlantıyı gönderin.',
      },
      signatures: {
        title: 'İmzalar bekleniyor',
        text: 'Diğer sürücü bölümünü bu telefonda doldurup imzalar. Sonra siz imzalarsınız.',
      },
      claim: {
        title: '{{name}} bekleniyor',
        text: 'Makbuzdaki QR kodu okutup kendi telefonunda giriş yapınca ikiniz de onaylayıp gönderirsiniz. Gelmezse imzalı PDF’i sigorta şirketinize kendiniz iletin.',
      },
      visitor: {
        title: 'İmzalı PDF’i sigorta şirketinize iletin',
        text: 'Diğer sürücü pasaportuyla imzaladığı için tutanak uygulamadan gönderilemez. PDF’i ona da gönderin.',
      },
      otherPart: {
        title: '{{name}} bekleniyor',
        text: 'Kendi bölümünü bitirince ikiniz de tutanağı onaylayacaksınız.',
      },
      uploads: {
        title: 'Dosyaların yüklenmesi bekleniyor',
        text: 'Yükleme bitene kadar uygulama iki telefonda da açık kalsın.',
      },
      yourConfirmation: { title: 'Onayınız bekleniyor', text: 'Tutanağı okuyup onaylayın.' },
      otherConfirmation: {
        title: '{{name}} bekleniyor',
        text: 'O da onaylayınca ikinizden biri tutanağı gönderebilir.',
      },
      submit: {
        title: 'Gönderilmeye hazır',
        text: 'İkiniz de onayladınız. Birinizin göndermesi yeterli.',
      },
      delivery: {
        title: 'Sigorta şirketlerine iletiliyor',
        text: 'Yapmanız gereken bir şey yok. Dosya numarası burada görünecek.',
      },
      overdue: {
        title: 'Tutanak bir saattir iletilemedi',
        text: 'Denemeye devam ediyoruz. Süreyi kaçırmamak için onaylı PDF’i sigorta şirketinize kendiniz de iletebilirsiniz.',
      },
      verdict: {
        title: 'Sigorta şirketinin kararı bekleniyor',
        text: 'Yapmanız gereken bir şey yok. Karar burada görünecek.',
      },
      accepted: {
        title: 'Onarım için sigorta şirketinizi arayın',
        text: 'Dosya numarasını söylemeniz yeterli.',
      },
      rejected: {
        title: 'Düzeltip yeniden gönderebilirsiniz',
        text: 'Her şey yeni bir kopyaya aktarılır ve ikiniz de yeniden onaylarsınız.',
      },
      withdrawnByYou: {
        title: 'Tutanağı geri çektiniz',
        text: 'Sigorta şirketine gönderilmeyecek. Fotoğraflarınız ve beyanınız burada duruyor.',
      },
      withdrawnByOther: {
        title: 'Diğer sürücü tutanağı geri çekti',
        text: 'Sigorta şirketine gönderilmeyecek. Kendi beyanınızı tek taraflı PDF olarak alabilirsiniz.',
      },
    },
    handIn: {
      by: 'Tutanak 5 iş günü içinde sigorta şirketine ulaşmalı. Son gün: {{day}}.',
      passed:
        '5 iş günlük teslim süresi {{day}} tarihinde doldu. Sigorta şirketinizi hemen arayın.',
    },
    faultShares: {
      title: 'Kusur oranları',
      firstDecision: 'İlk karar, {{day}}',
      share: '%{{share}}',
      objectTitle: 'Karara katılmıyor musunuz?',
      object:
        '5 iş günü içinde sigorta şirketinize ya da SBM’ye bir kez itiraz edebilirsiniz. Son gün: {{day}}.',
    },
    origin: {
      correction: 'Bu, reddedilen bir tutanağın düzeltilmiş kopyası.',
      departure:
        'Artık diğer sürücünün tutanağında değilsiniz. Bölümünüz ve fotoğraflarınız size ait bu tutanağa taşındı.',
      openRejected: 'Ret gerekçesine bak',
    },
  },
  {
    next: {
      yourPart: { title: 'It is your turn', text: 'Finish your own part.' },
      join: {
        title: 'Waiting for the other driver to join',
        text: 'Show them the invite code, or send them the link.',
      },
      signatures: {
        title: 'Waiting for the signatures',
        text: 'The other driver fills in their part on this phone and signs. Then you sign.',
      },
      claim: {
        title: 'Waiting for {{name}}',
        text: 'Once they scan the receipt and sign in on their own phone, you both confirm and submit. If they never do, hand the signed PDF to your insurer yourself.',
      },
      visitor: {
        title: 'Hand the signed PDF to your insurer',
        text: 'The other driver signed with a passport, so the app cannot submit this report. Send them the PDF too.',
      },
      otherPart: {
        title: 'Waiting for {{name}}',
        text: 'Once they have finished their part, you both confirm the report.',
      },
      uploads: {
        title: 'Waiting for files to upload',
        text: 'Keep the app open on both phones until they have arrived.',
      },
      yourConfirmation: { title: 'Waiting for you to confirm', text: 'Read the report first.' },
      otherConfirmation: {
        title: 'Waiting for {{name}}',
        text: 'Once they have confirmed too, either of you can submit.',
      },
      submit: {
        title: 'Ready to submit',
        text: 'You have both confirmed. Either of you can do it.',
      },
      delivery: {
        title: 'On its way to the insurers',
        text: 'There is nothing for you to do. The reference will appear here.',
      },
      overdue: {
        title: 'Still not delivered after an hour',
        text: 'We keep trying. To be sure of the deadline, you can also hand the confirmed PDF to your insurer yourself.',
      },
      verdict: {
        title: 'Waiting for the insurer’s decision',
        text: 'There is nothing for you to do. The decision will appear here.',
      },
      accepted: {
        title: 'Call your insurer about the repair',
        text: 'The reference is all they need.',
      },
      rejected: {
        title: 'You can correct it and send it again',
        text: 'Everything is carried over to a new copy, which you both confirm afresh.',
      },
      withdrawnByYou: {
        title: 'You withdrew this report',
        text: 'It will not go to the insurers. Your photos and statement are kept here.',
      },
      withdrawnByOther: {
        title: 'The other driver withdrew this report',
        text: 'It will not go to the insurers. You can still get your own account as a one-sided PDF.',
      },
    },
    handIn: {
      by: 'The report should reach the insurer within 5 business days: by {{day}}.',
      passed: 'The 5 business days for handing in ended on {{day}}. Call your insurer now.',
    },
    faultShares: {
      title: 'Fault shares',
      firstDecision: 'First decision, {{day}}',
      share: '{{share}}%',
      objectTitle: 'Do you disagree?',
      object:
        'You may object once, through your insurer or SBM, within 5 business days: by {{day}}.',
    },
    origin: {
      correction: 'This is the corrected copy of a rejected report.',
      departure:
        'You are no longer on the other driver’s report. Your part and your photos were moved to this one, which is your own.',
      openRejected: 'See why it was rejected',
    },
  },
);
