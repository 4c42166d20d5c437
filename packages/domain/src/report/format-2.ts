import { pick } from '../json.ts';
import type { ReportContent } from './content.ts';

// prettier-ignore
const SCENE_KEYS = [
  'occurredAt', 'coordinates', 'addressText', 'district', 'province', 'layout', 'road',
] as const;

// prettier-ignore
const SECTION_KEYS = [
  'licenceNo', 'licenceClass', 'licenceDate', 'licencePlace', 'phone', 'email', 'address',
  'plate', 'foreignPlate', 'plateCountry', 'greenCardNo', 'make', 'model', 'chassisNo', 'vehicleUse',
  'vehicleKind', 'trailerPlate',
  'insurerCode', 'insurerName', 'policyNo', 'policyholder', 'agencyNo', 'policyStart', 'policyEnd',
  'scenarioAnswer', 'circumstances', 'statement', 'speedKmh', 'brakeMarkMetres', 'damageZones',
  'impactPoint', 'otherPlate',
] as const;

export function hashedInFormat2({ id, scene, parties, media }: ReportContent): object {
  return {
    format: 2,
    id,
    scene: pick(scene, SCENE_KEYS),
    parties: parties.map(({ role, fullName, maskedId, section }) => ({
      role,
      fullName,
      maskedId,
      ...pick(section, SECTION_KEYS),
      witnesses: section.witnesses.map((witness) => pick(witness, ['name', 'phone', 'address'])),
      scenario: section.scenario && pick(section.scenario, ['id', 'car', 'mirrored']),
      car: section.car && pick(section.car, ['layout', 'x', 'y', 'heading']),
    })),
    media: media.map((item) =>
      pick(item, ['id', 'role', 'kind', 'sha256', 'takenAt', 'coordinates']),
    ),
  };
}
