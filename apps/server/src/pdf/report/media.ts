import { formatCoordinates, formatInstant, joined, type Bilingual } from '@tutanak/domain';
import { EMPTY, row, stack, type Block, type Pdf } from '../blocks.ts';
import { place } from '../document.ts';
import { GAP, heading, notice } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingualLine } from '../text.ts';
import type { Attachment, Print } from './attachments.ts';
import { driverName, ON_ITS_WAY, photoName } from './words.ts';

const COLUMN_GAP = 24;
const LINE_GAP = 11;

const TITLE = { tr: 'Fotoğraflar', en: 'Photos' };

/** Two to a line. A photo of a document is of another kind, since it shows an identity number. */
export function placePhotos(pdf: Pdf, attachments: Attachment[]): void {
  const cells = attachments.filter(({ kind }) => kind === 'photo').map(photoCell);
  for (let index = 0; index < cells.length; index += 2) {
    const [left = EMPTY, right = EMPTY] = cells.slice(index);
    const line = row([left, right], { gap: COLUMN_GAP });
    place(pdf, index === 0 ? stack([heading(TITLE), line], GAP) : line, LINE_GAP);
  }
}

function photoCell(item: Attachment, index: number): Block {
  const title = joined([photoName(index), driverName(item.role)], ' · ');
  const caption = stack([
    bilingualLine(title, { ...TYPE.strong, size: 8 }),
    bilingualLine(timeAndPlace(item), TYPE.label),
  ]);
  return stack([caption, item.print ? photo(item.print) : notice(ON_ITS_WAY)], 2);
}

function timeAndPlace({ takenAt, coordinates }: Attachment): Bilingual {
  const time = takenAt ? formatInstant(takenAt) : 'Çekim zamanı bilinmiyor';
  const spot = coordinates ? `GPS ${formatCoordinates(coordinates)}` : 'Konum bilinmiyor';
  const unknown = [takenAt ? [] : 'Time not known', coordinates ? [] : 'Place not known'].flat();
  return { tr: `${time} · ${spot}`, en: unknown.join(' · ') };
}

/** Whole, and no taller than its column is wide. */
function photo(print: Print): Block {
  return (pdf, width) => {
    const height = Math.min((width * print.height) / print.width, width);
    return { height, draw: (x, y) => pdf.image(print.jpeg, x, y, { fit: [width, height] }) };
  };
}
