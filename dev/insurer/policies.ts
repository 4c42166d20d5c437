import { addDays, type Day, type InsuredVehicle, type InsurerPolicy } from '@tutanak/domain';
import { IDENTITIES, type TestIdentity } from '../identities.ts';

const { ayse, burak, deniz } = IDENTITIES;

const EGEA = {
  plate: '34DNM101',
  chassisNo: 'NM435600006A10101',
  make: 'Fiat',
  model: 'Egea',
  year: 2021,
};
const CLIO = {
  plate: '06ORN202',
  chassisNo: 'VF1RJA00X66020202',
  make: 'Renault',
  model: 'Clio',
  year: 2022,
};
const PASSAT = {
  plate: '35SNM404',
  chassisNo: 'WVWZZZ3CZKE040404',
  make: 'Volkswagen',
  model: 'Passat',
  year: 2019,
};
const COROLLA = { plate: '35SN405', chassisNo: null, make: 'Toyota', model: 'Corolla', year: 2008 };
const SCOOTER: InsuredVehicle = {
  plate: '35SNM406',
  chassisNo: null,
  make: 'Honda',
  model: 'PCX 125',
  year: 2023,
  kind: 'motorcycle',
};

// The numbers and links are made up. AXA plays an insurer that sends none.
const ANADOLU = {
  insurerCode: '007',
  insurerName: 'Anadolu Sigorta',
  claimsPhone: '+908500000071',
  towPhone: '+908500000072',
  renewalUrl: 'https://anadolu.example/yenile',
};
const ALLIANZ = {
  insurerCode: '045',
  insurerName: 'Allianz Sigorta',
  claimsPhone: '+908500000451',
  towPhone: '+908500000452',
  renewalUrl: 'https://allianz.example/yenile',
};
const AXA = { insurerCode: '040', insurerName: 'AXA Sigorta' };
const SOMPO = {
  insurerCode: '061',
  insurerName: 'Sompo Sigorta',
  claimsPhone: '+908500000611',
  renewalUrl: 'https://sompo.example/yenile',
};

type Product = Pick<InsurerPolicy, 'branch' | 'premiumKurus' | 'coverages'>;

const TRAFFIC: Product = {
  branch: 'traffic',
  premiumKurus: 1_245_000,
  coverages: [
    { name: 'Maddi zararlar (araç başına)', limitKurus: 40_000_000 },
    { name: 'Maddi zararlar (kaza başına)', limitKurus: 80_000_000 },
    { name: 'Sağlık giderleri (kişi başına)', limitKurus: 360_000_000 },
    { name: 'Sakatlanma ve ölüm (kişi başına)', limitKurus: 360_000_000 },
  ],
};
const COMPREHENSIVE: Product = {
  branch: 'comprehensive',
  premiumKurus: 2_380_050,
  coverages: [
    { name: 'Çarpma ve çarpışma', limitKurus: 95_000_000 },
    { name: 'Hırsızlık', limitKurus: 95_000_000 },
    { name: 'İhtiyari mali mesuliyet', limitKurus: 500_000_000 },
  ],
};
const HOME: Product = {
  branch: 'home',
  premiumKurus: 468_000,
  coverages: [
    { name: 'Bina', limitKurus: 450_000_000 },
    { name: 'Eşya', limitKurus: 75_000_000 },
  ],
};
const HEALTH: Product = {
  branch: 'health',
  premiumKurus: 1_890_000,
  coverages: [
    { name: 'Yatarak tedavi', limitKurus: 200_000_000 },
    { name: 'Ayakta tedavi', limitKurus: 6_000_000 },
  ],
};

type Sample = Omit<InsurerPolicy, 'id' | 'holderName' | 'startDate' | 'endDate'> & {
  daysLeft: number;
};

const TERM_DAYS = 365;

const SAMPLES = new Map<TestIdentity, Sample[]>([
  [
    ayse,
    [
      { ...TRAFFIC, ...ANADOLU, policyNo: '700100101', vehicle: EGEA, daysLeft: 20 },
      { ...COMPREHENSIVE, ...ANADOLU, policyNo: '700100102', vehicle: EGEA, daysLeft: 190 },
    ],
  ],
  [
    burak,
    [
      { ...TRAFFIC, ...ALLIANZ, policyNo: '450200201', vehicle: CLIO, daysLeft: 240 },
      { ...HOME, ...AXA, policyNo: '400200202', vehicle: null, daysLeft: 75 },
      { ...HEALTH, ...ALLIANZ, policyNo: '450200203', vehicle: null, daysLeft: 310 },
    ],
  ],
  [
    deniz,
    [
      { ...TRAFFIC, ...AXA, policyNo: '400400401', vehicle: PASSAT, daysLeft: 12 },
      { ...TRAFFIC, ...SOMPO, policyNo: '610400402', vehicle: PASSAT, daysLeft: 12 + TERM_DAYS },
      { ...COMPREHENSIVE, ...AXA, policyNo: '400400403', vehicle: PASSAT, daysLeft: 130 },
      { ...TRAFFIC, ...SOMPO, policyNo: '610400404', vehicle: COROLLA, daysLeft: -15 },
      { ...TRAFFIC, ...ANADOLU, policyNo: '700400405', vehicle: SCOOTER, daysLeft: 100 },
    ],
  ],
]);

/** Dates count from today, so that "ends in 20 days" holds on any day. */
export function samplePolicies(nationalId: string, today: Day): InsurerPolicy[] {
  const holder = Object.values(IDENTITIES).find((identity) => identity.nationalId === nationalId);
  if (!holder) return [];
  return (SAMPLES.get(holder) ?? []).map(({ daysLeft, ...policy }) => ({
    ...policy,
    id: `P-${policy.policyNo}`,
    holderName: holder.fullName,
    startDate: addDays(today, daysLeft - TERM_DAYS),
    endDate: addDays(today, daysLeft),
  }));
}
