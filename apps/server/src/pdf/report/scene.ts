import {
  formatCoordinates,
  formatInstant,
  type Bilingual,
  type ReportContent,
  type Role,
  type Scene,
  type Witness,
} from '@tutanak/domain';
import { box, row, stack, type Block } from '../blocks.ts';
import { entry, field, GAP, heading, INSET } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingualLine, text } from '../text.ts';
import { SIDE_WIDTH } from './parties.ts';
import { BOXES } from './words.ts';

export function timeAndPlace({ occurredAt, addressText, coordinates }: Scene): Block {
  const time = answered(BOXES.time, text(formatInstant(occurredAt), TYPE.strong));
  const place = stack([
    entry(addressText, TYPE.strong),
    text(coordinates ? `GPS ${formatCoordinates(coordinates)}` : ''),
  ]);
  return row([{ width: SIDE_WIDTH, block: time }, answered(BOXES.place, place)], { gap: GAP });
}

/** In lines, since a page may end between two witnesses. */
export function witnessLines({ parties }: ReportContent): Block[] {
  const [first, ...others] = parties.flatMap(({ role, section }) =>
    section.witnesses.map((witness) => witnessLine(role, witness)),
  );
  return first ? [stack([heading(BOXES.witnesses), first]), ...others] : [];
}

export function witnessRemark(remark: Bilingual): Block {
  return answered(BOXES.witnesses, bilingualLine(remark, TYPE.body));
}

function witnessLine(role: Role, { name, phone, address }: Witness): Block {
  const columns = [
    { width: 140, block: entry(name, TYPE.strong) },
    { width: 85, block: entry(phone) },
    entry(address),
  ];
  return field({ tr: `${role} bildirdi`, en: `Named by ${role}` }, row(columns, { gap: GAP }));
}

function answered(title: Bilingual, answer: Block): Block {
  return stack([heading(title), box(answer, { padding: [3, INSET] })]);
}
