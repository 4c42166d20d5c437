export default {
  reminders: {
    pocket: {
      title: { tr: 'Tutanağınız henüz gönderilmedi', en: 'Your report has not been sent yet' },
      body: {
        tr: 'Gönderim yalnızca uygulama açıkken yapılır. İnternet varken uygulamayı açın.',
        en: 'It is sent only while the app is open. Open it when you have signal.',
      },
    },
    handIn: {
      title: { tr: 'Kaza tutanağınız gönderilmedi', en: 'Your accident report is still unsent' },
      body: {
        tr: 'Sigorta şirketine ulaşması için son gün: {{day}}.',
        en: 'It should reach the insurer by {{day}}.',
      },
    },
    objection: {
      title: { tr: 'İtiraz süresi doluyor', en: 'The time to object is ending' },
      body: {
        tr: 'Karara itiraz için son gün: {{day}}.',
        en: 'The last day to object to the decision is {{day}}.',
      },
    },
    signIn: {
      title: { tr: 'Tutanağınız henüz gönderilmedi', en: 'Your report has not been sent yet' },
      body: {
        tr: 'Göndermek için uygulamayı açıp giriş yapın.',
        en: 'To send it, open the app and sign in.',
      },
    },
  },
};
