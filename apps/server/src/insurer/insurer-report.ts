import {
  agreedFingerprint,
  pick,
  sentSigning,
  wholeStatement,
  type MediaItem,
  type Party,
  type PartySection,
  type Report,
  type Role,
  type Scene,
  type SigningNote,
} from '@tutanak/domain';

// What the insurer gets, as docs/insurer.md describes it. A key goes out only if it is named here.

// prettier-ignore
const SECTION_KEYS = [
  'licenceNo', 'licenceClass', 'licenceDate', 'licencePlace', 'phone', 'email', 'address',
  'plate', 'foreignPlate', 'plateCountry', 'greenCardNo', 'make', 'model', 'chassisNo', 'vehicleUse',
  'insurerCode', 'insurerName', 'policyNo', 'policyholder', 'agencyNo', 'policyStart', 'policyEnd',
  'circumstances', 'statement', 'speedKmh', 'brakeMarkMetres', 'otherPlate', 'witnesses',
  'damageZones', 'impactPoint', 'scenario', 'car', 'vehicleKind', 'trailerPlate', 'language',
] as const;
const SCENE_KEYS = [
  'occurredAt',
  'coordinates',
  'addressText',
  'district',
  'province',
  'layout',
  'road',
] as const;
const PARTY_KEYS = ['role', 'fullName', 'maskedId', 'verified', 'confirmedAt'] as const;
// prettier-ignore
const MEDIA_KEYS = [
  'id', 'role', 'kind', 'status', 'sizeBytes', 'sha256', 'durationSec', 'takenAt', 'coordinates',
  'uploadedAt',
] as const;

interface InsurerParty extends Pick<Party, (typeof PARTY_KEYS)[number]> {
  /** Null for a visitor, and for a driver whose account was erased before delivery. */
  nationalId: string | null;
  passportNo: string | null;
  section: Pick<PartySection, (typeof SECTION_KEYS)[number]>;
}

export interface InsurerReport {
  /** Also the idempotency key: the insurer records a report once, however often it is sent. */
  reportId: string;
  fingerprint: string | null;
  /** Null unless both drivers signed on one phone. */
  signing: { notes: SigningNote[] } | null;
  scene: Pick<Scene, (typeof SCENE_KEYS)[number]>;
  parties: InsurerParty[];
  media: Pick<MediaItem, (typeof MEDIA_KEYS)[number]>[];
}

export function insurerReportOf(
  report: Report,
  numbers: Record<Role, string | null>,
): InsurerReport {
  const signing = sentSigning(report);
  const isVisitor = ({ role }: Party): boolean =>
    role === 'B' && signing?.guestIdKind === 'passport';
  return {
    reportId: report.id,
    fingerprint: agreedFingerprint(report),
    signing: signing && { notes: signing.notes },
    scene: pick(report.scene, SCENE_KEYS),
    parties: report.parties.map((party) => ({
      ...pick(party, PARTY_KEYS),
      nationalId: isVisitor(party) ? null : numbers[party.role],
      passportNo: isVisitor(party) ? numbers[party.role] : null,
      section: {
        ...pick(party.section, SECTION_KEYS),
        statement: wholeStatement(party.section, 'tr'),
      },
    })),
    media: report.media.map((item) => pick(item, MEDIA_KEYS)),
  };
}
