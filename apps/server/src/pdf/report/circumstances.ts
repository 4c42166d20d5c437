import {
  CIRCUMSTANCES,
  REPORT_WORDING,
  ROLE_COLOURS,
  type Circumstance,
  type ReportContent,
  type Role,
} from '@tutanak/domain';
import { row, type Block, type Pdf } from '../blocks.ts';
import { entry, field, ruled } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingual, bilingualLine } from '../text.ts';
import { placeSides, type PrintedParty } from './sides.ts';

const TITLE = { tr: 'Sürücülerin işaretlediği durumlar', en: 'The facts that each driver ticked' };
const NONE_TICKED = { tr: 'Hiçbir durum işaretlenmedi', en: 'Nothing was ticked' };
const STATIONARY = { tr: 'Duruyor', en: 'Stationary' };

const TICK_SIZE = 7;

/** Only what each driver ticked, and then their speed and brake marks if they gave them. */
export function placeCircumstances(pdf: Pdf, { parties }: ReportContent): void {
  placeSides(pdf, TITLE, parties, (party) => [...tickedLines(party), ...measureLines(party)]);
}

function tickedLines({ role, section }: PrintedParty): Block[] {
  const ticked = CIRCUMSTANCES.filter((id) => section.circumstances.includes(id));
  if (ticked.length === 0) return [ruled(bilingualLine(NONE_TICKED, TYPE.body))];
  return ticked.map((circumstance) => tickedLine(role, circumstance));
}

function tickedLine(role: Role, circumstance: Circumstance): Block {
  const words = bilingual(REPORT_WORDING.circumstance[circumstance], TYPE.strong);
  return ruled(row([{ width: 17, block: tick(role) }, words], { centred: true }));
}

function measureLines({ section: { speedKmh, brakeMarkMetres } }: PrintedParty): Block[] {
  const labels = REPORT_WORDING.field;
  const speed = speedKmh === '0' ? bilingualLine(STATIONARY, TYPE.body) : entry(speedKmh);
  return [
    ...(speedKmh ? [field(labels.speedKmh, speed)] : []),
    ...(brakeMarkMetres ? [field(labels.brakeMarkMetres, entry(brakeMarkMetres))] : []),
  ];
}

function tick(role: Role): Block {
  return (pdf) => ({
    height: TICK_SIZE,
    draw(x, y) {
      pdf.lineWidth(1.4).path(`M${x + 2} ${y + 4} l3 3 l5 -${TICK_SIZE}`);
      pdf.stroke(ROLE_COLOURS[role].line);
    },
  });
}
