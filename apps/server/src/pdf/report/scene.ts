import { formatCoordinates, formatInstant, REPORT_WORDING, type Scene } from '@tutanak/domain';
import { EMPTY, row, stack, type Block } from '../blocks.ts';
import { captioned, entry, GAP, heading, INSET, ruled } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingualLine } from '../text.ts';

const WORDS = {
  title: { tr: 'Kazanın zamanı ve yeri', en: 'Time and place' },
  time: { tr: 'Tarih ve saat', en: 'Date and time' },
  province: { tr: 'İl', en: 'Province' },
  district: { tr: 'İlçe', en: 'District' },
  address: { tr: 'Cadde, sokak, mahalle', en: 'Street and neighbourhood' },
  coordinates: { tr: 'Konum (GPS)', en: 'Position' },
  road: { tr: 'Yol', en: 'Road' },
};

// Puts the right half in line with the text of driver B's column below it.
const CELL_GAP = GAP + 2 * INSET;

export function timeAndPlace(scene: Scene): Block {
  const { coordinates, road } = scene;
  const cells = (blocks: Block[]): Block => row(blocks, { gap: CELL_GAP });
  const timeAndArea = cells([
    captioned(WORDS.time, entry(formatInstant(scene.occurredAt), TYPE.strong)),
    captioned(WORDS.province, entry(scene.province, TYPE.strong)),
    captioned(WORDS.district, entry(scene.district, TYPE.strong)),
    captioned(WORDS.coordinates, entry(coordinates ? formatCoordinates(coordinates) : '')),
  ]);
  const street = cells([
    captioned(WORDS.address, entry(scene.addressText, TYPE.strong)),
    road ? captioned(WORDS.road, bilingualLine(REPORT_WORDING.road[road], TYPE.strong)) : EMPTY,
  ]);
  return stack([heading(WORDS.title), ruled(timeAndArea), ruled(street)]);
}
