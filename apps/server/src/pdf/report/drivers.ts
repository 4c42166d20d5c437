import {
  formatPartyField,
  otherRole,
  partyOf,
  REPORT_WORDING,
  ROLES,
  type ReportContent,
  type Role,
} from '@tutanak/domain';
import { box, row, stack, type Block } from '../blocks.ts';
import { entry, field, GAP, INSET } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingual } from '../text.ts';
import { plateBand, roleBand } from './role-band.ts';
import type { PrintedParty } from './sides.ts';

/** Who is A and who is B, and how to ring them. */
export function drivers(content: ReportContent): Block {
  const sides = ROLES.map((role) => {
    const party = partyOf(content, role);
    return party ? driver(party) : absentDriver(content, role);
  });
  return row(sides, { gap: GAP });
}

function driver({ role, fullName, section }: PrintedParty): Block {
  const phone = entry(formatPartyField('phone', section.phone), TYPE.strong);
  return stack([plateBand(role, fullName, section), field(REPORT_WORDING.field.phone, phone)]);
}

/** In place of a driver who is not in the document: what the other one noted of their plate. */
function absentDriver(content: ReportContent, role: Role): Block {
  const absence = {
    tr: `Bu belgede sürücü ${role} tarafından verilmiş bir bilgi veya beyan yoktur.`,
    en: `This document holds no details or statement given by driver ${role}.`,
  };
  const notedPlate = partyOf(content, otherRole(role))?.section.otherPlate ?? '';
  return stack([
    roleBand(role),
    field(REPORT_WORDING.field.otherPlate, entry(notedPlate, { ...TYPE.strong, size: 11 })),
    box(bilingual(absence, TYPE.small), { padding: [2, INSET] }),
  ]);
}
