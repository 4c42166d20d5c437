import type { Bilingual, ReportContent } from '@tutanak/domain';
import { row, stack, type Flow, type Pdf } from '../blocks.ts';
import { placeColumns } from '../document.ts';
import { GAP, heading } from '../form.ts';
import { roleBand } from './role-band.ts';

export type PrintedParty = ReportContent['parties'][number];

/** A column for each driver in the document. Every page that they reach says whose is which. */
export function placeSides(
  pdf: Pdf,
  title: Bilingual,
  parties: PrintedParty[],
  columnOf: (party: PrintedParty) => Flow[],
): void {
  const bands = parties.map(({ role }) => roleBand(role));
  const lead = stack([heading(title), row(bands, { gap: GAP })]);
  placeColumns(pdf, lead, parties.map(columnOf), GAP);
}
