export default {
  scenario: {
    heading: { tr: 'Kazanıza en yakın resmi seçin', en: 'Pick the closest picture' },
    hint: {
      tr: 'Beyanınız, hasar ve kroki buna göre hazırlanır.',
      en: 'It drafts your statement, the damage and the sketch.',
    },
    somethingElse: { tr: 'Başka bir durum', en: 'Something else' },
    group: {
      usual: { tr: 'En sık görülenler', en: 'The usual ones' },
      turns: { tr: 'Dönüşler ve dönel kavşak', en: 'Turns and roundabouts' },
      parking: { tr: 'Park yeri ve çıkışlar', en: 'Parking and exits' },
      road: { tr: 'Yolda giderken', en: 'Along the road' },
    },
    whichCar: { tr: 'Hangi araç sizindi?', en: 'Which vehicle was yours?' },
    numbered: { tr: '{{number}} numara', en: 'Number {{number}}' },
    you: { tr: 'Siz', en: 'You' },
    other: { tr: 'Diğer araç', en: 'The other vehicle' },
    unsure: { tr: 'Hiçbiri / Bilmiyorum', en: 'None / Not sure' },
    needed: {
      car: { tr: 'Hangi aracın sizin olduğunu seçin.', en: 'Choose which vehicle was yours.' },
      answer: { tr: 'Önce yanıtlayın: {{question}}', en: 'Answer first: {{question}}' },
      road: { tr: 'Yolun nasıl olduğunu seçin.', en: 'Choose which way the road runs.' },
    },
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
    accept: { tr: 'Evet, böyle oldu', en: 'Yes, that is what happened' },
    myOwnWay: { tr: 'Hayır, kendim anlatayım', en: 'No, I will tell it my own way' },
    chosen: { tr: '{{title}}: {{car}}', en: '{{title}}: {{car}}' },
    chosenMirrored: {
      tr: '{{title}} (öbür taraftan): {{car}}',
      en: '{{title}} (from the other side): {{car}}',
    },
  },
};
