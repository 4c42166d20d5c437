import { bilingual } from './bilingual.ts';

export const ONE_PHONE = bilingual(
  {
    onePhone: {
      entry: 'Diğer sürücü şu an uygulamayı kullanamıyor',
      title: 'Tek telefonla tutanak',
      hint: 'İnternet gerekmez. Telefon diğer sürücüdeyken uygulamada yalnızca bu tutanak açılır.',
      ownPart: 'Kendi bölümünüzü doldurun',
      otherPart: 'Telefonu verin: diğer sürücü kendi bölümünü doldurup imzalasın',
      ownSignature: 'Okuyup imzalayın, makbuzu ona gösterin',
      handOver: 'Telefonu diğer sürücüye ver',
      alsoJoined: '{{name}} kendi telefonundan katıldı. İki telefonla devam edebilirsiniz.',
      cancel: {
        title: 'İki telefonla devam edilsin mi?',
        message: 'Diğer sürücünün bu telefona yazdıkları silinir.',
        action: 'İki telefonla devam et',
      },
    },
    lent: {
      unsigned: {
        title: 'Sıra sizde, Sürücü B',
        text: 'Kendi bölümünüzü doldurun, tutanağı okuyun ve parmağınızla imzalayın.',
        open: 'Bölümümü doldur',
      },
      signed: {
        title: 'İmzanız alındı',
        text: 'Telefonu sahibine verin. O da imzalayınca makbuzun fotoğrafını çekin. Bu arada tutanak değişirse imzanız geçersiz olur.',
        open: 'Tutanağa dön',
      },
      changed: {
        title: 'Tutanak değişti',
        text: 'Önceki imzanız artık geçerli değil. Değişenleri okuyup yeniden imzalayın.',
        open: 'Tutanağı oku',
      },
      takeBack: 'Telefonun sahibiyim',
      unlock: 'Telefonun sahibi olduğunuzu doğrulayın',
    },
    identity: {
      fullName: 'Ad ve soyad',
      national_id: 'T.C. kimlik numarası',
      passport: 'Pasaport numarası',
      visitor: 'T.C. kimlik numaram yok',
      hint: {
        national_id:
          'Tutanakta gizlenir. Tutanağı kendi telefonunuzda yalnızca bu numarayla açabilirsiniz.',
        passport: 'Tutanakta gizlenir. İmzalı PDF’i diğer sürücüden alırsınız.',
      },
      saved: '{{number}} olarak kaydedildi. Değiştirmek için yeniden yazın.',
    },
    signature: {
      title: 'İmza',
      guestFirst: 'Önce diğer sürücü doldurup imzalar.',
      changedSince: 'Tutanak, diğer sürücü imzaladıktan sonra değişti. Yeniden imzalamalı.',
      readFirst: 'İmzalamadan önce tamamını okuyun.',
      meaningTitle: 'İmzalamak ne demek?',
      open: 'İmzaya geç',
      heading: '{{name}}, parmağınızla imzalayın',
      meaning:
        'İmzanız, tutanağın iki sürücünün beyanını doğru yansıttığını gösterir. Kusur kabulü değildir.',
      pad: 'İmza alanı',
      padHint: 'İki kez dokunup basılı tutun, sonra imzanızı çizin.',
      clear: 'Temizle',
      empty: 'Önce yukarıdaki alana imzanızı atın.',
      sign: 'İmzala',
    },
    receipt: {
      title: 'Makbuzun fotoğrafını çekin',
      entry: 'Makbuzu göster',
      claim: 'Sürücü B: tutanağı onaylamak için bu kodu kendi telefonunuzla okutup giriş yapın.',
      visitor: 'İmzalı PDF’i Sürücü A size gönderecek.',
      qr: 'Tutanağı kendi telefonunuzda açmak için QR kod',
      signedAt: 'İmza zamanı',
      fingerprint: 'Belgenin parmak izi',
      message: 'İmzaladığımız kaza tutanağını kendi telefonunuzda açın: {{link}}',
      signedVersion: 'İmzalı nüsha',
      signedVersionHint:
        '{{time}} tarihinde yüz yüze imzalandı. Sonraki değişiklikler onu etkilemez.',
    },
  },
  {
    onePhone: {
      entry: 'The other driver can’t use the app now',
      title: 'One phone for both',
      hint: 'No signal is needed. While the other driver holds the phone, the app opens only this report.',
      ownPart: 'Fill in your own part',
      otherPart: 'Hand the phone over: the other driver fills in theirs and signs',
      ownSignature: 'Read it, sign, and show them the receipt',
      handOver: 'Hand the phone over',
      alsoJoined: '{{name}} has joined on their own phone. You can go on with two phones.',
      cancel: {
        title: 'Go on with two phones?',
        message: 'What the other driver entered on this phone is deleted.',
        action: 'Go on with two phones',
      },
    },
    lent: {
      unsigned: {
        title: 'Your turn, driver B',
        text: 'Fill in your own part, read the report and sign it with your finger.',
        open: 'Fill in my part',
      },
      signed: {
        title: 'You have signed',
        text: 'Give the phone back. Once its owner has signed too, you get a receipt to photograph. Any change before then voids your signature.',
        open: 'Back to the report',
      },
      changed: {
        title: 'The report has changed',
        text: 'Your earlier signature no longer counts. Read what changed, and sign again.',
        open: 'Read the report',
      },
      takeBack: 'This is my phone',
      unlock: 'Confirm that this is your phone',
    },
    identity: {
      fullName: 'Full name',
      national_id: 'Turkish identity number',
      passport: 'Passport number',
      visitor: 'I have no Turkish identity number',
      hint: {
        national_id:
          'It is masked in the report. Only this number can open the report on your own phone.',
        passport: 'It is masked in the report. The other driver sends you the signed PDF.',
      },
      saved: 'Saved as {{number}}. Type it again to change it.',
    },
    signature: {
      title: 'Signature',
      guestFirst: 'The other driver fills in and signs first.',
      changedSince: 'The report has changed since the other driver signed. They must sign again.',
      readFirst: 'Read the whole report before you sign.',
      meaningTitle: 'What signing means',
      open: 'Go on to sign',
      heading: '{{name}}, sign with your finger',
      meaning:
        'Your signature says that the report is accurate as to what each driver stated. It is not an admission of fault.',
      pad: 'Signature pad',
      padHint: 'Double-tap and hold, then draw your signature.',
      clear: 'Clear',
      empty: 'Draw your signature above first.',
      sign: 'Sign',
    },
    receipt: {
      title: 'Photograph this receipt',
      entry: 'Show the receipt',
      claim: 'Driver B: to confirm the report, scan this code with your own phone and sign in.',
      visitor: 'Driver A will send you the signed PDF.',
      qr: 'QR code to claim the report',
      signedAt: 'Signed',
      fingerprint: 'Document fingerprint',
      message: 'Here is the accident report that we signed. Open it to confirm it: {{link}}',
      signedVersion: 'Signed version',
      signedVersionHint: 'Signed in person on {{time}}. Later changes do not affect it.',
    },
  },
);
