import {
  BLANK_SECTION,
  blankScene,
  deriveState,
  instantAfter,
  maskId,
  MINUTE,
  NEWEST_FORMAT,
  pick,
  signedVersionOf,
  type Party,
  type PartySection,
  type ReportContent,
  type ReportView,
  type Role,
  type Scene,
  type SignedVersionWrite,
  type Strokes,
} from '@tutanak/domain';
import { IDENTITIES } from '../../dev/identities.ts';
import { ACCOUNT_A, ACCOUNT_B } from './sample-accounts.ts';

export function sampleScene(): Scene {
  return {
    ...blankScene(instantAfter(new Date(), -10 * MINUTE)),
    coordinates: { lat: 40.97712, lng: 29.05231 },
    addressText: 'Bağdat Caddesi, Caddebostan',
    district: 'Kadıköy',
    province: 'İstanbul',
  };
}

/** Complete sections for a rear-end collision, in which B ran into A. */
export const SECTION_A: PartySection = {
  ...BLANK_SECTION,
  licenceNo: '104512',
  licenceClass: 'B',
  licenceDate: '2015-05-12',
  phone: '+905000000001',
  plate: '34DNM101',
  make: 'Fiat',
  model: 'Egea',
  insurerCode: '007',
  insurerName: 'Anadolu Sigorta',
  policyNo: '700100101',
  ...ACCOUNT_A,
  statement: 'Kırmızı ışıkta bekliyordum.',
};

export const SECTION_B: PartySection = {
  ...SECTION_A,
  licenceNo: '208833',
  licenceDate: '2019-09-03',
  phone: '+905000000002',
  plate: '06ORN202',
  make: 'Renault',
  model: 'Clio',
  insurerCode: '045',
  insurerName: 'Allianz Sigorta',
  policyNo: '450200201',
  ...ACCOUNT_B,
  statement: 'Öndeki araç durduğunda fren yaptım.',
};

/** A party with a complete section, who has not confirmed. */
export function sampleParty(role: Role, { section = {}, ...change } = {}): Party {
  const { fullName, nationalId } = role === 'A' ? IDENTITIES.ayse : IDENTITIES.burak;
  return {
    role,
    fullName,
    maskedId: maskId(nationalId),
    verified: true,
    confirmedAt: null,
    section: { ...(role === 'A' ? SECTION_A : SECTION_B), ...section },
    ...change,
  };
}

/** A complete report as driver A sees it, made without a server, for the tables of rules. */
export function sampleReport(change: Partial<ReportView> = {}): ReportView {
  const scene = sampleScene();
  const report = {
    id: '7d0c1a52-6f0e-4c57-9d55-0b5e6a3f1c11',
    format: NEWEST_FORMAT,
    myRole: 'A',
    revision: 1,
    version: 1,
    lostVersions: [],
    scene,
    parties: [sampleParty('A'), sampleParty('B')],
    media: [],
    invite: null,
    signing: null,
    origin: null,
    formerDriver: null,
    outcome: { kind: 'open' },
    timeline: [],
    createdAt: scene.occurredAt,
    updatedAt: scene.occurredAt,
    ...change,
  };
  return { ...report, state: deriveState(report) };
}

/** A row of loops with a line under it. */
export function sampleSignature(loops: number): Strokes {
  const scribble = Array.from({ length: 120 }, (_, step): [number, number] => {
    const angle = (step / 120) * loops * 2 * Math.PI;
    const x = 110 + step * 3 + 35 * Math.cos(angle);
    return [Math.round(x), Math.round(140 + (85 - step / 2) * Math.sin(angle))];
  });
  // prettier-ignore
  return [scribble, [[90, 250], [520, 215]]];
}

/** What Ayşe's phone sends once she and Burak have signed on it. */
export function sampleSignedVersion(
  report: ReportContent,
  guest: Partial<ReportContent['parties'][number]> = {},
): SignedVersionWrite {
  const { ayse, burak } = IDENTITIES;
  const parties: ReportContent['parties'] = [
    { role: 'A', fullName: ayse.fullName, maskedId: maskId(ayse.nationalId), section: SECTION_A },
    {
      role: 'B',
      fullName: burak.fullName,
      maskedId: maskId(burak.nationalId),
      section: SECTION_B,
      ...guest,
    },
  ];
  const signatures = { A: sampleSignature(4), B: sampleSignature(6) };
  const signing = { signatures, signedAt: new Date().toISOString(), guestIdKind: 'national_id' };
  const files = report.media.map((item) => pick(item, ['id', 'sizeBytes', 'durationSec']));
  return {
    ...signedVersionOf({ ...report, parties }, signing),
    guestNumber: burak.nationalId,
    files,
  };
}
