import {
  damageDiagram,
  impactsLieApart,
  isOnSketch,
  joined,
  partyOf,
  REPORT_WORDING,
  ROLES,
  sketchDrawing,
  type Bilingual,
  type ImpactPoint,
  type ReportContent,
  type Role,
} from '@tutanak/domain';
import { box, row, stack, type Block, type Column } from '../blocks.ts';
import { picture } from '../drawing.ts';
import { entry, GAP, heading, INSET, notice, ruled } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingual, bilingualLine } from '../text.ts';
import type { PrintedParty } from './parties.ts';
import { BOXES } from './words.ts';

const DAMAGE_WIDTH = 134;

const LEGEND = {
  tr: 'Ok: gidiş yönü · Yıldız: çarpışma noktası · P: park · R: geri gidiş · Ölçekli değildir.',
  en: 'Arrow: direction of travel · Star: point of impact · P: parked · R: reversing · Not to scale.',
};

const NOT_KNOWN = { tr: 'Bilgi yok', en: 'Not known' };
const NOT_DRAWN = { tr: 'Kroki çizilmedi', en: 'No sketch was drawn' };

const IMPACTS_APART = {
  tr: 'Sürücülerin gösterdiği çarpışma noktaları örtüşmüyor.',
  en: 'The points of impact that the drivers show do not meet.',
};

/** The sketch, with each car's damage on its driver's side of the page. */
export function sketchAndDamage(content: ReportContent): Block {
  const side = (role: Role): Column => {
    const party = partyOf(content, role);
    const block = stack([heading(BOXES.impact), party ? damage(party) : notice(NOT_KNOWN)]);
    return { width: DAMAGE_WIDTH, block };
  };
  return row([side('A'), sketch(content), side('B')], { gap: GAP });
}

function sketch(content: ReportContent): Block {
  const undrawn = ROLES.filter((role) => !isDrawn(content, role));
  if (undrawn.length === ROLES.length) return stack([heading(BOXES.sketch), notice(NOT_DRAWN)]);

  const remarks = impactsLieApart(content) ? [IMPACTS_APART] : undrawn.map(notShown);
  const captions = [
    bilingual(LEGEND, TYPE.small),
    ...remarks.map((remark) => bilingual(remark, { ...TYPE.small, font: 'bold' })),
  ];
  return stack([
    heading(BOXES.sketch),
    picture(sketchDrawing(content)),
    box(stack(captions, 2), { padding: [3, INSET] }),
  ]);
}

function isDrawn(content: ReportContent, role: Role): boolean {
  const party = partyOf(content, role);
  return party !== undefined && isOnSketch(party, content.scene);
}

function notShown(role: Role): Bilingual {
  return {
    tr: `Araç ${role} krokide gösterilmemiştir.`,
    en: `Vehicle ${role} is not shown on the sketch.`,
  };
}

function damage({ role, section }: PrintedParty): Block {
  const { impactPoint, damageZones } = section;
  return stack([
    picture(damageDiagram(role, section)),
    carParts(
      { tr: 'İlk darbe (ok)', en: 'First impact (arrow)' },
      impactPoint ? [impactPoint] : [],
    ),
    carParts({ tr: 'Hasarlı bölgeler', en: 'Damaged zones' }, damageZones),
  ]);
}

function carParts(label: Bilingual, parts: ImpactPoint[]): Block {
  const names = joined(
    parts.map((part) => REPORT_WORDING.carPart[part]),
    ', ',
  );
  const value = parts.length > 0 ? bilingual(names, TYPE.strong) : entry('');
  return ruled(stack([bilingualLine(label, TYPE.small), value], 1));
}
