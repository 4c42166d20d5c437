import { looseLetters } from '../input/text.ts';

export interface Insurer {
  /** Empty where it is not known. */
  code: string;
  name: string;
}

/** From agents' public lists, with a code only where two of them agree. Any other is typed by name. */
export const INSURERS: Insurer[] = [
  { code: '128', name: 'Acntürk Sigorta' },
  { code: '004', name: 'Aksigorta' },
  { code: '045', name: 'Allianz Sigorta' },
  { code: '115', name: 'Ana Sigorta' },
  { code: '007', name: 'Anadolu Sigorta' },
  { code: '009', name: 'Ankara Sigorta' },
  { code: '', name: 'Arex Sigorta' },
  { code: '', name: 'Atlas Sigorta' },
  { code: '124', name: 'Aveon Sigorta' },
  { code: '040', name: 'AXA Sigorta' },
  { code: '', name: 'Bereket Sigorta' },
  { code: '', name: 'Corpus Sigorta' },
  { code: '104', name: 'Doğa Sigorta' },
  { code: '', name: 'Emaa Sigorta' },
  { code: '109', name: 'Ethica Sigorta' },
  { code: '002', name: 'Eureko Sigorta' },
  { code: '', name: 'Fiba Sigorta' },
  { code: '005', name: 'GIG Sigorta' },
  { code: '118', name: 'Gri Sigorta' },
  { code: '011', name: 'Groupama Sigorta' },
  { code: '', name: 'HDI Katılım Sigorta' },
  { code: '054', name: 'HDI Sigorta' },
  { code: '126', name: 'Hepiyi Sigorta' },
  { code: '096', name: 'Koru Sigorta' },
  { code: '036', name: 'Magdeburger Sigorta' },
  { code: '050', name: 'Mapfre Sigorta' },
  { code: '093', name: 'Neova Sigorta' },
  { code: '106', name: 'Orient Sigorta' },
  { code: '119', name: 'Prive Sigorta' },
  { code: '', name: 'Quick Sigorta' },
  { code: '042', name: 'Ray Sigorta' },
  { code: '', name: 'Referans Sigorta' },
  { code: '061', name: 'Sompo Sigorta' },
  { code: '', name: 'Şeker Sigorta' },
  { code: '051', name: 'Türk Nippon Sigorta' },
  { code: '', name: 'Türkiye Katılım Sigorta' },
  { code: '116', name: 'Türkiye Sigorta' },
  { code: '', name: 'Unico Sigorta' },
  { code: '018', name: 'Zurich Sigorta' },
];

export function insurerCodeOf(name: string): string {
  return INSURERS.find((insurer) => looseLetters(insurer.name) === looseLetters(name))?.code ?? '';
}
