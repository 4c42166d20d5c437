/** How to mend each thing that a domain parser can refuse. */
export default {
  mistake: {
    required: { tr: 'Bu alanı doldurun.', en: 'Fill this in.' },
    too_long: { tr: 'Bu metin çok uzun. Kısaltın.', en: 'This is too long. Shorten it.' },
    number: {
      tr: '0 ile 300 arasında bir tam sayı yazın.',
      en: 'Enter a whole number from 0 to 300.',
    },
    province: {
      tr: 'Plaka 01 ile 81 arasında bir il koduyla başlamalı.',
      en: 'A plate starts with a province code from 01 to 81.',
    },
    letters: {
      tr: 'İl kodundan sonra 1–3 harf gelmeli. Ç, Ğ, Ö, Ş ve Ü kullanılmaz.',
      en: 'After the province come 1–3 letters, without Ç, Ğ, Ö, Ş or Ü.',
    },
    digits: {
      tr: 'Plaka 2–4 rakamla bitmeli (tek harfli plakada 5 olabilir).',
      en: 'A plate ends in 2–4 digits, or 5 after a single letter.',
    },
    foreign_plate: {
      tr: 'Plakayı 2–12 harf ve rakamla yazın.',
      en: 'Enter the plate as 2–12 letters and digits.',
    },
    length: { tr: 'Şasi numarası 17 karakter olmalı.', en: 'A chassis number has 17 characters.' },
    letter_i: {
      tr: 'Şasi numarasında I harfi olmaz. 1 rakamı olabilir.',
      en: 'A chassis number has no letter I. It may be the digit 1.',
    },
    letter_o: {
      tr: 'Şasi numarasında O harfi olmaz. 0 rakamı olabilir.',
      en: 'A chassis number has no letter O. It may be the digit 0.',
    },
    letter_q: {
      tr: 'Şasi numarasında Q harfi olmaz. 0 rakamı olabilir.',
      en: 'A chassis number has no letter Q. It may be the digit 0.',
    },
    characters: {
      tr: 'Şasi numarasında yalnızca A–Z harfleri ve rakamlar olur.',
      en: 'A chassis number has only the letters A–Z and digits.',
    },
    phone: {
      tr: 'Numarayı 0532 123 45 67 gibi, yabancıysa ülke koduyla yazın.',
      en: 'Enter a number like 0532 123 45 67, or a foreign one with its country code.',
    },
    email: {
      tr: 'Adresi ad@example.com biçiminde, Türkçe harf kullanmadan yazın.',
      en: 'Enter an address like name@example.com, without Turkish letters.',
    },
    email_code: {
      tr: 'E-postadaki altı rakamı yazın.',
      en: 'Enter the six digits from the e-mail.',
    },
    date_format: {
      tr: 'Tarihi gün, ay ve dört haneli yıl olarak yazın: 12.05.2015.',
      en: 'Enter the day, the month and a four-digit year: 12.05.2015.',
    },
    no_such_date: {
      tr: 'Takvimde böyle bir gün yok. Önce günü, sonra ayı yazın.',
      en: 'There is no such day. Put the day before the month.',
    },
    licence_class: {
      tr: 'Sürücü belgenizin sınıfını seçin.',
      en: 'Choose the class of your licence.',
    },
    full_name: { tr: 'Adınızı ve soyadınızı yazın.', en: 'Enter your first and last name.' },
    id_length: {
      tr: 'T.C. kimlik numarası 11 rakamdır ve 0 ile başlamaz.',
      en: 'An identity number has 11 digits and does not start with 0.',
    },
    id_checksum: {
      tr: 'Rakamlardan biri yanlış. Kimlik kartınızla karşılaştırın.',
      en: 'One of the digits is wrong. Compare it with your identity card.',
    },
    passport: {
      tr: 'Pasaport numarasını 5–20 harf ve rakamla yazın.',
      en: 'Enter the passport number as 5–20 letters and digits.',
    },
    code_length: { tr: 'Kod 6 karakterdir.', en: 'The code has 6 characters.' },
    code_characters: {
      tr: 'Kodda U, Türkçe harf veya işaret bulunmaz. Tekrar bakın.',
      en: 'The code has no U, Turkish letters or signs. Look again.',
    },
    too_short: { tr: 'Numaranın tamamını yazın.', en: 'Enter the whole number.' },
    latin: { tr: 'Latin harfleriyle yazın.', en: 'Use Latin letters.' },
    future: {
      tr: 'Bu tarih henüz gelmedi. Belgenin verildiği tarihi (4a) yazın.',
      en: 'That day is still to come. Enter the date of issue (4a).',
    },
    owner_number: {
      tr: '11 haneli kimlik ya da 10 haneli vergi numarasını yazın.',
      en: 'Enter an 11-digit identity number or a 10-digit tax number.',
    },
  },
};
