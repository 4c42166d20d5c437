import { formatCoordinates, formatInstant, type Bilingual } from '@tutanak/domain';
import { EMPTY, row, stack, type Block, type Pdf } from '../blocks.ts';
import { place } from '../document.ts';
import { GAP, heading, notice } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingualLine, text } from '../text.ts';
import type { Attachment, Print } from './attachments.ts';
import { driverName } from './words.ts';

const COLUMN_GAP = 24;
const LINE_GAP = 11;

const TITLE = { tr: 'Fotoğraflar ve video', en: 'Photos and video' };
const ON_ITS_WAY = {
  tr: 'Bu dosya yolda; sürücünün telefonundan henüz ulaşmadı.',
  en: 'This file is still on its way from the driver’s phone.',
};

/** Two to a line: the photos, and then the video. */
export function placeMedia(pdf: Pdf, attachments: Attachment[]): void {
  const cells = [
    ...attachments.filter(({ kind }) => kind === 'photo').map(photoCell),
    ...attachments.filter(({ kind }) => kind === 'video').map(videoCell),
  ];
  for (let index = 0; index < cells.length; index += 2) {
    const [left = EMPTY, right = EMPTY] = cells.slice(index);
    const line = row([left, right], { gap: COLUMN_GAP });
    place(pdf, index === 0 ? stack([heading(TITLE), line], GAP) : line, LINE_GAP);
  }
}

function photoCell(item: Attachment, index: number): Block {
  const name = { tr: `Fotoğraf ${index + 1}`, en: `Photo ${index + 1}` };
  return cell(name, item, item.print ? photo(item.print) : notice(ON_ITS_WAY));
}

function videoCell(item: Attachment): Block {
  const name = { tr: 'Video', en: 'Video' };
  if (!item.uploadedAt) return cell(name, item, notice(ON_ITS_WAY));
  const time = formatInstant(item.uploadedAt);
  const arrival = {
    tr: `Video ayrı bir dosyadır. Ulaştığı zaman: ${time}.`,
    en: `The video is a separate file. It arrived on ${time}.`,
  };
  return cell(name, item, notice(arrival));
}

function cell(name: Bilingual, item: Attachment, body: Block): Block {
  const driver = driverName(item.role);
  const title = { tr: `${name.tr} · ${driver.tr}`, en: `${name.en} · ${driver.en}` };
  const caption = stack([
    bilingualLine(title, { ...TYPE.strong, size: 8 }),
    bilingualLine(timeAndPlace(item), TYPE.small),
    text(`SHA-256 ${item.sha256}`, { ...TYPE.label, size: 5.8 }),
  ]);
  return stack([caption, body], 2);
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
