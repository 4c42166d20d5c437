import {
  CIRCUMSTANCES,
  partyOf,
  REPORT_WORDING,
  ROLE_COLOURS,
  type Circumstance,
  type ReportContent,
  type Role,
} from '@tutanak/domain';
import { box, EMPTY, row, stack, type Block, type Column } from '../blocks.ts';
import { entry, heading } from '../form.ts';
import { COLOURS, TYPE, type TextStyle } from '../style.ts';
import { bilingual, text } from '../text.ts';
import type { PrintedParty } from './parties.ts';
import { BOXES } from './words.ts';

const LABEL: TextStyle = { ...TYPE.small, align: 'center' };
const ANSWER: TextStyle = { ...TYPE.strong, size: 8, align: 'center' };
const ANSWER_WIDTH = 16;

/** Every situation of the form, with A's box on its left and B's on its right. */
export function circumstanceColumn(content: ReportContent): Block {
  const ownWords = { tr: 'Her sürücünün kendi işaretledikleri', en: 'As each driver ticked them' };
  const tickCount = { tr: 'İşaretlenen kutu sayısı', en: 'Number of boxes ticked' };
  const measures = (['speedKmh', 'brakeMarkMetres'] as const).map((name) => {
    const label = REPORT_WORDING.field[name];
    return line(content, bilingual(label, LABEL), ({ section }) => entry(section[name], ANSWER));
  });
  return stack([
    heading(BOXES.circumstances),
    line(content, bilingual(ownWords, LABEL), ({ role }) => text(role, ANSWER)),
    ...CIRCUMSTANCES.map((circumstance) => circumstanceLine(content, circumstance)),
    line(content, bilingual(tickCount, LABEL), ({ section }) =>
      text(String(section.circumstances.length), ANSWER),
    ),
    ...measures,
  ]);
}

function circumstanceLine(content: ReportContent, circumstance: Circumstance): Block {
  const hasTicked = ({ section }: PrintedParty): boolean =>
    section.circumstances.includes(circumstance);
  const label = REPORT_WORDING.circumstance[circumstance];
  const font = content.parties.some(hasTicked) ? 'bold' : 'regular';
  return line(content, bilingual(label, { ...LABEL, font }), (party) =>
    tickBox(party.role, hasTicked(party)),
  );
}

function line(content: ReportContent, label: Block, answer: (party: PrintedParty) => Block): Block {
  const side = (role: Role): Column => {
    const party = partyOf(content, role);
    return { width: ANSWER_WIDTH, block: party ? answer(party) : EMPTY };
  };
  const columns = row([side('A'), label, side('B')], { centred: true });
  return box(columns, { padding: [3, 0], underline: COLOURS.rule });
}

/** The cross is a letter, so that it is still there when the text is extracted. */
function tickBox(role: Role, ticked: boolean): Block {
  const { fill, onFill } = ROLE_COLOURS[role];
  return (pdf, width) => {
    const cross = text('X', { ...ANSWER, colour: onFill })(pdf, width);
    const side = cross.height;
    return {
      height: side,
      draw(x, y) {
        pdf.lineWidth(0.5).rect(x + (width - side) / 2, y, side, side);
        pdf.fillAndStroke(ticked ? fill : COLOURS.paper, COLOURS.muted);
        if (ticked) cross.draw(x, y);
      },
    };
  };
}
