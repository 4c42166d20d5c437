import { addDays, type Day, type InsurerPolicy } from '@tutanak/domain';
import { IDENTITIES } from '../identities.ts';

const { ayse, burak } = IDENTITIES;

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

const ANADOLU = { insurerCode: '007', insurerName: 'Anadolu Sigorta' };
const ALLIANZ = { insurerCode: '045', insurerName: 'Allianz Sigorta' };

type Product = Pick<InsurerPolicy, 'branch' | 'premiumKurus' | 'coverages'>;

const TRAFFIC: Product = {
  branch: 'traffic',
  premiumKurus: 1_245_000,
  coverages: [{ name: 'Maddi zararlar (araç başına)', limitKurus: 40_000_000 }],
};
const COMPREHENSIVE: Product = {
  branch: 'comprehensive',
  premiumKurus: 2_380_050,
  coverages: [{ name: 'Çarpma ve çarpışma', limitKurus: 95_000_000 }],
};

type Sample = Omit<InsurerPolicy, 'id' | 'holderName' | 'startDate' | 'endDate'> & {
  daysLeft: number;
};

const SAMPLES = new Map<typeof ayse, Sample[]>([
  [
    ayse,
    [
      { ...TRAFFIC, ...ANADOLU, policyNo: '700100101', vehicle: EGEA, daysLeft: 20 },
      { ...COMPREHENSIVE, ...ANADOLU, policyNo: '700100102', vehicle: EGEA, daysLeft: 190 },
    ],
  ],
  [burak, [{ ...TRAFFIC, ...ALLIANZ, policyNo: '450200201', vehicle: CLIO, daysLeft: 240 }]],
]);

/** Dates count from today, so that "ends in 20 days" holds on any day. */
export function samplePolicies(nationalId: string, today: Day): InsurerPolicy[] {
  const holder = Object.values(IDENTITIES).find((identity) => identity.nationalId === nationalId);
  if (!holder) return [];
  return (SAMPLES.get(holder) ?? []).map(({ daysLeft, ...policy }) => ({
    ...policy,
    id: `P-${policy.policyNo}`,
    holderName: holder.fullName,
    startDate: addDays(today, daysLeft - 365),
    endDate: addDays(today, daysLeft),
  }));
}
