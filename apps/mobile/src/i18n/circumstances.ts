export default {
  circumstances: {
    heading: { tr: 'Aracınız o anda ne yapıyordu?', en: 'What was your vehicle doing?' },
    hint: {
      tr: 'Uyanların hepsini işaretleyin. Bu bir kusur kabulü değildir.',
      en: 'Tick all that apply. This is not an admission of fault.',
    },
    needed: { tr: 'En az birini işaretleyin.', en: 'Tick at least one.' },
    statement: { tr: 'Kendi sözlerinizle', en: 'In your own words' },
    statementHint: {
      tr: 'İsteğe bağlı. Yalnızca gördüğünüzü yazın.',
      en: 'Optional. Write only what you saw.',
    },
    count: { tr: '{{used}} / {{limit}} karakter', en: '{{used}} of {{limit}} characters' },
    speed: { tr: 'Hız ve fren izi', en: 'Speed and brake marks' },
  },
  witness: {
    title: { tr: 'Görgü tanıkları', en: 'Witnesses' },
    numbered: { tr: 'Tanık {{number}}', en: 'Witness {{number}}' },
    name: { tr: 'Tanığın adı soyadı', en: 'Witness’s name' },
    phone: { tr: 'Tanığın telefonu', en: 'Witness’s phone' },
    address: { tr: 'Tanığın adresi', en: 'Witness’s address' },
    add: { tr: 'Tanık ekle', en: 'Add a witness' },
  },
};
