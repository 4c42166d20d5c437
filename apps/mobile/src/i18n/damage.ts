import { bilingual } from './bilingual.ts';

export const DAMAGE = bilingual(
  {
    damageQuery: {
      headline: 'Almadan önce geçmişine bakın',
      explanation: 'Aracın hasar kayıtlarını, değişen parçalarını ve sigorta geçmişini gösterir.',
      field: 'Plaka veya şasi numarası',
      fieldHint: 'Örneğin 34 ABC 123 ya da 17 karakterli şasi numarası.',
      typedLength: '{{length}} karakter yazdınız.',
      chassisAdvice:
        'Plaka değişebilir, şasi numarası değişmez. En güvenilir sonuç için ruhsattaki şasi numarasını kullanın.',
      run: 'Sorgula',
      doubted:
        'Numara, kontrol hanesiyle (9. karakter) uyuşmuyor; bir karakter yanlış olabilir. Ruhsatla karşılaştırın.',
      numberIsRight: 'Numara doğru',
      isThisIt: 'Araç bu mu?',
      ifNot: 'Şasi numarasından okundu. Araç bu değilse yukarıdaki numarayı düzeltin.',
      confirm: 'Evet, sorgula',
    },
    damageResult: {
      title: 'Sorgu sonucu',
      diagram: 'Değişen parçaların işaretlendiği kaporta şeması. Parçalar aşağıda listeleniyor.',
      chart: 'Yıllara göre kasko ve hasarlar. Dönemler aşağıda listeleniyor.',
      share: 'PDF paylaş',
      file: 'hasar-gecmisi',
      saved: 'Kayıtlı',
      savedNews: 'Sorgu geçmişine kaydedildi',
    },
    damageHistory: {
      title: 'Sorgu geçmişi',
      hint: 'Kaydettiğiniz sonuçlar',
      none: 'Kayıtlı sorgu yok',
      noneHint: 'Kaydettiğiniz sonuçlar burada saklanır ve internet yokken de açılır.',
      newQuery: 'Araç sorgula',
      notRefreshed: 'Liste yenilenemedi. Bu telefondaki kayıtlar gösteriliyor.',
      atLeast: 'En az {{total}}',
      deleteOne: 'Sil: {{vehicle}}',
      delete: {
        title: 'Sorgu silinsin mi?',
        message: '{{vehicle}} için kaydettiğiniz sonuç silinir.',
        action: 'Sil',
      },
    },
  },
  {
    damageQuery: {
      headline: 'Know its past before you buy',
      explanation: 'Shows a vehicle’s damage records, replaced parts and insurance history.',
      field: 'Plate or chassis number',
      fieldHint: 'Such as 34 ABC 123, or a 17-character chassis number.',
      typedLength: 'This has {{length}}.',
      chassisAdvice:
        'A plate can change, a chassis number cannot. For the surest result, use the one on the registration document.',
      run: 'Query',
      doubted:
        'The number does not match its check digit (the 9th character), so one character may be wrong. Compare it with the registration document.',
      numberIsRight: 'The number is right',
      isThisIt: 'Is this the vehicle?',
      ifNot: 'Read from the chassis number. If this is another vehicle, correct the number above.',
      confirm: 'Yes, query it',
    },
    damageResult: {
      title: 'Query result',
      diagram: 'Body diagram with the replaced panels marked. They are listed below.',
      chart: 'Comprehensive cover and damage by year. The periods are listed below.',
      share: 'Share PDF',
      file: 'damage-history',
      saved: 'Saved',
      savedNews: 'Saved to Query history',
    },
    damageHistory: {
      title: 'Query history',
      hint: 'The results that you saved',
      none: 'No saved queries',
      noneHint: 'Results that you save are kept here, and open with no signal too.',
      newQuery: 'Query a vehicle',
      notRefreshed: 'The list could not be refreshed. These are the results saved on this phone.',
      atLeast: 'At least {{total}}',
      deleteOne: 'Delete: {{vehicle}}',
      delete: {
        title: 'Delete this query?',
        message: 'The result that you saved for {{vehicle}} will be deleted.',
        action: 'Delete',
      },
    },
  },
);
