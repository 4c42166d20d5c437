import type { Bilingual } from '../wording.ts';
import { ACCOUNT_WORDING } from './account-wording.ts';
import type { PartyField } from './party-fields.ts';

/** Shared by the screens and the PDF, so that drivers confirm the very words that are sent. */
export const REPORT_WORDING = {
  ...ACCOUNT_WORDING,
  field: {
    licenceNo: { tr: 'Sürücü belgesi no', en: 'Licence number' },
    licenceClass: { tr: 'Belge sınıfı', en: 'Licence class' },
    licenceDate: { tr: 'Veriliş tarihi', en: 'Date of issue' },
    licencePlace: { tr: 'Verildiği yer', en: 'Place of issue' },
    phone: { tr: 'Telefon', en: 'Phone' },
    email: { tr: 'E-posta', en: 'E-mail' },
    address: { tr: 'Adres', en: 'Address' },
    plate: { tr: 'Plaka', en: 'Plate' },
    plateCountry: { tr: 'Plakanın ülkesi', en: 'Country of the plate' },
    greenCardNo: { tr: 'Yeşil Kart no', en: 'Green Card number' },
    make: { tr: 'Marka', en: 'Make' },
    model: { tr: 'Model', en: 'Model' },
    chassisNo: { tr: 'Şasi numarası', en: 'Chassis number' },
    vehicleUse: { tr: 'Kullanım şekli', en: 'Vehicle use' },
    trailerPlate: { tr: 'Römork plakası', en: 'Trailer’s plate' },
    insurerCode: { tr: 'Şirket kodu', en: 'Insurer code' },
    insurerName: { tr: 'Sigorta şirketi', en: 'Insurer' },
    policyNo: { tr: 'Poliçe no', en: 'Policy number' },
    policyholder: { tr: 'Sigortalı', en: 'Policyholder' },
    agencyNo: { tr: 'Acente no', en: 'Agency number' },
    policyStart: { tr: 'Poliçe başlangıcı', en: 'Policy start' },
    policyEnd: { tr: 'Poliçe bitişi', en: 'Policy end' },
    statement: { tr: 'Sürücü beyanı', en: 'Statement' },
    speedKmh: { tr: 'Hız (km/sa)', en: 'Speed (km/h)' },
    brakeMarkMetres: { tr: 'Fren izi (m)', en: 'Brake marks (m)' },
    otherPlate: { tr: 'Diğer aracın plakası', en: 'The other vehicle’s plate' },
  } satisfies Record<PartyField, Bilingual>,
};
