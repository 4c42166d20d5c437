import {
  formatFingerprint,
  formatInstant,
  joined,
  qrDrawing,
  type Bilingual,
} from '@tutanak/domain';
import { box, EMPTY, row, stack, type Block, type Pdf } from '../blocks.ts';
import { place, placeColumns } from '../document.ts';
import { picture } from '../drawing.ts';
import { GAP, heading, INSET, ruled } from '../form.ts';
import { TYPE } from '../style.ts';
import { bilingual, text } from '../text.ts';
import type { Attachment } from './attachments.ts';
import { driverName, ON_ITS_WAY, photoName } from './words.ts';

const WORDS = {
  files: { tr: 'Dosyalar ve SHA-256 özetleri', en: 'Files and their SHA-256 hashes' },
  video: { tr: 'Video', en: 'Video' },
  document: { tr: 'Belge fotoğrafı', en: 'Document photo' },
  goesSeparately: {
    tr: 'Bu belgede yer almaz; sigorta şirketine ayrıca iletilir.',
    en: 'It is not in this document, and goes to the insurer separately.',
  },
  fingerprint: { tr: 'Tutanak içeriğinin parmak izi', en: 'Fingerprint of the report’s content' },
  howToVerify: {
    tr: 'QR kod, bu parmak izini iki sürücünün de onayladığını ve onay zamanını gösteren sayfayı açar.',
    en: 'The QR code opens a page that says that both drivers confirmed this fingerprint, and when.',
  },
};

/** Every file of the report, also those that no PDF shows. */
export function placeFileHashes(pdf: Pdf, attachments: Attachment[]): void {
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const videos = attachments.filter(({ kind }) => kind === 'video');
  const documents = attachments.filter((item) => !photos.includes(item) && !videos.includes(item));
  const lines = [
    ...photos.map((item, index) => hashLine(item, photoName(index), [])),
    ...videos.map((item) => hashLine(item, WORDS.video, [videoArrival(item)])),
    ...documents.map((item) => hashLine(item, WORDS.document, documentRemarks(item))),
  ];
  placeColumns(pdf, heading(WORDS.files), [lines], 2 * GAP);
}

export function placeFingerprint(pdf: Pdf, fingerprint: string, verifyUrl?: string): void {
  const digits = text(formatFingerprint(fingerprint), TYPE.strong);
  const body = box(verifyUrl ? withQrCode(digits, verifyUrl) : digits, { padding: [3, INSET] });
  place(pdf, stack([heading(WORDS.fingerprint), body]), GAP);
}

function hashLine({ role, sha256 }: Attachment, name: Bilingual, remarks: Bilingual[]): Block {
  const label = bilingual(joined([name, driverName(role)], ' · '), TYPE.small);
  const remark = remarks.length > 0 ? bilingual(joined(remarks, ' '), TYPE.label) : EMPTY;
  return ruled(row([{ width: 141, block: label }, stack([text(sha256, TYPE.small), remark])]));
}

function videoArrival({ uploadedAt }: Attachment): Bilingual {
  if (!uploadedAt) return ON_ITS_WAY;
  const time = formatInstant(uploadedAt);
  return {
    tr: `Video ayrı bir dosyadır. Ulaştığı zaman: ${time}.`,
    en: `The video is a separate file. It arrived on ${time}.`,
  };
}

function documentRemarks({ uploadedAt }: Attachment): Bilingual[] {
  return uploadedAt ? [WORDS.goesSeparately] : [WORDS.goesSeparately, ON_ITS_WAY];
}

function withQrCode(digits: Block, url: string): Block {
  const words = [digits, bilingual(WORDS.howToVerify, TYPE.small), link(url)];
  const qr = { width: 86, block: picture(qrDrawing(url)) };
  return row([stack(words, INSET), qr], { gap: GAP, centred: true });
}

/** For a reader at a desk, who cannot scan their own screen. */
function link(url: string): Block {
  return (pdf, width) => {
    const { height, draw } = text(url, TYPE.label)(pdf, width);
    return {
      height,
      draw(x, y) {
        draw(x, y);
        pdf.link(x, y, width, height, url);
      },
    };
  };
}
