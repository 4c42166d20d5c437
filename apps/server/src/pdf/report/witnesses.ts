import type { ReportContent, Role, Witness } from '@tutanak/domain';
import { row, type Block, type Pdf } from '../blocks.ts';
import { placeColumns } from '../document.ts';
import { entry, field, GAP, heading, ruled } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingualLine } from '../text.ts';

const TITLE = { tr: 'Görgü tanıkları', en: 'Witnesses' };
const NO_WITNESS = { tr: 'Tanık bildirilmedi', en: 'No witness was named' };

export function placeWitnesses(pdf: Pdf, { parties }: ReportContent): void {
  const named = parties.flatMap(({ role, section }) =>
    section.witnesses.map((witness) => witnessLine(role, witness)),
  );
  const lines = named.length > 0 ? named : [ruled(bilingualLine(NO_WITNESS, TYPE.body))];
  placeColumns(pdf, heading(TITLE), [lines], GAP);
}

function witnessLine(role: Role, { name, phone, address }: Witness): Block {
  const columns = [
    { width: 140, block: entry(name, TYPE.strong) },
    { width: 85, block: entry(phone) },
    entry(address),
  ];
  return field({ tr: `${role} bildirdi`, en: `Named by ${role}` }, row(columns, { gap: GAP }));
}
