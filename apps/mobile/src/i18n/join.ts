import { bilingual } from './bilingual.ts';

export const JOIN = bilingual(
  {
    invite: {
      heading: 'Bunu diğer sürücüye gösterin',
      hint: 'Kendi telefonunda “Tutanağa katıl”ı seçip okutsun. Beklemeden devam edebilirsiniz.',
      qr: 'Davet QR kodu',
      spokenCode: 'Davet kodu: {{code}}',
      validUntil: 'Son geçerlilik: {{time}}',
      sendLink: 'Bağlantıyı gönder',
      message: 'Kaza tutanağımıza katılın (kod {{code}}): {{link}}',
      expired: 'Davet kodunun süresi doldu',
      renew: 'Yeni kod al',
      joined: '{{name}} katıldı',
      wrongPerson: 'Yanlış kişi mi? Tutanaktan çıkar',
    },
    join: {
      title: 'Tutanağa katıl',
      scan: 'QR kodu okutun',
      scanHint: 'Kod, diğer sürücünün ekranında.',
      code: 'Ya da 6 karakterli kodu yazın',
      join: 'Katıl',
      cameraDenied: 'Kamera izni verilmedi. Kodu aşağıya yazabilirsiniz.',
      notAJoinLink: 'Bu QR kod bir tutanak daveti değil.',
      keepsTrying: 'Kod kaydedildi. Uygulama açıkken 24 saat boyunca kendiliğinden denenir.',
      giveUp: 'Katılmaktan vazgeç',
      banner: {
        trying: 'Bir tutanağa katılmayı bekliyorsunuz.',
        joined: 'Tutanağa katıldınız. Kendi bölümünüzü doldurun.',
        refused: 'Tutanağa katılamadınız.',
      },
    },
  },
  {
    invite: {
      heading: 'Show this to the other driver',
      hint: 'They choose “Join a report” on their phone and scan it. You can go on without waiting.',
      qr: 'QR code to join',
      spokenCode: 'Invite code: {{code}}',
      validUntil: 'Valid until {{time}}',
      sendLink: 'Send the link',
      message: 'Join our accident report (code {{code}}): {{link}}',
      expired: 'The invite code has expired',
      renew: 'Get a new code',
      joined: '{{name}} has joined',
      wrongPerson: 'Wrong person? Remove them',
    },
    join: {
      title: 'Join a report',
      scan: 'Scan the QR code',
      scanHint: 'It is on the other driver’s screen.',
      code: 'Or type the 6-character code',
      join: 'Join',
      cameraDenied: 'The camera is not allowed. You can type the code below.',
      notAJoinLink: 'That QR code is not an invitation to a report.',
      keepsTrying:
        'The code is saved. While the app is open it is tried again by itself, for 24 hours.',
      giveUp: 'Stop trying',
      banner: {
        trying: 'You are waiting to join a report.',
        joined: 'You have joined the report. Fill in your part.',
        refused: 'You could not join the report.',
      },
    },
  },
);
