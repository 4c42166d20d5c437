import type { ReportView } from '@tutanak/domain';
import type { Source } from './report/attachments.ts';
import { renderEdition } from './report/edition.ts';

const SCENE_BY_A = {
  tr: 'Kazanın zamanını, yerini ve yol tipini sürücü A girmiştir.',
  en: 'The time, the place and the road layout were entered by driver A.',
};

/** The reader's own account and photos, for when the other driver refuses or has driven off. */
export function drawOneSided(source: Source & { report: ReportView }): Promise<Buffer> {
  const { report } = source;
  const { myRole } = report;
  const parties = report.parties.filter(({ role }) => role === myRole);
  const media = report.media.filter(({ role }) => role === myRole);
  const ownAccount = {
    tr: `Bu belge yalnızca sürücü ${myRole} tarafından verilen beyanı ve fotoğrafları içerir. Anlaşmalı bir tutanak değildir.`,
    en: `This document holds only driver ${myRole}’s own account and photos. It is not an agreed report.`,
  };

  return renderEdition(source, {
    title: { tr: 'Yalnızca Benim Beyanım', en: 'My own account of a traffic accident' },
    stamp: {
      tr: 'Diğer sürücünün onayını içermez',
      en: 'Carries no confirmation by the other driver',
    },
    content: { ...report, parties, media },
    fingerprint: null,
    notes: [ownAccount, myRole === 'B' ? SCENE_BY_A : null],
  });
}
