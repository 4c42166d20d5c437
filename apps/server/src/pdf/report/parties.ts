import {
  formatPartyField,
  otherRole,
  partyOf,
  REPORT_WORDING,
  type PartyField,
  type ReportContent,
  type Role,
} from '@tutanak/domain';
import { box, EMPTY, row, stack, type Block } from '../blocks.ts';
import { entry, field, GAP, heading, INSET } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingual, bilingualLine } from '../text.ts';
import { circumstanceColumn } from './circumstances.ts';
import { vehicleBand } from './role-band.ts';
import { BOXES } from './words.ts';

export const SIDE_WIDTH = 176;

export type PrintedParty = ReportContent['parties'][number];

/** A and B side by side, each line level with its twin. They leave room for `betweenSides`. */
export function sideBySide(content: ReportContent): Block[] {
  const left = sideLines(content, 'A');
  const right = sideLines(content, 'B');
  return Array.from({ length: Math.max(left.length, right.length) }, (_, index) =>
    threeColumns(left[index] ?? EMPTY, EMPTY, right[index] ?? EMPTY),
  );
}

/** What `sideBySide` leaves empty: the circumstances, and the side of a driver who is absent. */
export function betweenSides(content: ReportContent): Block {
  const middle = circumstanceColumn(content);
  return threeColumns(absentSide(content, 'A'), middle, absentSide(content, 'B'));
}

function threeColumns(left: Block, middle: Block, right: Block): Block {
  const columns = [{ width: SIDE_WIDTH, block: left }, middle, { width: SIDE_WIDTH, block: right }];
  return row(columns, { gap: GAP });
}

function sideLines(content: ReportContent, role: Role): Block[] {
  const party = partyOf(content, role);
  return party ? partyLines(party) : [];
}

function partyLines({ role, fullName, maskedId, section }: PrintedParty): Block[] {
  const line = (name: PartyField, value = formatPartyField(name, section[name])): Block =>
    field(REPORT_WORDING.field[name], entry(value));
  const nameLine = field({ tr: 'Adı soyadı', en: 'Name' }, entry(fullName, TYPE.strong));
  const { insurerName, insurerCode } = section;

  // A heading is one block with its first line, so that no page ends between them.
  return [
    vehicleBand(role, section),
    stack([heading(BOXES.driver), nameLine]),
    field({ tr: 'Kimlik no', en: 'Identity number' }, entry(maskedId)),
    line('licenceNo'),
    line('licenceClass'),
    line('licenceDate'),
    line('licencePlace'),
    line('address'),
    line('phone'),
    line('email'),
    stack([heading(BOXES.vehicle), line('chassisNo')]),
    line('make'),
    line('model'),
    section.foreignPlate ? line('plate', section.plate) : line('plate'),
    line('vehicleUse'),
    stack([heading(BOXES.policy), line('policyholder')]),
    line('insurerName', insurerCode ? `${insurerName} (${insurerCode})` : insurerName),
    line('agencyNo'),
    line('policyNo'),
    line('policyStart'),
    line('policyEnd'),
    stack([heading(BOXES.greenCard), line('greenCardNo')]),
    line('plateCountry'),
  ];
}

/** In place of a driver who is not in the document: what the other one noted of their plate. */
function absentSide(content: ReportContent, role: Role): Block {
  if (partyOf(content, role)) return EMPTY;
  const absence = {
    tr: `Bu belgede sürücü ${role} tarafından verilmiş bir bilgi veya beyan yoktur.`,
    en: `This document holds no details or statement given by driver ${role}.`,
  };
  const notedPlate = stack([
    bilingualLine(REPORT_WORDING.field.otherPlate, TYPE.small),
    entry(partyOf(content, otherRole(role))?.section.otherPlate ?? '', {
      ...TYPE.strong,
      size: 13,
    }),
  ]);
  const body = stack([notedPlate, bilingual(absence)], GAP);
  return stack([vehicleBand(role), box(body, { padding: [GAP, INSET] })]);
}
