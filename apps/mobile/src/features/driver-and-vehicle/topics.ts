import { LICENCE_FIELDS, type PartyField } from '@tutanak/domain';
import { halfTypedOf, type ReportDocument } from '../../reports/document.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { requiredFields } from '../../reports/steps.ts';

export const TOPICS = ['vehicle', 'policy', 'licence', 'phone'] as const;
export type Topic = (typeof TOPICS)[number];

const FIELDS: Record<Topic, PartyField[]> = {
  vehicle: ['plate', 'plateCountry', 'make', 'model', 'chassisNo', 'vehicleUse', 'trailerPlate'],
  policy: [
    'insurerName',
    'greenCardNo',
    'policyNo',
    'policyholder',
    'policyStart',
    'policyEnd',
    'agencyNo',
  ],
  licence: [...LICENCE_FIELDS, 'licencePlace', 'email', 'address'],
  phone: ['phone'],
};

/** Those with a required field that is empty, or with text that does not parse. */
export function lackingTopics(document: ReportDocument): Topic[] {
  const empty = requiredFields(document).filter((field) => ownSection(document)[field] === '');
  return TOPICS.filter((topic) =>
    FIELDS[topic].some((field) => empty.includes(field) || field in halfTypedOf(document)),
  );
}
