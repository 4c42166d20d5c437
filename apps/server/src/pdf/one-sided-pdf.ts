import type { AloneReason, Bilingual, ReportView } from '@tutanak/domain';
import type { Source } from './report/attachments.ts';
import { renderEdition } from './report/edition.ts';

const SCENE_BY_A = {
  tr: 'Kazanın zamanını, yerini ve yol tipini sürücü A girmiştir.',
  en: 'The time, the place and the road layout were entered by driver A.',
};

const WHY_ALONE: Record<AloneReason, Bilingual> = {
  no_agreement: {
    tr: 'Sürücü, diğer sürücüyle anlaşamadığını ya da onun olay yerinden ayrıldığını bildirmiştir.',
    en: 'The driver says that they could not agree with the other driver, or that the other left.',
  },
  owner_absent: {
    tr: 'Sürücü, park hâlindeki aracın sahibinin olay yerinde olmadığını bildirmiştir.',
    en: 'The driver says that the parked vehicle’s owner was not there.',
  },
  one_vehicle: {
    tr: 'Sürücü, kazaya tek aracın karıştığını bildirmiştir.',
    en: 'The driver says that only one vehicle was involved.',
  },
  many_vehicles: {
    tr: 'Sürücü, kazaya üç ya da daha fazla aracın karıştığını bildirmiştir.',
    en: 'The driver says that three or more vehicles were involved.',
  },
  police: {
    tr: 'Sürücü, kazanın polis veya jandarma gerektirdiğini bildirmiştir.',
    en: 'The driver says that the accident needs the police.',
  },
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
    notes: [
      ownAccount,
      report.scene.aloneBecause && WHY_ALONE[report.scene.aloneBecause],
      myRole === 'B' ? SCENE_BY_A : null,
    ],
  });
}
