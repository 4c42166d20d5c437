import { pick } from '../json.ts';
import type { ReportContent } from './content.ts';
import type { PartySection } from './party.ts';

// Released. Fingerprints of this format are printed on reports, so it never changes.

// prettier-ignore
const SECTION_KEYS = [
  'licenceNo', 'licenceClass', 'licenceDate', 'licencePlace', 'phone', 'email', 'address',
  'plate', 'foreignPlate', 'plateCountry', 'greenCardNo', 'make', 'model', 'chassisNo', 'vehicleUse',
  'insurerCode', 'insurerName', 'policyNo', 'policyholder', 'agencyNo', 'policyStart', 'policyEnd',
  'circumstances', 'statement', 'speedKmh', 'brakeMarkMetres', 'damageZones', 'impactPoint',
  'otherPlate',
] as const;

export function hashedInFormat1({ id, scene, parties, media }: ReportContent): object {
  return {
    id,
    scene: pick(scene, ['occurredAt', 'coordinates', 'addressText', 'layout']),
    parties: parties.map((party) => ({
      ...pick(party, ['role', 'fullName', 'maskedId']),
      section: hashedSection(party.section),
    })),
    media: media.map((item) =>
      pick(item, ['id', 'role', 'kind', 'sha256', 'takenAt', 'coordinates']),
    ),
  };
}

function hashedSection(section: PartySection): object {
  return {
    ...pick(section, SECTION_KEYS),
    witnesses: section.witnesses.map((witness) => pick(witness, ['name', 'phone', 'address'])),
    scenario: section.scenario && pick(section.scenario, ['id', 'car', 'mirrored']),
    car: section.car && pick(section.car, ['layout', 'x', 'y', 'heading']),
  };
}
