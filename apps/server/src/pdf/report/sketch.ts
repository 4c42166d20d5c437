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
  type Drawing,
  type ImpactPoint,
  type ReportContent,
  type Role,
} from '@tutanak/domain';
import { box, EMPTY, row, stack, type Block, type Column } from '../blocks.ts';
import { picture } from '../drawing.ts';
import { captioned, entry, GAP, heading, INSET, notice, ruled } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingual } from '../text.ts';
import type { PrintedParty } from './sides.ts';

const DAMAGE_WIDTH = 134;
const DIAGRAM_HEIGHT = 170;

const SKETCH = { tr: 'Kaza krokisi', en: 'Sketch' };

const LEGEND = {
  tr: 'Ok: gidiş yönü · Yıldız: çarpışma noktası · P: park · R: geri gidiş · Işık ve levha: üzerinde harfi bulunan sürücünün beyanı · Ölçekli değildir.',
  en: 'Arrow: direction of travel · Star: point of impact · P: parked · R: moving back · Duruyor: standing · Light or sign: as stated by the driver whose letter it bears · Not to scale.',
};

const MAKE_AND_MODEL = { tr: 'Marka ve model', en: 'Make and model' };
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
    const title = { tr: `Araç ${role}`, en: `Vehicle ${role}` };
    const block = stack([heading(title), party ? damage(party) : notice(NOT_KNOWN)]);
    return { width: DAMAGE_WIDTH, block };
  };
  return row([side('A'), sketch(content), side('B')], { gap: GAP });
}

function sketch(content: ReportContent): Block {
  const undrawn = ROLES.filter((role) => !isDrawn(content, role));
  if (undrawn.length === ROLES.length) return stack([heading(SKETCH), notice(NOT_DRAWN)]);

  const remarks = impactsLieApart(content) ? [IMPACTS_APART] : undrawn.map(notShown);
  const captions = [
    bilingual(LEGEND, TYPE.label),
    ...remarks.map((remark) => bilingual(remark, { ...TYPE.small, font: 'bold' })),
  ];
  return stack([
    heading(SKETCH),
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
    diagram(damageDiagram(role, section)),
    vehicleName(section),
    carParts(
      { tr: 'İlk darbe (ok)', en: 'First impact (arrow)' },
      impactPoint ? [impactPoint] : [],
    ),
    carParts({ tr: 'Hasarlı bölgeler', en: 'Damaged zones' }, damageZones),
  ]);
}

/** No taller than a car's, however long the vehicle is. */
function diagram(drawing: Drawing): Block {
  const width = Math.min(DAMAGE_WIDTH, (DIAGRAM_HEIGHT * drawing.width) / drawing.height);
  return row([EMPTY, { width, block: picture(drawing) }, EMPTY]);
}

function vehicleName({ vehicleKind, make, model }: PrintedParty['section']): Block {
  const label = vehicleKind ? REPORT_WORDING.vehicleKind[vehicleKind] : MAKE_AND_MODEL;
  return ruled(captioned(label, entry(`${make} ${model}`.trim(), TYPE.strong)));
}

function carParts(label: Bilingual, parts: ImpactPoint[]): Block {
  const names = joined(
    parts.map((part) => REPORT_WORDING.carPart[part]),
    ', ',
  );
  const value = parts.length > 0 ? bilingual(names, TYPE.strong) : entry('');
  return ruled(captioned(label, value));
}
