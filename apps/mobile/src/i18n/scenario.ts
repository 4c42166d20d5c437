export default {
  scenario: {
    heading: { tr: 'Kazanıza en yakın resmi seçin', en: 'Pick the closest picture' },
    hint: {
      tr: 'Beyanınız, hasar ve kroki buna göre hazırlanır.',
      en: 'It drafts your statement, the damage and the sketch.',
    },
    somethingElse: { tr: 'Başka bir durum', en: 'Something else' },
    whichCar: { tr: 'Hangi araç sizindi?', en: 'Which car was yours?' },
    carNeeded: { tr: 'Hangi aracın sizin olduğunu seçin.', en: 'Choose which car was yours.' },
    mirror: { tr: 'Sağı ve solu değiştir', en: 'Swap left and right' },
    editable: {
      tr: 'Onaylamadan önce hepsini değiştirebilirsiniz. Bu bir kusur kabulü değildir.',
      en: 'You can change all of this before you confirm. It is not an admission of fault.',
    },
    offer: { tr: 'Kaza böyle mi oldu?', en: 'Is this what happened?' },
    offerHint: {
      tr: '{{name}} bu resmi seçti: {{title}}.',
      en: '{{name}} picked this picture: {{title}}.',
    },
    yourCar: { tr: 'Sizin aracınız: {{car}}', en: 'Yours: {{car}}' },
    accept: { tr: 'Evet, böyle oldu', en: 'Yes, that is what happened' },
    myOwnWay: { tr: 'Hayır, kendim anlatayım', en: 'No, I will tell it my own way' },
    chosen: { tr: '{{title}}: {{car}}', en: '{{title}}: {{car}}' },
    chosenMirrored: {
      tr: '{{title}} (öbür taraftan): {{car}}',
      en: '{{title}} (from the other side): {{car}}',
    },
  },
};
