import { partyOf, type SignedVersion } from '@tutanak/domain';
import { place } from './document.ts';
import { GAP } from './form.ts';
import { signatures } from './report/assent.ts';
import type { Source } from './report/attachments.ts';
import { renderEdition } from './report/edition.ts';
import { REPORT_TITLE } from './report/words.ts';

const AS_SIGNED = {
  tr: 'Bu belge, tutanağın sürücü A’nın telefonunda imzalanan hâlidir. Uygulama bu belgeyi sigorta şirketine göndermez.',
  en: 'This is the report as it was signed on driver A’s phone. The app does not submit this document to the insurer.',
};

/** What both drivers signed on one phone, whatever has been edited since. */
export function drawSigned({
  version,
  ...source
}: Source & { version: SignedVersion }): Promise<Buffer> {
  return renderEdition(source, {
    title: REPORT_TITLE,
    stamp: {
      tr: 'Yüz yüze imzalandı; sürücü B’nin kimliği doğrulanmadı',
      en: 'Signed in person; driver B’s identity not verified',
    },
    content: version.content,
    fingerprint: version.fingerprint,
    notes: [AS_SIGNED],
    placeClosing: (pdf) =>
      place(pdf, signatures(version, partyOf(source.report, 'A')?.fullName), GAP),
  });
}
