import {
  partyOf,
  sentSigning,
  type Bilingual,
  type SignedVersion,
  type SigningNote,
} from '@tutanak/domain';
import { place } from './document.ts';
import { GAP } from './form.ts';
import { signatures } from './report/assent.ts';
import type { Source } from './report/attachments.ts';
import { renderEdition } from './report/edition.ts';
import { insurerAnswer, placeVerdictReason, referenceOf } from './report/insurer.ts';
import { REPORT_TITLE } from './report/words.ts';

const NOT_SENT = {
  tr: 'Bu belge, tutanağın sürücü A’nın telefonunda imzalanan hâlidir. Bu hâliyle sigorta şirketine gönderilmemiştir.',
  en: 'This is the report as it was signed on driver A’s phone. It has not been sent to the insurer in this form.',
};

const FILES_MISSING = {
  tr: 'İmzalanan dosyalardan bazıları ulaşmamıştır. Belgenin sonunda listelenmiştir.',
  en: 'Some of the signed files have not arrived. They are listed at the end.',
};

const NOTES: Record<SigningNote, Bilingual> = {
  clock_wrong: {
    tr: 'Telefonun saati yanlıştı; kaza ve imza zamanı hatalı olabilir.',
    en: 'The phone’s clock was wrong, so the times of the accident and the signing may be wrong.',
  },
  guest_number_missing: {
    tr: 'Sürücü B’nin kimlik numarası iletilememiştir.',
    en: 'Driver B’s identity number could not be passed on.',
  },
  guest_disputes: {
    tr: 'Sürücü B olarak yazılan kişi, bu tutanağı imzalamadığını bildirmiştir.',
    en: 'The person named as driver B says that they did not sign this report.',
  },
};

/** What both drivers signed on one phone. */
export function drawSigned({
  version,
  publicUrl,
  ...source
}: Source & { version: SignedVersion; publicUrl: string }): Promise<Buffer> {
  const { report } = source;
  const { content, fingerprint } = version;
  const isSent = sentSigning(report) !== null;
  const answer = isSent ? insurerAnswer(report) : null;
  const lacksFiles = isSent && report.media.some(({ status }) => status !== 'uploaded');

  return renderEdition(source, {
    title: REPORT_TITLE,
    stamp: {
      tr: 'Yüz yüze imzalandı; sürücü B’nin kimliği doğrulanmadı',
      en: 'Signed in person; driver B’s identity not verified',
    },
    reference: isSent ? referenceOf(report) : undefined,
    content,
    fingerprint,
    verifyUrl: isSent ? `${publicUrl}/verify/${fingerprint}` : undefined,
    notes: [
      isSent ? null : NOT_SENT,
      lacksFiles ? FILES_MISSING : null,
      ...(report.signing?.notes ?? []).map((note) => NOTES[note]),
    ],
    placeClosing(pdf) {
      place(pdf, signatures(version, partyOf(report, 'A')?.fullName ?? ''), GAP);
      if (!answer) return;
      place(pdf, answer, GAP);
      placeVerdictReason(pdf, report);
    },
  });
}
