export default {
  update: {
    title: { tr: 'Uygulamayı güncelleyin', en: 'Please update' },
    text: {
      tr: 'Bu sürümle artık tutanak gönderilemiyor. Girdiğiniz her şey telefonunuzda duruyor; güncellemeden sonra gönderilecek.',
      en: 'This version can no longer send reports. All that you entered is kept on your phone, and is sent after the update.',
    },
    open: { tr: 'Güncelle', en: 'Update' },
    later: { tr: 'Göndermeden devam et', en: 'Carry on without sending' },
  },
};
