import { joined, REPORT_WORDING, type ReportContent } from '@tutanak/domain';
import { box, EMPTY, stack, type Block, type Pdf } from '../blocks.ts';
import { placeWithText } from '../document.ts';
import { GAP, heading, INSET } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingual } from '../text.ts';
import type { PrintedParty } from './parties.ts';
import { driverBand } from './role-band.ts';
import { BOXES } from './words.ts';

export function placeStatements(pdf: Pdf, { parties }: ReportContent): void {
  for (const [index, party] of parties.entries()) {
    const lead = stack([
      index === 0 ? heading(BOXES.statements) : EMPTY,
      driverBand(party.role, party.fullName),
      box(tickedBoxes(party), { padding: [3, INSET] }),
    ]);
    placeWithText(pdf, lead, party.section.statement || '–', { gap: GAP, inset: INSET });
  }
}

/** Repeated from the first page, so that a driver's whole account can be read beside the sketch. */
function tickedBoxes({ section: { circumstances } }: PrintedParty): Block {
  if (circumstances.length === 0) return EMPTY;
  const { tr, en } = joined(
    circumstances.map((id) => REPORT_WORDING.circumstance[id]),
    ' · ',
  );
  return bilingual(
    { tr: `İşaretlediği: ${tr}`, en: `Ticked: ${en}` },
    { ...TYPE.strong, size: 7.5 },
  );
}
