export default {
  damageQuery: {
    headline: { tr: 'Almadan önce aracın geçmişine bakın', en: 'Know its past before you buy' },
    explanation: {
      tr: 'Aracın hasar kayıtlarını, değişen parçalarını ve sigorta geçmişini gösterir.',
      en: 'Shows a vehicle’s damage records, replaced parts and insurance history.',
    },
    field: { tr: 'Plaka veya şasi numarası', en: 'Plate or chassis number' },
    fieldHint: {
      tr: 'Örneğin 34 ABC 123 ya da 17 karakterli şasi numarası.',
      en: 'Such as 34 ABC 123, or a 17-character chassis number.',
    },
    typedLength: { tr: '{{length}} karakter yazdınız.', en: 'This has {{length}}.' },
    chassisAdvice: {
      tr: 'Plaka değişebilir, şasi numarası değişmez. En güvenilir sonuç için ruhsattaki şasi numarasını kullanın.',
      en: 'A plate can change, a chassis number cannot. For the surest result, use the one on the registration document.',
    },
    run: { tr: 'Sorgula', en: 'Query' },
    doubted: {
      tr: 'Bir karakter yanlış yazılmış olabilir: kontrol hanesi (9. karakter) tutmuyor. Numarayı ruhsatla karşılaştırın.',
      en: 'The number does not match its check digit (the 9th character), so one character may be wrong. Compare it with the registration document.',
    },
    numberIsRight: { tr: 'Numara doğru', en: 'The number is right' },
    isThisIt: { tr: 'Araç bu mu?', en: 'Is this the vehicle?' },
    ifNot: {
      tr: 'Bu bilgiler şasi numarasına göredir. Araç bu değilse yukarıdaki numarayı düzeltin.',
      en: 'Read from the chassis number. If this is another vehicle, correct the number above.',
    },
    confirm: { tr: 'Evet, sorgula', en: 'Yes, query it' },
  },
  damageResult: {
    title: { tr: 'Sorgu sonucu', en: 'Query result' },
    diagram: {
      tr: 'Değişen parçaların işaretlendiği kaporta şeması. Parçalar aşağıda listeleniyor.',
      en: 'Body diagram with the replaced panels marked. They are listed below.',
    },
    chart: {
      tr: 'Yıllara göre kasko ve hasarlar. Dönemler aşağıda listeleniyor.',
      en: 'Comprehensive cover and damage by year. The periods are listed below.',
    },
    share: { tr: 'PDF paylaş', en: 'Share PDF' },
    file: { tr: 'hasar-gecmisi', en: 'damage-history' },
    saveToShare: {
      tr: 'Sorgunun üzerinden bir gün geçti. Paylaşmak için önce sonucu kaydedin.',
      en: 'This result is over a day old. Save it first, and then share it.',
    },
    note: { tr: 'Notunuz', en: 'Your note' },
    noteExample: { tr: 'Fiyat, kilometre, satıcı…', en: 'Price, mileage, seller…' },
    noteHint: {
      tr: 'Yalnızca siz görürsünüz, PDF’te yer almaz. En çok {{limit}} karakter.',
      en: 'Only you see it, and it is not in the PDF. Up to {{limit}} characters.',
    },
    saved: { tr: 'Kaydedildi', en: 'Saved' },
    savedNews: { tr: 'Sorgu geçmişine kaydedildi', en: 'Saved to Query history' },
  },
  damageHistory: {
    title: { tr: 'Sorgu geçmişi', en: 'Query history' },
    hint: { tr: 'Kaydettiğiniz sonuçlar', en: 'The results that you saved' },
    none: { tr: 'Kayıtlı sorgu yok', en: 'No saved queries' },
    noneHint: {
      tr: 'Kaydettiğiniz sonuçlar burada saklanır ve internet yokken de açılır.',
      en: 'Results that you save are kept here, and open with no signal too.',
    },
    newQuery: { tr: 'Araç sorgula', en: 'Query a vehicle' },
    notRefreshed: {
      tr: 'Liste yenilenemedi. Bu telefondaki kayıtlar gösteriliyor.',
      en: 'The list could not be refreshed. These are the results saved on this phone.',
    },
    atLeast: { tr: 'En az {{total}}', en: 'At least {{total}}' },
    deleteOne: { tr: 'Sil: {{vehicle}}', en: 'Delete: {{vehicle}}' },
    delete: {
      title: { tr: 'Sorgu silinsin mi?', en: 'Delete this query?' },
      message: {
        tr: '{{vehicle}} için kaydettiğiniz sonuç, notuyla birlikte silinecek.',
        en: 'The result that you saved for {{vehicle}} will be deleted, with its note.',
      },
      action: { tr: 'Sil', en: 'Delete' },
    },
  },
};
